import type { ReadingSeries } from '@frimas/domain/readings/readingSeries';
import {
  loadReadingSeries,
  type ReadingSeriesQuery,
} from '../database/readingSeries';
import { baseApi, createQueryFn } from './baseApi';

export const readingSeriesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getReadingSeries: build.query<ReadingSeries, ReadingSeriesQuery>({
      queryFn: createQueryFn(({ database }, query) =>
        loadReadingSeries(database, query),
      ),
      providesTags: ['reading'],
    }),
  }),
});

export const { useGetReadingSeriesQuery } = readingSeriesApi;
