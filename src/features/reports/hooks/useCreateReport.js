import { nanoid } from '@reduxjs/toolkit';
import { useRef } from 'react';

import { reportsApi } from '../api/reportsApi';

/** Returns the create mutation. Calls with equal requests share one Idempotency-Key. */
export function useCreateReport() {
  const [sendRequest, result] = reportsApi.useCreateReportMutation();
  const keysByRequestRef = useRef({});

  function createReport(reportRequest) {
    const key = (keysByRequestRef.current[JSON.stringify(reportRequest)] ??=
      nanoid());
    return sendRequest({ reportRequest, 'Idempotency-Key': key });
  }

  return [createReport, result];
}
