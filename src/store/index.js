import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  isAnyOf,
} from '@reduxjs/toolkit';

import { addTagTypes as tagTypes, api } from '../api';
import { createHttpClient } from '../api/httpClient';
import { addPersistenceListeners, loadPersistedState } from './persistence';
import { connectivitySlice } from './slices/connectivitySlice';
import { eventsSlice } from './slices/eventsSlice';
import { languageSelected, preferencesSlice } from './slices/preferencesSlice';
import { pushSlice } from './slices/pushSlice';
import {
  sessionEnded,
  sessionExpired,
  sessionSlice,
  sessionStarted,
} from './slices/sessionSlice';

const reducer = combineSlices(
  api,
  connectivitySlice,
  eventsSlice,
  preferencesSlice,
  pushSlice,
  sessionSlice,
);

function createListeners({ crashReporting }) {
  const { middleware, startListening } = createListenerMiddleware({
    onError: error => crashReporting.reportError(error),
  });
  addPersistenceListeners(startListening);
  startListening({
    matcher: isAnyOf(sessionStarted, sessionEnded, sessionExpired),
    effect: (action, { dispatch }) => {
      dispatch(api.util.resetApiState());
    },
  });
  // Responses depend on the Accept-Language header.
  startListening({
    actionCreator: languageSelected,
    effect: (action, { dispatch }) => {
      dispatch(api.util.invalidateTags(tagTypes));
    },
  });
  return middleware;
}

/** Creates the store, with the session and preferences of the last run. */
export async function createStore(services) {
  const preloadedState = await loadPersistedState().catch(error => {
    services.crashReporting.reportError(error);
    return undefined;
  });
  const extraArgument = { services, httpClient: createHttpClient(services) };

  return configureStore({
    reducer,
    preloadedState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // These development checks would traverse every cached response.
        immutableCheck: { ignoredPaths: [api.reducerPath] },
        serializableCheck: { ignoredPaths: [api.reducerPath] },
      })
        .prepend(createListeners(services))
        .concat(api.middleware),
  });
}
