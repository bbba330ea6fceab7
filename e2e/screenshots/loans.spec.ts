import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import {createAccount} from '../../dev/builders';
import {getDate} from '../../dev/dates';
import {createLoan, createPerson} from '../../dev/loanBuilders';
import {expect, test} from '../support/screenshotFixtures';

const LOANS_URL = '**/spaces/*/loans';

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', {name}).first().click();
}

async function openLoans(
  page: Page,
  t: TFunction,
  spaceName?: string,
): Promise<void> {
  await page.getByRole('tab', {name: t('navigation:tabs.loans')}).click();
  if (spaceName) {
    await page.getByRole('radio', {name: spaceName}).click();
  }
}

async function openPerson(page: Page, name: string | RegExp): Promise<void> {
  await pressButton(page, name);
  await expect(page.getByTestId('loan-balance')).toBeVisible();
}

test('the Loans tab and a person’s page', async ({
  page,
  phone,
  demo,
  capture,
  t,
}) => {
  await phone.openApp(demo.users.tess);
  await openLoans(page, t);
  await expect(page.getByText(t('loans:overview.inYourGroups'))).toBeVisible();
  await capture('loans-personal');
  await openLoans(page, t, demo.eatery.name);
  await pressButton(page, t('loans:overview.settled'));
  await capture('loans-business');

  await openPerson(page, 'Ben');
  await capture('loans-person');
  await pressButton(page, /^School fees, /);
  await capture('loans-item');
  await pressButton(page, t('common:close'));
  await capture('loans-history');
  await pressButton(page, t('loans:person.recordRepayment'));
  await page.getByRole('radio', {name: t('loans:repayment.half')}).click();
  await capture('loans-repayment');
});

test('debts in both directions', async ({page, phone, demo, capture, t}) => {
  await phone.openApp(demo.users.tess);
  await openLoans(page, t, demo.family.name);
  await openPerson(page, 'Marco');
  await capture('loans-both-ways');
  await pressButton(page, t('loans:offset.action', {amount: '₱900.00'}));
  await capture('loans-offset');
});

test('a debt between members, for a Viewer', async ({
  page,
  phone,
  demo,
  capture,
  t,
}) => {
  await phone.openApp(demo.users.liza);
  await openLoans(page, t, demo.eatery.name);
  await openPerson(page, /Liza.*Ana/);
  await capture('loans-pair-viewer');
});

test('the loan form', async ({page, phone, demo, capture, t}) => {
  await phone.openApp(demo.users.tess);
  await openLoans(page, t, demo.eatery.name);
  await pressButton(page, t('loans:newLoan'));
  await pressButton(page, t('loans:form.save'));
  await capture('loans-form-invalid');

  await page.getByLabel(t('posting:amount'), {exact: true}).fill('1500');
  await page
    .getByLabel(t('loans:form.note'), {exact: true})
    .fill('Cash advance');
  await pressButton(page, t('personPicker:choose'));
  await page.getByLabel(t('personPicker:search')).fill('a');
  await capture('loans-person-picker');
  await page.getByRole('radio', {name: 'Liza'}).click();
  await capture('loans-form');
  await page
    .getByRole('radio', {name: t('loans:form.groupKinds.between')})
    .click();
  await capture('loans-form-between');
});

test('no loans, then the longest values offline', async ({
  page,
  phone,
  createUser,
  capture,
  t,
}) => {
  const tess = await createUser();
  const space = tess.personalSpace;
  await phone.openApp(tess);
  await openLoans(page, t);
  await expect(page.getByText(t('loans:overview.emptyTitle'))).toBeVisible();
  await capture('loans-empty');

  await createAccount(tess, space);
  await createLoan(tess, space, {
    borrowerPersonId: await createPerson(
      tess,
      space,
      'Maria Concepcion Dimaculangan Jr',
    ),
    amountCentavos: 99_999_999_999,
    note: 'Down payment on the rice mill and the delivery truck',
    date: getDate(-9),
    dueDate: getDate(-2),
  });
  await phone.restartApp();
  await openLoans(page, t);
  await openPerson(page, 'Maria');
  await expect(page.getByText(t('loans:person.history'))).toBeVisible();
  await phone.goOffline();
  await pressButton(page, t('loans:person.recordRepayment'));
  await pressButton(page, t('loans:repayment.save'));
  await expect(page.getByLabel(t('common:undo'), {exact: true})).toBeVisible();
  await capture('loans-person-offline');
  await pressButton(page, t('common:back'));
  await capture('loans-pending');
});

test('a failed load', async ({page, phone, createUser, capture, t}) => {
  await page.route(LOANS_URL, route => route.abort());
  await phone.openApp(await createUser());
  await openLoans(page, t);
  await expect(page.getByText(t('common:loadFailed'))).toBeVisible();
  await capture('loans-error');
});
