import { SECOND_MS } from '@badlo/domain/durations';

const UNDEFINED_TABLE = '42P01';

export function describeError(error) {
  if (error.code === UNDEFINED_TABLE)
    return 'The database is not migrated. Run "npm run admin -- migrate" first.';
  if (error.code === 'database_unavailable')
    return `DATABASE_URL cannot be reached: ${describeError(error.cause)}`;
  // A refused connection to a name with several addresses has a code but no message.
  return error.message || error.code;
}

/** Returns a callback that prints progress to stderr, at most once a second. */
export function createProgressPrinter(unit) {
  let lastPrintedAtMs = Date.now();
  return (doneCount, totalCount) => {
    if (Date.now() - lastPrintedAtMs < SECOND_MS) return;
    lastPrintedAtMs = Date.now();
    console.error(`${doneCount} of ${totalCount} ${unit}`);
  };
}

export function printTable(headings, rows) {
  const lines = [headings, ...rows].map(cells => cells.map(String));
  const widths = headings.map((_heading, index) =>
    Math.max(...lines.map(cells => cells[index].length)),
  );
  for (const cells of lines)
    console.log(
      cells
        .map((cell, index) => cell.padEnd(widths[index]))
        .join('  ')
        .trimEnd(),
    );
}
