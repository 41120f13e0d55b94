/** moment-timezone's own reduced builds end around 2030, which is within the life of a logbook. */

import moment from 'moment-timezone';
import 'moment-timezone/moment-timezone-utils';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

const FIRST_YEAR = 2000;
const LAST_YEAR = 2100;
const OUTPUT_PATH = path.join(
  __dirname,
  '../domain/src/time/timezoneData.json',
);

const allZones = {
  version: moment.tz.dataVersion,
  zones: moment.tz.names().flatMap(name => moment.tz.zone(name) ?? []),
  links: [],
};
writeFileSync(
  OUTPUT_PATH,
  JSON.stringify(moment.tz.filterLinkPack(allZones, FIRST_YEAR, LAST_YEAR)),
);
