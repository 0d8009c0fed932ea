import { createApi, type BaseQueryFn, type EndpointBuilder } from '@reduxjs/toolkit/query/react';
import {
  toHttpRequest,
  type Endpoint,
  type HttpRequest,
  type RequestOf,
  type ResponseOf,
} from '@school-safety/core/common';
import { toFailure, type ApiFailure } from './failure';
import { send } from './http-client';

/** A query tagged `live` is fetched again whenever a notice arrives. */
const TAGS = [
  'live',
  'me',
  'school',
  'staff',
  'students',
  'guardians',
  'faces',
  'attendance',
  'calendar',
  'pickup',
  'gateList',
  'office',
  'alerts',
  'contacts',
  'journeys',
  'reports',
  'volunteers',
  'visitors',
  'messages',
] as const;
export type Tag = (typeof TAGS)[number];

interface CallSettings {
  /** Keeps the last answer to each request on the phone, for reading without a network. */
  keepOffline?: boolean;
  timeout?: number;
}

const baseQuery: BaseQueryFn<HttpRequest, unknown, ApiFailure, CallSettings, CallSettings> = async (
  request,
  { signal },
  { keepOffline, timeout } = {},
) => {
  try {
    const data = await send(request, { signal, ...(timeout && { timeout }) });
    return { data, meta: { keepOffline } };
  } catch (error) {
    return { error: toFailure(error) };
  }
};

export const api = createApi({
  baseQuery,
  tagTypes: TAGS,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

type Builder = EndpointBuilder<typeof baseQuery, Tag, 'api'>;
type ArgumentOf<E extends Endpoint> = keyof RequestOf<E> extends never ? void : RequestOf<E>;

const requestTo = (endpoint: Endpoint) => (argument: unknown) =>
  toHttpRequest(endpoint, argument ?? {});

export const query = <E extends Endpoint>(
  build: Builder,
  endpoint: E,
  { tags = [], ...settings }: CallSettings & { tags?: Tag[] } = {},
) =>
  build.query<ResponseOf<E>, ArgumentOf<E>>({
    query: requestTo(endpoint),
    providesTags: tags,
    extraOptions: settings,
    ...(settings.keepOffline && { keepUnusedDataFor: Infinity }),
  });

/** For an endpoint that takes `cursor` and answers `{items, nextCursor}`. */
export const pagedQuery = <E extends Endpoint>(
  build: Builder,
  endpoint: E,
  { tags = [] }: { tags?: Tag[] } = {},
) =>
  build.infiniteQuery<ResponseOf<E>, RequestOf<E>, string | null>({
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: page => (page as { nextCursor: string | null }).nextCursor,
    },
    query: ({ queryArg, pageParam }) => {
      const request = queryArg as { query?: object };
      const cursor = pageParam ?? undefined;
      return toHttpRequest(endpoint, { ...request, query: { ...request.query, cursor } });
    },
    providesTags: tags,
  });

export const mutation = <E extends Endpoint>(
  build: Builder,
  endpoint: E,
  { invalidates = [], timeout }: { invalidates?: Tag[]; timeout?: number } = {},
) =>
  build.mutation<ResponseOf<E>, ArgumentOf<E>>({
    query: requestTo(endpoint),
    invalidatesTags: invalidates,
    extraOptions: { timeout },
  });
