import {
  getExportFileName,
  type ExportFormat,
  type ExportRequest,
} from '@frimas/domain/api/exports';
import type { Restaurant } from '@frimas/domain/records/restaurant';
import type { DateRange } from '@frimas/domain/time/calendar';
import { getLocalDate } from '@frimas/domain/time/zonedTime';
import { RequestError } from '../api/RequestError';
import type { ExportedFile } from '../database/deviceState';
import {
  countUnsentRecords,
  extendRangeToDatedRecords,
} from '../database/historyEntries';
import { createAppThunk } from './createAppThunk';
import { downloadFile } from './downloadFile';
import { selectPreferences, updatePreferences } from './preferencesSlice';

/** Resolves to the range of an export of the whole logbook. */
export const getFullExportRange = createAppThunk(
  'export/getFullRange',
  ({ database, services }, { createdAt, timezone }: Restaurant) =>
    extendRangeToDatedRecords(database, {
      startDate: getLocalDate(Date.parse(createdAt), timezone),
      endDate: getLocalDate(services.clock.getNowMs(), timezone),
    }),
);

/** Syncs, then resolves to the number of this device's records in `range` that the server still lacks. */
export const prepareExport = createAppThunk(
  'export/prepare',
  async ({ database, syncScheduler }, range: DateRange) => {
    await syncScheduler.syncNow().catch(error => {
      // A server that fails to sync may still export, and the count tells what the file would lack.
      if (
        !(error instanceof RequestError) ||
        error.failure.kind !== 'refused'
      ) {
        throw error;
      }
    });
    return countUnsentRecords(database, range);
  },
);

interface DownloadOptions {
  request: ExportRequest;
  format: ExportFormat;
  unsentCount: number;
  signal?: AbortSignal;
  onProgress?: (receivedByteCount: number) => void;
}

/** Downloads an export, which replaces the previous one only once it is stored whole. */
export const downloadExport = createAppThunk(
  'export/download',
  async (
    context,
    { request, format, unsentCount, ...transferOptions }: DownloadOptions,
    { dispatch, getState },
  ): Promise<ExportedFile> => {
    const { clock, files } = context.services;
    const path = await downloadFile(
      context,
      {
        method: 'POST',
        url: `/exports/${format}`,
        data: request,
        format,
        ...transferOptions,
      },
      getExportFileName(request, format),
    );
    const previousPath = selectPreferences(getState()).lastExport?.path;
    const exportedAt = new Date(clock.getNowMs()).toISOString();
    const lastExport = { ...request, path, format, exportedAt, unsentCount };
    await dispatch(updatePreferences({ lastExport })).unwrap();
    if (previousPath !== undefined && previousPath !== path) {
      await files.deletePath(previousPath);
    }
    return lastExport;
  },
);
