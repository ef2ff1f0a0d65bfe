/** Returns a message about one cell of the imported file. */
export function describeCell(row, column, message) {
  return { line: row.line, column, message };
}

export function formatCellMessage({ line, column, message }) {
  return column
    ? `Line ${line}, column ${column}: ${message}`
    : `Line ${line}: ${message}`;
}

export class ImportError extends Error {
  constructor(cellErrors) {
    const lines = cellErrors
      .toSorted((left, right) => left.line - right.line)
      .map(formatCellMessage);
    super(
      [...lines, `Nothing was imported. Errors: ${cellErrors.length}.`].join(
        '\n',
      ),
    );
    this.name = 'ImportError';
  }
}
