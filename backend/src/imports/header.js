/** Titles and blank rows may stand above the header, up to this line. */
export const MAX_HEADER_LINE = 30;

/** Reduces a heading or a choice to its letters and digits: "Reg. No" gives "regno". */
export function toWordKey(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Lists the cells that carry the column's own name or, failing that, any of its aliases. */
function findColumnIndexes(headingKeys, name, { aliases = [] }) {
  const keys = headingKeys.includes(name) ? [name] : aliases.map(toWordKey);
  return headingKeys.flatMap((headingKey, index) =>
    keys.includes(headingKey) ? [index] : [],
  );
}

function matchHeader({ line, cells }, columns) {
  const headingKeys = cells.map(toWordKey);
  const header = {
    line,
    cells,
    indexByColumn: new Map(),
    missingColumns: [],
    repeatedColumns: [],
  };
  for (const [name, column] of Object.entries(columns)) {
    const indexes = findColumnIndexes(headingKeys, name, column);
    if (indexes.length > 0) header.indexByColumn.set(name, indexes[0]);
    else if (!column.isOptional) header.missingColumns.push(name);
    if (indexes.length > 1)
      header.repeatedColumns.push({
        name,
        headings: indexes.map(index => cells[index]),
      });
  }
  return header;
}

/** Returns the first record that lacks the fewest required columns, read as a header. */
export function findHeader(records, columns) {
  const emptyRecord = { line: 0, cells: [] };
  return [...records, emptyRecord]
    .map(record => matchHeader(record, columns))
    .sort(
      (left, right) => left.missingColumns.length - right.missingColumns.length,
    )[0];
}
