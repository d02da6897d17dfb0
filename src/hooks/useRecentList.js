import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from './useServices';
import { useUserStorage } from './useUserStorage';

const MAX_ITEM_COUNT = 20;

// Updates read and then write a list, so all hook instances share one queue.
let lastOperation = Promise.resolve();

/**
 * Stores the user's 20 most recent items under `storageKey`, newest first and
 * unique by `id`. `items` is undefined until the first read completes, and is
 * read again whenever the screen gains focus.
 */
export function useRecentList(storageKey) {
  const storage = useUserStorage();
  const { crashReporting } = useServices();
  const [items, setItems] = useState();

  const enqueueOperation = useCallback(
    operation => {
      lastOperation = lastOperation.then(operation).then(setItems, error => {
        crashReporting.reportError(error);
        setItems(currentItems => currentItems ?? []);
      });
    },
    [crashReporting],
  );

  const readItems = useCallback(
    async () => (await storage.getItem(storageKey)) ?? [],
    [storage, storageKey],
  );

  useFocusEffect(
    useCallback(
      () => enqueueOperation(readItems),
      [enqueueOperation, readItems],
    ),
  );

  const addItem = useCallback(
    item =>
      enqueueOperation(async () => {
        const otherItems = (await readItems()).filter(
          ({ id }) => id !== item.id,
        );
        const nextItems = [item, ...otherItems].slice(0, MAX_ITEM_COUNT);
        await storage.setItem(storageKey, nextItems);
        return nextItems;
      }),
    [enqueueOperation, readItems, storage, storageKey],
  );

  function clearItems() {
    enqueueOperation(async () => {
      await storage.removeItem(storageKey);
      return [];
    });
  }

  return { items, addItem, clearItems };
}
