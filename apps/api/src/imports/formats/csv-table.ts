import { IMPORT_LIMITS } from '@multisport/shared/records';
import { CsvError, parse } from 'csv-parse/sync';
import { ImportProblem, truncated } from '../import-problem';

export interface CsvRow {
  /** As a spreadsheet numbers it. */
  line: number;
  cells: string[];
}

export interface DelimitedSheet {
  delimiter: string;
  /** In lower case, letters only: "Weight (kg)" is `weightkg`. */
  columns: string[];
  rows: CsvRow[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_CHARS = 20_000;
const MAX_ROW_CHARS = 100_000;
const MAX_CELLS = 16 * IMPORT_LIMITS.csvRows;

const columnKey = (heading: string): string => heading.toLowerCase().replace(/[^a-z]/g, '');

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  } catch {
    throw new ImportProblem(
      'damaged_file',
      'This file is not in the UTF-8 encoding. Save it as "CSV UTF-8".',
    );
  }
}

/** The first line that is a header under some delimiter. Titles and `sep=` lines above it are passed over. */
export function findHeader(
  text: string,
  isHeader: (columns: string[]) => boolean,
): (Omit<DelimitedSheet, 'rows'> & { line: number }) | undefined {
  for (const [index, content] of text
    .slice(0, HEADER_SEARCH_CHARS)
    .split(/\r\n?|\n/)
    .entries()) {
    for (const delimiter of DELIMITERS) {
      const columns = content.split(delimiter).map(columnKey);
      if (isHeader(columns)) return { delimiter, columns, line: index + 1 };
    }
  }
  return undefined;
}

/** Before parsing, which would make a string of each. */
function checkCellCount(text: string, delimiter: string): void {
  let count = 0;
  for (let at = text.indexOf(delimiter); at >= 0; at = text.indexOf(delimiter, at + 1)) {
    if (++count > MAX_CELLS)
      throw new ImportProblem(
        'too_large',
        `This file has too many cells: the limit is ${MAX_CELLS.toLocaleString('en')}.`,
      );
  }
}

function parseRows(text: string, delimiter: string, headerLine: number): string[][] {
  let bodyStart = 0;
  for (let line = 0; line < headerLine; line++) bodyStart = text.indexOf('\n', bodyStart) + 1 || text.length;
  try {
    return parse(text.slice(bodyStart), {
      delimiter,
      record_delimiter: '\n',
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      max_record_size: MAX_ROW_CHARS,
      to: IMPORT_LIMITS.csvRows + 1,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    if (error.code === 'CSV_QUOTE_NOT_CLOSED') throw truncated('CSV');
    const line = headerLine + Number(error.records) + 1;
    throw new ImportProblem('damaged_file', `Line ${line} cannot be read: check its quotation marks.`);
  }
}

/** A last row that is shorter than the one before it, and is not a footnote. */
function stopsMidRow(records: readonly string[][], columnCount: number): boolean {
  const last = records.at(-1) ?? [];
  const isData = last.length > 1 || /^\d/.test(last[0] ?? '');
  return isData && last.length < columnCount && (records.at(-2)?.length ?? columnCount) >= columnCount;
}

/** The rows under the header, without blank rows and repeats of the header. */
export function readDelimited(
  bytes: Uint8Array,
  isHeader: (columns: string[]) => boolean,
): DelimitedSheet | undefined {
  const text = decode(bytes);
  const header = findHeader(text, isHeader);
  if (!header) return undefined;
  const { delimiter, columns } = header;
  checkCellCount(text, delimiter);
  const records = parseRows(text, delimiter, header.line);
  if (records.length > IMPORT_LIMITS.csvRows) {
    const limit = IMPORT_LIMITS.csvRows.toLocaleString('en');
    throw new ImportProblem('too_large', `This file has too many rows: the limit is ${limit}.`);
  }
  if (!text.endsWith('\n') && stopsMidRow(records, columns.length)) throw truncated('CSV');
  const rows = records
    .map((cells, index) => ({ line: header.line + index + 1, cells: cells.map((cell) => cell.trim()) }))
    .filter(({ cells }) => cells.some(Boolean))
    .filter(({ cells }) => cells.some((cell, index) => columnKey(cell) !== (columns[index] ?? '')));
  return { delimiter, columns, rows };
}
