import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { serverApi } from '../services/serverApi';
import { connectivitySlice } from './slices/connectivity';
import { offlineSlice } from './slices/offline';
import { sessionSlice } from './slices/session';

/** Thunks and the base query receive `dependencies` as their extra argument. */
export function createStore(dependencies) {
  return configureStore({
    reducer: combineSlices(
      serverApi,
      connectivitySlice,
      offlineSlice,
      sessionSlice,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ thunk: { extraArgument: dependencies } }).concat(
        serverApi.middleware,
      ),
  });
}
