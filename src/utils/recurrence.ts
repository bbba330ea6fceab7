import {z} from 'zod';

import type {Frequency} from '../api/generated';
import {i18n} from '../i18n/i18n';
import {addDays, getMonth, getMonthRange, type CalendarDate} from './dates';

export const FREQUENCIES = [
  'weekly',
  'semimonthly',
  'monthly',
] as const satisfies Frequency[];

/** The server's limit on how long ago a repeating bill can start. */
const MAX_START_AGE_DAYS = 366;

export const frequencySchema = z.enum(FREQUENCIES);

interface RecurrenceValues {
  frequency: Frequency | null;
  dueDate: CalendarDate | null;
  endDate: CalendarDate | null;
}

/** The first date on or after `date` on which a bill of `frequency` can fall due. */
export function alignDueDate(
  date: CalendarDate,
  frequency: Frequency,
): CalendarDate {
  if (frequency !== 'semimonthly') {
    return date;
  }
  const month = getMonth(date);
  const midMonth = `${month}-15`;
  return date <= midMonth ? midMonth : getMonthRange(month).to;
}

function findDueDateError(
  dueDate: CalendarDate | null,
  frequency: Frequency,
  today: CalendarDate,
): string | undefined {
  if (!dueDate) {
    return i18n.t('bills:repeat.errors.dueDateRequired');
  }
  if (dueDate < addDays(today, -MAX_START_AGE_DAYS)) {
    return i18n.t('bills:repeat.errors.dueDateTooOld');
  }
  return dueDate === alignDueDate(dueDate, frequency)
    ? undefined
    : i18n.t('bills:repeat.errors.dueDateNotSemimonthly');
}

/** For the `superRefine` callback of a form that has these three fields. */
export function addRecurrenceIssues(
  {frequency, dueDate, endDate}: RecurrenceValues,
  context: z.RefinementCtx,
  today: CalendarDate,
): void {
  if (!frequency) {
    return;
  }
  const message = findDueDateError(dueDate, frequency, today);
  if (message) {
    context.addIssue({code: 'custom', path: ['dueDate'], message});
  }
  if (dueDate && endDate && endDate < dueDate) {
    context.addIssue({
      code: 'custom',
      path: ['endDate'],
      message: i18n.t('bills:repeat.errors.endBeforeDueDate'),
    });
  }
}
