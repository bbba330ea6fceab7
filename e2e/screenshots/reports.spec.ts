import type {Page} from '@playwright/test';
import {createAccount, createEntry} from '../../dev/builders';
import {MAX_AMOUNT_CENTAVOS} from '../../src/utils/money';
import {pressButton} from '../support/buttons';
import {expect, test} from '../support/screenshotFixtures';

function scrollToHeading(page: Page, name: string): Promise<void> {
  return page
    .getByRole('heading', {name})
    .evaluate(heading => heading.scrollIntoView());
}

test.describe('with demo data', () => {
  test.beforeEach(async ({page, phone, demo, t}) => {
    await phone.openApp(demo.users.tess);
    await page.getByRole('radio', {name: demo.eatery.name}).click();
    await page.getByRole('tab', {name: t('navigation:tabs.reports')}).click();
    await expect(page.getByTestId('report-profit')).toBeVisible();
  });

  test('month report', async ({page, t, capture}) => {
    await pressButton(page, t('common:dates.previousMonth'));
    await expect(page.getByTestId('report-spending')).toBeVisible();
    await capture('reports');
    await page.getByTestId('report-opening-cash').click();
    await capture('reports-cash');
    await page.keyboard.press('Escape');
    await scrollToHeading(page, t('reports:spending.title'));
    await capture('reports-spending');
    await scrollToHeading(page, t('reports:limits.title'));
    await capture('reports-limits');
    await scrollToHeading(page, t('reports:trend.title'));
    await capture('reports-trend');
  });

  test('spending limits', async ({page, t, capture}) => {
    await pressButton(page, t('reports:limits.change'));
    await expect(page.getByText(t('reports:limits.unlimited'))).toBeVisible();
    await capture('spending-limits');
    await pressButton(page, /^Stock/);
    await capture('spending-limit-editor');
  });

  test('export all', async ({page, phone, t, capture}) => {
    await pressButton(page, t('reports:exportAll.action'));
    await capture('export-all');
    await phone.goOffline();
    await pressButton(page, t('reports:exportAll.action'));
    await capture('export-all-offline');
  });
});

test('an empty month', async ({page, phone, createUser, t, capture}) => {
  await phone.openApp(await createUser());
  await page.getByRole('tab', {name: t('navigation:tabs.reports')}).click();
  await expect(page.getByText(t('reports:empty.message'))).toBeVisible();
  await capture('reports-empty');
});

test('extreme values', async ({page, phone, createUser, t, capture}) => {
  const user = await createUser();
  const accountId = await createAccount(user, user.personalSpace, {
    openingBalanceCentavos: MAX_AMOUNT_CENTAVOS,
  });
  await createEntry(user, user.personalSpace, {
    type: 'expense',
    amountCentavos: MAX_AMOUNT_CENTAVOS,
    note: 'Land',
    accountId,
  });
  await phone.openApp(user);
  await page.getByRole('tab', {name: t('navigation:tabs.reports')}).click();
  await expect(page.getByTestId('report-spending')).toBeVisible();
  await capture('reports-extreme');
  await scrollToHeading(page, t('reports:spending.title'));
  await capture('reports-extreme-spending');
});
