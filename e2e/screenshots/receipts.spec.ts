import type {Locator, Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import {createAccount, createEntry} from '../../dev/builders';
import type {Phone} from '../support/Phone';
import {MISNAMED_FILE, PDF_FILE, RECEIPT_FILES} from '../support/receiptFiles';
import {expect, test} from '../support/screenshotFixtures';

function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', {name}).last();
}

async function attachFile(
  phone: Phone,
  t: TFunction,
  file: typeof PDF_FILE,
): Promise<void> {
  await getButton(phone.page, t('receipts:add')).click();
  await phone.pickPhotoWith(
    getButton(phone.page, t('profile:photo.camera')),
    file,
  );
}

test('saved receipts', async ({page, phone, demo, t, capture}) => {
  await phone.openApp(demo.users.tess);
  await page.getByRole('radio', {name: demo.eatery.name}).click();
  await getButton(page, t('receipts:marker')).scrollIntoViewIfNeeded();
  await capture('receipts-marker');
  await getButton(page, t('receipts:marker')).click();
  const thumbnail = getButton(page, t('receipts:thumbnail.saved', {number: 1}));
  await thumbnail.scrollIntoViewIfNeeded();
  await expect(thumbnail.locator('img')).toBeAttached();
  await capture('receipts-detail');
  await thumbnail.click();
  const photo = page
    .getByRole('img', {
      name: t('receipts:viewer.position', {number: 1, total: 2}),
    })
    .first();
  await expect(photo).toBeVisible();
  await capture('receipts-viewer');
  await photo.dblclick();
  await capture('receipts-viewer-zoomed');
  await getButton(page, t('receipts:remove')).click();
  await capture('receipts-remove');
});

test('receipts in the editor', async ({
  page,
  phone,
  createUser,
  t,
  capture,
}) => {
  const user = await createUser('Tess');
  await createAccount(user, user.personalSpace);
  await phone.openApp(user);
  await page
    .getByRole('button', {
      name: t('entryEditor:types.expense.name'),
      exact: true,
    })
    .click();
  await getButton(page, t('receipts:add')).scrollIntoViewIfNeeded();
  await capture('receipts-editor-empty');
  for (const file of [...RECEIPT_FILES, PDF_FILE]) {
    await attachFile(phone, t, file);
  }
  await page.getByText(t('errors:invalid_image')).scrollIntoViewIfNeeded();
  await capture('receipts-editor');
});

test('refused and pending receipts', async ({
  page,
  phone,
  createUser,
  t,
  capture,
}) => {
  const user = await createUser('Tess');
  const accountId = await createAccount(user, user.personalSpace);
  await createEntry(user, user.personalSpace, {
    type: 'expense',
    note: 'Chicken',
    amountCentavos: 47_000,
    accountId,
  });
  await phone.openApp(user);
  await getButton(page, 'Chicken').click();
  await attachFile(phone, t, MISNAMED_FILE);
  await expect(page.getByText(t('errors:invalid_image'))).toBeVisible();
  await phone.goOffline();
  await attachFile(phone, t, RECEIPT_FILES[1]);
  await expect(page.getByText(t('receipts:pending'))).toBeVisible();
  await page.getByText(t('errors:invalid_image')).scrollIntoViewIfNeeded();
  await capture('receipts-pending');
  await getButton(page, t('common:back')).click();
  await page.getByText(t('needsAttention:banner', {count: 1})).click();
  await capture('receipts-needs-attention');
});
