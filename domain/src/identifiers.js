// From Devanagari to Malayalam, each Indian script occupies a block of 0x80
// code points and has its digits 0 to 9 at offset 0x66.
const INDIC_DIGITS = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;
const INDIC_BLOCK_SIZE = 0x80;
const INDIC_ZERO_OFFSET = 0x66;

// Zero-width and direction marks, which chat and contact apps add to copied text.
const INVISIBLE_MARKS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
const PRINTABLE_ASCII = /^[ -~]*$/;

function normalizeUnicode(text) {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_MARKS, '')
    .replace(DASHES, '-')
    .replace(
      INDIC_DIGITS,
      digit => (digit.charCodeAt(0) % INDIC_BLOCK_SIZE) - INDIC_ZERO_OFFSET,
    );
}

/** Trims and uppercases `text`, with ASCII digits and hyphens and no invisible marks. */
export function normalizeIdentifier(text) {
  const normalized = PRINTABLE_ASCII.test(text) ? text : normalizeUnicode(text);
  return normalized.trim().toUpperCase();
}

function removeSeparators(text) {
  return text.replace(/[^A-Z0-9]/g, '');
}

/** Returns the key under which every spelling of a battery serial matches. */
export function toSerialKey(serial) {
  return removeSeparators(normalizeIdentifier(serial));
}

// State, office and number with no series letters, such as "PY 01 99".
const PLATE_WITHOUT_SERIES = /^([A-Z]{2}\W*\d{1,2})\W+(\d{1,3})$/;
// High-security plates print "IND" before the registration.
const COUNTRY_PREFIX = /^IND\W+/;

/**
 * Returns the key under which every spelling of a registration matches:
 * no separators and no leading zeros, so "DL 01 ER 0123" gives "DL1ER123".
 */
export function toRegistrationKey(registration) {
  const plate = normalizeIdentifier(registration)
    .replace(COUNTRY_PREFIX, '')
    // Padding keeps "PY 1 99" apart from "PY 19 9" once the separator is gone.
    .replace(
      PLATE_WITHOUT_SERIES,
      (_match, prefix, number) => prefix + number.padStart(4, '0'),
    );
  return removeSeparators(plate).replace(/\d+/g, digits =>
    digits.replace(/^0+(?=\d)/, ''),
  );
}

/** Returns a registration's number as four digits, or null if it has no digit. */
export function getRegistrationSuffix(registration) {
  const match = toRegistrationKey(registration).match(/(\d{1,4})\D*$/);
  return match ? match[1].padStart(4, '0') : null;
}

/**
 * Returns a keyfob UID as 8 to 20 uppercase hex digits, or null if `text` is malformed.
 * A byte's leading zero is restored only where separators mark every byte.
 */
export function parseKeyfobUid(text) {
  const groups = normalizeIdentifier(text)
    .split(/[\s:.,-]+/)
    .map(group => group.replace(/^0X/, ''))
    .filter(Boolean);
  const isByteList = groups.every(group => group.length <= 2);
  const uid = groups
    .map(group => (isByteList ? group.padStart(2, '0') : group))
    .join('');
  return /^[0-9A-F]{8,20}$/.test(uid) ? uid : null;
}
