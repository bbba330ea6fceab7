import type {
  Account,
  BalanceCountAnswer,
  UnansweredBalanceCount,
} from '../api/generated';
import type {CalendarDate} from './dates';
import {sumLinesByAccount, type PostingLine} from './postingLines';

/** The figures of the server's `insufficient_funds` problem. */
export interface Shortfall {
  accountId: string;
  accountName: string;
  balanceCentavos: number;
  requiredCentavos: number;
}

/** Part or all of a payment that Fix Funds assigns to another account. */
export interface FundsMove {
  fromAccountId: string;
  toAccountId: string;
  amountCentavos: number;
}

/** The first account that `lines` would take below zero. Only a credit card may go there. */
export function findShortfall(
  lines: PostingLine[],
  accounts: Account[],
): Shortfall | undefined {
  for (const {accountId, deltaCentavos} of sumLinesByAccount(lines)) {
    const account = accounts.find(({id}) => id === accountId);
    if (
      account &&
      account.kind !== 'credit' &&
      deltaCentavos < 0 &&
      account.balanceCentavos + deltaCentavos < 0
    ) {
      return {
        accountId,
        accountName: account.name,
        balanceCentavos: account.balanceCentavos,
        requiredCentavos: -deltaCentavos,
      };
    }
  }
  return undefined;
}

/** What the account must receive before it can pay. */
export function getMissingCentavos({
  balanceCentavos,
  requiredCentavos,
}: Shortfall): number {
  return requiredCentavos - balanceCentavos;
}

/** The accounts of `lines` whose balance was counted after `date`. */
export function listLaterBalanceCounts(
  lines: PostingLine[],
  date: CalendarDate,
  accounts: Account[],
): UnansweredBalanceCount[] {
  return accounts
    .filter(
      ({id, lastCountDate}) =>
        date < lastCountDate && lines.some(line => line.accountId === id),
    )
    .map(({id, name, lastCountDate}) => ({
      accountId: id,
      accountName: name,
      countDate: lastCountDate,
    }));
}

/** The lines that move a balance: those that no balance count already includes. */
export function listUncountedLines(
  lines: PostingLine[],
  answers: BalanceCountAnswer[],
): PostingLine[] {
  return lines.filter(
    line =>
      !answers.some(
        ({accountId, included}) => included && accountId === line.accountId,
      ),
  );
}
