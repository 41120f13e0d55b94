import { parse } from 'csv-parse/sync';

const REQUIRED_COLUMNS = ['file', 'expected_text'];
const NUMBER_PATTERN = /^[-+]?(\d+\.?\d*|\.\d+)$/;

export interface Label {
  file: string;
  /** The displayed number, or `null` for a photo that shows none. */
  displayValue: number | null;
  decimalCount: number;
  isFahrenheit: boolean;
  repository: string;
}

function normalizeHeader(header: string[]): string[] {
  const columns = header.map(name =>
    name.trim().toLowerCase().replace(/[ -]/g, '_'),
  );
  const missingColumns = REQUIRED_COLUMNS.filter(
    name => !columns.includes(name),
  );
  if (missingColumns.length > 0) {
    throw new Error(
      `labels.csv must start with a header row that has the columns: ${missingColumns.join(', ')}`,
    );
  }
  return columns;
}

function parseLabel(row: Record<string, string>, lineNumber: number): Label {
  const {
    file = '',
    expected_text: expectedText = '',
    unit = '',
    repository,
  } = row;
  const text = expectedText.trim().replace(',', '.').replace('−', '-');
  if (text !== '' && !NUMBER_PATTERN.test(text)) {
    throw new Error(
      `labels.csv line ${lineNumber}: expected_text must be a number or empty, received "${expectedText}"`,
    );
  }
  return {
    file,
    displayValue: text === '' ? null : Number(text),
    decimalCount: text.split('.')[1]?.length ?? 0,
    isFahrenheit: /^°?\s*f(ahrenheit)?$/i.test(unit.trim()),
    repository: repository?.trim() || '(none)',
  };
}

/** Parses a `labels.csv`. The `unit` and `repository` columns are optional. */
export function parseLabels(csv: Buffer | string): Label[] {
  return parse<Label, Record<string, string>>(csv, {
    bom: true,
    delimiter: [',', ';', '\t'],
    record_delimiter: ['\r\n', '\n', '\r'],
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    columns: normalizeHeader,
    on_record: (row, { lines }) => parseLabel(row, lines),
  });
}
