import type {
  BillOverview,
  BillType,
  EntrySummary,
} from '../../../src/api/generated';
import {buildEntry} from '../../builders';
import {handle} from '../endpoint';

/** An unpaid bill of ₱500.00 with no due date. */
export function buildBill(overrides: Partial<EntrySummary> = {}): EntrySummary {
  return buildEntry({
    type: 'bill',
    status: overrides.paidCentavos ? 'partially_paid' : 'open',
    direction: null,
    amountCentavos: 50_000,
    note: 'Electricity',
    ...overrides,
  });
}

export function buildBillOverview(
  entries: EntrySummary[] = [],
  overrides: Partial<BillOverview> = {},
): BillOverview {
  function buildSide(type: BillType): BillOverview[BillType] {
    const bills = entries.filter(entry => entry.type === type);
    return {
      bills: bills.map(entry => ({entry, frequency: null})),
      nextCursor: null,
      unpaidCentavos: bills.reduce(
        (sum, bill) => sum + bill.amountCentavos - bill.paidCentavos,
        0,
      ),
      unpaidCount: bills.length,
    };
  }
  return {
    bill: buildSide('bill'),
    receivable: buildSide('receivable'),
    customers: [],
    includedPendingIds: [],
    ...overrides,
  };
}

export const billHandlers = [
  handle('getBillOverview', ({pendingIds}) =>
    buildBillOverview([], {includedPendingIds: pendingIds?.split(',') ?? []}),
  ),
  handle('listBills', () => ({
    bills: [],
    nextCursor: null,
    includedPendingIds: [],
  })),
  handle('listRepeatingBills', () => []),
];
