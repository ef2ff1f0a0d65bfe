import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';
import { parse as parseCsv } from 'csv-parse/sync';
import readWorkbook from 'read-excel-file/node';
import { findHeader, MAX_HEADER_LINE } from './header';

const MAX_FILE_MEGABYTES = 100;
const DELIMITERS = [',', ';', '\t', '|'];

function readCsvRecords(bytes, options) {
  return parseCsv(bytes, {
    bom: true,
    trim: true,
    relax_column_count: true,
    relax_quotes: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    on_record: (cells, { lines }) => ({ line: lines, cells }),
    ...options,
  });
}

/** A spreadsheet keeps 15 digits of a number. A longer one is given in the notation that importers refuse. */
function readNumberText(text) {
  return /^\d{16,}$/.test(text) ? Number(text).toExponential() : text;
}

// A candidate is one way to read the file: a sheet of a workbook, or a CSV delimiter.

async function listSheetCandidates(path) {
  const sheets = await readWorkbook(path, { parseNumber: readNumberText });
  return sheets.map(({ sheet, data }) => {
    const records = data.map((cells, index) => ({
      line: index + 1,
      cells: cells.map(cell => cell?.toISOString?.() ?? String(cell ?? '')),
    }));
    return {
      sheet,
      firstRecords: records.slice(0, MAX_HEADER_LINE),
      readRecords: () => records,
    };
  });
}

async function listDelimiterCandidates(path) {
  const bytes = await readFile(path);
  return DELIMITERS.map(delimiter => ({
    // With the wrong delimiter, quotes do not pair up, so the header is sought without them.
    firstRecords: readCsvRecords(bytes, {
      delimiter,
      quote: false,
      to_line: MAX_HEADER_LINE,
    }),
    readRecords: () => readCsvRecords(bytes, { delimiter }),
  }));
}

function selectCandidate(candidates, columns) {
  const countMissing = candidate =>
    findHeader(candidate.firstRecords, columns).missingColumns.length;
  const matchingSheets = candidates.filter(
    candidate => candidate.sheet && countMissing(candidate) === 0,
  );
  if (matchingSheets.length > 1) {
    throw new Error(
      `Several sheets have these columns: ${matchingSheets.map(({ sheet }) => sheet).join(', ')}. Save one as its own file.`,
    );
  }
  return candidates.toSorted(
    (left, right) => countMissing(left) - countMissing(right),
  )[0];
}

/** Resolves to the file's `header` and the `{ line, cells }` records below it. */
export async function readTable(path, columns) {
  const extension = extname(path).toLowerCase();
  if (['.xls', '.ods', '.numbers'].includes(extension))
    throw new Error(`Save the ${extension} file as .xlsx or CSV first.`);
  if ((await stat(path)).size > MAX_FILE_MEGABYTES * 2 ** 20) {
    throw new Error(
      `The file is larger than ${MAX_FILE_MEGABYTES} MB. Split it into several.`,
    );
  }

  const candidates = await (extension === '.xlsx'
    ? listSheetCandidates(path)
    : listDelimiterCandidates(path));
  const records = selectCandidate(candidates, columns).readRecords();
  const header = findHeader(records.slice(0, MAX_HEADER_LINE), columns);
  if (header.missingColumns.length > 0) {
    throw new Error(
      `No header row has every required column. Missing: ${header.missingColumns.join(', ')}.`,
    );
  }
  return {
    header,
    records: records.filter(record => record.line > header.line),
  };
}
