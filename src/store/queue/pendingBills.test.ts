import {buildPerson, TODAY} from '../../../test/builders';
import {toQueued} from '../../../test/operationBuilders';
import {
  buildBill,
  buildBillOverview,
} from '../../../test/server/handlers/bills';
import type {BillOverview} from '../../api/generated';
import {getUnpaidCentavos} from '../../utils/bills';
import {
  applyPendingToOverview,
  type BillSide,
  type PendingBillOverview,
} from './pendingBills';
import type {Operation, QueuedOperation} from './types';

const spaceId = 'space';
const fields = {date: TODAY, note: 'Rice', lines: []};

function buildBillPayment(entryId: string, amountCentavos: number): Operation {
  const paymentRequest = {...fields, id: 'payment', amountCentavos};
  return {
    id: 'payment',
    spaceId,
    request: {
      endpoint: 'createBillPayment',
      args: {spaceId, entryId, paymentRequest},
    },
    preview: {entry: {...fields, type: 'expense', amountCentavos}},
  };
}

function buildCustomerPayment(
  customerName: string,
  amountCentavos: number,
): Operation {
  const customerPaymentRequest = {
    ...fields,
    id: 'payment',
    amountCentavos,
    customerName,
  };
  return {
    id: 'payment',
    spaceId,
    request: {
      endpoint: 'createCustomerPayment',
      args: {spaceId, customerPaymentRequest},
    },
    preview: {
      entry: {
        ...fields,
        type: 'sale',
        amountCentavos,
        counterparty: customerName,
      },
    },
  };
}

function buildNewDebt(
  type: 'bill' | 'receivable',
  counterparty: string,
): Operation {
  const entry = {
    ...fields,
    id: 'debt',
    type,
    amountCentavos: 50_000,
    counterparty,
  };
  return {
    id: 'debt',
    spaceId,
    request: {
      endpoint: 'createEntry',
      args: {spaceId, createEntryRequest: entry},
    },
    preview: {entry},
  };
}

function applyQueue(
  overview: BillOverview,
  ...operations: QueuedOperation[]
): PendingBillOverview {
  return applyPendingToOverview(overview, operations, buildPerson());
}

function listUnpaidAmounts({bills}: BillSide): number[] {
  return bills.map(({entry}) => getUnpaidCentavos(entry));
}

const storeCredit = buildBillOverview(
  [
    buildBill({
      type: 'receivable',
      counterparty: 'Nena Peña',
      amountCentavos: 12_000,
      date: '2027-03-10',
    }),
    buildBill({
      type: 'receivable',
      counterparty: 'NENA PEÑA',
      amountCentavos: 4_500,
      date: '2027-03-01',
    }),
    buildBill({
      type: 'receivable',
      counterparty: 'nenapena',
      amountCentavos: 8_000,
      date: '2027-03-05',
    }),
  ],
  {
    customers: [
      {
        name: 'Nena Peña',
        unpaidCentavos: 24_500,
        unpaidCount: 3,
        oldestDate: '2027-03-01',
      },
    ],
  },
);

test('a pending payment lowers a bill that is itself pending', () => {
  const {bill} = applyQueue(
    buildBillOverview(),
    toQueued(buildNewDebt('bill', 'Rudy')),
    toQueued(buildBillPayment('debt', 20_000)),
  );

  expect(bill.unpaidCentavos).toBe(30_000);
  expect(listUnpaidAmounts(bill)).toEqual([30_000]);
});

describe('a payment that the overview already includes', () => {
  const overview = buildBillOverview(
    [buildBill({id: 'water', paidCentavos: 20_000})],
    {
      includedPendingIds: ['payment'],
    },
  );
  const payment = buildBillPayment('water', 20_000);

  test('counts once', () => {
    const {bill} = applyQueue(overview, toQueued(payment));

    expect(bill.unpaidCentavos).toBe(30_000);
    expect(listUnpaidAmounts(bill)).toEqual([30_000]);
  });

  test('is taken out by Undo', () => {
    const {bill} = applyQueue(overview, toQueued(payment, {isUndone: true}));

    expect(bill.unpaidCentavos).toBe(50_000);
    expect(bill.bills[0].entry.status).toBe('open');
  });
});

test('a customer’s pending payment settles their oldest debts first', () => {
  const {receivable, customers} = applyQueue(
    storeCredit,
    toQueued(buildCustomerPayment('Nena Peña', 10_000)),
  );

  expect(listUnpaidAmounts(receivable)).toEqual([12_000, 0, 2_500]);
  expect(customers).toMatchObject([{unpaidCentavos: 14_500}]);
});

test('a customer’s pending payment changes no row of an incomplete list', () => {
  const overview = {
    ...storeCredit,
    receivable: {...storeCredit.receivable, nextCursor: 'more'},
  };

  const {receivable} = applyQueue(
    overview,
    toQueued(buildCustomerPayment('Nena Peña', 10_000)),
  );

  expect(listUnpaidAmounts(receivable)).toEqual([12_000, 4_500, 8_000]);
  expect(receivable.unpaidCentavos).toBe(14_500);
});

test('a pending receivable joins the total of the same name in another spelling', () => {
  const {customers} = applyQueue(
    storeCredit,
    toQueued(buildNewDebt('receivable', 'nena  pena')),
  );

  expect(customers).toMatchObject([
    {name: 'Nena Peña', unpaidCentavos: 74_500},
  ]);
});
