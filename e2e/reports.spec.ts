import {extractText} from 'unpdf';
import {
  addMember,
  createAccount,
  createEntry,
  createGroup,
} from '../dev/builders';
import {getDate, getMonthDate} from '../dev/dates';
import type {SignedInUser} from '../dev/signUp';
import {createWorkedMonth} from './support/createWorkedMonth';
import {pressButton} from './support/buttons';
import {expect, test} from './support/fixtures';

/** Opens Cash with ₱1,000 last month, then sells ₱500 and spends ₱120.50 today. */
async function recordMonth(user: SignedInUser): Promise<void> {
  const space = user.personalSpace;
  const accountId = await createAccount(user, space, {
    openingDate: getMonthDate(-1, 1),
  });
  await createEntry(user, space, {
    type: 'sale',
    amountCentavos: 50_000,
    note: 'Peña order',
    accountId,
  });
  await createEntry(user, space, {
    type: 'expense',
    amountCentavos: 12_050,
    note: 'Rice',
    accountId,
  });
}

test('acceptance check 11: the shared PDF has profit and opening and closing cash', async ({
  page,
  phone,
  createUser,
}) => {
  const tess = await createUser();
  await recordMonth(tess);
  await phone.openApp(tess);
  await page.getByRole('tab', {name: 'Reports'}).click();
  await expect(page.getByTestId('report-profit')).toHaveText('₱379.50');

  const file = await phone.shareWith(
    page.getByRole('button', {name: 'Share PDF'}),
  );

  const {text} = await extractText(new Uint8Array(file.content), {
    mergePages: true,
  });
  expect(file.fileName).toBe(`Personal ${getDate().slice(0, 7)}.pdf`);
  expect(text).toMatch(/Profit\s+₱379\.50/);
  expect(text).toMatch(/Opening cash\s+₱1,000\.00/);
  expect(text).toMatch(/Closing cash\s+₱1,379\.50/);
  expect(text).toContain('Peña order');
});

test('a Viewer reads every figure of the worked month', async ({
  page,
  phone,
  createUser,
}) => {
  const [tess, liza] = [await createUser('Tess'), await createUser('Liza')];
  const eatery = await createGroup(tess);
  await addMember(tess, eatery, liza, 'view');
  await createWorkedMonth(tess, eatery);
  await phone.openApp(liza);
  await page.getByRole('radio', {name: eatery.name}).click();

  await page.getByRole('tab', {name: 'Reports'}).click();

  await expect(page.getByTestId('report-profit')).toHaveText('₱10,425.47');
  await expect(page.getByTestId('report-expenses')).toHaveText('₱11,275.03');
  await expect(page.getByTestId('profit-parts')).toContainText(
    /Sales\+₱21,200.50Other income\+₱500.00Expenses−₱7,750.00Pay−₱3,525.03Profit₱10,425.47Pay settled.*−₱1,500.00Profit after pay settled₱8,925.47/,
  );
  await expect(page.getByTestId('report-spending')).toContainText(
    /Stock₱6,000.00.*Pay₱3,525.03.*Utilities₱1,000.00.*Supplies₱750.00/,
  );
  await expect(page.getByTestId('report-outstanding')).toContainText(
    /Unpaid bills₱3,000.00.*To collect₱500.00.*Loans to repay₱250.00/,
  );
  await page.getByRole('button', {name: /To collect/}).click();
  await expect(
    page.getByRole('tab', {name: 'Receivable', selected: true}),
  ).toBeVisible();
  await page.getByRole('tab', {name: 'Reports'}).click();
  await page.getByTestId('report-closing-cash').click();
  await expect(page.getByTestId('cash-changes')).toHaveText(
    [
      'Opening cash₱7,000.00',
      'Profit+₱10,425.47',
      'New accounts+₱10,000.00',
      'Transfers with others+₱5,000.00',
      'Covered by members+₱400.00',
      'Card purchases less card payments−₱2,250.00',
      'Loans and repayments−₱1,650.00',
      'Corrections−₱120.00',
      'Profit shared−₱6,000.00',
      'Closing cash₱22,805.47',
    ].join(''),
  );
});

test('Export all shares a zip of the records', async ({
  page,
  phone,
  createUser,
}) => {
  const tess = await createUser();
  await recordMonth(tess);
  await phone.openApp(tess);
  await pressButton(page, 'Menu');
  await pressButton(page, 'Export all');

  const file = await phone.shareWith(
    page.getByRole('button', {name: 'Export all records'}),
  );

  expect(file.fileName).toBe(`Personal records ${getDate()}.zip`);
  expect(file.content.includes('entries.csv')).toBe(true);
});

test('an expense that passes a limit shows a hint until the limit is removed', async ({
  page,
  phone,
  createUser,
}) => {
  const tess = await createUser();
  await recordMonth(tess);
  await phone.openApp(tess);
  await page.getByRole('tab', {name: 'Reports'}).click();
  await pressButton(page, 'Set a limit');
  await pressButton(page, 'Transport');
  await page.getByLabel('Monthly limit').fill('300');
  await pressButton(page, 'Save limit');
  await expect(page.getByRole('button', {name: /₱300.00 left/})).toBeVisible();
  await pressButton(page, 'Back');

  await pressButton(page, 'New entry');
  await page.getByLabel('Amount').fill('350');
  await page.getByRole('radio', {name: 'Transport'}).click();
  await expect(
    page.getByText(
      'This takes Transport ₱50.00 over its ₱300.00 monthly limit.',
    ),
  ).toBeVisible();
  await page.getByLabel('Note', {exact: true}).fill('Taxi');
  await pressButton(page, 'Save expense');

  await expect(page.getByText('₱50.00 over the limit')).toBeVisible();
  await pressButton(page, 'Change');
  await pressButton(page, /^Transport/);
  await pressButton(page, 'Remove limit');
  await expect(page.getByText('₱50.00 over the limit')).toHaveCount(0);
});
