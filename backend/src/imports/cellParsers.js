import {
  normalizeIdentifier,
  parseKeyfobUid,
  toRegistrationKey,
  toSerialKey,
} from '@badlo/domain/identifiers';
import { emailField } from '@badlo/domain/schemas/auth';
import { MAX_SERIAL_LENGTH } from '@badlo/domain/schemas/roadside';
import { toWordKey } from './header';

// Each parser takes a cell's text and returns its value, or throws an Error that names the cause.

const MAX_CELL_LENGTH = 100;
const MAX_REGISTRATION_LENGTH = 32;

// Undecodable bytes, letters saved as question marks, and UTF-8 read as Windows-1252.
const GARBLED_TEXT = /\ufffd|\?\?|à[¤¥]|Ã[\u00a0-\u00bf]/;
const EMPTY_MARKERS = /^(-+|n\/a|null)$/i;
const SPREADSHEET_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|#+)$/;
const NO_PARTNER_WORDS = ['na', 'nil', 'no', 'none', 'own', 'ownfleet'];
const WORKBOOK_DATE = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
const SCIENTIFIC_NOTATION = /^\d+([.,]\d+E\+?|E\+)\d+$/i;

/** Returns the cell's text with whitespace collapsed, or '' for an empty cell. */
export function cleanCell(cell) {
  const text = cell
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
  if (GARBLED_TEXT.test(text))
    throw new Error(
      `"${text}" is garbled. Save the file as .xlsx or as CSV UTF-8.`,
    );
  if (/\p{Cc}/u.test(text))
    throw new Error(
      'has a control character. Save the file as .xlsx or as CSV UTF-8.',
    );
  if (WORKBOOK_DATE.test(text))
    throw new Error(
      'a spreadsheet turned this into a date. Format the column as text and enter it again.',
    );
  if (SPREADSHEET_ERROR.test(text))
    throw new Error(`holds the spreadsheet error ${text}.`);
  if (text.length > MAX_CELL_LENGTH)
    throw new Error(`is longer than ${MAX_CELL_LENGTH} characters.`);
  return EMPTY_MARKERS.test(text) ? '' : text;
}

export function parseName(text) {
  return text;
}

export function parsePartnerName(text) {
  return NO_PARTNER_WORDS.includes(toWordKey(text)) ? null : text;
}

/** Undoes what spreadsheets do to an identifier, and refuses what cannot be undone. */
export function parseCode(text) {
  if (SCIENTIFIC_NOTATION.test(text)) {
    throw new Error(
      `a spreadsheet turned this into scientific notation (${text}) and lost digits. Format the column as text and enter it again.`,
    );
  }
  return text
    .replace(/^="(.+)"$/, '$1')
    .replace(/^'(?=.)/, '')
    .replace(/^(\d+)\.0{1,2}$/, '$1');
}

/** `synonyms` maps further spellings to one of `values`. */
export function createChoiceParser(values, synonyms = {}) {
  const spellings = [
    ...values.map(value => [value, value]),
    ...Object.entries(synonyms),
  ];
  const valuesByKey = new Map(
    spellings.map(([spelling, value]) => [toWordKey(spelling), value]),
  );
  return text => {
    const value = valuesByKey.get(toWordKey(text));
    if (value === undefined)
      throw new Error(`"${text}" is not one of: ${values.join(', ')}.`);
    return value;
  };
}

export function parseSlotNumber(text) {
  const digit = normalizeIdentifier(text).match(/^\+?0*([12])([.,]0+)?$/)?.[1];
  if (!digit) throw new Error(`"${text}" is not 1 or 2.`);
  return Number(digit);
}

export function parseEmail(text) {
  if (!emailField.isValidSync(text))
    throw new Error(`"${text}" is not an e-mail address.`);
  return emailField.cast(text);
}

function removePhonePunctuation(text) {
  return normalizeIdentifier(parseCode(text)).replace(/[\s().,'’-]/g, '');
}

/** Returns an E.164 number. One with no country code is Indian. */
export function parsePhoneNumber(text) {
  const number = removePhonePunctuation(text).replace(
    /^(?:\+91|0091|91)?0?([6-9]\d{9})$/,
    '+91$1',
  );
  if (!/^\+\d{8,15}$/.test(number))
    throw new Error('is not one complete mobile number.');
  return number;
}

/** The message never repeats the cell, because riders' full numbers must not reach a log. */
export function parsePhoneLast4(text) {
  const digits = removePhonePunctuation(text).match(
    /^\+?\d{0,4}[X*•]*\d{0,10}(\d{4})$/,
  )?.[1];
  if (!digits)
    throw new Error(
      'is not one phone number that ends in four digits. A spreadsheet may have dropped leading zeros.',
    );
  return digits;
}

export function parseRegistration(text) {
  const registration = normalizeIdentifier(parseCode(text));
  if (!toRegistrationKey(registration))
    throw new Error(`"${text}" has no Latin letter or digit.`);
  if (registration.length > MAX_REGISTRATION_LENGTH)
    throw new Error(`is longer than ${MAX_REGISTRATION_LENGTH} characters.`);
  return registration;
}

export function parseSerial(text) {
  const serial = parseCode(text);
  if (!toSerialKey(serial))
    throw new Error(`"${text}" has no Latin letter or digit.`);
  if (serial.length > MAX_SERIAL_LENGTH)
    throw new Error(`is longer than ${MAX_SERIAL_LENGTH} characters.`);
  return normalizeIdentifier(serial);
}

export function parseUid(text) {
  const uid = parseKeyfobUid(parseCode(text));
  if (!uid)
    throw new Error(
      `"${text}" is not 8 to 20 hex digits. A spreadsheet may have dropped leading zeros.`,
    );
  return uid;
}
