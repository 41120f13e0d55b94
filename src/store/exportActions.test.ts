import type { ExportFormat } from '@frimas/domain/api/exports';
import {
  createMaintenanceEvent,
  createReading,
} from '@frimas/domain/testing/factories';
import type { DateRange } from '@frimas/domain/time/calendar';
import { createResponse } from '../../dev/fake-server/networkFaults';
import { upsertRecords } from '../database/upsertRecords';
import {
  createFakeBackend,
  createOwnerDevice,
  type TestDevice,
} from '../testing/testDevice';
import { saveAppliance, saveReading } from '../testing/testRecords';
import { downloadExport, prepareExport } from './exportActions';

const MARCH = { startDate: '2026-03-01', endDate: '2026-03-31' };
const FEBRUARY = { startDate: '2026-02-01', endDate: '2026-02-28' };
const MARCH_PATH = 'exports/frimas-registre_2026-03-01_2026-03-31.pdf';
const LOGIN_PAGE = '<!doctype html><title>Wi-Fi login</title>\n';

let device: TestDevice;
let exportBody: string;

beforeEach(async () => {
  exportBody = '%PDF-1.3\n%%EOF\n';
  const backend = createFakeBackend();
  device = await createOwnerDevice({
    ...backend,
    adapter: async config =>
      config.url?.startsWith('/exports/')
        ? createResponse(config, 200, Buffer.from(exportBody))
        : backend.adapter(config),
  });
  await saveAppliance(device);
});

const prepareRange = (range: DateRange) =>
  device.runtime.store.dispatch(prepareExport(range)).unwrap();
const listFilePaths = () => [...device.services.files.bytesByPath.keys()];

function downloadRange(
  range: DateRange,
  format: ExportFormat = 'pdf',
  signal?: AbortSignal,
) {
  return device.runtime.store
    .dispatch(
      downloadExport({
        request: { ...range, locale: 'fr' },
        format,
        unsentCount: 0,
        signal,
      }),
    )
    .unwrap();
}

describe('prepareExport', () => {
  test('sends a pending reading first', async () => {
    await saveReading(device);

    expect(await prepareRange(MARCH)).toBe(0);
  });

  test('counts a reading that the server failed to store', async () => {
    await saveReading(device);
    device.network.setFaults({
      url: '/sync/push',
      errorCode: 'internal_error',
    });

    expect(await prepareRange(MARCH)).toBe(1);
  });

  test('counts a failed record in the range', async () => {
    await upsertRecords(
      device.runtime.database,
      'reading',
      [createReading()],
      'failed',
    );

    expect(await prepareRange(MARCH)).toBe(1);
  });

  test('ignores a failed record outside the range', async () => {
    await upsertRecords(
      device.runtime.database,
      'reading',
      [createReading()],
      'failed',
    );

    expect(await prepareRange(FEBRUARY)).toBe(0);
  });

  test('counts a correction that moves its entry out of the range', async () => {
    const original = createMaintenanceEvent({ date: '2026-02-20' });
    const correction = createMaintenanceEvent({
      amendsId: original.id,
      date: '2026-03-01',
    });
    await upsertRecords(
      device.runtime.database,
      'maintenanceEvent',
      [original],
      'synced',
    );
    await upsertRecords(
      device.runtime.database,
      'maintenanceEvent',
      [correction],
      'failed',
    );

    expect(await prepareRange(FEBRUARY)).toBe(1);
  });

  test('fails offline', async () => {
    device.setOnline(false);

    await expect(prepareRange(MARCH)).rejects.toEqual({
      kind: 'unreachable',
    });
  });
});

describe('downloadExport', () => {
  test('keeps lastExport after a restart', async () => {
    await downloadRange(MARCH);

    await device.restartApp();

    expect(device.getState().preferences.lastExport?.path).toBe(MARCH_PATH);
  });

  test('deletes the previous file', async () => {
    await downloadRange(FEBRUARY);

    await downloadRange(MARCH);

    expect(listFilePaths()).toEqual([MARCH_PATH]);
  });

  test('keeps the previous file when the download fails', async () => {
    await downloadRange(MARCH);
    device.network.setFaults({ isResponseLost: true });

    await expect(downloadRange(FEBRUARY)).rejects.toEqual({
      kind: 'unreachable',
    });

    expect(listFilePaths()).toEqual([MARCH_PATH]);
  });

  test('stores nothing once cancelled', async () => {
    await expect(
      downloadRange(MARCH, 'pdf', AbortSignal.abort()),
    ).rejects.toBeDefined();

    expect(listFilePaths()).toEqual([]);
  });

  test.each([
    ['a Wi-Fi login page', 'pdf', LOGIN_PAGE],
    ['a Wi-Fi login page', 'csv', LOGIN_PAGE],
    ['a Wi-Fi login page with a byte order mark', 'csv', `\ufeff${LOGIN_PAGE}`],
    ['a truncated body', 'pdf', '%PDF-1.3\n1 0 obj'],
    ['a truncated body', 'csv', '\ufeffDate;Heure\r\n2026-03'],
    ['an empty body', 'pdf', ''],
  ] as const)('does not store %s as %s', async (_, format, body) => {
    exportBody = body;

    await expect(downloadRange(MARCH, format)).rejects.toEqual({
      kind: 'unreachable',
    });

    expect(listFilePaths()).toEqual([]);
  });
});
