import type { MomentZone } from 'moment-timezone';
import { DAY_MS } from './calendar';
import timezoneData from './timezoneData.json';
import { getZone, isTimezoneName } from './timezones';

// In the shared module registry, the full data would replace the data under test.
let fullMoment: typeof import('moment-timezone');
jest.isolateModules(() => {
  fullMoment = require('moment-timezone');
});

test('the data is current; `npm run generate:timezones` updates it', () => {
  expect(timezoneData.version).toBe(fullMoment.tz.dataVersion);
});

test('every IANA name is a time zone', () => {
  expect(fullMoment.tz.names().filter(name => !isTimezoneName(name))).toEqual(
    [],
  );
});

test.each(['America/Toronto', 'America/Halifax', 'America/Blanc-Sablon'])(
  '%s has the offsets of the full data from 2000 to 2100',
  timezone => {
    const timesMs = Array.from(
      { length: 101 * 365 },
      (_, index) => Date.UTC(2000, 0) + index * DAY_MS,
    );
    const listOffsets = (zone: MomentZone) =>
      timesMs.map(timeMs => zone.utcOffset(timeMs));

    expect(listOffsets(getZone(timezone))).toEqual(
      listOffsets(fullMoment.tz.zone(timezone)!),
    );
  },
);
