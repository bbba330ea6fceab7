import type {
  Account,
  Category,
  EntrySummary,
  PersonSummary,
  Space,
  User,
} from '../src/api/generated';

/** The frozen clock: 10:00 in Manila on `TODAY`. */
export const NOW = new Date('2027-03-15T02:00:00Z');
export const TODAY = '2027-03-15';

let lastIdNumber = 0;

export function buildId(): string {
  lastIdNumber += 1;
  return `00000000-0000-4000-8000-${String(lastIdNumber).padStart(12, '0')}`;
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: buildId(),
    email: 'tess@example.com',
    nickname: 'Tess',
    photoUrl: null,
    timeZone: 'Asia/Manila',
    language: 'en',
    ...overrides,
  };
}

/** A business that the user manages. */
export function buildSpace(overrides: Partial<Space> = {}): Space {
  return {
    id: buildId(),
    kind: 'group',
    name: 'Tess’s Eatery',
    purpose: 'business',
    timeZone: 'Asia/Manila',
    role: 'manage',
    personId: buildId(),
    version: 1,
    ...overrides,
  };
}

export function buildPerson(
  overrides: Partial<PersonSummary> = {},
): PersonSummary {
  return {id: buildId(), name: 'Ana', photoUrl: null, ...overrides};
}

/** Cash with ₱1,000.00, counted on 1 January. */
export function buildAccount(overrides: Partial<Account> = {}): Account {
  const balanceCentavos = overrides.balanceCentavos ?? 100_000;
  return {
    id: buildId(),
    name: 'Cash',
    kind: 'cash',
    balanceCentavos,
    openingBalanceCentavos: balanceCentavos,
    openingDate: '2027-01-01',
    lastCountDate: '2027-01-01',
    isArchived: false,
    version: 1,
    ...overrides,
  };
}

export function buildCategory(overrides: Partial<Category> = {}): Category {
  return {
    id: buildId(),
    name: 'Stock',
    icon: 'basket-outline',
    kind: 'expense',
    isArchived: false,
    version: 1,
    ...overrides,
  };
}

export function buildLine(
  {id, name, kind}: Account,
  direction: 'in' | 'out',
  amountCentavos: number,
): EntrySummary['lines'][number] {
  return {
    account: {id, name, kind},
    coveredBy: null,
    isWaived: false,
    direction,
    amountCentavos,
  };
}

/** Ana's ₱200.00 sale of today, with no lines. */
export function buildEntry(
  overrides: Partial<EntrySummary> = {},
): EntrySummary {
  const id = overrides.id ?? buildId();
  return {
    id,
    postingId: id,
    type: 'sale',
    status: 'posted',
    amountCentavos: 20_000,
    direction: 'in',
    date: TODAY,
    dueDate: null,
    note: 'Lunch sales',
    counterparty: null,
    category: null,
    lines: [],
    author: buildPerson(),
    lender: null,
    borrower: null,
    person: null,
    paidCentavos: 0,
    parentEntryId: null,
    reversedEntryId: null,
    isBalanceCountOffset: false,
    receipts: [],
    version: 1,
    createdAt: NOW.toISOString(),
    ...overrides,
  };
}
