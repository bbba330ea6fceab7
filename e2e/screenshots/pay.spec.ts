import type {Page} from '@playwright/test';
import {createAccount, createEntry, createGroup} from '../../dev/builders';
import {getDate} from '../../dev/dates';
import {createLoan, createPerson} from '../../dev/loanBuilders';
import {confirmPayDay, createPayRule} from '../../dev/payBuilders';
import {MAX_AMOUNT_CENTAVOS} from '../../src/utils/money';
import {expect, test} from '../support/screenshotFixtures';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', {name, exact: true}).first().click();
}

async function openGroupMenu(
  page: Page,
  groupName: string,
  menuLabel: string,
): Promise<void> {
  await page.getByRole('radio', {name: groupName}).click();
  await pressButton(page, menuLabel);
}

test('team and pay', async ({page, phone, demo, t, capture}) => {
  await phone.openApp(demo.users.tess);
  await openGroupMenu(page, demo.eatery.name, t('navigation:menu.title'));
  await pressButton(page, t('navigation:menu.pay'));
  await expect(page.getByText(t('pay:history.title'))).toBeVisible();
  await capture('pay');
  await page.getByLabel(t('pay:card.deduction')).fill('9000');
  await capture('pay-invalid-deduction');
  await pressButton(page, t('pay:card.skip'));
  await capture('pay-skip');
  await pressButton(page, t('common:cancel'));
  await pressButton(page, /^Marco.*2\.5%/);
  await expect(page.getByText(t('pay:editor.nextDates'))).toBeVisible();
  await capture('pay-rule-edit');
  await pressButton(page, t('common:close'));
  await page
    .getByRole('button', {name: t('common:seeAll')})
    .last()
    .click();
  await capture('pay-history');
});

test('a member’s own pay', async ({page, phone, demo, t, capture}) => {
  await phone.openApp(demo.users.ana);
  await openGroupMenu(page, demo.eatery.name, t('navigation:menu.title'));
  await pressButton(page, t('navigation:menu.pay'));
  await expect(page.getByText(t('pay:history.title'))).toBeVisible();
  await capture('pay-member');
});

test('profit share', async ({page, phone, demo, t, capture}) => {
  await phone.openApp(demo.users.tess);
  await openGroupMenu(page, demo.eatery.name, t('navigation:menu.title'));
  await pressButton(page, t('navigation:menu.profitShare'));
  await pressButton(page, t('common:dates.previousMonth'));
  await expect(page.getByTestId('undistributed-profit')).toBeVisible();
  await capture('profit-shares');
  await pressButton(page, t('profitShare:newShare'));
  await page.getByLabel(t('profitShare:editor.amount')).fill('6000');
  await expect(page.getByTestId('remaining-balance')).toBeVisible();
  await capture('profit-share-editor');
  await page.getByTestId('remaining-balance').scrollIntoViewIfNeeded();
  await capture('profit-share-preview');
  await page.getByLabel(t('profitShare:editor.amount')).fill('900000');
  await page
    .getByLabel(t('profitShare:editor.percentOf', {name: 'Tess'}))
    .fill('33.33');
  await capture('profit-share-invalid');
});

test('an empty group', async ({page, phone, createUser, t, capture}) => {
  const tess = await createUser();
  const group = await createGroup(tess);
  await phone.openApp(tess);
  await openGroupMenu(page, group.name, t('navigation:menu.title'));
  await pressButton(page, t('navigation:menu.profitShare'));
  await expect(page.getByText(t('profitShare:empty.title'))).toBeVisible();
  await capture('profit-shares-empty');
  await pressButton(page, t('common:back'));
  await pressButton(page, t('navigation:menu.title'));
  await pressButton(page, t('navigation:menu.pay'));
  await expect(page.getByText(t('pay:empty.manager.title'))).toBeVisible();
  await capture('pay-empty');
  await pressButton(page, t('pay:rules.addRule'));
  await pressButton(page, t('pay:editor.save'));
  await capture('pay-rule-invalid');
});

test('a late sales share with long figures', async ({
  page,
  phone,
  createUser,
  t,
  capture,
}) => {
  const tess = await createUser();
  const group = await createGroup(tess);
  const accountId = await createAccount(tess, group, {
    openingDate: getDate(-30),
  });
  const personId = await createPerson(
    tess,
    group,
    'Maria Concepcion Dela Cruz Jr.',
  );
  const sale = {type: 'sale', note: 'Catering', accountId} as const;
  await createPayRule(tess, group, personId, {
    payType: 'sales_share',
    value: 1_250,
    frequency: 'weekly',
    startDate: getDate(-23),
  });
  await createEntry(tess, group, {
    ...sale,
    amountCentavos: 500_000,
    date: getDate(-23),
  });
  const {duePayDays} = await tess.api.getPayroll({spaceId: group.id});
  await confirmPayDay(tess, group, duePayDays[0], accountId);
  await createEntry(tess, group, {
    ...sale,
    amountCentavos: 800_000,
    date: getDate(-23),
  });
  await createEntry(tess, group, {
    ...sale,
    amountCentavos: MAX_AMOUNT_CENTAVOS,
    date: getDate(-20),
  });
  await createLoan(tess, group, {
    borrowerPersonId: personId,
    amountCentavos: 1_250_000,
    note: 'Hospital',
  });
  await phone.openApp(tess);
  await openGroupMenu(page, group.name, t('navigation:menu.title'));
  await pressButton(page, t('navigation:menu.pay'));
  await expect(page.getByTestId('pay-day-card')).toBeVisible();
  await capture('pay-late-share');
  await page.getByText(t('pay:card.visibility')).scrollIntoViewIfNeeded();
  await capture('pay-late-share-actions');
  await phone.goOffline();
  await pressButton(page, t('pay:card.confirm'));
  await expect(page.getByTestId('pay-day-card')).toBeHidden();
  await capture('pay-pending');
});
