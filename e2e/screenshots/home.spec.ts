import type {Page} from '@playwright/test';
import {
  addMember,
  createAccount,
  createEntry,
  createGroup,
} from '../../dev/builders';
import {expect, test} from '../support/screenshotFixtures';

const HOME_URL = '**/home*';

async function openSpace(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', {name}).click();
  await expect(page.getByTestId('cash-on-hand')).toBeVisible();
}

test('Home of a person and of a business', async ({
  page,
  phone,
  demo,
  capture,
  t,
}) => {
  await phone.openApp(demo.users.tess);
  await expect(page.getByText(t('home:latestEntries'))).toBeVisible();
  await capture('home-personal');

  await openSpace(page, demo.eatery.name);
  await capture('home-business');

  await page.getByText(t('home:latestEntries')).hover();
  await page.mouse.wheel(0, 5_000);
  await capture('home-business-end');
});

test('Home of a Viewer', async ({page, phone, demo, capture}) => {
  await phone.openApp(demo.users.liza);
  await openSpace(page, demo.eatery.name);
  await capture('home-viewer');
});

test('Home with nothing yet', async ({page, phone, createUser, capture, t}) => {
  const [tess, ana] = [await createUser('Tess'), await createUser('Ana')];
  const group = await createGroup(ana, 'Barkada', 'friends');
  await addMember(ana, group, tess, 'add');
  await phone.openApp(tess);
  await expect(page.getByText(t('home:firstAccount.title'))).toBeVisible();
  await capture('home-first-account');

  await openSpace(page, group.name);
  await capture('home-no-account');

  await createAccount(ana, group);
  await phone.restartApp();
  await expect(page.getByText(t('home:noEntries.title'))).toBeVisible();
  await capture('home-no-entries');
});

test('Home with extreme values', async ({page, phone, createUser, capture}) => {
  const user = await createUser('Maria Concepcion Villanueva Jr');
  const space = await createGroup(user);
  const amountCentavos = 99_999_999_999;
  const accountId = await createAccount(user, space, {
    openingBalanceCentavos: 0,
  });
  const bankId = await createAccount(user, space, {
    name: 'Land Bank savings',
    kind: 'bank',
  });
  const note =
    'Catering for the whole barangay fiesta, with lechon and dessert';
  await createEntry(user, space, {
    type: 'sale',
    amountCentavos,
    note,
    accountId,
  });
  await createEntry(user, space, {
    type: 'income',
    amountCentavos,
    note,
    accountId,
  });
  await createEntry(user, space, {
    type: 'expense',
    amountCentavos,
    note,
    accountId: bankId,
    allowOverdraft: true,
  });
  await phone.openApp(user);
  await openSpace(page, space.name);
  await capture('home-extreme');

  await page.getByTestId('cash-on-hand').hover();
  await page.mouse.wheel(0, 5_000);
  await capture('home-extreme-end');
});

test('Home while loading and after a failure', async ({
  page,
  phone,
  demo,
  capture,
  t,
}) => {
  let failRequests = (): void => undefined;
  const failure = new Promise<void>(resolve => (failRequests = resolve));
  await page.route(HOME_URL, async route => {
    await failure;
    await route.abort();
  });
  await phone.openApp(demo.users.tess);
  await expect(page.getByRole('radio', {name: demo.eatery.name})).toBeVisible();
  await page.screenshot({
    path: `build/screenshots/${test.info().project.name}/home-loading.png`,
  });

  failRequests();
  await expect(page.getByText(t('common:loadFailed'))).toBeVisible();
  await capture('home-error');
});

test('Quick Actions', async ({page, phone, demo, capture, t}) => {
  await phone.openApp(demo.users.tess);
  await page.getByRole('button', {name: t('navigation:menu.title')}).click();
  await page
    .getByRole('button', {name: t('navigation:menu.quickActions'), exact: true})
    .click();
  await expect(page.getByText(t('home:quickActions.others'))).toBeVisible();
  await capture('quick-actions');
});

test('Pending entries and Needs attention', async ({
  page,
  phone,
  createUser,
  capture,
  t,
}) => {
  const tess = await createUser('Tess');
  const space = tess.personalSpace;
  const accountId = await createAccount(tess, space, {
    openingBalanceCentavos: 0,
  });
  await phone.openApp(tess);
  await expect(page.getByText(t('home:noEntries.title'))).toBeVisible();
  await phone.goOffline();
  for (const [amount, note] of [
    ['3250', 'Lunch sales'],
    ['480.50', 'Merienda'],
  ]) {
    await page
      .getByRole('button', {
        name: t('home:quickActions.names.sale'),
        exact: true,
      })
      .click();
    await page.getByRole('textbox', {name: t('posting:amount')}).fill(amount);
    await page.getByRole('textbox', {name: t('entryEditor:note')}).fill(note);
    await page
      .getByRole('button', {name: t('entryEditor:types.sale.save')})
      .click();
    await expect(page.getByRole('textbox')).toHaveCount(0);
  }
  await expect(page.getByText('Merienda')).toBeVisible();
  await capture('home-offline');
  await phone.restartApp();

  await tess.api.updateAccount({
    spaceId: space.id,
    accountId,
    updateAccountRequest: {version: 1, name: 'Cash', isArchived: true},
  });
  await createAccount(tess, space, {name: 'Drawer'});
  await phone.goOnline();
  const banner = page.getByText(t('needsAttention:banner', {count: 2}));
  await expect(banner).toBeVisible();
  await capture('home-needs-attention');

  await banner.click();
  await capture('needs-attention');

  await page
    .getByRole('button', {name: t('needsAttention:discard')})
    .first()
    .click();
  await expect(page.getByText(t('needsAttention:discardTitle'))).toBeVisible();
  await capture('needs-attention-discard');
});
