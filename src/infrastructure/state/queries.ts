import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import { TOPICS } from '@/src/infrastructure/database/database';
import { failureCodeOf, type FailureCode } from '@/src/utils/failure';

const runLoader: BaseQueryFn<() => Promise<unknown>, unknown, FailureCode> = async (load) => {
  try {
    return { data: await load() };
  } catch (error) {
    return { error: failureCodeOf(error) };
  }
};

/**
 * What screens show of the database, held in Redux. A feature injects an endpoint whose `query` returns a
 * loader and whose `providesTags` names topics; it is loaded again after each write to one of them.
 */
export const queries = createApi({
  reducerPath: 'queries',
  baseQuery: runLoader,
  tagTypes: TOPICS,
  endpoints: () => ({}),
});
