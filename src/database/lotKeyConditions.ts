import {
  listQueryStems,
  MIN_PARTIAL_KEY_LENGTH,
} from '@frimas/domain/traceability/lotMatcher';
import { getSearchKey } from '@frimas/domain/traceability/searchKey';
import { sql, type RawBuilder } from 'kysely';
import { bindList } from './records';
import type { Database } from './schema';

/** Bounds the statement's size when a whole notice is pasted. Fewer stems select more rows. */
const MAX_STEM_COUNT = 8;

const KEY_COLUMNS = ['productKey', 'supplierKey', 'lotOrOriginKey'];

/** Sorts after every character of a key. */
const MAX_CHARACTER = sql`char(0x10FFFF)`;

export type Fragment = RawBuilder<unknown>;

/** The conditions of `LotMatcher` on a `lotKey` row. */
export interface LotKeyConditions {
  isMatch: Fragment;
  /** Also true wherever `isMatch` is. */
  isSimilar: Fragment;
}

interface QueryTerms {
  queryKey: string;
  stems: string[];
  containedKeys: string[];
}

function matchAnyKey(createCondition: (key: Fragment) => Fragment): Fragment {
  const conditions = KEY_COLUMNS.map(column =>
    createCondition(sql.ref(column)),
  );
  return sql`(${sql.join(conditions, sql` OR `)})`;
}

function matchEveryStem(
  stems: string[],
  createCondition: (stem: string) => Fragment,
): Fragment {
  return sql`(${sql.join(stems.map(createCondition), sql` AND `)})`;
}

/** Lists the stored keys that `queryKey` contains. From each position, a substring is extended for as long as it starts a key. */
async function listContainedKeys(
  database: Database,
  queryKey: string,
): Promise<string[]> {
  const characters = [...queryKey];
  const { rows } = await sql<{ key: string }>`
    WITH RECURSIVE substring (text, lastPosition) AS (
      SELECT value, key + 1 FROM json_each(${JSON.stringify(characters)})
      UNION ALL
      SELECT text || substr(${queryKey}, lastPosition + 1, 1), lastPosition + 1 FROM substring
      WHERE lastPosition < ${characters.length} AND EXISTS (
        SELECT 1 FROM distinctLotKey WHERE key > text AND key < text || ${MAX_CHARACTER}))
    SELECT DISTINCT key FROM substring CROSS JOIN distinctLotKey ON key = text`.execute(
    database,
  );
  // The stems already select `queryKey` itself.
  return rows
    .map(({ key }) => key)
    .filter(key => key.length >= MIN_PARTIAL_KEY_LENGTH && key !== queryKey);
}

/** Aggregates the dates that satisfy `condition` into a JSON array, or `NULL` if most dates do: a list would then cost more than it saves. */
function aggregateDates(condition: Fragment): Fragment {
  return sql`iif(
    count(*) FILTER (WHERE ${condition}) > (SELECT count(*) / 2 FROM dailyLotKeys),
    NULL,
    json_group_array(date) FILTER (WHERE ${condition}))`;
}

function matchAnyDate(datesJson: string | null): Fragment {
  return datesJson === null
    ? sql`TRUE`
    : sql`lotKey.date IN (SELECT value FROM json_each(${datesJson}))`;
}

/** Returns conditions that exclude the dates on which even all keys together fail `LotMatcher`. */
async function loadDateConditions(
  database: Database,
  { queryKey, stems, containedKeys }: QueryTerms,
): Promise<LotKeyConditions> {
  const { rows } = await sql<{
    matchDates: string | null;
    similarDates: string | null;
  }>`
    WITH contained AS MATERIALIZED (SELECT ' ' || value || ' ' AS delimitedKey FROM ${bindList(containedKeys)})
    SELECT ${aggregateDates(sql`instr(keys, ${queryKey})`)} AS matchDates,
      ${aggregateDates(sql`TRUE`)} AS similarDates
    FROM dailyLotKeys
    WHERE ${matchEveryStem(stems, stem => sql`instr(keys, ${stem})`)}
      OR EXISTS (SELECT 1 FROM contained WHERE instr(keys, delimitedKey))`.execute(
    database,
  );
  const { matchDates, similarDates } = rows[0]!;
  return {
    isMatch: matchAnyDate(matchDates),
    isSimilar: matchAnyDate(similarDates),
  };
}

function matchSubstring(substring: string): Fragment {
  return matchAnyKey(key => sql`instr(${key}, ${substring})`);
}

/** Returns the conditions for `query`. Each starts with the dates on which it can be true, so that SQLite skips the other `lotKey` rows. */
export async function loadLotKeyConditions(
  database: Database,
  query: string,
): Promise<LotKeyConditions> {
  const queryKey = getSearchKey(query);
  const stems = listQueryStems(query).slice(0, MAX_STEM_COUNT);
  const containedKeys = await listContainedKeys(database, queryKey);
  const dateConditions = await loadDateConditions(database, {
    queryKey,
    stems,
    containedKeys,
  });
  const hasContainedKey = matchAnyKey(
    key => sql`${key} IN ${bindList(containedKeys)}`,
  );
  return {
    isMatch: sql`${dateConditions.isMatch} AND ${matchSubstring(queryKey)}`,
    isSimilar: sql`${dateConditions.isSimilar} AND (${matchEveryStem(stems, matchSubstring)} OR ${hasContainedKey})`,
  };
}
