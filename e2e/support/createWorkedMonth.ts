import {randomUUID} from 'node:crypto';
import {createBillPayment} from '../../dev/billBuilders';
import {createAccount, createEntry, type EntryFields} from '../../dev/builders';
import {getDate, getMonthDate} from '../../dev/dates';
import {
  createLoan,
  createPerson,
  createRepayment,
} from '../../dev/loanBuilders';
import {
  confirmPayDay,
  createPayRule,
  createProfitShare,
} from '../../dev/payBuilders';
import type {SignedInUser} from '../../dev/signUp';
import type {AccountKind, Space} from '../../src/api/generated';

/** The month of the server's `create_worked_month`, with every entry dated today. */
export async function createWorkedMonth(
  owner: SignedInUser,
  space: Space,
): Promise<void> {
  const spaceId = space.id;
  const categories = await owner.api.listCategories({spaceId});
  const findCategoryId = (name: string): string =>
    categories.find(category => category.name === name)!.id;
  const openAccount = (
    name: string,
    kind: AccountKind,
    openingBalanceCentavos: number,
    openingDate = getMonthDate(-1, 1),
  ): Promise<string> =>
    createAccount(owner, space, {
      name,
      kind,
      openingBalanceCentavos,
      openingDate,
    });
  const postEntry = (
    type: EntryFields['type'],
    amountCentavos: number,
    fields?: Partial<EntryFields>,
  ): Promise<string> =>
    createEntry(owner, space, {type, amountCentavos, note: type, ...fields});
  const partner = await createPerson(owner, space, 'Partner');
  const cook = await createPerson(owner, space, 'Cook');
  const dishwasher = await createPerson(owner, space, 'Dishwasher');
  const cash = await openAccount('Cash', 'cash', 500_000);
  const gcash = await openAccount('GCash', 'ewallet', 200_000);
  const card = await openAccount('Card', 'credit', 300_000);
  const bank = await openAccount('Bank', 'bank', 1_000_000, getDate());

  await postEntry('sale', 1_200_000, {accountId: cash});
  await postEntry('expense', 100_000, {
    categoryId: findCategoryId('Utilities'),
    lines: [
      {accountId: cash, direction: 'out', amountCentavos: 60_000},
      {coveredByPersonId: partner, direction: 'out', amountCentavos: 40_000},
    ],
  });
  await postEntry('transfer', 200_000, {accountId: cash, toAccountId: gcash});
  const bill = await postEntry('bill', 900_000, {
    categoryId: findCategoryId('Stock'),
  });
  const receivable = await postEntry('receivable', 120_000);
  await createLoan(owner, space, {
    borrowerPersonId: cook,
    accountId: cash,
    amountCentavos: 150_000,
    note: 'Cash advance',
  });
  await postEntry('sale', 850_050, {
    lines: [
      {accountId: cash, direction: 'in', amountCentavos: 600_000},
      {accountId: gcash, direction: 'in', amountCentavos: 250_050},
    ],
  });
  await postEntry('expense', 75_000, {
    accountId: card,
    categoryId: findCategoryId('Supplies'),
  });
  await createPayRule(owner, space, cook, {frequency: 'weekly'});
  await createPayRule(owner, space, dishwasher, {
    payType: 'sales_share',
    value: 500,
    frequency: 'weekly',
  });
  for (const payDay of (await owner.api.getPayroll({spaceId})).duePayDays) {
    await confirmPayDay(owner, space, payDay, cash, payDay.debtCentavos);
  }
  await createBillPayment(owner, space, {
    billId: bill,
    accountId: bank,
    amountCentavos: 600_000,
  });
  await createBillPayment(owner, space, {
    billId: receivable,
    accountId: gcash,
    amountCentavos: 70_000,
    direction: 'in',
  });
  await postEntry('transfer', 300_000, {accountId: bank, toAccountId: card});
  await postEntry('income', 50_000, {accountId: cash});
  await postEntry('transfer', 500_000, {toAccountId: bank});
  await createRepayment(owner, space, {
    lenderPersonId: partner,
    accountId: cash,
    amountCentavos: 15_000,
    note: 'Repayment',
  });
  await owner.api.correctBalance({
    spaceId,
    accountId: cash,
    correctBalanceRequest: {
      id: randomUUID(),
      actualBalanceCentavos: 1_560_497,
      reason: 'Counted',
    },
  });
  await createProfitShare(owner, space, {
    month: getDate().slice(0, 7),
    date: getDate(),
    amountCentavos: 600_000,
    accountId: cash,
    partners: [
      {personId: space.personId, rateBasisPoints: 6_000},
      {personId: partner, rateBasisPoints: 4_000},
    ],
  });
}
