import type {Locator, Page} from '@playwright/test';
import {
  addMember,
  createAccount,
  createEntry,
  createGroup,
} from '../../dev/builders';
import {getDate} from '../../dev/dates';
import {expect, test} from '../support/screenshotFixtures';

function getControl(
  page: Page,
  role: 'button' | 'radio' | 'tab' | 'textbox',
  name: string,
): Locator {
  return page.getByRole(role, {name, exact: true});
}

test('the editor for each type', async ({page, phone, demo, capture, t}) => {
  await phone.openApp(demo.users.tess);
  await getControl(page, 'radio', demo.eatery.name).click();
  await getControl(page, 'button', t('navigation:newEntry')).click();
  await capture('editor-sale');

  await getControl(page, 'button', t('entryEditor:types.sale.save')).click();
  await capture('editor-invalid');

  await getControl(page, 'radio', t('entryEditor:types.expense.name')).click();
  await getControl(page, 'textbox', t('posting:amount')).fill('1000');
  await getControl(page, 'textbox', t('entryEditor:note')).fill('LPG refill');
  await getControl(page, 'radio', 'Utilities').click();
  await capture('editor-expense');

  await getControl(page, 'button', t('posting:split.start')).click();
  await getControl(
    page,
    'textbox',
    t('posting:split.lineAmount', {name: 'Cash'}),
  ).fill('600');
  await getControl(
    page,
    'button',
    t('posting:split.addPerson.out.group'),
  ).click();
  await page.getByRole('radio', {name: /Marco/}).click();
  await getControl(
    page,
    'textbox',
    t('posting:split.lineAmount', {name: 'Marco'}),
  ).fill('350');
  await capture('editor-split');

  await getControl(page, 'button', t('posting:split.end')).click();
  await getControl(page, 'radio', t('entryEditor:types.transfer.name')).click();
  await capture('editor-transfer');

  await getControl(page, 'tab', t('entryEditor:transfer.in.name')).click();
  await getControl(page, 'textbox', t('posting:amount')).fill('999,999,999.99');
  await capture('editor-transfer-outside');

  await getControl(page, 'radio', t('entryEditor:types.bill.name')).click();
  await capture('editor-bill');

  await getControl(page, 'button', t('common:close')).click();
  await expect(page.getByText(t('common:discard.entryTitle'))).toBeVisible();
  await capture('editor-discard');
});

test('the editor’s questions', async ({
  page,
  phone,
  createUser,
  capture,
  t,
}) => {
  const user = await createUser('Tess');
  const space = user.personalSpace;
  await phone.openApp(user);
  await getControl(page, 'button', t('navigation:newEntry')).click();
  await capture('editor-no-account');

  await createAccount(user, space, {openingBalanceCentavos: 10_000});
  await createAccount(user, space, {
    name: 'GCash',
    kind: 'ewallet',
    openingBalanceCentavos: 418_000,
  });
  await createAccount(user, space, {name: 'BPI Card', kind: 'credit'});
  await phone.restartApp();
  await getControl(page, 'button', t('navigation:newEntry')).click();
  await getControl(page, 'textbox', t('posting:amount')).fill('1000');
  await getControl(page, 'textbox', t('entryEditor:note')).fill('LPG refill');
  const saveButton = getControl(
    page,
    'button',
    t('entryEditor:types.expense.save'),
  );
  await saveButton.click();
  await expect(page.getByText(t('posting:fixFunds.transfer'))).toBeVisible();
  await capture('fix-funds');

  await page.getByText(t('posting:fixFunds.account')).click();
  const useButton = getControl(
    page,
    'button',
    t('posting:fixFunds.useAccount', {account: 'GCash'}),
  );
  await expect(useButton).toBeVisible();
  await capture('fix-funds-account');

  await useButton.click();
  await expect(useButton).toBeHidden();
  await capture('fix-funds-applied');

  async function pickDate(monthLabel: string): Promise<void> {
    await page
      .getByRole('button', {name: new RegExp(`^${t('entryEditor:date')},`)})
      .click();
    await getControl(page, 'button', monthLabel).click();
    await page.getByRole('dialog').getByText('15', {exact: true}).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await pickDate(t('common:dates.previousMonth'));
  await saveButton.click();
  await expect(page.getByText(t('posting:count.entry.yes'))).toBeVisible();
  await capture('editor-balance-count');

  await page
    .getByRole('dialog')
    .getByRole('button', {name: t('common:close')})
    .click();
  await pickDate(t('common:dates.nextMonth'));
  await pickDate(t('common:dates.nextMonth'));
  await page
    .getByText(t('entryEditor:futureDate.bill'))
    .scrollIntoViewIfNeeded();
  await capture('editor-future-date');
});

test('an entry’s detail', async ({page, phone, createUser, capture, t}) => {
  const [tess, marco] = [await createUser('Tess'), await createUser('Marco')];
  const space = await createGroup(tess);
  const {personId} = await addMember(tess, space, marco, 'add');
  const accountId = await createAccount(tess, space, {
    openingDate: getDate(-7),
  });
  const categories = await tess.api.listCategories({spaceId: space.id});
  await createEntry(marco, space, {
    type: 'expense',
    amountCentavos: 100_000,
    note: 'LPG refill',
    counterparty: 'Petron Gasul',
    categoryId: categories.find(({name}) => name === 'Utilities')?.id,
    lines: [
      {accountId, direction: 'out', amountCentavos: 60_000},
      {coveredByPersonId: personId, direction: 'out', amountCentavos: 40_000},
    ],
  });
  await phone.openApp(tess);
  await getControl(page, 'radio', space.name).click();
  await page
    .getByRole('button', {name: `LPG refill, ${t('entryRow:types.expense')}`})
    .click();
  await expect(page.getByText(t('entryDetail:linkedEntries'))).toBeVisible();
  await capture('entry-detail');

  await page
    .getByText(t('entryDetail:history.added', {name: 'Marco'}))
    .scrollIntoViewIfNeeded();
  await capture('entry-detail-end');

  await getControl(page, 'button', t('entryDetail:edit.title')).click();
  await capture('entry-edit');

  await getControl(page, 'button', t('common:close')).click();
  await getControl(page, 'button', t('entryDetail:reverse.action')).click();
  const confirmButton = getControl(
    page,
    'button',
    t('entryDetail:reverse.confirm'),
  );
  await expect(confirmButton).toBeVisible();
  await capture('entry-reverse');

  await confirmButton.click();
  await expect(page.getByText(t('entryDetail:notices.reversed'))).toBeVisible();
  await page.getByTestId('entry-amount').scrollIntoViewIfNeeded();
  await capture('entry-detail-reversed');

  await getControl(page, 'button', t('entryDetail:repeat')).click();
  await phone.goOffline();
  await getControl(page, 'button', t('entryEditor:types.expense.save')).click();
  await getControl(page, 'button', t('common:back')).click();
  await page
    .getByRole('button', {name: `, ${t('common:pending')},`})
    .first()
    .click();
  await expect(page.getByText(t('entryRow:pendingNotice'))).toBeVisible();
  await capture('entry-detail-pending');
});
