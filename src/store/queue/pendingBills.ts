import type {
  Bill,
  BillOverview,
  BillType,
  Customer,
  PersonSummary,
} from '../../api/generated';
import {
  buildCustomerKey,
  getUnpaidCentavos,
  isOwedBy,
  isUnpaid,
} from '../../utils/bills';
import {sumCentavos} from '../../utils/money';
import {toListedEntry, type ListedEntry} from './pendingEntries';
import {getMultiplier, type PendingAwareResult} from './pendingIds';
import type {EntryPreview, QueuedOperation} from './types';

export interface ListedBill extends Bill {
  entry: ListedEntry;
}

export type ListedCustomer = Omit<Customer, 'unpaidCount'>;

export interface BillSide {
  /** Includes those that a pending payment has paid in full. */
  bills: ListedBill[];
  unpaidCentavos: number;
  /** True when the server has more than `bills`. */
  hasMore: boolean;
}

export interface PendingBillOverview extends Record<BillType, BillSide> {
  customers: ListedCustomer[];
}

/** How an operation changes an unpaid total. */
interface DebtChange {
  type: BillType;
  entry: EntryPreview;
  deltaCentavos: number;
}

function listDebtChanges(
  result: PendingAwareResult,
  operations: QueuedOperation[],
): DebtChange[] {
  return operations.flatMap((operation): DebtChange[] => {
    const {entry} = operation.preview;
    if (!entry) {
      return [];
    }
    const centavos = entry.amountCentavos * getMultiplier(operation, result);
    if (entry.type === 'bill' || entry.type === 'receivable') {
      return [{type: entry.type, entry, deltaCentavos: centavos}];
    }
    const {endpoint} = operation.request;
    const type = entry.type === 'expense' ? 'bill' : 'receivable';
    return endpoint === 'createBillPayment' ||
      endpoint === 'createCustomerPayment'
      ? [{type, entry, deltaCentavos: -centavos}]
      : [];
  });
}

/** A negative `centavos` takes an undone payment out. */
export function addPayment(bill: ListedBill, centavos: number): ListedBill {
  const {amountCentavos} = bill.entry;
  const paidCentavos = Math.max(
    0,
    Math.min(amountCentavos, bill.entry.paidCentavos + centavos),
  );
  const unpaidStatus = paidCentavos > 0 ? 'partially_paid' : 'open';
  const status = paidCentavos === amountCentavos ? 'paid' : unpaidStatus;
  return {...bill, entry: {...bill.entry, paidCentavos, status}};
}

/** The customer's unpaid receivables, in the order in which a payment settles them. */
export function listCustomerDebts(
  bills: ListedBill[],
  customerName: string,
): ListedBill[] {
  return bills
    .filter(({entry}) => isUnpaid(entry) && isOwedBy(entry, customerName))
    .sort(
      ({entry: a}, {entry: b}) =>
        a.date.localeCompare(b.date) ||
        Date.parse(a.createdAt) - Date.parse(b.createdAt),
    );
}

function addCustomerPayment(
  bills: ListedBill[],
  customerName: string,
  centavos: number,
): ListedBill[] {
  const paidBills = new Map<ListedBill, ListedBill>();
  let unallocatedCentavos = centavos;
  for (const debt of listCustomerDebts(bills, customerName)) {
    if (unallocatedCentavos > 0) {
      paidBills.set(debt, addPayment(debt, unallocatedCentavos));
      unallocatedCentavos -= getUnpaidCentavos(debt.entry);
    }
  }
  return bills.map(bill => paidBills.get(bill) ?? bill);
}

/**
 * The server's bills and the pending ones, with each pending payment counted exactly once.
 * `hasOldestDebts` is false when `bills` may lack what a customer's payment settles first.
 */
export function applyPendingToBills(
  result: PendingAwareResult & {bills: Bill[]; hasOldestDebts: boolean},
  operations: QueuedOperation[],
  author: PersonSummary,
): ListedBill[] {
  return operations.reduce((bills: ListedBill[], operation) => {
    const {id, preview, request} = operation;
    const multiplier = getMultiplier(operation, result);
    if (!preview.entry || multiplier === 0) {
      return bills;
    }
    const {type, amountCentavos} = preview.entry;
    if (request.endpoint === 'createBillPayment') {
      return bills.map(bill =>
        bill.entry.id === request.args.entryId
          ? addPayment(bill, amountCentavos * multiplier)
          : bill,
      );
    }
    if (request.endpoint === 'createCustomerPayment' && result.hasOldestDebts) {
      const {customerName} = request.args.customerPaymentRequest;
      return addCustomerPayment(
        bills,
        customerName,
        amountCentavos * multiplier,
      );
    }
    if (
      request.endpoint !== 'createEntry' ||
      (type !== 'bill' && type !== 'receivable')
    ) {
      return bills;
    }
    const otherBills = bills.filter(({entry}) => entry.id !== id);
    const pendingBill = {
      entry: toListedEntry(operation, preview.entry, author),
      frequency: request.args.createEntryRequest.recurrence?.frequency ?? null,
    };
    return multiplier > 0 ? [...otherBills, pendingBill] : otherBills;
  }, result.bills);
}

function applyChangesToCustomers(
  customers: Customer[],
  changes: DebtChange[],
): ListedCustomer[] {
  const customersByKey = new Map<string, ListedCustomer>(
    customers.map(customer => [buildCustomerKey(customer.name), customer]),
  );
  for (const {type, entry, deltaCentavos} of changes) {
    if (type === 'receivable' && entry.counterparty) {
      const key = buildCustomerKey(entry.counterparty);
      const customer = customersByKey.get(key) ?? {
        name: entry.counterparty,
        oldestDate: entry.date,
        unpaidCentavos: 0,
      };
      customersByKey.set(key, {
        ...customer,
        unpaidCentavos: customer.unpaidCentavos + deltaCentavos,
      });
    }
  }
  return [...customersByKey.values()]
    .filter(({unpaidCentavos}) => unpaidCentavos > 0)
    .sort((a, b) => b.unpaidCentavos - a.unpaidCentavos);
}

export function applyPendingToOverview(
  overview: BillOverview,
  operations: QueuedOperation[],
  author: PersonSummary,
): PendingBillOverview {
  const changes = listDebtChanges(overview, operations);

  function buildSide(type: BillType): BillSide {
    const {bills, nextCursor, unpaidCentavos} = overview[type];
    const hasMore = nextCursor !== null;
    const deltas = changes
      .filter(change => change.type === type)
      .map(change => change.deltaCentavos);
    return {
      bills: applyPendingToBills(
        {...overview, bills, hasOldestDebts: !hasMore},
        operations,
        author,
      ).filter(({entry}) => entry.type === type),
      // A payment that the server will refuse can exceed what is unpaid.
      unpaidCentavos: Math.max(0, unpaidCentavos + sumCentavos(deltas)),
      hasMore,
    };
  }

  return {
    bill: buildSide('bill'),
    receivable: buildSide('receivable'),
    customers: applyChangesToCustomers(overview.customers, changes),
  };
}

export function findBill(
  overview: PendingBillOverview,
  billId: string,
): ListedBill | undefined {
  return [...overview.bill.bills, ...overview.receivable.bills].find(
    ({entry}) => entry.id === billId,
  );
}

export function findCustomer(
  overview: PendingBillOverview,
  name: string,
): ListedCustomer | undefined {
  const key = buildCustomerKey(name);
  return overview.customers.find(
    customer => buildCustomerKey(customer.name) === key,
  );
}
