import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

// India has no daylight saving time, so a fixed offset is exact and needs no
// time zone database, which Hermes does not reliably provide.
const INDIA_OFFSET_MINUTES = 330;
const DAY_FORMAT = 'YYYY-MM-DD';

/** Returns a dayjs object whose fields are the Indian wall clock at `time`. For formatting only. */
export function toIndianWallClock(time) {
  return dayjs.utc(time).add(INDIA_OFFSET_MINUTES, 'minute');
}

/** Returns the Indian day (`YYYY-MM-DD`) that contains `time`. */
export function toIndianDay(time) {
  return toIndianWallClock(time).format(DAY_FORMAT);
}

/** Returns the instant at which the Indian day `day` starts. */
export function getIndianDayStart(day) {
  return dayjs.utc(day).subtract(INDIA_OFFSET_MINUTES, 'minute').toDate();
}

export function addDays(day, dayCount) {
  return dayjs.utc(day).add(dayCount, 'day').format(DAY_FORMAT);
}

/** True if `text` is a `YYYY-MM-DD` day that exists in the calendar. */
export function isValidDay(text) {
  // Date turns 30 February into a day of March, which changes the day of the month.
  return (
    /^[12]\d{3}-\d\d-\d\d$/.test(text) &&
    new Date(text).getUTCDate() === Number(text.slice(8))
  );
}
