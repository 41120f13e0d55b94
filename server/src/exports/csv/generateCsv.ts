import type { Locale } from '@frimas/domain/locale';
import { stringify, type Options } from 'csv-stringify/sync';
import { listExportRows } from '../exportRows';
import type { ExportSource } from '../exportSource';
import { CSV_HEADERS, getCsvCells, type CsvColumn } from './csvColumns';

/** The list separator of Excel in each language. */
const DELIMITERS: Record<Locale, string> = { fr: ';', en: ',' };
const CHUNK_ENTRY_COUNT = 250;
const COLUMNS = Object.keys(CSV_HEADERS) as CsvColumn[];

export async function* generateCsv(
  source: ExportSource,
): AsyncGenerator<string> {
  const options: Options = {
    delimiter: DELIMITERS[source.locale],
    record_delimiter: 'windows',
    // Spreadsheets also split on a bare line break, and some on any delimiter. A decimal comma stays unquoted.
    quoted_match: /[\n\r\t;]|,(?!\d)/,
  };

  // Without the byte order mark, Excel reads UTF-8 as Windows-1252.
  yield stringify([COLUMNS.map(column => CSV_HEADERS[column][source.locale])], {
    ...options,
    bom: true,
  });

  for (const month of source.months) {
    const entries = await source.listEntries(month);
    for (let index = 0; index < entries.length; index += CHUNK_ENTRY_COUNT) {
      const rows = entries
        .slice(index, index + CHUNK_ENTRY_COUNT)
        .flatMap(entry => listExportRows(entry, source))
        .map(row => getCsvCells(row, source));
      yield stringify(
        rows.map(cells => COLUMNS.map(column => cells[column])),
        options,
      );
    }
  }
}
