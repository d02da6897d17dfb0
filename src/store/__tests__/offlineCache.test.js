import { createOfflineCache } from '../offlineCache';
import { createUserStorage } from '../userStorage';

const storage = createUserStorage('user-1', () => true);
const cache = createOfflineCache(storage, jest.fn());

// A Han character takes 3 bytes in UTF-8.
const createEntry = megabytes => ({ data: '企'.repeat((megabytes * 1e6) / 3) });

test('evicts the least recently used entry above 4 MB', async () => {
  await cache.write('first', createEntry(1.5));
  await cache.write('second', createEntry(1.5));
  await cache.read('first');
  await cache.write('third', createEntry(1.5));

  const entries = await Promise.all(
    ['first', 'second', 'third'].map(cache.read),
  );
  expect(entries.map(Boolean)).toEqual([true, false, true]);
});

test('counts a rewritten entry once', async () => {
  await cache.write('first', createEntry(1.5));
  await cache.write('second', createEntry(1.5));
  await cache.write('second', createEntry(1.5));

  expect(Boolean(await cache.read('first'))).toBe(true);
});

test('counts concurrent writes', async () => {
  await Promise.all(
    ['first', 'second', 'third'].map(key => cache.write(key, createEntry(1.5))),
  );

  expect(Boolean(await cache.read('first'))).toBe(false);
});

test('removes an entry whose new value exceeds the value limit', async () => {
  await cache.write('first', { data: 'outdated' });
  await cache.write('first', createEntry(2.1));

  expect(Boolean(await cache.read('first'))).toBe(false);
});

test('passes a storage failure to onError', async () => {
  const error = new Error('database or disk is full');
  const onError = jest.fn();
  const fullStorage = { ...storage, setItem: () => Promise.reject(error) };
  await createOfflineCache(fullStorage, onError).write('first', { data: 1 });

  expect(onError).toHaveBeenCalledWith(error);
});
