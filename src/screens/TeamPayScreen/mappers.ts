import {z} from 'zod';

import type {DuePayDay, PayRule} from '../../api/generated';
import type {BadgeProps} from '../../components/atoms/Badge';
import type {Posting} from '../../hooks/usePosting';
import {i18n} from '../../i18n/i18n';
import type {QueuedOperation} from '../../store/queue/types';
import {
  countDaysBetween,
  formatDate,
  type CalendarDate,
} from '../../utils/dates';
import {formatCentavos} from '../../utils/money';
import {formatPayPeriod} from '../../utils/payPeriods';
import {formatPercent} from '../../utils/percent';
import {createAmountSchema} from '../../utils/schemas';

export interface PayDayFormValues {
  deduction: string;
  accountId: string | null;
  date: CalendarDate;
}

export type PayDayFormOutput = Omit<PayDayFormValues, 'deduction'> & {
  deduction: number;
};

export function getMaxDeduction({
  grossCentavos,
  debtCentavos,
}: DuePayDay): number {
  return Math.min(grossCentavos, debtCentavos);
}

export function createPayDaySchema(
  payDay: DuePayDay,
): z.ZodType<PayDayFormOutput, PayDayFormValues> {
  const maxCentavos = getMaxDeduction(payDay);
  return z
    .object({
      deduction: z
        .string()
        .transform(text => text.trim() || '0')
        .pipe(createAmountSchema({allowZero: true}))
        .refine(centavos => centavos <= maxCentavos, {
          error: i18n.t('pay:card.deductionTooLarge', {
            amount: formatCentavos(maxCentavos),
          }),
        }),
      accountId: z.string().nullable(),
      date: z.string(),
    })
    .refine(
      ({accountId, deduction}) =>
        accountId !== null || deduction === payDay.grossCentavos,
      {
        path: ['accountId'],
        error: i18n.t('pay:accountRequired'),
      },
    );
}

export function buildPayPosting(
  spaceId: string,
  payDay: DuePayDay,
  {deduction, accountId, date}: PayDayFormOutput,
): Posting {
  const {payRuleId, payDate, grossCentavos, person, salesBase} = payDay;
  const netCentavos = grossCentavos - deduction;
  // The note has no name, so that nothing of a deleted account stays in it.
  const note = i18n.t('pay:card.note', {
    period: formatPayPeriod(payDay, payDate),
  });
  const payment =
    netCentavos > 0 && accountId
      ? {
          type: 'payroll' as const,
          amountCentavos: netCentavos,
          lines: [
            {accountId, direction: 'out' as const, amountCentavos: netCentavos},
          ],
        }
      : {
          type: 'repayment' as const,
          amountCentavos: deduction,
          borrower: person,
          lines: [],
        };
  return {
    entry: {...payment, date, note, person},
    buildRequest: fields => ({
      endpoint: 'confirmPayDay',
      args: {
        spaceId,
        payRuleId,
        confirmPayDayRequest: {
          ...fields,
          payDate,
          grossCentavos,
          salesBaseCentavos: salesBase?.totalCentavos,
          deductionCentavos: deduction,
          accountId,
          date,
          note,
        },
      },
    }),
    editRoute: {name: 'TeamPay'},
    savedMessage: i18n.t('pay:card.confirmed', {name: person.name}),
  };
}

/** The queued confirmation of `payDay`, which the cached list of due pay days may not reflect yet. */
export function findConfirmation(
  operations: QueuedOperation[],
  {payRuleId, payDate}: DuePayDay,
): QueuedOperation | undefined {
  return operations.find(
    ({request, isUndone}) =>
      !isUndone &&
      request.endpoint === 'confirmPayDay' &&
      request.args.payRuleId === payRuleId &&
      request.args.confirmPayDayRequest.payDate === payDate,
  );
}

export function getDueBadge(
  {payDate}: DuePayDay,
  today: CalendarDate,
): BadgeProps {
  const count = countDaysBetween(payDate, today);
  return count > 0
    ? {label: i18n.t('pay:card.daysLate', {count}), tone: 'negative'}
    : {label: i18n.t('pay:card.dueToday'), tone: 'warning'};
}

/** "5% of sales, weekly · next Jun 20". */
export function describeRule(
  {terms, nextPayDate}: PayRule,
  today: CalendarDate,
): string {
  const {payType, frequency, value} = terms;
  const pay =
    payType === 'fixed'
      ? formatCentavos(value)
      : i18n.t('pay:rules.shareOfSales', {percent: formatPercent(value)});
  return [
    i18n.t(`pay:rules.schedules.${frequency}`, {pay}),
    nextPayDate &&
      i18n.t('pay:rules.next', {date: formatDate(nextPayDate, today)}),
  ]
    .filter(Boolean)
    .join(' · ');
}
