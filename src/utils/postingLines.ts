import type {
  Account,
  Direction,
  EntryLine,
  LineRequest,
  PersonSummary,
} from '../api/generated';
import {sumCentavos} from './money';

/** Money that enters or leaves one account, or that a person covers. */
export interface PostingLine {
  accountId?: string;
  coveredBy?: PersonSummary;
  /** A covered line that creates no loan. */
  isWaived?: boolean;
  direction: Direction;
  amountCentavos: number;
}

export function toRequestLine({coveredBy, ...line}: PostingLine): LineRequest {
  return coveredBy ? {...line, coveredByPersonId: coveredBy.id} : line;
}

/** The line as the server will return it. */
export function toEntryLine(
  {
    accountId,
    coveredBy,
    isWaived = false,
    direction,
    amountCentavos,
  }: PostingLine,
  accounts: Account[],
): EntryLine {
  const account = accounts.find(({id}) => id === accountId);
  return {
    account: account
      ? {id: account.id, name: account.name, kind: account.kind}
      : null,
    coveredBy: coveredBy ?? null,
    isWaived,
    direction,
    amountCentavos,
  };
}

/** In minus out for each account that `lines` name. */
export function sumLinesByAccount(
  lines: PostingLine[],
): {accountId: string; deltaCentavos: number}[] {
  const accountIds = new Set(lines.flatMap(line => line.accountId ?? []));
  return [...accountIds].map(accountId => ({
    accountId,
    deltaCentavos: sumCentavos(
      lines
        .filter(line => line.accountId === accountId)
        .map(line =>
          line.direction === 'in' ? line.amountCentavos : -line.amountCentavos,
        ),
    ),
  }));
}
