import type {EntrySummary, EntryType} from '../../../src/api/generated';
import {sumCentavos} from '../../../src/utils/money';
import {buildAccount, buildEntry, buildPerson, TODAY} from '../../builders';
import {
  authenticate,
  database,
  findSpace,
  type SpaceRecords,
} from '../database';
import {handle, refuse, type Resolver} from '../endpoint';

const MONTH = TODAY.slice(0, 7);

function moveBalances(
  space: SpaceRecords,
  entry: EntrySummary,
  sign: 1 | -1,
): void {
  for (const {account, amountCentavos, direction} of entry.lines) {
    const record = space.accounts.find(({id}) => id === account?.id);
    if (record) {
      record.balanceCentavos +=
        sign * (direction === 'in' ? amountCentavos : -amountCentavos);
    }
  }
}

function sumMonth({entries}: SpaceRecords, ...types: EntryType[]): number {
  return sumCentavos(
    entries
      .filter(({date, type}) => types.includes(type) && date.startsWith(MONTH))
      .map(entry => entry.amountCentavos),
  );
}

function sumBalances({accounts}: SpaceRecords, ...kinds: string[]): number {
  return sumCentavos(
    accounts
      .filter(({kind}) => kinds.includes(kind))
      .map(account => account.balanceCentavos),
  );
}

function listIncludedIds(
  space: SpaceRecords,
  pendingIds?: string | null,
): string[] {
  return [...space.entries, ...space.accounts]
    .map(({id}) => id)
    .filter(id => pendingIds?.includes(id));
}

export const getHome = (({spaceId, pendingIds}, token) => {
  const space = findSpace(token, spaceId);
  // A copy, so that a test can delay the response while the records change.
  return structuredClone({
    today: TODAY,
    month: MONTH,
    cashOnHandCentavos: sumBalances(space, 'cash'),
    bankAndEwalletCentavos: sumBalances(space, 'bank', 'ewallet'),
    salesCentavos: sumMonth(space, 'sale'),
    incomeCentavos: sumMonth(space, 'income'),
    spendingCentavos: sumMonth(space, 'expense', 'payroll'),
    accounts: space.accounts,
    quickActions: space.quickActions,
    due: {bills: null, receivables: null, loans: null, payDays: null},
    latestEntries: space.entries.slice(-20).reverse(),
    includedPendingIds: listIncludedIds(space, pendingIds),
  });
}) satisfies Resolver<'getHome'>;

export const createEntry = (({spaceId, createEntryRequest: request}, token) => {
  const space = findSpace(token, spaceId);
  const {id, type, amountCentavos, date, note} = request;
  const isUndone = database.undoneIds.has(id);
  if (!isUndone && !space.entries.some(entry => entry.id === id)) {
    const lines = (request.lines ?? []).map(line => ({
      account: line.accountId
        ? (space.accounts.find(account => account.id === line.accountId) ??
          refuse(404, {code: 'not_found'}))
        : null,
      coveredBy: line.coveredByPersonId
        ? buildPerson({id: line.coveredByPersonId})
        : null,
      isWaived: line.isWaived ?? false,
      direction: line.direction,
      amountCentavos: line.amountCentavos,
    }));
    const directions = new Set(lines.map(line => line.direction));
    const entry = buildEntry({
      id,
      type,
      amountCentavos,
      date,
      note,
      lines,
      direction: directions.size === 1 ? lines[0].direction : null,
      dueDate: request.dueDate ?? null,
      counterparty: request.counterparty ?? null,
      category:
        space.categories.find(category => category.id === request.categoryId) ??
        null,
      author: buildPerson({
        id: space.personId,
        name: authenticate(token).profile.nickname ?? '',
      }),
    });
    space.entries.push(entry);
    moveBalances(space, entry, 1);
  }
  return {
    id,
    isUndone,
    entries: space.entries.filter(entry => entry.id === id),
  };
}) satisfies Resolver<'createEntry'>;

export const undoEntry = (({spaceId, entryId}, token) => {
  const space = findSpace(token, spaceId);
  database.undoneIds.add(entryId);
  const index = space.entries.findIndex(({id}) => id === entryId);
  if (index >= 0) {
    moveBalances(space, space.entries.splice(index, 1)[0], -1);
  }
}) satisfies Resolver<'undoEntry'>;

export const ledgerHandlers = [
  handle('getHome', getHome),
  handle('createEntry', createEntry),
  handle('undoEntry', undoEntry),

  handle('createAccount', ({spaceId, createAccountRequest: request}, token) => {
    const {id, kind, name, openingBalanceCentavos} = request;
    const {accounts} = findSpace(token, spaceId);
    const existing = accounts.find(account => account.id === id);
    if (existing) {
      return existing;
    }
    const balanceCentavos =
      kind === 'credit' ? -openingBalanceCentavos : openingBalanceCentavos;
    const account = buildAccount({id, kind, name, balanceCentavos});
    accounts.push(account);
    return account;
  }),

  handle(
    'listCategories',
    ({spaceId}, token) => findSpace(token, spaceId).categories,
  ),

  handle('listSuggestions', () => ({notes: [], names: [], accounts: []})),

  handle('listPeople', () => []),

  handle('setQuickActions', ({spaceId, quickActions}, token) => {
    findSpace(token, spaceId).quickActions = quickActions.actions;
    return quickActions;
  }),
];
