import type {DuePayDay} from '../api/generated';
import {formatDate, getMonth, type CalendarDate} from './dates';

/** "Jun 1–15" or "Jun 28 – Jul 4", with years unless the period ends in the year of `today`. */
export function formatPayPeriod(
  {periodStartDate, payDate}: Pick<DuePayDay, 'periodStartDate' | 'payDate'>,
  today: CalendarDate,
): string {
  const end = formatDate(payDate, today);
  if (periodStartDate === payDate) {
    return end;
  }
  const start = formatDate(periodStartDate, payDate);
  return getMonth(periodStartDate) === getMonth(payDate)
    ? `${start}–${end.slice(end.indexOf(' ') + 1)}`
    : `${start} – ${end}`;
}

export function getPayDayKey({
  payRuleId,
  payDate,
}: Pick<DuePayDay, 'payRuleId' | 'payDate'>): string {
  return `${payRuleId}/${payDate}`;
}
