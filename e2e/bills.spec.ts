import type {Page} from '@playwright/test';
import {createStoreCredit} from '../dev/billBuilders';
import {
  addMember,
  createAccount,
  createEntry,
  createGroup,
} from '../dev/builders';
import {getDate} from '../dev/dates';
import {expect, test} from './support/fixtures';
import {pressLastButton} from './support/buttons';

async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', {name}).click();
}

async function addBill(
  page: Page,
  amount: string,
  note: string,
): Promise<void> {
  await openTab(page, 'Bills');
  await pressLastButton(page, 'New bill');
  await page.getByRole('textbox', {name: 'Amount'}).fill(amount);
  await page.getByRole('textbox', {name: 'Note'}).fill(note);
}

/** Pays everything unless `amount` is given. */
async function recordPayment(page: Page, amount?: string): Promise<void> {
  await pressLastButton(page, 'Record payment');
  if (amount) {
    await page.getByRole('textbox', {name: 'Amount'}).fill(amount);
  }
  await pressLastButton(page, 'Save payment');
  await expect(page.getByRole('textbox', {name: 'Amount'})).toBeHidden();
}

test('an overdue bill is opened from Home, partly paid, and its remainder cancelled', async ({
  page,
  phone,
  createUser,
}) => {
  const tess = await createUser('Tess');
  const space = tess.personalSpace;
  await createAccount(tess, space);
  await createEntry(tess, space, {
    type: 'bill',
    note: 'Water',
    amountCentavos: 90_000,
    dueDate: getDate(-3),
  });
  await phone.openApp(tess);

  await pressLastButton(page, 'Due or overdue: 1 bill');
  await recordPayment(page, '600');
  await expect(page.getByRole('tab', {name: 'Payable · ₱300'})).toBeVisible();
  await pressLastButton(page, '3 days late');
  await expect(page.getByRole('heading', {name: 'Payments'})).toBeVisible();
  await pressLastButton(page, 'Cancel bill');
  await pressLastButton(page, 'Yes, cancel it');
  await expect(page.getByTestId('unpaid-amount')).toBeHidden();
  await pressLastButton(page, 'Back');

  await expect(page.getByText('Nothing to pay')).toBeVisible();
  await openTab(page, 'Home');
  await expect(page.getByTestId('cash-on-hand')).toHaveText('₱400.00');
  await expect(page.getByText('Due or overdue')).toBeHidden();
});

test('a bill is created and paid offline, and both reach the server once', async ({
  page,
  phone,
  createUser,
}) => {
  const tess = await createUser('Tess');
  await createAccount(tess, tess.personalSpace);
  await phone.openApp(tess);
  await openTab(page, 'Bills');
  await expect(page.getByText('Nothing to pay')).toBeVisible();
  await phone.goOffline();

  await addBill(page, '500', 'Water');
  await pressLastButton(page, 'Save bill');
  await pressLastButton(page, 'Water');
  await recordPayment(page, '200');
  await expect(page.getByTestId('unpaid-amount')).toHaveText('₱300.00');
  await phone.restartApp();
  await openTab(page, 'Bills');
  await expect(page.getByRole('tab', {name: 'Payable · ₱300'})).toBeVisible();
  await phone.goOnline();

  const spaceId = tess.personalSpace.id;
  await expect
    .poll(() => tess.api.getBillOverview({spaceId}))
    .toMatchObject({bill: {unpaidCentavos: 30_000, unpaidCount: 1}});
  await expect(page.getByText('Pending', {exact: true})).toHaveCount(0);
  await expect(page.getByRole('tab', {name: 'Payable · ₱300'})).toBeVisible();
});

test('of two phones that pay one bill in full offline, the second needs attention', async ({
  page,
  phone,
  createUser,
  openAnotherPhone,
}) => {
  const [tess, ana] = [await createUser('Tess'), await createUser('Ana')];
  const group = await createGroup(tess);
  await addMember(tess, group, ana, 'add');
  await createAccount(tess, group);
  await createEntry(tess, group, {
    type: 'bill',
    note: 'Water',
    amountCentavos: 50_000,
    dueDate: getDate(-1),
  });
  await phone.openApp(tess);
  const anaPhone = await openAnotherPhone(ana);
  for (const device of [phone, anaPhone]) {
    await device.page.getByRole('radio', {name: group.name}).click();
    await openTab(device.page, 'Bills');
    await expect(device.page.getByText('1 day late')).toBeVisible();
    await device.goOffline();
    await recordPayment(device.page);
    await expect(device.page.getByText('Nothing to pay')).toBeVisible();
    await openTab(device.page, 'Home');
  }

  await phone.goOnline();
  await expect(page.getByText('Pending', {exact: true})).toHaveCount(0);
  await anaPhone.goOnline();

  await pressLastButton(anaPhone.page, '1 entry needs attention');
  await expect(
    anaPhone.page.getByText('This has already been paid in full.'),
  ).toBeVisible();
  expect(await tess.api.getHome({spaceId: group.id})).toMatchObject({
    cashOnHandCentavos: 50_000,
  });
});

test('a customer pays ₱100 of ₱45, ₱80 and ₱120, and is reminded of the rest', async ({
  page,
  phone,
  createUser,
}) => {
  const tess = await createUser('Tess');
  await createAccount(tess, tess.personalSpace);
  await createStoreCredit(tess, tess.personalSpace);
  await phone.openApp(tess);
  await openTab(page, 'Bills');
  await openTab(page, 'Receivable');
  await pressLastButton(page, 'Since');
  await expect(page.getByTestId('customer-balance')).toHaveText('₱245.00');

  await recordPayment(page, '100');

  await expect(page.getByTestId('customer-balance')).toHaveText('₱145.00');
  const reminder = await phone.shareWith(
    page.getByRole('button', {name: 'Send a reminder'}),
  );
  expect(reminder.content.toString()).toMatch(
    /balance is ₱145\.00\.\n\n• .*Adobo and rice: ₱25\.00\n• .*Sinigang for two: ₱120\.00\n\n/,
  );
});

test('a bill is set to repeat, then changed and stopped', async ({
  page,
  phone,
  createUser,
}) => {
  const tess = await createUser('Tess');
  await phone.openApp(tess);
  await addBill(page, '7000', 'Rent');
  await pressLastButton(page, 'Does not repeat');
  await page.getByRole('radio', {name: 'Every month'}).click();
  await pressLastButton(page, 'Save bill');
  await expect(page.getByText('Due today · Every month')).toBeVisible();

  await pressLastButton(page, 'Repeating');
  await pressLastButton(page, 'Next');
  await page.getByRole('textbox', {name: 'Amount'}).fill('7500');
  await pressLastButton(page, 'Save');
  await pressLastButton(page, '7,500');
  await pressLastButton(page, 'Stop repeating');
  await page.getByRole('button', {name: 'Stop', exact: true}).click();

  await expect(page.getByText('Nothing repeats yet')).toBeVisible();
  await pressLastButton(page, 'Back');
  await expect(page.getByRole('tab', {name: 'Payable · ₱7,000'})).toBeVisible();
});
