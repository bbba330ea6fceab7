import dayjs, {type Dayjs} from 'dayjs';
import 'dayjs/locale/tl-ph';

import {i18n} from '../i18n/i18n';

/** A date with no time or zone, "2027-06-15". Compare two with < and >. */
export type CalendarDate = string;
/** "2027-06". */
export type CalendarMonth = string;

const DATE_FORMAT = 'YYYY-MM-DD';
const MONTH_FORMAT = 'YYYY-MM';

const dateFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function createDateFormat(timeZone?: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
}

// Creating a format is slow on Hermes, and every list row needs one.
function getDateFormat(timeZone: string): Intl.DateTimeFormat {
  let format = dateFormatsByTimeZone.get(timeZone);
  if (!format) {
    try {
      format = createDateFormat(timeZone);
    } catch {
      // The phone's time zone database can be older than the server's.
      format = createDateFormat();
    }
    dateFormatsByTimeZone.set(timeZone, format);
  }
  return format;
}

/** Returns the calendar date in the IANA zone `timeZone` at the instant `now`. */
export function getToday(timeZone: string, now = new Date()): CalendarDate {
  const [month, day, year] = getDateFormat(timeZone).format(now).split('/');
  return `${year}-${month}-${day}`;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return dayjs(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(
  start: CalendarDate,
  end: CalendarDate,
): number {
  return Math.round(dayjs(end).diff(start, 'day', true));
}

export function getMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, MONTH_FORMAT.length);
}

export function addMonths(
  month: CalendarMonth,
  monthCount: number,
): CalendarMonth {
  return dayjs(month).add(monthCount, 'month').format(MONTH_FORMAT);
}

/** Returns the first and last dates of `month`. */
export function getMonthRange(month: CalendarMonth): {
  from: CalendarDate;
  to: CalendarDate;
} {
  return {
    from: `${month}-01`,
    to: dayjs(month).endOf('month').format(DATE_FORMAT),
  };
}

function parseLocalized(value: string): Dayjs {
  return dayjs(value).locale(i18n.language === 'fil' ? 'tl-ph' : 'en');
}

/** "Jun 15", with the year unless it is the year of `today`. */
export function formatDate(date: CalendarDate, today?: CalendarDate): string {
  const isSameYear = today !== undefined && dayjs(date).isSame(today, 'year');
  return parseLocalized(date).format(isSameYear ? 'MMM D' : 'MMM D, YYYY');
}

function findRelativeName(
  date: CalendarDate,
  today: CalendarDate,
): string | undefined {
  switch (countDaysBetween(today, date)) {
    case -1:
      return i18n.t('dates.yesterday');
    case 0:
      return i18n.t('dates.today');
    case 1:
      return i18n.t('dates.tomorrow');
    default:
      return undefined;
  }
}

/** "Today", "Yesterday", "Tomorrow" or "Jun 15". */
export function formatRelativeDate(
  date: CalendarDate,
  today: CalendarDate,
): string {
  return findRelativeName(date, today) ?? formatDate(date, today);
}

/** "Today, Jun 15" or "Mon, Jun 7". */
export function formatDateWithDay(
  date: CalendarDate,
  today: CalendarDate,
): string {
  const dayName = findRelativeName(date, today) ?? formatWeekday(date, 'short');
  return `${dayName}, ${formatDate(date, today)}`;
}

/** "Monday" or "Mon". */
export function formatWeekday(
  date: CalendarDate,
  length: 'long' | 'short' = 'long',
): string {
  return parseLocalized(date).format(length === 'long' ? 'dddd' : 'ddd');
}

/** "June 2027" or "Jun". */
export function formatMonth(
  month: CalendarMonth,
  length: 'long' | 'short' = 'long',
): string {
  return parseLocalized(month).format(length === 'long' ? 'MMMM YYYY' : 'MMM');
}

/** Formats an RFC 3339 instant in the phone's zone: "Jun 15, 2027, 2:05 PM". */
export function formatInstant(instant: string): string {
  return parseLocalized(instant).format('MMM D, YYYY, h:mm A');
}

/** Formats an RFC 3339 instant in the phone's zone: "2:05 PM". */
export function formatTime(instant: string): string {
  return parseLocalized(instant).format('h:mm A');
}
