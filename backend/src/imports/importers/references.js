import { parseCode, parseName, parseRegistration } from '../cellParsers';
import { describeCell } from '../importError';

// Columns that several tables have.

export const ZONE_COLUMN = {
  aliases: ['zone name', 'area', 'region'],
  parse: parseName,
};

export const RIDER_COLUMN = {
  aliases: ['rider ref', 'rider id', 'rider code', 'driver id'],
  parse: parseCode,
  isOptional: true,
};

export const REGISTRATION_COLUMN = {
  aliases: [
    'registration number',
    'registration no',
    'reg no',
    'reg number',
    'regn no',
    'vehicle number',
    'vehicle no',
    'number plate',
    'plate',
    'vehicle',
  ],
  parse: parseRegistration,
};

export const PHONE_ALIASES = [
  'phone number',
  'phone no',
  'mobile',
  'mobile number',
  'mobile no',
  'contact number',
  'contact',
  'phone last4',
];

/** Returns the id that a row's cell refers to, and reports a reference to nothing. */
export function resolveReference(row, column, idsByCell, report) {
  const cell = row[column];
  if (cell && !idsByCell.has(cell)) {
    report.errors.push(
      describeCell(
        row,
        column,
        `there is no ${column} "${cell}". Import ${column}s first.`,
      ),
    );
  }
  return idsByCell.get(cell) ?? null;
}
