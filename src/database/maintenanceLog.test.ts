import { listHistoryEntries } from '@frimas/domain/history/historyEntry';
import {
  APPLIANCE_ID,
  createAppliance,
  createMaintenanceEvent,
} from '@frimas/domain/testing/factories';
import fc from 'fast-check';
import { generateCorrectedRows } from '../testing/correctedRows';
import { createSeededDatabase } from '../testing/createSeededDatabase';
import { loadMaintenanceLog } from './maintenanceLog';

const TIMEZONE = 'America/Toronto';

test.each([1, 3, null])(
  'the log with limit %s is the start of the full history, newest first',
  async limit => {
    const date = fc.integer({ min: 1, max: 6 }).map(day => `2027-03-0${day}`);
    const history = generateCorrectedRows(
      fc.record({
        applianceId: fc.constantFrom(APPLIANCE_ID, createAppliance().id),
      }),
      fc.record({ date }),
      date.map(day => `${day}T14:00:00.000Z`),
    ).map(rows => rows.map(createMaintenanceEvent));

    await fc.assert(
      fc.asyncProperty(history, async events => {
        const allEntries = listHistoryEntries(
          {
            maintenanceEvent: events.filter(
              ({ applianceId }) => applianceId === APPLIANCE_ID,
            ),
          },
          TIMEZONE,
        ).reverse();
        const database = await createSeededDatabase({
          maintenanceEvent: events,
        });

        const log = await loadMaintenanceLog(database, {
          applianceId: APPLIANCE_ID,
          timezone: TIMEZONE,
          limit,
        });

        expect(log).toMatchObject({
          entries: allEntries.slice(0, limit ?? Infinity),
          entryCount: allEntries.length,
        });
      }),
      { seed: 1, numRuns: 40 },
    );
  },
);
