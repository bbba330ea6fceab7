import {createBillPayment, createStoreCredit} from '../billBuilders';
import {createEntry} from '../builders';
import {getDate} from '../dates';
import type {DemoContext} from './DemoContext';

async function loadEateryBills({eatery, users}: DemoContext): Promise<void> {
  const {accountIds, categoryIds} = eatery;
  const riceId = await createEntry(users.tess, eatery, {
    type: 'bill',
    note: 'Rice supplier',
    amountCentavos: 900_000,
    categoryId: categoryIds.Stock,
    date: getDate(-17),
    dueDate: getDate(-3),
  });
  for (const [amountCentavos, dayOffset] of [
    [400_000, -10],
    [200_000, -4],
  ]) {
    await createBillPayment(users.marco, eatery, {
      billId: riceId,
      accountId: accountIds.bank,
      amountCentavos,
      date: getDate(dayOffset),
    });
  }
  await createEntry(users.tess, eatery, {
    type: 'bill',
    note: 'Stall rent',
    amountCentavos: 700_000,
    categoryId: categoryIds.Rent,
    date: getDate(-5),
    dueDate: getDate(15),
    recurrence: {frequency: 'monthly'},
  });
  await createEntry(users.ana, eatery, {
    type: 'bill',
    note: 'Stove repair',
    counterparty: 'Mang Rudy',
    amountCentavos: 100_000,
    date: getDate(-8),
  });
  const returnedId = await createEntry(users.ana, eatery, {
    type: 'bill',
    note: 'Returned egg trays',
    amountCentavos: 48_000,
    date: getDate(-14),
  });
  await users.tess.api.cancelBill({spaceId: eatery.id, entryId: returnedId});
  const gas = {amountCentavos: 115_000, date: getDate(-20)};
  await createBillPayment(users.tess, eatery, {
    ...gas,
    billId: await createEntry(users.tess, eatery, {
      ...gas,
      type: 'bill',
      note: 'LPG tank',
      counterparty: 'Gasul dealer',
    }),
    accountId: accountIds.bank,
  });
}

async function loadEateryReceivables({
  eatery,
  users,
}: DemoContext): Promise<void> {
  await createStoreCredit(users.ana, eatery);
  const receivables = [
    {
      counterparty: 'Barangay hall',
      note: 'Packed lunches',
      amountCentavos: 120_000,
      dueDate: getDate(4),
    },
    {counterparty: 'Kuya Boyet', note: 'Lunch tab', amountCentavos: 17_000},
    {
      counterparty: 'Santos Hardware',
      note: 'Staff meals',
      amountCentavos: 70_000,
      dueDate: getDate(2),
      recurrence: {frequency: 'weekly', endDate: getDate(58)} as const,
    },
  ];
  for (const fields of receivables) {
    await createEntry(users.tess, eatery, {
      type: 'receivable',
      date: getDate(-4),
      ...fields,
    });
  }
}

async function loadHouseholdBills({
  family,
  personal,
  users,
}: DemoContext): Promise<void> {
  const monthlyBill = {
    type: 'bill',
    date: getDate(-6),
    recurrence: {frequency: 'monthly'},
  } as const;
  await createEntry(users.tess, family, {
    ...monthlyBill,
    note: 'Home internet',
    amountCentavos: 169_900,
    dueDate: getDate(6),
  });
  await createEntry(users.tess, personal, {
    ...monthlyBill,
    note: 'SSS contribution',
    amountCentavos: 57_000,
    dueDate: getDate(9),
  });
}

export async function loadBills(demo: DemoContext): Promise<void> {
  await Promise.all([
    loadEateryBills(demo),
    loadEateryReceivables(demo),
    loadHouseholdBills(demo),
  ]);
}
