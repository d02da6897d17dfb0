import { nanoid } from '@reduxjs/toolkit';
import { useRef } from 'react';

import { useRequestPushPermission } from '../../notifications';
import { reportsApi } from '../api/reportsApi';

/** Returns the create mutation. Calls with equal requests share one Idempotency-Key. */
export function useCreateReport() {
  const [sendRequest, result] = reportsApi.useCreateReportMutation();
  const keysByRequestRef = useRef({});
  const requestPushPermission = useRequestPushPermission();

  function createReport(reportRequest) {
    const key = (keysByRequestRef.current[JSON.stringify(reportRequest)] ??=
      nanoid());
    const request = sendRequest({ reportRequest, 'Idempotency-Key': key });
    request.then(({ data }) => data && requestPushPermission());
    return request;
  }

  return [createReport, result];
}
