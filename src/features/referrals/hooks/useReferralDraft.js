import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useMemo, useState } from 'react';

import { useServices } from '../../../hooks/useServices';
import { useUserStorage } from '../../../hooks/useUserStorage';

const STORAGE_KEY = 'referralDraft';

function createDraft(storage, storedDraft, reportError) {
  // Stored with the values, so that a retry after a restart creates no duplicate.
  let idempotencyKey = storedDraft?.idempotencyKey ?? nanoid();

  const saveValues = values =>
    storage.setItem(STORAGE_KEY, { values, idempotencyKey }).catch(reportError);

  return {
    restoredValues: storedDraft?.values,
    getIdempotencyKey: () => idempotencyKey,
    saveValues,
    replaceIdempotencyKey(values) {
      idempotencyKey = nanoid();
      return saveValues(values);
    },
    clearValues() {
      idempotencyKey = nanoid();
      return storage.removeItem(STORAGE_KEY).catch(reportError);
    },
  };
}

/** Returns the draft of a new referral, or null while it is being read. */
export function useReferralDraft() {
  const storage = useUserStorage();
  const { reportError } = useServices().crashReporting;
  const [storedDraft, setStoredDraft] = useState();

  useEffect(() => {
    storage.getItem(STORAGE_KEY).then(setStoredDraft, error => {
      reportError(error);
      setStoredDraft(null);
    });
  }, [storage, reportError]);

  return useMemo(
    () =>
      storedDraft === undefined
        ? null
        : createDraft(storage, storedDraft, reportError),
    [storage, storedDraft, reportError],
  );
}
