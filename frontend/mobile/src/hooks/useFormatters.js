import {
  addDays,
  getIndianDayStart,
  toIndianDay,
  toIndianWallClock,
} from '@badlo/domain/days';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@badlo/domain/durations';
import { getAgeMs } from '@badlo/domain/staleness';
import { useTranslation } from 'react-i18next';
import { useServerTime } from './useServerTime';

/** Formats times in the chosen language, by the server's clock and the Indian day. */
export function useFormatters() {
  const { t, i18n } = useTranslation();
  const nowMs = useServerTime();
  const format = (time, pattern) =>
    toIndianWallClock(time).locale(i18n.language).format(pattern);

  const formatTime = time => format(time, 'h:mm a');
  const formatDate = day =>
    format(getIndianDayStart(day), t('time.datePattern'));

  function formatDay(day) {
    const today = toIndianDay(nowMs);
    if (day === today) return t('time.today');
    return day === addDays(today, -1) ? t('time.yesterday') : formatDate(day);
  }

  function formatAge(time) {
    const ageMs = getAgeMs(time, nowMs);
    if (ageMs < MINUTE_MS) return t('time.justNow');
    if (ageMs < HOUR_MS)
      return t('time.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
    if (ageMs < DAY_MS)
      return t('time.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
    return t('time.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
  }

  const formatDateTime = time =>
    `${formatDay(toIndianDay(time))}, ${formatTime(time)}`;

  return {
    nowMs,
    formatTime,
    formatDate,
    formatDay,
    formatDateTime,
    formatAge,
  };
}
