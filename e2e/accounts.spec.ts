import {createAccount, createEntry} from '../dev/builders';
import {getDate} from '../dev/dates';
import {expect, test} from './support/fixtures';

test('acceptance check 2: an opening balance shows as cash on hand', async ({
  page,
  phone,
  createUser,
}) => {
  await phone.openApp(await createUser());

  await page.getByRole('button', {name: 'Add your first account'}).click();
  await page.getByLabel('Actual balance').fill('1000');
  await expect(page.getByLabel('Account name')).toHaveValue('Cash');
  await page.getByRole('button', {name: 'Save account'}).click();

  await expect(page.getByTestId('cash-on-hand')).toHaveText('₱1,000.00');
  await phone.restartApp();
  await expect(page.getByTestId('cash-on-hand')).toHaveText('₱1,000.00');
});

test('a correction joins the history and leaves spending unchanged', async ({
  page,
  phone,
  createUser,
}) => {
  const tess = await createUser();
  const accountId = await createAccount(tess, tess.personalSpace);
  await createEntry(tess, tess.personalSpace, {
    type: 'expense',
    amountCentavos: 20_000,
    note: 'Rice',
    accountId,
  });
  await phone.openApp(tess);

  await page.getByTestId('cash-on-hand').click();
  await page.getByRole('button', {name: /^Cash ₱/}).click();
  await page.getByRole('button', {name: 'Correct balance'}).click();
  await page.getByLabel('Actual balance').fill('750');
  await expect(page.getByTestId('correction-difference')).toHaveText('−₱50.00');
  await page.getByLabel('Reason').fill('Counted at closing');
  await page.getByRole('button', {name: 'Save correction'}).click();

  await expect(page.getByTestId('account-balance')).toHaveText('₱750.00');
  await expect(
    page.getByLabel(/^Counted at closing/).filter({visible: true}),
  ).toContainText('−₱50.00₱750.00');
  await phone.restartApp();
  await expect(page.getByTestId('cash-on-hand')).toHaveText('₱750.00');
  await expect(page.getByTestId('spending-this-month')).toHaveText('₱200.00');
});

test('all entries scroll past the first page and search ignores accents', async ({
  page,
  phone,
  createUser,
}) => {
  const tess = await createUser();
  const space = tess.personalSpace;
  const date = getDate(-1);
  const accountId = await createAccount(tess, space, {openingDate: date});
  const sale = {type: 'sale', amountCentavos: 2_000, accountId} as const;
  await createEntry(tess, space, {...sale, date, note: 'Bilao for Peña'});
  await Promise.all(
    Array.from({length: 60}, () =>
      createEntry(tess, space, {...sale, note: 'Turon'}),
    ),
  );
  await phone.openApp(tess);
  const oldestRow = page.getByLabel(/^Bilao for Peña/);
  const totals = page.getByTestId('filter-totals');

  await page.getByRole('button', {name: 'Menu'}).click();
  await page.getByRole('button', {name: 'All entries'}).click();
  await expect(totals).toContainText('₱1,220.00');
  await totals.hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(oldestRow).toBeVisible({timeout: 200});
  }).toPass({intervals: [50], timeout: 20_000});
  await page.getByLabel('Search', {exact: true}).fill('pena');

  await expect(totals).toContainText('₱20.00');
  await expect(page.getByLabel(/^Turon/).filter({visible: true})).toHaveCount(
    0,
  );
});
