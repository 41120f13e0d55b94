import { ENTITY_TYPES } from '@frimas/domain/records/entities';
import {
  createApi,
  fakeBaseQuery,
  type BaseQueryApi,
} from '@reduxjs/toolkit/query/react';
import { convertToFailure, type Failure } from './failure';
import type { StoreContext } from './StoreContext';

const TAG_TYPES = [
  ...ENTITY_TYPES,
  'outbox',
  'photo',
  'supersededEdit',
] as const;
export type TagType = (typeof TAG_TYPES)[number];

/**
 * The query cache, which each feature extends with `injectEndpoints`. A query lists
 * the tables that it reads in `providesTags`, and runs again when one of them changes.
 */
export const baseApi = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: TAG_TYPES,
  // The default postpones invalidation while any request runs, including a slow upload or export.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

/** Adapts `run` to an endpoint's `queryFn`. An error that it throws becomes a `Failure`. */
export function createQueryFn<Result, Argument>(
  run: (context: StoreContext, argument: Argument) => Promise<Result>,
): (
  argument: Argument,
  api: BaseQueryApi,
) => Promise<{ data: Result } | { error: Failure }> {
  return async (argument, { extra }) => {
    const context = extra as StoreContext;
    try {
      // RTK Query treats `undefined` data as a missing result.
      return { data: ((await run(context, argument)) ?? null) as Result };
    } catch (error) {
      return { error: convertToFailure(error, context.services.crashReporter) };
    }
  };
}
