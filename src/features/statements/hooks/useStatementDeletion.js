import { useDeletionDialog } from '../../../hooks/useDeletionDialog';
import { useOfflineCache } from '../../../hooks/useOfflineCache';
import { useUserStorage } from '../../../hooks/useUserStorage';
import { getCacheKey } from '../../../store/offlineCache';
import { statementsApi } from '../api/statementsApi';
import { getDraftKey } from '../utils/draft';

const { getStatement, getAnalysis } = statementsApi.endpoints;

/** `useDeletionDialog` for a statement, its cached responses and its draft. */
export function useStatementDeletion() {
  const cache = useOfflineCache();
  const storage = useUserStorage();
  const [deleteStatement] = statementsApi.useDeleteStatementMutation();

  return useDeletionDialog({
    namespace: 'statements',
    deleteItem: ({ id }) => deleteStatement({ statementId: id }),
    onDeleted: async ({ id: statementId }) => {
      await cache.remove(getCacheKey(getStatement, { statementId }));
      await cache.remove(getCacheKey(getAnalysis, { statementId }));
      await storage.removeItem(getDraftKey(statementId));
    },
  });
}
