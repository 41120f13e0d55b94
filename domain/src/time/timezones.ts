/** moment-timezone with the years of `npm run generate:timezones`, in place of its 700 kB of data. */

import moment from 'moment-timezone/moment-timezone';
import { memoize } from '../memoize';
import timezoneData from './timezoneData.json';

moment.tz.load(timezoneData);

export function isTimezoneName(name: string): boolean {
  return moment.tz.names().includes(name);
}

// Exports and Today convert times in loops, where the zone's offsets cost far less than moment objects.
export const getZone = memoize((timezone: string): moment.MomentZone => {
  const zone = moment.tz.zone(timezone);
  if (!zone) {
    throw new RangeError(`timezone must be an IANA name, received ${timezone}`);
  }
  return zone;
});
