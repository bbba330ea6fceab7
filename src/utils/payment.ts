import {z} from 'zod';

import type {Direction, PersonSummary} from '../api/generated';
import {i18n} from '../i18n/i18n';
import type {FundsMove} from './funds';
import {formatCentavos, formatCentavosForInput, sumCentavos} from './money';
import {parseAmount, parseAmountOrZero} from './parseAmount';
import type {PostingLine} from './postingLines';

/** The server's limit of 20 lines, less a transfer's destination. */
export const MAX_SPLIT_LINE_COUNT = 19;

/** Has either `accountId` or `coveredBy`. */
export interface SplitLine {
  accountId?: string;
  coveredBy?: PersonSummary;
  isWaived?: boolean;
  /** The text as typed. A blank line is ignored. */
  amount: string;
}

/** The value of a PaymentField: where an amount comes from or goes. */
export interface Payment {
  /** Takes the whole amount while `splitLines` is empty. */
  accountId: string | null;
  splitLines: SplitLine[];
}

/** Checks nothing by itself, because the rules need the amount: see `addPaymentIssue`. */
export const paymentSchema = z.custom<Payment>();

export function createPayment(accountId: string | null): Payment {
  return {accountId, splitLines: []};
}

/** Negative when the lines exceed the amount. */
export function getUnassignedCentavos(
  lines: SplitLine[],
  amountCentavos: number,
): number {
  return (
    amountCentavos -
    sumCentavos(lines.map(line => parseAmountOrZero(line.amount)))
  );
}

export function findSplitLineError({amount}: SplitLine): string | undefined {
  const result = parseAmount(amount, {allowZero: true});
  return result.isValid || result.error === 'amountRequired'
    ? undefined
    : i18n.t(`validation:${result.error}`);
}

export function findSplitMismatch(
  lines: SplitLine[],
  amountCentavos: number,
): string | undefined {
  const unassignedCentavos = getUnassignedCentavos(lines, amountCentavos);
  if (unassignedCentavos === 0) {
    return undefined;
  }
  return i18n.t(
    unassignedCentavos > 0
      ? 'posting:split.unassigned'
      : 'posting:split.overassigned',
    {
      amount: formatCentavos(Math.abs(unassignedCentavos)),
    },
  );
}

export function findPaymentError(
  {accountId, splitLines}: Payment,
  amountCentavos: number,
): string | undefined {
  if (splitLines.length === 0) {
    return accountId ? undefined : i18n.t('posting:accountRequired');
  }
  return (
    splitLines.map(findSplitLineError).find(Boolean) ??
    findSplitMismatch(splitLines, amountCentavos)
  );
}

/** The `superRefine` callback of a form that has `amount` and `payment` fields. */
export function addPaymentIssue(
  {amount, payment}: {amount: number; payment: Payment},
  context: z.RefinementCtx,
): void {
  const message = findPaymentError(payment, amount);
  if (message) {
    context.addIssue({code: 'custom', path: ['payment'], message});
  }
}

/** The lines of a valid payment. */
export function listPaymentLines(
  {accountId, splitLines}: Payment,
  amountCentavos: number,
  direction: Direction,
): PostingLine[] {
  if (splitLines.length === 0) {
    return accountId ? [{accountId, direction, amountCentavos}] : [];
  }
  return splitLines
    .map(({amount, ...source}) => ({
      ...source,
      direction,
      amountCentavos: parseAmountOrZero(amount),
    }))
    .filter(line => line.amountCentavos > 0);
}

/** The inverse of `listPaymentLines`. */
export function toPayment(lines: Omit<PostingLine, 'direction'>[]): Payment {
  const accountId = lines.find(line => line.accountId)?.accountId ?? null;
  if (lines.length === 1 && accountId) {
    return createPayment(accountId);
  }
  return {
    accountId,
    splitLines: lines.map(line => ({
      accountId: line.accountId,
      coveredBy: line.coveredBy,
      isWaived: line.isWaived,
      amount: formatCentavosForInput(line.amountCentavos),
    })),
  };
}

/** Applies a Fix Funds choice to a valid payment of `amountCentavos`. */
export function moveFunds(
  payment: Payment,
  amountCentavos: number,
  move: FundsMove,
): Payment {
  let remainingCentavos = move.amountCentavos;
  const lines = listPaymentLines(payment, amountCentavos, 'out');
  for (const line of lines.filter(
    ({accountId}) => accountId === move.fromAccountId,
  )) {
    const movedCentavos = Math.min(line.amountCentavos, remainingCentavos);
    line.amountCentavos -= movedCentavos;
    remainingCentavos -= movedCentavos;
  }
  const targetLine = lines.find(line => line.accountId === move.toAccountId);
  if (targetLine) {
    targetLine.amountCentavos += move.amountCentavos;
  } else {
    lines.push({
      accountId: move.toAccountId,
      direction: 'out',
      amountCentavos: move.amountCentavos,
    });
  }
  return toPayment(lines.filter(line => line.amountCentavos > 0));
}
