import { api } from '../../api';
import { createTestStore, TEST_USER } from '../../testing/testStore';
import { endSession, startSession } from '../sessionThunks';
import { countersChanged, selectEventCounters } from '../slices/eventsSlice';
import { sessionExpired } from '../slices/sessionSlice';
import { createUserStorage } from '../userStorage';

const storage = createUserStorage('user-1', () => true);

const signInAfterExpiry = userId => async dispatch => {
  dispatch(sessionExpired());
  await dispatch(
    startSession({
      accessToken: 'new-token',
      user: { ...TEST_USER, id: userId },
    }),
  );
};

describe.each([
  ['sign-out', endSession()],
  ["another user's sign-in", signInAfterExpiry('user-2')],
])('%s', (name, action) => {
  test('clears the user storage', async () => {
    const { store } = await createTestStore();
    await storage.setItem('searches', ['泰富']);
    await store.dispatch(action);

    expect(await storage.getItem('searches')).toBeNull();
  });

  test('deletes the downloaded files', async () => {
    const { store, services } = await createTestStore();
    await store.dispatch(action);

    expect(services.files.clear).toHaveBeenCalledTimes(1);
  });

  test('removes the notifications and a pending tap', async () => {
    const { store, services } = await createTestStore();
    await store.dispatch(action);

    expect(services.push.clear).toHaveBeenCalledTimes(1);
  });

  test('resets the event counters', async () => {
    const { store } = await createTestStore();
    store.dispatch(countersChanged({ alerts: 3 }));
    await store.dispatch(action);

    expect(selectEventCounters(store.getState())).toEqual({});
  });

  test('clears the API state', async () => {
    const { store } = await createTestStore();
    await store.dispatch(api.endpoints.getAccount.initiate());
    await store.dispatch(action);

    expect(store.getState().api.queries).toEqual({});
  });
});

test("the same user's sign-in keeps the user storage", async () => {
  const { store } = await createTestStore();
  await storage.setItem('searches', ['泰富']);
  await store.dispatch(signInAfterExpiry(TEST_USER.id));

  expect(await storage.getItem('searches')).toEqual(['泰富']);
});

test("a user cannot read another user's undeleted data", async () => {
  await storage.setItem('searches', ['泰富']);
  const otherStorage = createUserStorage('user-2', () => true);

  expect(await otherStorage.getItem('searches')).toBeNull();
});

test('a write of an ended session is dropped', async () => {
  await createUserStorage('user-1', () => false).setItem('searches', ['泰富']);

  expect(await storage.getItem('searches')).toBeNull();
});
