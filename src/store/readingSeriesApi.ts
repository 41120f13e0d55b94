import type { ReadingSeries } from '@frimas/domain/readings/readingSeries';
import { freeze } from '@reduxjs/toolkit';
import {
  loadReadingSeries,
  type ReadingSeriesQuery,
} from '../database/readingSeries';
import { baseApi, createQueryFn } from './baseApi';

export const readingSeriesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getReadingSeries: build.query<ReadingSeries, ReadingSeriesQuery>({
      // Immer does not traverse a frozen result. The layout depends on the whole series, so sharing points saves little.
      queryFn: createQueryFn(async ({ database }, query) =>
        freeze(await loadReadingSeries(database, query)),
      ),
      structuralSharing: false,
      providesTags: ['reading'],
    }),
  }),
});

export const { useGetReadingSeriesQuery } = readingSeriesApi;
