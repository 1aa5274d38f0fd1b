import dayjs from 'dayjs';
import 'dayjs/locale/es';
import 'dayjs/locale/pt-br';

import i18n, { getLanguage } from '../locales';

const MAX_RELATIVE_DAY_COUNT = 7;

const applyFormat = (value, formatName) =>
  dayjs(value)
    .locale(getLanguage().toLowerCase())
    .format(i18n.t(`common:formats.${formatName}`));

const isCurrentYear = (value) => dayjs().isSame(value, 'year');

/** Returns the device's current date as YYYY-MM-DD. */
export const getCurrentDate = () => dayjs().format('YYYY-MM-DD');

/** "10 Jan 2027". `value` is a YYYY-MM-DD date or a timestamp, shown in the device's zone. */
export const formatCalendarDate = (value) => applyFormat(value, 'date');

/** "10:31" */
export const formatClockTime = (timestamp) => applyFormat(timestamp, 'time');

/** "10 Jan 2027, 10:31" */
export const formatDateTime = (timestamp) => applyFormat(timestamp, 'dateTime');

/** "9 Jan" for the current year, otherwise "9 Jan 2026". */
export const formatShortDate = (value) =>
  applyFormat(value, isCurrentYear(value) ? 'dayMonth' : 'date');

/** "10:31" for the current day, "9 Jan, 10:31" for the current year, otherwise "9 Jan 2026". */
export const formatShortDateTime = (timestamp) => {
  if (dayjs().isSame(timestamp, 'day')) return formatClockTime(timestamp);
  return applyFormat(timestamp, isCurrentYear(timestamp) ? 'dayMonthTime' : 'date');
};

/** "8–12 Jan" or "28 Jan – 2 Feb". Omits the current year. `endDate` may be null. */
export const formatDateRange = (startDate, endDate) => {
  if (!endDate || endDate === startDate) return formatShortDate(startDate);
  const start = dayjs(startDate);
  if (start.isSame(endDate, 'month')) {
    const endFormatName = isCurrentYear(endDate) ? 'rangeEnd' : 'rangeEndWithYear';
    return `${applyFormat(startDate, 'rangeStart')}–${applyFormat(endDate, endFormatName)}`;
  }
  if (start.isSame(endDate, 'year')) {
    return `${applyFormat(startDate, 'dayMonth')} – ${formatShortDate(endDate)}`;
  }
  return `${formatCalendarDate(startDate)} – ${formatCalendarDate(endDate)}`;
};

/** "Just now", "2 min ago", "3 h ago", "2 days ago", and the date after MAX_RELATIVE_DAY_COUNT. */
export const formatRelativeTime = (timestamp) => {
  const getElapsed = (unit) => dayjs().diff(timestamp, unit);
  if (getElapsed('minute') < 1) return i18n.t('common:time.justNow');
  if (getElapsed('hour') < 1) {
    return i18n.t('common:time.minutesAgo', { count: getElapsed('minute') });
  }
  if (getElapsed('day') < 1) return i18n.t('common:time.hoursAgo', { count: getElapsed('hour') });
  if (getElapsed('day') <= MAX_RELATIVE_DAY_COUNT) {
    return i18n.t('common:time.daysAgo', { count: getElapsed('day') });
  }
  return formatShortDate(timestamp);
};
