import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { statementsApi } from '../api/statementsApi';
import { isInProgress, POLLING_INTERVAL_MS } from '../utils/lifecycle';

/** Returns the result of `useCachedQuery`, polling during recognition. */
export function useStatement(statementId) {
  const { getStatement } = statementsApi.endpoints;
  const { currentData, error } = getStatement.useQueryState({ statementId });
  const isRecognizing =
    Boolean(currentData) && error?.status !== 404 && isInProgress(currentData);
  const pollingInterval =
    useIsOnline() && isRecognizing ? POLLING_INTERVAL_MS : 0;
  return useCachedQuery(getStatement, { statementId }, { pollingInterval });
}
