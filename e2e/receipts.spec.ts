import type {Page} from '@playwright/test';
import {createAccount} from '../dev/builders';
import type {SignedInUser} from '../dev/signUp';
import {getButton} from './support/buttons';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/Phone';
import {MISNAMED_FILE, PDF_FILE, RECEIPT_FILES} from './support/receiptFiles';

async function attachFile(phone: Phone, file: typeof PDF_FILE): Promise<void> {
  await getButton(phone.page, /Add a receipt photo/).click();
  await phone.pickPhotoWith(getButton(phone.page, /Take a photo/), file);
}

async function fillExpense(page: Page): Promise<void> {
  await getButton(page, 'Expense').click();
  await page.getByRole('textbox', {name: 'Amount'}).fill('250');
  await page.getByRole('textbox', {name: 'Note'}).fill('Groceries');
}

async function listReceiptCounts(user: SignedInUser): Promise<number[]> {
  const {latestEntries} = await user.api.getHome({
    spaceId: user.personalSpace.id,
  });
  return latestEntries.map(({receipts}) => receipts.length);
}

let tess: SignedInUser;

test.beforeEach(async ({page, phone, createUser}) => {
  tess = await createUser('Tess');
  await createAccount(tess, tess.personalSpace);
  await phone.openApp(tess);
  await expect(page.getByTestId('cash-on-hand')).toHaveText('₱1,000.00');
});

test('photos attached offline survive a restart, sync, and can be viewed and removed', async ({
  page,
  phone,
  openAnotherPhone,
}) => {
  await phone.goOffline();
  await fillExpense(page);
  await attachFile(phone, RECEIPT_FILES[0]);
  await getButton(page, 'Save expense').click();
  await getButton(page, /^Groceries, Expense/).click();
  await attachFile(phone, RECEIPT_FILES[1]);
  await expect(
    getButton(page, 'Receipt photo 2, waiting to upload'),
  ).toBeVisible();

  await phone.restartApp();
  await getButton(page, /^Groceries, Expense/).click();
  await expect(
    getButton(page, /waiting to upload$/).locator('img'),
  ).toHaveCount(2);
  await phone.goOnline();
  await expect(getButton(page, 'Receipt photo 2')).toBeVisible({
    timeout: 30_000,
  });
  expect(await listReceiptCounts(tess)).toEqual([2]);

  const {page: otherPage} = await openAnotherPhone(tess);
  await getButton(otherPage, /^Groceries, .*Has a receipt$/).click();
  await getButton(otherPage, 'Receipt photo 1').click();
  await otherPage.getByRole('img', {name: 'Receipt 1 of 2'}).first().hover();
  await otherPage.mouse.down();
  await otherPage.mouse.move(20, 400, {steps: 5});
  await otherPage.mouse.up();
  await expect(
    otherPage.getByRole('heading', {name: 'Receipt 2 of 2'}),
  ).toBeVisible();
  await getButton(otherPage, 'Remove photo').click();
  await getButton(otherPage, 'Remove').click();
  await expect.poll(() => listReceiptCounts(tess)).toEqual([1]);
});

test('a file that is not an image is refused, and the entry is kept', async ({
  page,
  phone,
}) => {
  const reason = page.getByText(
    'That photo can’t be used. Choose a JPEG, PNG or WebP photo.',
  );
  await fillExpense(page);

  await attachFile(phone, PDF_FILE);
  await expect(reason).toBeVisible();
  await attachFile(phone, MISNAMED_FILE);
  await expect(getButton(page, 'Receipt photo 1')).toBeVisible();
  await getButton(page, 'Save expense').click();
  await page.getByText('1 entry needs attention').click();

  await expect(page.getByText('Personal · Groceries')).toBeVisible();
  await expect(reason).toBeVisible();
  expect(await listReceiptCounts(tess)).toEqual([0]);
});
