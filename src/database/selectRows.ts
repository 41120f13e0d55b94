import { sql, type RawBuilder } from 'kysely';
import type { ColumnEncoding } from './columns';
import type { Database, Tables } from './schema';

function formatJsonValue(column: string, encoding: ColumnEncoding): string {
  switch (encoding) {
    case 'scalar':
      return column;
    case 'boolean':
      return `json(iif(${column}, 'true', 'false'))`;
    case 'json':
      return `json(${column})`;
  }
}

/** Returns the SQL for the JSON object of a row's decoded columns. */
export function buildJsonObject(
  encodingsByColumn: Record<string, ColumnEncoding>,
): RawBuilder<string> {
  const keyValuePairs = Object.entries(encodingsByColumn).map(
    ([column, encoding]) => `'${column}', ${formatJsonValue(column, encoding)}`,
  );
  return sql.raw(`json_object(${keyValuePairs.join()})`);
}

/**
 * Returns the decoded columns of the rows that `clauses` (`WHERE`, `ORDER BY`, `LIMIT`) select.
 * Parsing one JSON text per row is faster than the driver's conversion of each value.
 */
export async function selectRows<Row>(
  database: Database,
  tableName: keyof Tables,
  encodingsByColumn: Record<string, ColumnEncoding>,
  clauses: RawBuilder<unknown>,
): Promise<Row[]> {
  const { rows } = await sql<{ json: string }>`
    SELECT ${buildJsonObject(encodingsByColumn)} AS json
    FROM ${sql.table(tableName)} ${clauses}`.execute(database);
  return rows.map(({ json }) => JSON.parse(json));
}
