import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isValid } from 'date-fns/isValid';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';

import i18n from '../i18n';
import { UNKNOWN_VALUE } from './numbers';

const DATE_TIME_PATTERNS = { en: 'd MMM yyyy, HH:mm', zh: 'yyyy-MM-dd HH:mm' };

// parseISO reads a date-only string as local midnight, so a calendar date does
// not shift with the device's time zone.
function parseDate(value) {
  return typeof value === 'string' ? parseISO(value) : new Date(value ?? NaN);
}

function formatWithPattern(value, pattern) {
  const date = parseDate(value);
  return isValid(date) ? format(date, pattern) : UNKNOWN_VALUE;
}

/** `value` is an ISO string, epoch milliseconds or a Date, here and below. */
export function formatDate(value) {
  return formatWithPattern(value, 'yyyy-MM-dd');
}

export function formatTime(value) {
  return formatWithPattern(value, 'HH:mm');
}

export function formatDateTime(value, language) {
  return formatWithPattern(value, DATE_TIME_PATTERNS[language]);
}

/** Gives 'Today 09:12', 'Yesterday 21:08', or else the full date and time. */
export function formatRelativeDateTime(value, language) {
  const date = parseDate(value);
  const options = { lng: language, time: formatTime(value) };
  if (isToday(date)) {
    return i18n.t('time.today', options);
  }
  if (isYesterday(date)) {
    return i18n.t('time.yesterday', options);
  }
  return formatDateTime(value, language);
}
