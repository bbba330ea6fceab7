import {
  addMember,
  createAccount,
  createEntry,
  createGroup,
} from '../../dev/builders';
import {expect, test} from '../support/screenshotFixtures';

test('Accounts and an entry as a Viewer', async ({
  page,
  phone,
  createUser,
  capture,
  t,
}) => {
  const [tess, liza] = [await createUser('Tess'), await createUser('Liza')];
  const space = await createGroup(tess);
  await addMember(tess, space, liza, 'view');
  const accountId = await createAccount(tess, space);
  await createEntry(tess, space, {
    type: 'sale',
    amountCentavos: 325_000,
    note: 'Lunch sales',
    accountId,
  });
  await phone.openApp(liza);
  await page.getByRole('radio', {name: space.name}).click();
  await page.getByRole('button', {name: /^Lunch sales/}).click();
  await capture('entry-detail-viewer');

  await page.getByRole('button', {name: t('common:back')}).click();
  await page.getByTestId('cash-on-hand').click();
  await capture('accounts-viewer');

  await page.getByRole('button', {name: /^Cash ₱/}).click();
  await capture('account-detail-viewer');
});

test('an entry that its author has undone', async ({
  page,
  phone,
  createUser,
  capture,
  t,
}) => {
  const tess = await createUser('Tess');
  const space = tess.personalSpace;
  const accountId = await createAccount(tess, space);
  await createEntry(tess, space, {
    type: 'expense',
    amountCentavos: 20_000,
    note: 'Ice',
    accountId,
  });
  // A real Undo would have to follow the Save within 13 s.
  await page.route('**/entries/*', route =>
    route.fulfill({status: 404, json: {code: 'not_found', status: 404}}),
  );
  await phone.openApp(tess);
  await page.getByRole('button', {name: /^Ice/}).click();
  await expect(page.getByText(t('entryDetail:gone.title'))).toBeVisible();
  await capture('entry-gone');
});

test('All entries while loading and after a failure', async ({
  page,
  phone,
  createUser,
  capture,
  t,
}) => {
  const tess = await createUser('Tess');
  const space = tess.personalSpace;
  const accountId = await createAccount(tess, space);
  await createEntry(tess, space, {
    type: 'expense',
    amountCentavos: 20_000,
    note: 'Ice',
    accountId,
  });
  let failRequests = (): void => undefined;
  const failure = new Promise<void>(resolve => (failRequests = resolve));
  await page.route('**/entries*', async route => {
    await failure;
    await route.abort();
  });
  await phone.openApp(tess);
  await page.getByTestId('sales-this-month').click();
  await expect(
    page.getByRole('heading', {name: t('history:title')}),
  ).toBeVisible();
  await page.screenshot({
    path: `build/screenshots/${test.info().project.name}/entries-loading.png`,
  });

  failRequests();
  await expect(page.getByText(t('common:loadFailed'))).toBeVisible();
  await capture('entries-error');
});

test('Quick Actions when Home is full', async ({
  page,
  phone,
  createUser,
  capture,
  t,
}) => {
  const tess = await createUser('Tess');
  const space = await createGroup(tess);
  await tess.api.setQuickActions({
    spaceId: space.id,
    quickActions: {
      actions: ['sale', 'expense', 'transfer', 'bill', 'receivable', 'loan'],
    },
  });
  await phone.openApp(tess);
  await page.getByRole('radio', {name: space.name}).click();
  await page.getByRole('button', {name: t('navigation:menu.title')}).click();
  await page
    .getByRole('button', {name: t('navigation:menu.quickActions'), exact: true})
    .click();
  await page.getByText(t('home:quickActions.full')).scrollIntoViewIfNeeded();
  await capture('quick-actions-full');
});
