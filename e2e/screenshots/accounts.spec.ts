import {createAccount, createEntry} from '../../dev/builders';
import {MAX_AMOUNT_CENTAVOS} from '../../src/utils/money';
import {pressButton} from '../support/buttons';
import {expect, test} from '../support/screenshotFixtures';

test.describe('with demo data', () => {
  test.beforeEach(async ({page, phone, demo, t}) => {
    await phone.openApp(demo.users.tess);
    await page.getByRole('radio', {name: demo.eatery.name}).click();
    await pressButton(page, t('navigation:menu.title'));
  });

  test('accounts', async ({page, t, capture}) => {
    await capture('menu');
    await pressButton(page, t('navigation:menu.accounts'));
    await capture('accounts');
    await pressButton(page, /^Cash −?₱/);
    await expect(
      page.getByText(t('accounts:history'), {exact: true}),
    ).toBeVisible();
    await capture('account-detail');
    await pressButton(page, t('accounts:edit.title'));
    await capture('account-edit');
    await pressButton(page, t('common:close'));
    await pressButton(page, t('accounts:correction.title'));
    await page.getByLabel(t('accounts:form.actualBalance')).fill('18420.50');
    await capture('correct-balance');
  });

  test('all entries', async ({page, t, capture}) => {
    await pressButton(page, t('navigation:menu.entries'));
    await expect(page.getByTestId('filter-totals')).toBeVisible();
    await capture('entries');
    await pressButton(page, t('history:filters.title'));
    await page
      .getByRole('checkbox', {name: t('history:types.expense')})
      .click();
    await page
      .getByRole('radio', {name: t('history:periods.lastMonth')})
      .click();
    await capture('entries-filters');
    await pressButton(page, t('history:filters.apply'));
    await capture('entries-filtered');
    await page.getByLabel(t('common:search'), {exact: true}).fill('helicopter');
    await expect(page.getByText(t('history:noMatches.title'))).toBeVisible();
    await capture('entries-no-match');
  });

  test('categories', async ({page, t, capture}) => {
    await pressButton(page, t('navigation:menu.categories'));
    await capture('categories');
    await pressButton(page, /^Stock/);
    await capture('category-editor');
  });
});

test('first account', async ({page, phone, createUser, t, capture}) => {
  await phone.openApp(await createUser());
  await page.getByTestId('cash-on-hand').click();
  await capture('accounts-empty');
  await pressButton(page, t('accounts:add'));
  await capture('account-editor');
  await page.getByRole('radio', {name: t('accounts:kinds.credit')}).click();
  await pressButton(page, t('accounts:form.save'));
  await capture('account-editor-invalid');
});

test('overdrawn, offline and extreme accounts', async ({
  page,
  phone,
  createUser,
  capture,
}) => {
  const tess = await createUser();
  const accountId = await createAccount(tess, tess.personalSpace);
  await createAccount(tess, tess.personalSpace, {
    name: 'Metrobank joint savings for the house in Batangas',
    kind: 'bank',
    openingBalanceCentavos: MAX_AMOUNT_CENTAVOS,
  });
  await createEntry(tess, tess.personalSpace, {
    type: 'expense',
    amountCentavos: 160_000,
    note: 'Market run',
    accountId,
    allowOverdraft: true,
  });
  await phone.openApp(tess);
  await page.getByTestId('cash-on-hand').click();
  await capture('accounts-overdrawn');
  await pressButton(page, /^Cash −?₱/);
  await capture('account-overdrawn');
  await phone.goOffline();
  await capture('account-offline');
});
