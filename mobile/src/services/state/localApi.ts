import { createApi } from '@reduxjs/toolkit/query/react';
import type {
  BaseQueryFn,
  EndpointBuilder,
  QueryDefinition,
} from '@reduxjs/toolkit/query/react';
import { collections } from '@waterops/domain';
import type { User } from '@waterops/domain';
import { failureKind } from '../api/failure';
import type { FailureKind } from '../api/failure';
import type { ServerApi } from '../api/serverApi';
import type { LocalDatabase } from '../database/types';
import { selectUser } from './sessionSlice';
import type { EngineState, Services } from './types';

export const tagTypes = [
  ...collections,
  'outbox',
  'offlineAreas',
  'photos',
  'alerts',
] as const;

export type Tag = (typeof tagTypes)[number];
export type QueryFailure = FailureKind | 'storage';

export interface QueryContext {
  user: User;
  api: ServerApi;
  /** By the server's clock, as records' times are. */
  now: number;
}

type Read = (db: LocalDatabase, context: QueryContext) => Promise<unknown>;
type LocalBaseQuery = BaseQueryFn<Read, unknown, QueryFailure>;

const baseQuery: LocalBaseQuery = async (read, { extra, getState }) => {
  const { database, api, serverClock, crashReporter } = extra as Services;
  const user = selectUser(getState() as EngineState);
  if (!user) {
    return { error: 'unauthorised' };
  }
  try {
    return {
      data: await read(database, { user, api, now: serverClock.now() }),
    };
  } catch (error) {
    const kind = failureKind(error);
    if (!kind) {
      crashReporter.record(error);
    }
    return { error: kind ?? 'storage' };
  }
};

/** The cache of what is on screen. It answers no one who is signed out. */
export const localApi = createApi({
  reducerPath: 'local',
  baseQuery,
  tagTypes,
  // By default no query is refreshed until all have ended, a photo on a weak signal too.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

/** An endpoint that runs again whenever a commit touches one of its tags. For nothing, return null. */
export function localQuery<Result, Arg = void>(
  build: EndpointBuilder<LocalBaseQuery, Tag, 'local'>,
  tags: readonly Tag[],
  read: (db: LocalDatabase, arg: Arg, context: QueryContext) => Promise<Result>,
): QueryDefinition<Arg, LocalBaseQuery, Tag, Result, 'local'> {
  return build.query<Result, Arg>({
    query: arg => (db, context) => read(db, arg, context),
    providesTags: tags,
  });
}

interface Answer<Data> {
  data?: Data;
  currentData?: Data;
  isError: boolean;
}

/** A `selectFromResult` for a query high in a screen, which would otherwise redraw all of it as each read starts and ends. */
export function answerOnly<Data>({
  data,
  currentData,
  isError,
}: Answer<Data>): Answer<Data> {
  return { data, currentData, isError };
}

export const tablesChanged = localApi.util.invalidateTags;
