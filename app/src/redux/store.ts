import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { api } from '../services/api/base-api';
import { onSessionRefused } from '../services/api/http-client';
import { followAccess } from './follow-access';
import { keepAnswers, restoreAnswers } from './kept-answers';
import { signedOut } from './persistence';
import * as slices from './slices';

const reducer = combineReducers({ ...slices, api: api.reducer });

export const createStore = () =>
  configureStore({
    reducer,
    preloadedState: { api: restoreAnswers() },
    // Both checks walk the whole state on every action, and it holds rosters and queues.
    middleware: defaults =>
      defaults({ serializableCheck: false, immutableCheck: false }).concat(
        api.middleware,
        keepAnswers,
        followAccess,
      ),
  });

export const store = createStore();
export const persistor = persistStore(store);

onSessionRefused(() => store.dispatch(signedOut()));

export type RootState = ReturnType<typeof reducer>;
export type AppStore = typeof store;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = (dispatch: AppDispatch, getState: () => RootState) => Result;
