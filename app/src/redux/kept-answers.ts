import { isFulfilled, type Middleware } from '@reduxjs/toolkit';
import { DAY } from '@school-safety/core/common';
import { api } from '../services/api/base-api';
import { deviceStorage } from '../services/storage/device-storage';
import { endsSchoolAccess } from './persistence';

type ApiState = ReturnType<typeof api.reducer>;
interface AnswerMeta {
  arg?: { queryCacheKey?: string };
  baseQueryMeta?: { keepOffline?: boolean };
}

const PREFIX = 'answer:';
const KEPT_FOR = 14 * DAY;

const keptKeys = () => deviceStorage.getAllKeys().filter(key => key.startsWith(PREFIX));

/** Writes the answers of `keepOffline` queries to the phone, and wipes every answer when access ends. */
export const keepAnswers: Middleware<object, { api: ApiState }> = store => next => action => {
  const result = next(action);
  function keep(cacheKey = '') {
    const entry = store.getState().api.queries[cacheKey];
    if (entry?.data !== undefined) {
      deviceStorage.set(PREFIX + cacheKey, JSON.stringify({ ...entry, status: 'fulfilled' }));
    }
  }

  if (endsSchoolAccess(action)) {
    keptKeys().forEach(key => deviceStorage.remove(key));
    store.dispatch(api.util.resetApiState());
  } else if (isFulfilled(action)) {
    const { arg, baseQueryMeta } = action.meta as AnswerMeta;
    if (baseQueryMeta?.keepOffline) {
      keep(arg?.queryCacheKey);
    }
  } else if (api.internalActions.queryResultPatched.match(action)) {
    // Or else a restart without a network would put a collected child back in the queue.
    const { queryCacheKey } = action.payload;
    if (deviceStorage.contains(PREFIX + queryCacheKey)) {
      keep(queryCacheKey);
    }
  }
  return result;
};

/** The query cache to start with. */
export function restoreAnswers(): ApiState {
  const queries: ApiState['queries'] = {};
  for (const key of keptKeys()) {
    const entry = JSON.parse(deviceStorage.getString(key) ?? '{}');
    if (Date.now() - entry.fulfilledTimeStamp < KEPT_FOR) {
      queries[key.slice(PREFIX.length)] = entry;
    } else {
      deviceStorage.remove(key);
    }
  }
  return { ...api.reducer(undefined, { type: 'restore' }), queries };
}
