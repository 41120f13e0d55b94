import { types } from 'pg';

const UTC_TIMESTAMP_PATTERN =
  /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)\.?(\d{0,3})\+00$/;

const parseTimestamp: (text: string) => Date = types.getTypeParser(
  types.builtins.TIMESTAMPTZ,
);

/** Converts the text of a `timestamptz` to an ISO instant. UTC text needs no `Date`, which is costly in an export. */
export function parseInstant(text: string): string {
  const [, date, time, fraction = ''] = UTC_TIMESTAMP_PATTERN.exec(text) ?? [];
  return date
    ? `${date}T${time}.${fraction.padEnd(3, '0')}Z`
    : parseTimestamp(text).toISOString();
}
