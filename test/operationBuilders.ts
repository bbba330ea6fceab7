import type {Account} from '../src/api/generated';
import type {Operation} from '../src/store/queue/types';
import {buildId, buildLine, TODAY} from './builders';

interface EntryOptions {
  id?: string;
  type?: 'sale' | 'expense' | 'income';
  amountCentavos?: number;
  note?: string;
  date?: string;
}

/** What the entry editor submits: by default a ₱200.00 sale of today. */
export function buildEntryOperation(
  spaceId: string,
  account: Account,
  {
    id = buildId(),
    type = 'sale',
    amountCentavos = 20_000,
    note = 'Walk-in',
    date = TODAY,
  }: EntryOptions = {},
): Operation {
  const direction = type === 'expense' ? 'out' : 'in';
  const fields = {type, amountCentavos, note, date};
  const lines = [{accountId: account.id, direction, amountCentavos} as const];
  return {
    id,
    spaceId,
    request: {
      endpoint: 'createEntry',
      args: {spaceId, createEntryRequest: {id, ...fields, lines}},
    },
    preview: {
      entry: {
        ...fields,
        lines: [buildLine(account, direction, amountCentavos)],
      },
    },
  };
}

export function buildAccountOperation(
  spaceId: string,
  account: Account,
): Operation {
  const {id, name, kind, openingBalanceCentavos} = account;
  return {
    id,
    spaceId,
    request: {
      endpoint: 'createAccount',
      args: {
        spaceId,
        createAccountRequest: {id, name, kind, openingBalanceCentavos},
      },
    },
    preview: {account},
  };
}
