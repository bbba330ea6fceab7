import type {Page} from '@playwright/test';
import {addMember, createAccount, createGroup} from '../dev/builders';
import {getDate} from '../dev/dates';
import {createLoan, createPerson} from '../dev/loanBuilders';
import {pressButton} from './support/buttons';
import {expect, test} from './support/fixtures';

async function openTab(page: Page, name: 'Home' | 'Loans'): Promise<void> {
  await page.getByRole('tab', {name}).click();
}

/** Ends on the Loans tab. */
async function expectFigures(
  page: Page,
  cash: string,
  owedToSpace: string,
): Promise<void> {
  await openTab(page, 'Home');
  await expect(page.getByTestId('cash-on-hand')).toHaveText(cash);
  await openTab(page, 'Loans');
  await expect(page.getByTestId('owed-to-space')).toHaveText(owedToSpace);
}

async function lendToNewPerson(
  page: Page,
  name: string,
  amount: string,
): Promise<void> {
  await page.getByLabel('Amount', {exact: true}).fill(amount);
  await pressButton(page, /^Borrower/);
  await page.getByLabel('Find or add a name').fill(name);
  await pressButton(page, new RegExp(`Add “${name}”`));
  await page.getByLabel('Note', {exact: true}).fill('School fees');
  await pressButton(page, 'Save loan');
}

async function returnWithBalance(page: Page, balance: string): Promise<void> {
  await expect(page.getByTestId('loan-balance')).toHaveText(balance);
  await pressButton(page, 'Back');
}

test('a loan is partly repaid, the repayment is reversed, and the debt is settled', async ({
  page,
  phone,
  createUser,
}) => {
  const tess = await createUser();
  const group = await createGroup(tess);
  await createAccount(tess, group);
  await phone.openApp(tess);
  await page.getByRole('radio', {name: group.name}).click();

  await pressButton(page, 'Loan');
  await lendToNewPerson(page, 'Ben', '500');
  await expectFigures(page, '₱500.00', '₱500.00');

  await pressButton(page, /Ben.*owes/);
  await pressButton(page, 'Record repayment');
  await page.getByLabel('Amount', {exact: true}).fill('200');
  await pressButton(page, 'Save repayment');
  await returnWithBalance(page, '₱300.00');
  await expectFigures(page, '₱700.00', '₱300.00');

  await pressButton(page, /Ben.*owes/);
  await pressButton(page, /^Paid back, Repayment/);
  await pressButton(page, /For something recorded by mistake/);
  await pressButton(page, 'Reverse entry');
  await returnWithBalance(page, '₱500.00');
  await expectFigures(page, '₱500.00', '₱500.00');

  await pressButton(page, /Ben.*owes/);
  await pressButton(page, 'Record repayment');
  await pressButton(page, 'Save repayment');
  await returnWithBalance(page, '₱0.00');
  await expectFigures(page, '₱1,000.00', '₱0.00');
  await expect(page.getByRole('button', {name: 'Settled (1)'})).toBeVisible();
});

test('an expense that a member covers leaves the business owing them', async ({
  page,
  phone,
  createUser,
}) => {
  const [tess, marco] = [await createUser(), await createUser('Marco')];
  const group = await createGroup(tess);
  await createAccount(tess, group);
  await addMember(tess, group, marco, 'add');
  await phone.openApp(marco);
  await page.getByRole('radio', {name: group.name}).click();

  await pressButton(page, 'Expense');
  await page.getByLabel('Amount', {exact: true}).fill('1000');
  await page.getByLabel('Note', {exact: true}).fill('Water bill');
  await pressButton(page, 'Split');
  await page.getByLabel('Amount for Cash').fill('600');
  await pressButton(page, 'Covered by a member');
  await page.getByRole('radio', {name: 'Marco'}).click();
  await page.getByLabel('Amount for Marco').fill('400');
  await pressButton(page, 'Save expense');

  await expect(page.getByTestId('spending-this-month')).toHaveText('₱1,000.00');
  await expectFigures(page, '₱400.00', '₱0.00');
  await expect(page.getByTestId('owed-by-space')).toHaveText('₱400.00');
  await page.getByRole('radio', {name: 'Personal'}).click();
  await expect(
    page.getByRole('button', {name: 'The business owes you'}),
  ).toContainText('₱400.00');
});

test('a loan to a new name is saved offline and sent after a restart', async ({
  page,
  phone,
  createUser,
}) => {
  const tess = await createUser();
  await createAccount(tess, tess.personalSpace);
  await phone.openApp(tess);
  await openTab(page, 'Loans');
  await expect(page.getByText('No loans yet')).toBeVisible();
  await phone.goOffline();

  await pressButton(page, 'New loan');
  await lendToNewPerson(page, 'Jun', '300');
  await expect(page.getByText('Waiting to send')).toBeVisible();
  await expect(page.getByTestId('owed-to-space')).toHaveText('₱300.00');
  await phone.restartApp();
  await expect(page.getByTestId('cash-on-hand')).toHaveText('₱700.00');
  await phone.goOnline();

  await expectFigures(page, '₱700.00', '₱300.00');
  await expect(page.getByText('Waiting to send')).toBeHidden();
});

test('an offset is undone as a whole, and a due date is removed', async ({
  page,
  phone,
  createUser,
}) => {
  const tess = await createUser();
  const space = tess.personalSpace;
  const personId = await createPerson(tess, space, 'Jun');
  await createLoan(tess, space, {
    borrowerPersonId: personId,
    amountCentavos: 150_000,
    note: 'Boat fare',
    dueDate: getDate(1),
  });
  await createLoan(tess, space, {
    lenderPersonId: personId,
    amountCentavos: 40_000,
    note: 'Groceries',
  });
  await phone.openApp(tess);
  await openTab(page, 'Loans');
  await pressButton(page, /Jun.*owes you/);

  await pressButton(page, 'Offset ₱400.00');
  await pressButton(page, 'Offset');
  await expect(page.getByText('₱400.00 paid back')).toBeVisible();
  await page.getByLabel('Undo', {exact: true}).click();
  await expect(
    page.getByRole('button', {name: 'Offset ₱400.00'}),
  ).toBeEnabled();

  await pressButton(page, /Boat fare.*Due tomorrow/);
  await pressButton(page, 'Clear Due date');
  await expect(
    page.getByRole('button', {name: /Boat fare.*No due date/}),
  ).toBeVisible();
});
