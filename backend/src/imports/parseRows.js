import { isDeepStrictEqual } from 'node:util';
import { cleanCell } from './cellParsers';
import { describeCell } from './importError';

/** An absent column leaves its field undefined; an empty optional cell makes it null. */
function parseRecord(record, header, columns) {
  const row = { line: record.line };
  const errors = [];
  if (record.cells.slice(header.cells.length).some(cell => cell.trim())) {
    errors.push(
      describeCell(
        row,
        null,
        'has more cells than the header. Put quotes around a value with a comma.',
      ),
    );
    return { row, errors };
  }
  for (const [name, index] of header.indexByColumn) {
    try {
      if (index >= record.cells.length && columns[name].clearsWhenEmpty)
        throw new Error('is missing. To clear it, leave an empty cell.');
      const text = cleanCell(record.cells[index] ?? '');
      if (!text && !columns[name].isOptional) throw new Error('is empty.');
      row[name] = text ? columns[name].parse(text) : null;
    } catch (error) {
      errors.push(describeCell(row, name, error.message));
    }
  }
  return { row, errors };
}

function isDataRecord(record, header) {
  return (
    record.cells.some(cell => cell.trim()) &&
    !isDeepStrictEqual(record.cells, header.cells)
  );
}

/** Turns a table into one row for each record that it describes, with every error found on the way. */
export function parseRows({ header, records }, importer) {
  const errors = header.repeatedColumns.map(({ name, headings }) =>
    describeCell(
      header,
      name,
      `appears more than once (${headings.join(', ')}). Keep one, or call the right one "${name}".`,
    ),
  );
  const rowsByKey = new Map();

  for (const record of records.filter(candidate =>
    isDataRecord(candidate, header),
  )) {
    const { row, errors: rowErrors } = parseRecord(
      record,
      header,
      importer.columns,
    );
    errors.push(...rowErrors);
    if (rowErrors.length > 0) continue;

    const key = importer.getKey(row);
    const earlierRow = rowsByKey.get(key);
    if (!earlierRow) rowsByKey.set(key, row);
    else if (
      !isDeepStrictEqual({ ...row, line: earlierRow.line }, earlierRow)
    ) {
      errors.push(
        describeCell(
          row,
          null,
          `describes the same record as line ${earlierRow.line}, with other values.`,
        ),
      );
    }
  }

  const usedIndexes = [...header.indexByColumn.values()];
  const ignoredColumns = header.cells.filter(
    (heading, index) => heading && !usedIndexes.includes(index),
  );
  return { rows: [...rowsByKey.values()], errors, ignoredColumns };
}
