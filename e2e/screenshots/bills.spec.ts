import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import {createAccount, createEntry} from '../../dev/builders';
import {getDate} from '../../dev/dates';
import {createGate} from '../../test/createGate';
import {expect, test} from '../support/screenshotFixtures';
import {pressLastButton} from '../support/buttons';

async function openBills(page: Page, t: TFunction): Promise<void> {
  await page
    .getByRole('tab', {name: t('navigation:tabs.bills'), exact: true})
    .first()
    .click();
}

async function openReceivables(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('tab', {name: t('bills:types.receivable.tab')}).click();
}

test('bills, a payment and cancelling', async ({
  page,
  phone,
  demo,
  capture,
  t,
}) => {
  await phone.openApp(demo.users.tess);
  await page.getByRole('radio', {name: demo.eatery.name}).click();
  const dueRow = t('bills:home.dueNow', {items: ''});
  await expect(page.getByText(dueRow)).toBeVisible();
  await capture('bills-home-due');
  await pressLastButton(page, dueRow);
  await capture('bills-home-due-sheet');
  await pressLastButton(page, t('bills:home.bills', {count: 1}));
  await expect(page.getByText(t('bills:sections.upcoming'))).toBeVisible();
  await capture('bills-payable');

  await pressLastButton(
    page,
    `Rice supplier ${t('bills:due.late', {count: 3})}`,
  );
  await expect(page.getByText(t('bills:payments'))).toBeVisible();
  await capture('bills-detail');
  await pressLastButton(page, t('bills:types.bill.cancel'));
  await capture('bills-cancel');
  await pressLastButton(page, t('bills:cancel.keep'));
  await pressLastButton(page, t('bills:payment.record'));
  const amountField = page.getByRole('textbox', {name: t('posting:amount')});
  await amountField.fill('1000');
  await capture('bills-payment');
  await amountField.fill('3500');
  await pressLastButton(page, t('bills:payment.save'));
  await capture('bills-payment-invalid');
});

test('store credit, closed and repeating bills', async ({
  page,
  phone,
  demo,
  capture,
  t,
}) => {
  await phone.openApp(demo.users.tess);
  await page.getByRole('radio', {name: demo.eatery.name}).click();
  await openBills(page, t);
  await pressLastButton(page, t('bills:closed.title'));
  await expect(page.getByText('Returned egg trays').last()).toBeVisible();
  await capture('bills-closed');
  await pressLastButton(page, t('common:back'));
  await openReceivables(page, t);
  await capture('bills-receivable');
  await pressLastButton(page, t('bills:customers.seeAll'));
  await capture('bills-customers');
  await pressLastButton(page, 'Aling Nena');
  await expect(page.getByTestId('customer-balance')).toBeVisible();
  await capture('bills-customer');
  await pressLastButton(page, t('common:back'));
  await pressLastButton(page, t('common:back'));

  await pressLastButton(page, t('bills:repeating.title'));
  await expect(page.getByText(t('bills:repeating.hint'))).toBeVisible();
  await capture('bills-repeating');
  await pressLastButton(page, 'Stall rent');
  await capture('bills-repeating-editor');
  await pressLastButton(page, t('bills:frequencies.monthly'));
  await capture('bills-frequency');
});

test('no bills, then the longest values offline', async ({
  page,
  phone,
  createUser,
  capture,
  t,
}) => {
  const tess = await createUser();
  await createAccount(tess, tess.personalSpace);
  await phone.openApp(tess);
  await openBills(page, t);
  await expect(page.getByText(t('bills:types.bill.emptyTitle'))).toBeVisible();
  await capture('bills-empty');
  await pressLastButton(page, t('bills:repeating.title'));
  await expect(page.getByText(t('bills:repeating.emptyTitle'))).toBeVisible();
  await capture('bills-repeating-empty');
  await pressLastButton(page, t('bills:repeating.add'));
  await capture('bills-entry-editor');

  await createEntry(tess, tess.personalSpace, {
    type: 'receivable',
    amountCentavos: 99_999_999_999,
    note: 'Down payment on the rice mill and the delivery truck',
    counterparty: 'Maria Concepcion Dimaculangan Jr',
    dueDate: getDate(-120),
  });
  await phone.restartApp();
  await openBills(page, t);
  await openReceivables(page, t);
  await expect(
    page.getByText(t('bills:sections.overdue'), {exact: true}),
  ).toBeVisible();
  await phone.goOffline();
  await pressLastButton(page, t('bills:payment.recordFor', {note: ''}));
  await page.getByRole('textbox', {name: t('posting:amount')}).fill('500');
  await pressLastButton(page, t('bills:payment.save'));
  await expect(page.getByLabel(t('common:undo'), {exact: true})).toBeVisible();
  await capture('bills-offline');
});

test('a Viewer', async ({page, phone, demo, capture, t}) => {
  await phone.openApp(demo.users.liza);
  await page.getByRole('radio', {name: demo.eatery.name}).click();
  await openBills(page, t);
  await expect(page.getByText(t('bills:sections.upcoming'))).toBeVisible();
  await capture('bills-viewer');
});

test('a slow load that fails', async ({
  page,
  phone,
  createUser,
  capture,
  t,
}) => {
  const gate = createGate();
  await page.route('**/bill-overview*', async route => {
    await gate.opened;
    await route.abort();
  });
  await phone.openApp(await createUser());
  await openBills(page, t);
  await capture('bills-loading');
  gate.open();
  await expect(page.getByText(t('common:loadFailed'))).toBeVisible();
  await capture('bills-error');
});
