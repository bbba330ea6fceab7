import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {addMember, createAccount, createGroup} from '../dev/builders';
import type {SignedInUser} from '../dev/signUp';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/Phone';

async function recordEntry(
  page: Page,
  type: 'Sale' | 'Expense',
  amount: string,
  note: string,
): Promise<void> {
  await page.getByRole('button', {name: type, exact: true}).click();
  await page.getByRole('textbox', {name: 'Amount'}).fill(amount);
  await page.getByRole('textbox', {name: 'Note'}).fill(note);
  await page.getByRole('button', {name: `Save ${type}`}).click();
  await expect(page.getByRole('textbox', {name: 'Amount'})).toBeHidden();
}

async function expectCash(page: Page, expected: string): Promise<void> {
  await expect(page.getByTestId('cash-on-hand')).toHaveText(expected);
}

async function expectPendingCount(page: Page, count: number): Promise<void> {
  await expect(page.getByText('Pending', {exact: true})).toHaveCount(count);
}

async function openGroupOffline(phone: Phone): Promise<void> {
  await phone.page.getByRole('radio', {name: 'Tess’s Eatery'}).click();
  await expectCash(phone.page, '₱1,000.00');
  await phone.goOffline();
}

async function listServerNotes(
  user: SignedInUser,
  spaceId: string,
): Promise<string[]> {
  const {latestEntries} = await user.api.getHome({spaceId});
  return latestEntries.map(({note}) => note).reverse();
}

test('entries recorded offline survive a restart and reach the server once, in order', async ({
  page,
  phone,
  createUser,
}) => {
  const tess = await createUser('Tess');
  const group = await createGroup(tess);
  await createAccount(tess, group);
  await phone.openApp(tess);
  await openGroupOffline(phone);

  for (const note of ['Turon', 'Turon', 'Turon']) {
    await recordEntry(page, 'Sale', '20', note);
  }
  await recordEntry(page, 'Expense', '300', 'Ice');
  await phone.restartApp();
  await expectCash(page, '₱760.00');
  await expectPendingCount(page, 4);
  await phone.goOnline();

  await expectPendingCount(page, 0);
  await expectCash(page, '₱760.00');
  await expect(page.getByTestId('sales-this-month')).toHaveText('₱60.00');
  expect(await tess.api.getHome({spaceId: group.id})).toMatchObject({
    cashOnHandCentavos: 76_000,
    salesCentavos: 6_000,
    spendingCentavos: 30_000,
  });
  expect(await listServerNotes(tess, group.id)).toEqual([
    'Turon',
    'Turon',
    'Turon',
    'Ice',
  ]);
});

test('Undo after a lost response leaves no entry on the server', async ({
  page,
  phone,
  createUser,
}) => {
  const tess = await createUser('Tess');
  const spaceId = tess.personalSpace.id;
  await createAccount(tess, tess.personalSpace);
  await phone.openApp(tess);
  await page.route('**/entries', async route => {
    await route.fetch();
    await route.abort();
  });
  await recordEntry(page, 'Sale', '200', 'Lunch');
  expect(await listServerNotes(tess, spaceId)).toEqual(['Lunch']);

  await page.getByLabel('Undo', {exact: true}).click();

  await expectCash(page, '₱1,000.00');
  await expect.poll(() => listServerNotes(tess, spaceId)).toEqual([]);
});

test('two phones offline each spend ₱800 of ₱1,000, and Home warns', async ({
  page,
  phone,
  createUser,
  openAnotherPhone,
}) => {
  const [tess, ana] = [await createUser('Tess'), await createUser('Ana')];
  const group = await createGroup(tess);
  await addMember(tess, group, ana, 'add');
  await createAccount(tess, group);
  await phone.openApp(tess);
  const phones = [await openAnotherPhone(ana), phone];
  for (const each of phones) {
    await openGroupOffline(each);
    await recordEntry(each.page, 'Expense', '800', 'Rice');
  }

  for (const each of phones) {
    await each.goOnline();
    await expectPendingCount(each.page, 0);
  }

  await expectCash(page, '−₱600.00');
  await expect(page.getByText('Cash is ₱600.00 below zero.')).toBeVisible();
});

test('an offline expense that a later correction includes is not subtracted again', async ({
  page,
  phone,
  createUser,
}) => {
  const tess = await createUser('Tess');
  const group = await createGroup(tess);
  const accountId = await createAccount(tess, group);
  await phone.openApp(tess);
  await openGroupOffline(phone);
  await recordEntry(page, 'Expense', '800', 'Rice');
  await tess.api.correctBalance({
    spaceId: group.id,
    accountId,
    correctBalanceRequest: {
      id: randomUUID(),
      actualBalanceCentavos: 20_000,
      reason: 'Counted',
    },
  });

  await phone.goOnline();

  await expect(page.getByText('Already in the balance')).toBeVisible();
  await expectCash(page, '₱200.00');
  await expect(page.getByTestId('spending-this-month')).toHaveText('₱800.00');
});

test('a refused entry is corrected from Needs attention', async ({
  page,
  phone,
  createUser,
}) => {
  const tess = await createUser('Tess');
  const group = await createGroup(tess);
  const accountId = await createAccount(tess, group, {
    name: 'Old tin',
    openingBalanceCentavos: 0,
  });
  await createAccount(tess, group);
  await phone.openApp(tess);
  await openGroupOffline(phone);
  await recordEntry(page, 'Sale', '150', 'Halo-halo');
  await tess.api.updateAccount({
    spaceId: group.id,
    accountId,
    updateAccountRequest: {version: 1, name: 'Old tin', isArchived: true},
  });
  await phone.goOnline();

  await page.getByText('1 entry needs attention').click();
  await expect(page.getByText('Old tin is archived.')).toBeVisible();
  await page.getByRole('button', {name: 'Edit', exact: true}).click();
  await page.getByRole('radio', {name: /^Cash/}).click();
  await page.getByRole('button', {name: 'Save sale'}).click();

  await expect(page.getByText('All clear')).toBeVisible();
  await page.getByRole('button', {name: 'Done'}).click();
  await expectCash(page, '₱1,150.00');
  await expect
    .poll(() => listServerNotes(tess, group.id))
    .toEqual(['Halo-halo']);
});
