import { useIdempotencyKey } from '../../../hooks/useIdempotencyKey';
import { useRequestPushPermission } from '../../notifications';
import { reportsApi } from '../api/reportsApi';

/** Returns the create mutation. Calls with equal requests share one Idempotency-Key. */
export function useCreateReport() {
  const [sendRequest, result] = reportsApi.useCreateReportMutation();
  const getIdempotencyKey = useIdempotencyKey();
  const requestPushPermission = useRequestPushPermission();

  function createReport(reportRequest) {
    const key = getIdempotencyKey(reportRequest);
    const request = sendRequest({ reportRequest, 'Idempotency-Key': key });
    request.then(({ data }) => data && requestPushPermission());
    return request;
  }

  return [createReport, result];
}
