import {createEmailAddress} from '../support/fixtures';
import {expect, test} from '../support/screenshotFixtures';

test('sign-in', async ({page, phone, inbox, t, capture}) => {
  const email = createEmailAddress();
  const sendButton = page.getByRole('button', {name: t('signIn:sendCode')});
  const codeInput = page.getByLabel(t('signIn:code.label'));
  await phone.openApp();
  await expect(sendButton).toBeVisible();
  await capture('sign-in');

  await sendButton.click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in-invalid');

  await page.getByRole('textbox').fill(email);
  await sendButton.click();
  const code = await inbox.takeSignInCode(email);
  await codeInput.fill(code.slice(0, 4));
  await capture('sign-in-code');

  await codeInput.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in-code-wrong');

  await codeInput.fill(code);
  await expect(page.getByText(t('profile:setup.heading'))).toBeVisible();
  await capture('profile-setup');
});

test('profile', async ({page, phone, demo, t, capture}) => {
  await phone.openApp(demo.users.tess);
  await page.getByRole('button', {name: t('navigation:menu.title')}).click();
  await page.getByRole('button', {name: t('navigation:menu.profile')}).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('profile');

  const sheets = {
    'profile-photo': t('profile:photo.add'),
    'profile-nickname': t('profile:nickname'),
    'profile-time-zone': t('profile:timeZone.label'),
    'profile-theme': t('profile:theme.label'),
    'profile-sign-out': t('profile:signOut.label'),
  };
  for (const [name, buttonName] of Object.entries(sheets)) {
    await page.getByRole('button', {name: buttonName}).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await capture(name);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
});
