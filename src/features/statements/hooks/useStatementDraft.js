import { useCallback, useEffect, useMemo, useState } from 'react';

import { useServices } from '../../../hooks/useServices';
import { useUserStorage } from '../../../hooks/useUserStorage';
import { createDraft, getDraftKey } from '../utils/draft';

/**
 * Holds the edits of `statement` and writes each one to the device. `draft` is
 * undefined until the stored draft has been read.
 */
export function useStatementDraft(statement) {
  const storage = useUserStorage();
  const { reportError } = useServices().crashReporting;
  const key = getDraftKey(statement.id);
  // `edits` is null while the table equals `statement`.
  const [state, setState] = useState(null);

  useEffect(() => {
    storage
      .getItem(key)
      .catch(error => {
        reportError(error);
        return null;
      })
      .then(edits =>
        setState({
          edits,
          isUnsaved: edits !== null,
          isRestored: edits !== null,
        }),
      );
  }, [storage, key, reportError]);

  useEffect(() => {
    if (state === null) return;
    const write = state.isUnsaved
      ? storage.setItem(key, state.edits)
      : storage.removeItem(key);
    write.catch(reportError);
  }, [storage, key, state, reportError]);

  const savedDraft = useMemo(() => createDraft(statement), [statement]);
  const updateDraft = useCallback(
    transform =>
      setState(current => ({
        ...current,
        edits: transform(current.edits ?? savedDraft),
        isUnsaved: true,
      })),
    [savedDraft],
  );

  return {
    draft: state === null ? undefined : (state.edits ?? savedDraft),
    isRestored: Boolean(state?.isRestored),
    updateDraft,
    markSaved: () => setState(({ edits }) => ({ edits })),
    discardEdits: () => setState({ edits: null }),
  };
}
