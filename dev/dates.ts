import dayjs from 'dayjs';

/** The time zone of every demo and test user. */
export const TIME_ZONE = 'Asia/Manila';
export const DATE_FORMAT = 'YYYY-MM-DD';

/** The calendar date `dayOffset` days from today in `TIME_ZONE`. */
export function getDate(dayOffset = 0): string {
  // The en-CA locale formats a date as YYYY-MM-DD.
  const today = new Date().toLocaleDateString('en-CA', {timeZone: TIME_ZONE});
  return dayjs(today).add(dayOffset, 'day').format(DATE_FORMAT);
}

/** The date of `dayOfMonth` in the month `monthOffset` months from this one. */
export function getMonthDate(monthOffset: number, dayOfMonth: number): string {
  return dayjs(getDate())
    .add(monthOffset, 'month')
    .date(dayOfMonth)
    .format(DATE_FORMAT);
}
