import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query';

// Android limits AsyncStorage to 6 MB in total and about 2 MB for each value.
const MAX_TOTAL_BYTES = 4_000_000;
const MAX_ENTRY_BYTES = 1_900_000;

// The index lists `{key, byteCount}`, least recently used first.
const INDEX_KEY = 'cache-index';

// Each operation rewrites the index, so all caches share one queue.
let lastOperation = Promise.resolve();

export function getCacheKey(endpoint, argument) {
  const serializedQuery = defaultSerializeQueryArgs({
    endpointName: endpoint.name,
    queryArgs: argument,
  });
  return `cache/${serializedQuery}`;
}

const countBytes = value =>
  new TextEncoder().encode(JSON.stringify(value)).length;

const sumBytes = index =>
  index.reduce((total, { byteCount }) => total + byteCount, 0);

/**
 * Creates an LRU cache on `storage`, with keys from `getCacheKey`. A failed
 * operation is passed to `onError` and resolves to null.
 */
export function createOfflineCache(storage, onError) {
  function enqueueOperation(operation) {
    lastOperation = lastOperation.then(operation).catch(error => {
      onError(error);
      return null;
    });
    return lastOperation;
  }

  async function readIndexWithout(key) {
    const index = (await storage.getItem(INDEX_KEY)) ?? [];
    return index.filter(item => item.key !== key);
  }

  async function markAsRecent(key, byteCount) {
    const index = [...(await readIndexWithout(key)), { key, byteCount }];
    while (sumBytes(index) > MAX_TOTAL_BYTES) {
      await storage.removeItem(index.shift().key);
    }
    await storage.setItem(INDEX_KEY, index);
  }

  async function readEntry(key) {
    const entry = await storage.getItem(key);
    if (entry !== null) await markAsRecent(key, countBytes(entry));
    return entry;
  }

  async function removeEntry(key) {
    await storage.removeItem(key);
    await storage.setItem(INDEX_KEY, await readIndexWithout(key));
  }

  async function writeEntry(key, entry) {
    const byteCount = countBytes(entry);
    if (byteCount > MAX_ENTRY_BYTES) {
      await removeEntry(key);
      return;
    }
    await markAsRecent(key, byteCount);
    await storage.setItem(key, entry);
  }

  return {
    read: key => enqueueOperation(() => readEntry(key)),
    write: (key, entry) => enqueueOperation(() => writeEntry(key, entry)),
    remove: key => enqueueOperation(() => removeEntry(key)),
  };
}
