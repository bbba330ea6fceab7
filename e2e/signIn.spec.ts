import type {Page} from '@playwright/test';
import {createEmailAddress, expect, test} from './support/fixtures';

async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await page.getByRole('button', {name: 'Send me a code'}).click();
}

test('acceptance check 1: a new email leads to Profile setup, then an empty Personal Home', async ({
  page,
  phone,
  inbox,
}) => {
  const email = createEmailAddress();
  await phone.openApp();

  await requestCode(page, email);
  await page.getByLabel('6-digit code').fill(await inbox.takeSignInCode(email));
  await expect(
    page.getByRole('heading', {name: 'Set up your profile'}),
  ).toBeVisible();
  await page.getByLabel('Nickname').fill('Tess');
  await page.getByRole('button', {name: 'Continue'}).click();

  await expect(page.getByText('Hi, Tess')).toBeVisible();
  await expect(page.getByRole('radio', {name: 'Personal'})).toBeChecked();
  await expect(
    page.getByRole('button', {name: 'Add your first account'}),
  ).toBeVisible();
});

test('a photo survives signing out and in again', async ({
  page,
  phone,
  inbox,
  createUser,
}) => {
  const user = await createUser('Tess');
  const openProfile = async (): Promise<void> => {
    await page.getByRole('button', {name: 'Menu'}).click();
    await page.getByRole('button', {name: 'Profile'}).click();
  };
  const photo = page.getByRole('button', {name: 'Change photo'}).locator('img');
  await phone.openApp(user);
  await openProfile();
  await page.getByRole('button', {name: 'Add a photo'}).click();
  await phone.pickPhotoWith(page.getByRole('button', {name: 'Choose a photo'}));
  await expect(photo).toBeAttached();

  await page.getByRole('button', {name: 'Sign out'}).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
  await requestCode(page, user.email);
  await page
    .getByLabel('6-digit code')
    .fill(await inbox.takeSignInCode(user.email));
  await openProfile();

  await expect(photo).toHaveAttribute('src', /^data:image\/jpeg/);
  await expect(user.api.getMe()).rejects.toThrow(/401/);
});
