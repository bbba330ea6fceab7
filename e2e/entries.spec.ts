import type {Locator, Page} from '@playwright/test';
import {createAccount, createEntry} from '../dev/builders';
import {getDate} from '../dev/dates';
import type {SignedInUser} from '../dev/signUp';
import {getButton} from './support/buttons';
import {expect, test} from './support/fixtures';

function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', {name, exact: true});
}

async function fillExpense(page: Page, amount: string): Promise<void> {
  await getButton(page, 'New entry').click();
  await getField(page, 'Amount').fill(amount);
  await getField(page, 'Note').fill('LPG refill');
}

/** The server's balances in centavos, by account name. */
async function getBalances({
  api,
  personalSpace,
}: SignedInUser): Promise<Record<string, number>> {
  const {accounts} = await api.getHome({spaceId: personalSpace.id});
  return Object.fromEntries(
    accounts.map(({name, balanceCentavos}) => [name, balanceCentavos]),
  );
}

function addBank(user: SignedInUser): Promise<string> {
  return createAccount(user, user.personalSpace, {name: 'Bank', kind: 'bank'});
}

test('acceptance check 3: Undo removes an expense and restores the balance', async ({
  page,
  phone,
  createUser,
}) => {
  const user = await createUser('Tess');
  await createAccount(user, user.personalSpace);
  await phone.openApp(user);
  await fillExpense(page, '200');
  await getButton(page, 'Save expense').click();
  await expect(page.getByTestId('cash-on-hand')).toHaveText('₱800.00');

  await page.getByLabel('Undo', {exact: true}).click();

  await expect(page.getByTestId('cash-on-hand')).toHaveText('₱1,000.00');
  await expect(page.getByText('LPG refill')).toHaveCount(0);
  await expect.poll(() => getBalances(user)).toEqual({Cash: 100_000});
});

test('acceptance check 5: a split that does not add up blocks Save', async ({
  page,
  phone,
  createUser,
}) => {
  const user = await createUser('Tess');
  await createAccount(user, user.personalSpace);
  await addBank(user);
  await phone.openApp(user);
  await fillExpense(page, '500');
  await getButton(page, 'Split').click();
  await getField(page, 'Amount for Cash').fill('300');
  await getField(page, 'Amount for Bank').fill('150');

  await getButton(page, 'Save expense').click();

  await expect(page.getByRole('alert')).toHaveText('₱50.00 still to assign');
  expect(await getBalances(user)).toEqual({Cash: 100_000, Bank: 100_000});

  await getField(page, 'Amount for Bank').fill('200');
  await getButton(page, 'Save expense').click();
  await expect
    .poll(() => getBalances(user))
    .toEqual({Cash: 70_000, Bank: 80_000});
});

test.describe('a ₱300 expense from Cash that holds ₱100', () => {
  let user: SignedInUser;

  test.beforeEach(async ({page, phone, createUser}) => {
    user = await createUser('Tess');
    await createAccount(user, user.personalSpace, {
      openingBalanceCentavos: 10_000,
    });
    await addBank(user);
    await phone.openApp(user);
    await fillExpense(page, '300');
    await getButton(page, 'Save expense').click();
  });

  test('acceptance check 4: Fix Funds opens with four options', async ({
    page,
  }) => {
    await expect(page.getByText('Cash is ₱200.00 short')).toBeVisible();
    await expect(getButton(page, /Pay from another account/)).toBeEnabled();
    await expect(getButton(page, /Pay with a credit card/)).toBeEnabled();
    await expect(getButton(page, /Move money in first/)).toBeEnabled();
    await expect(getButton(page, /Record money that came in/)).toBeEnabled();
  });

  test('another account pays the shortfall', async ({page}) => {
    await getButton(page, /Pay from another account/).click();
    await getButton(page, 'Use Bank').click();
    await getButton(page, 'Save expense').click();

    await expect.poll(() => getBalances(user)).toEqual({Cash: 0, Bank: 80_000});
  });

  test('a card that is added on the way pays the shortfall', async ({page}) => {
    await getButton(page, /Pay with a credit card/).click();
    await getField(page, 'Amount owed').fill('0');
    await getField(page, 'Account name').fill('Visa');
    await getButton(page, 'Save account').click();
    await getButton(page, 'Use Visa').click();
    await getButton(page, 'Save expense').click();

    await expect
      .poll(() => getBalances(user))
      .toEqual({Cash: 0, Bank: 100_000, Visa: -20_000});
  });

  test('a prefilled transfer funds the expense', async ({page}) => {
    await getButton(page, /Move money in first/).click();
    await getButton(page, 'Save transfer').click();
    await getButton(page, 'Save expense').click();

    await expect.poll(() => getBalances(user)).toEqual({Cash: 0, Bank: 80_000});
  });

  test('prefilled income funds the expense', async ({page}) => {
    await getButton(page, /Record money that came in/).click();
    await page.getByPlaceholder('Where did it come from?').fill('Gift');
    await getButton(page, 'Save income').click();
    await getButton(page, 'Save expense').click();

    await expect
      .poll(() => getBalances(user))
      .toEqual({Cash: 0, Bank: 100_000});
    await expect(page.getByTestId('spending-this-month')).toHaveText('₱300.00');
  });
});

test('an entry is edited, then reversed and re-entered with another amount', async ({
  page,
  phone,
  createUser,
}) => {
  const user = await createUser('Tess');
  const accountId = await createAccount(user, user.personalSpace, {
    openingDate: getDate(-1),
  });
  await createEntry(user, user.personalSpace, {
    type: 'expense',
    amountCentavos: 20_000,
    note: 'Rice',
    accountId,
  });
  await phone.openApp(user);
  await getButton(page, /^Rice/).click();

  await getButton(page, 'Edit details').click();
  await getField(page, 'Note').fill('Rice, 5 kg');
  await getButton(page, 'Save changes').click();
  await expect(page.getByText('Last edited by Tess')).toBeVisible();

  await getButton(page, 'Reverse and re-enter').click();
  await getButton(page, 'Reverse and open copy').click();
  await expect(getField(page, 'Note')).toHaveValue('Rice, 5 kg');
  await getField(page, 'Amount').fill('250');
  await getButton(page, 'Save expense').click();

  await expect(page.getByText('Reversed by Tess')).toBeVisible();
  await expect.poll(() => getBalances(user)).toEqual({Cash: 75_000});
});
