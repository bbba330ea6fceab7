import type {Page} from '@playwright/test';
import {
  addMember,
  createAccount,
  createEntry,
  createGroup,
} from '../dev/builders';
import {getDate, getMonthDate} from '../dev/dates';
import {createLoan} from '../dev/loanBuilders';
import {createPayRule} from '../dev/payBuilders';
import {pressButton} from './support/buttons';
import {expect, test} from './support/fixtures';

async function openFromMenu(
  page: Page,
  groupName: string,
  item: string,
): Promise<void> {
  await page.getByRole('radio', {name: groupName}).click();
  await pressButton(page, 'Menu');
  await pressButton(page, item);
}

test('acceptance check 7: a pay day with a full deduction pays the rest and clears the loan', async ({
  page,
  phone,
  createUser,
}) => {
  const tess = await createUser('Tess');
  const eatery = await createGroup(tess);
  const {personId} = await addMember(
    tess,
    eatery,
    await createUser('Ana'),
    'add',
  );
  const accountId = await createAccount(tess, eatery, {
    openingBalanceCentavos: 1_150_000,
  });
  await createLoan(tess, eatery, {
    borrowerPersonId: personId,
    accountId,
    amountCentavos: 150_000,
    note: 'Cash advance',
  });
  // The rule's first pay day is the latest 15th, whatever today is.
  const monthOffset = getDate() < getMonthDate(0, 15) ? -1 : 0;
  await createPayRule(tess, eatery, personId, {
    startDate: getMonthDate(monthOffset, 1),
  });
  await phone.openApp(tess);
  await openFromMenu(page, eatery.name, 'Team & Pay');

  await expect(page.getByTestId('pay-day-card')).toContainText('1–15');
  await page.getByRole('radio', {name: 'All ₱1,500.00'}).click();
  await expect(page.getByTestId('take-home-pay')).toHaveText('₱2,500.00');
  await pressButton(page, 'Confirm pay');

  await expect(page.getByText('₱4,000.00 less ₱1,500.00 loan')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByTestId('cash-on-hand')).toHaveText('₱7,500.00');
  await expect(page.getByTestId('spending-this-month')).toHaveText('₱2,500.00');
  const {pair} = await tess.api.getPersonLoans({spaceId: eatery.id, personId});
  expect(pair.netCentavos).toBe(0);
});

test('acceptance check 8: a 60/40 share pays both partners and leaves profit unchanged', async ({
  page,
  phone,
  createUser,
}) => {
  const tess = await createUser('Tess');
  const eatery = await createGroup(tess);
  await addMember(tess, eatery, await createUser('Marco'), 'manage');
  const accountId = await createAccount(tess, eatery);
  await createEntry(tess, eatery, {
    type: 'sale',
    amountCentavos: 1_000_000,
    note: 'Catering',
    accountId,
  });
  await phone.openApp(tess);
  await openFromMenu(page, eatery.name, 'Profit Share');

  await pressButton(page, 'Share profit');
  await page.getByLabel('Amount to share').fill('6000');
  await page.getByLabel('Tess’s percentage').fill('60');
  await pressButton(page, 'Add a partner');
  await page.getByRole('radio', {name: /Marco/}).click();
  await expect(page.getByTestId('payout')).toHaveText([
    '₱3,600.00',
    '₱2,400.00',
  ]);
  await expect(page.getByTestId('remaining-balance')).toHaveText('₱5,000.00');
  await pressButton(page, 'Confirm share');

  await expect(page.getByTestId('profit-share')).toContainText(
    /Tess · 60%₱3,600.00.*Marco · 40%₱2,400.00/,
  );
  await expect(page.getByTestId('undistributed-profit')).toHaveText(
    '₱4,000.00',
  );
  await expect(page.getByTestId('month-profit')).toHaveText('₱10,000.00');
});

test('a new rule’s pay day is confirmed, undone and confirmed again offline', async ({
  page,
  phone,
  createUser,
}) => {
  const tess = await createUser('Tess');
  const eatery = await createGroup(tess);
  await createAccount(tess, eatery);
  await phone.openApp(tess);
  await openFromMenu(page, eatery.name, 'Team & Pay');

  await pressButton(page, 'Add a pay rule');
  await page.getByRole('button', {name: /Who gets paid/}).click();
  await page.getByRole('radio', {name: /Tess/}).click();
  await page.getByLabel('Amount each pay day').fill('600');
  await page.getByRole('button', {name: /How often/}).click();
  await page.getByRole('radio', {name: /Weekly/}).click();
  await pressButton(page, 'Save pay rule');
  await pressButton(page, 'Confirm pay');
  await expect(page.getByText('Pay history')).toBeVisible();
  await page.getByLabel('Undo', {exact: true}).click();
  await expect(page.getByText('Pay history')).toBeHidden();
  await expect(page.getByTestId('pay-day-card')).toBeVisible();
  await phone.goOffline();
  await pressButton(page, 'Confirm pay');
  await expect(page.getByText('Pending').filter({visible: true})).toBeVisible();
  await phone.goOnline();

  await expect(page.getByText('Pay history')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByTestId('cash-on-hand')).toHaveText('₱400.00');
});

test('a confirmation refused after a raise is corrected from Needs attention', async ({
  page,
  phone,
  createUser,
}) => {
  const tess = await createUser('Tess');
  const eatery = await createGroup(tess);
  await createAccount(tess, eatery);
  const terms = {
    payType: 'fixed',
    value: 60_000,
    frequency: 'weekly',
    startDate: getDate(),
  } as const;
  const payRuleId = await createPayRule(tess, eatery, eatery.personId, terms);
  await phone.openApp(tess);
  await page.getByRole('radio', {name: eatery.name}).click();
  await pressButton(page, 'Pay day');
  await expect(page.getByTestId('take-home-pay')).toHaveText('₱600.00');
  await phone.goOffline();
  await pressButton(page, 'Confirm pay');
  await expect(page.getByText('Pending').filter({visible: true})).toBeVisible();
  await pressButton(page, 'Back');
  await tess.api.updatePayRule({
    spaceId: eatery.id,
    payRuleId,
    updatePayRuleRequest: {version: 1, terms: {...terms, value: 70_000}},
  });
  await phone.goOnline();

  await page.getByRole('button', {name: '1 entry needs attention'}).click();
  await pressButton(page, 'Edit');
  await expect(page.getByTestId('take-home-pay')).toHaveText('₱700.00');
  await pressButton(page, 'Confirm pay');

  await expect(page.getByText('Pay history')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Done');
  await expect(page.getByTestId('cash-on-hand')).toHaveText('₱300.00');
});

test('a pay reminder opens the member’s own pay day and nobody else’s', async ({
  page,
  phone,
  createUser,
}) => {
  const [tess, ana] = [await createUser('Tess'), await createUser('Ana')];
  const eatery = await createGroup(tess);
  const {personId} = await addMember(tess, eatery, ana, 'add');
  for (const payeeId of [personId, eatery.personId]) {
    await createPayRule(tess, eatery, payeeId, {frequency: 'weekly'});
  }
  await phone.openApp(ana);
  await expect.poll(() => phone.listScheduledReminders()).not.toEqual([]);
  const reminders = await phone.listScheduledReminders();
  // A reminder names the payee unless that is its recipient.
  expect(new Set(reminders.map(({body}) => body))).toEqual(
    new Set(['Tess’s Eatery']),
  );

  await phone.startFromNotification(reminders[0]);

  await expect(page.getByRole('heading', {name: /pay day$/})).toHaveText([
    'Your pay day',
  ]);
});
