import {randomUUID} from 'node:crypto';
import {createEntry} from '../builders';
import {getDate} from '../dates';
import {createLoan, createPerson, createRepayment} from '../loanBuilders';
import type {DemoContext} from './DemoContext';

/** An overdue loan that is partly repaid, with a duplicate that a manager reversed. */
async function loadOverdueLoan({eatery, users}: DemoContext): Promise<void> {
  const debt = {
    borrowerPersonId: await createPerson(users.tess, eatery, 'Ben'),
    accountId: eatery.accountIds.cash,
  };
  const loan = {
    ...debt,
    amountCentavos: 300_000,
    date: getDate(-36),
    dueDate: getDate(-5),
  };
  await createLoan(users.tess, eatery, {...loan, note: 'School fees'});
  await users.tess.api.reverseEntry({
    entryId: await createLoan(users.tess, eatery, {
      ...loan,
      note: 'Entered twice',
    }),
    reverseEntryRequest: {id: randomUUID()},
  });
  const repayment = {...debt, amountCentavos: 50_000};
  await createRepayment(users.marco, eatery, {
    ...repayment,
    note: 'Paid back in cash',
    date: getDate(-24),
  });
  await createRepayment(users.ana, eatery, {
    ...repayment,
    accountId: eatery.accountIds.gcash,
    note: 'Sent by GCash',
    date: getDate(-15),
  });
}

async function loadEateryLoans({eatery, users}: DemoContext): Promise<void> {
  const {accountIds, personIds} = eatery;
  await createLoan(users.tess, eatery, {
    borrowerPersonId: personIds.ana,
    accountId: accountIds.cash,
    amountCentavos: 150_000,
    note: 'Cash advance to Ana',
    date: getDate(-1),
    dueDate: getDate(15),
  });
  await createLoan(users.marco, eatery, {
    lenderPersonId: personIds.marco,
    accountId: accountIds.bank,
    amountCentavos: 500_000,
    note: 'Chest freezer',
    date: getDate(-40),
  });
  await createEntry(users.marco, eatery, {
    type: 'expense',
    note: 'Water bill',
    amountCentavos: 100_000,
    date: getDate(-3),
    categoryId: eatery.categoryIds.Utilities,
    lines: [
      {accountId: accountIds.cash, direction: 'out', amountCentavos: 60_000},
      {
        coveredByPersonId: personIds.marco,
        direction: 'out',
        amountCentavos: 40_000,
      },
    ],
  });
  await createLoan(users.ana, eatery, {
    lenderPersonId: personIds.ana,
    borrowerPersonId: personIds.liza,
    amountCentavos: 30_000,
    note: 'Jeepney fare',
    date: getDate(-7),
  });
  const settledDebt = {
    borrowerPersonId: personIds.liza,
    accountId: accountIds.cash,
    amountCentavos: 80_000,
  };
  await createLoan(users.tess, eatery, {
    ...settledDebt,
    note: 'Medicine',
    date: getDate(-50),
  });
  await createRepayment(users.tess, eatery, {
    ...settledDebt,
    note: 'Paid back',
    date: getDate(-30),
  });
}

/** Debts in both directions, ready to offset. */
async function loadFamilyLoans({family, users}: DemoContext): Promise<void> {
  await createLoan(users.tess, family, {
    borrowerPersonId: family.personIds.marco,
    amountCentavos: 250_000,
    note: 'Motorcycle repair',
    date: getDate(-20),
    dueDate: getDate(10),
  });
  await createLoan(users.tess, family, {
    lenderPersonId: family.personIds.marco,
    amountCentavos: 90_000,
    note: 'Lola’s birthday cake',
    date: getDate(-9),
  });
  await createLoan(users.tess, family, {
    lenderPersonId: family.personIds.tess,
    amountCentavos: 120_000,
    note: 'School uniforms',
    date: getDate(-12),
  });
}

async function loadPersonalLoans({
  personal,
  users,
}: DemoContext): Promise<void> {
  await createLoan(users.tess, personal, {
    borrowerPersonId: await createPerson(users.tess, personal, 'Jun Peña'),
    accountId: personal.accountIds.bank,
    amountCentavos: 200_000,
    note: 'Boat fare to Cebu',
    date: getDate(-10),
    dueDate: getDate(1),
  });
  await createLoan(users.tess, personal, {
    lenderPersonId: await createPerson(users.tess, personal, 'Tita Baby'),
    amountCentavos: 400_000,
    note: 'Roof repair',
    date: getDate(-60),
  });
}

export async function loadLoans(demo: DemoContext): Promise<void> {
  await loadOverdueLoan(demo);
  await Promise.all([
    loadEateryLoans(demo),
    loadFamilyLoans(demo),
    loadPersonalLoans(demo),
  ]);
}
