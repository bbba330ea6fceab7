import type {Page} from '@playwright/test';
import {
  addMember,
  createAccount,
  createEntry,
  createGroup,
} from '../dev/builders';
import type {Inbox} from '../dev/Inbox';
import {createLoan, createPerson} from '../dev/loanBuilders';
import {createEmailAddress, expect, test} from './support/fixtures';
import {pressLastButton} from './support/buttons';

const INVITE_LINK_PATTERN = /http\S+\/join\/[\w-]+/;

async function openMenuItem(page: Page, name: string): Promise<void> {
  await pressLastButton(page, 'Menu');
  await page.getByRole('dialog').getByRole('button', {name}).click();
}

async function openMembers(page: Page, groupName: string): Promise<void> {
  await page.getByRole('radio', {name: groupName}).click();
  await openMenuItem(page, 'Members');
}

async function signUpInApp(
  page: Page,
  inbox: Inbox,
  email: string,
): Promise<void> {
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await pressLastButton(page, 'Send me a code');
  await page.getByLabel('6-digit code').fill(await inbox.takeSignInCode(email));
  await page.getByLabel('Nickname').fill('Bea');
  await pressLastButton(page, 'Continue');
}

test('acceptance check 9: a Viewer sees no Add buttons', async ({
  page,
  phone,
  createUser,
}) => {
  const [tess, liza] = await Promise.all([createUser(), createUser('Liza')]);
  const group = await createGroup(tess, 'Eatery');
  const accountId = await createAccount(tess, group);
  await createEntry(tess, group, {
    type: 'sale',
    amountCentavos: 25_000,
    note: 'Lunch',
    accountId,
  });
  await addMember(tess, group, liza, 'view');
  await phone.openApp(liza);
  const addButtons = page.getByRole('button', {
    name: /^(New entry|Add|Sale$|Expense$|Transfer$)/,
  });
  await expect(page.getByRole('button', {name: 'New entry'})).toBeVisible();

  await page.getByRole('radio', {name: 'Eatery'}).click();

  await expect(page.getByTestId('cash-on-hand')).toContainText('₱1,250.00');
  await expect(addButtons).toHaveCount(0);
  await openMenuItem(page, 'Accounts');
  await expect(page.getByRole('heading', {name: 'Accounts'})).toBeVisible();
  await expect(page.getByRole('button', {name: /Cash.*1,250/})).toBeVisible();
  await expect(addButtons).toHaveCount(0);
  await pressLastButton(page, 'Back');
  await openMenuItem(page, 'Members');
  await expect(page.getByText('Liza (you)')).toBeVisible();
  await expect(addButtons).toHaveCount(0);
  await expect(page.getByRole('button', {name: 'Invite by email'})).toHaveCount(
    0,
  );
});

test('a Viewer reads bills, loans and entries with no control that changes them', async ({
  page,
  phone,
  createUser,
}) => {
  const [tess, liza] = await Promise.all([createUser(), createUser('Liza')]);
  const group = await createGroup(tess, 'Eatery');
  await createEntry(tess, group, {
    type: 'bill',
    amountCentavos: 25_000,
    note: 'Water',
  });
  await createLoan(tess, group, {
    borrowerPersonId: await createPerson(tess, group, 'Ben'),
    amountCentavos: 50_000,
    note: 'Fare',
  });
  await addMember(tess, group, liza, 'view');
  await phone.openApp(liza);
  await page.getByRole('radio', {name: 'Eatery'}).click();
  const writeButtons = page.getByRole('button', {
    name: /^(New (?!group)|Add|Record|Edit|Reverse|Cancel|Lend|Clear)/,
  });

  await page.getByRole('tab', {name: 'Bills'}).click();
  await expect(page.getByRole('button', {name: /^Water/})).toBeVisible();
  await expect(writeButtons).toHaveCount(0);
  await pressLastButton(page, 'Water');
  await expect(page.getByText('Added by Tess')).toBeVisible();
  await expect(writeButtons).toHaveCount(0);
  await page.getByRole('button', {name: 'Back', exact: true}).click();
  await page.getByRole('tab', {name: 'Loans'}).click();
  await expect(page.getByTestId('owed-to-space')).toHaveText('₱500.00');
  await expect(writeButtons).toHaveCount(0);
  await pressLastButton(page, 'Ben');
  await pressLastButton(page, 'Fare');
  await expect(page.getByText('See details')).toBeVisible();
  await expect(writeButtons).toHaveCount(0);
});

test('acceptance check 12: deleting an account leaves a removed member in both groups', async ({
  page,
  phone,
  inbox,
  createUser,
  openAnotherPhone,
}) => {
  const [tess, ana] = await Promise.all([createUser(), createUser('Ana')]);
  const eatery = await createGroup(tess, 'Eatery');
  const family = await createGroup(ana, 'Family', 'family');
  await addMember(tess, eatery, ana, 'add');
  await addMember(ana, family, tess, 'view');
  await createAccount(ana, ana.personalSpace);
  const accountId = await createAccount(tess, eatery);
  await createEntry(ana, eatery, {
    type: 'sale',
    amountCentavos: 25_000,
    note: 'Lunch',
    accountId,
  });
  await phone.openApp(ana);

  await openMenuItem(page, 'Profile');
  await pressLastButton(page, 'Delete account');
  await pressLastButton(page, 'Next manager of Family');
  await page.getByRole('radio', {name: 'Tess'}).click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await pressLastButton(page, 'Delete my account');

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await signUpInApp(page, inbox, ana.email);
  await expect(
    page.getByRole('button', {name: 'Add your first account'}),
  ).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText([/Personal/]);

  const {page: tessPage} = await openAnotherPhone(tess);
  for (const groupName of ['Family', 'Eatery']) {
    await openMembers(tessPage, groupName);
    await expect(
      tessPage
        .getByRole('button', {name: 'Removed member 1'})
        .filter({hasText: / to /}),
    ).toBeVisible();
    await pressLastButton(tessPage, 'Back');
  }
  await expect(tessPage.getByTestId('cash-on-hand')).toContainText('₱1,250.00');
});

test('an email invite survives sign-in, a restart and profile setup', async ({
  page,
  phone,
  inbox,
  createUser,
  openAnotherPhone,
}) => {
  const email = createEmailAddress();
  const {page: tessPage} = await openAnotherPhone(await createUser());
  await pressLastButton(tessPage, 'New group');
  await tessPage.getByLabel('Group name').fill('Eatery');
  await pressLastButton(tessPage, 'Create group');
  await pressLastButton(tessPage, 'Invite someone');
  await pressLastButton(tessPage, 'Invite by email');
  await tessPage.getByLabel('Email address').fill(email);
  await tessPage.getByRole('radio', {name: 'Also records sales'}).click();
  await pressLastButton(tessPage, 'Send invite');
  await expect(tessPage.getByText('Pending invitations')).toBeVisible();

  const {text} = await inbox.waitForEmail(email, INVITE_LINK_PATTERN);
  await page.goto(text.match(INVITE_LINK_PATTERN)![0]);
  const appLink = await page
    .getByRole('link', {name: 'Open in Kaha'})
    .getAttribute('href');
  const linkPath = appLink!.replace('kaha:/', '');
  await phone.openApp(undefined, linkPath);
  await expect(
    page.getByText('Your invite opens once you’re signed in.'),
  ).toBeVisible();
  await phone.restartApp();
  await signUpInApp(page, inbox, email);
  await expect(page.getByText('Tess invited you to join')).toBeVisible();
  await pressLastButton(page, 'Join group');

  await expect(page.getByRole('radio', {name: 'Eatery'})).toBeChecked();
  await openMenuItem(page, 'Members');
  await expect(page.getByText('Can add entries')).toBeVisible();
  await page.goto(linkPath);
  await expect(page.getByText('Invite no longer valid')).toBeVisible();
});

test('a scanned code creates a request that a manager approves', async ({
  page,
  phone,
  createUser,
  openAnotherPhone,
}) => {
  const [tess, rico] = await Promise.all([createUser(), createUser('Rico')]);
  await createAccount(tess, await createGroup(tess, 'Eatery'));
  const tessPhone = await openAnotherPhone(tess);
  await openMembers(tessPhone.page, 'Eatery');
  await pressLastButton(tessPhone.page, 'Show QR code');
  await pressLastButton(tessPhone.page, 'Create QR code');
  const {content} = await tessPhone.shareWith(
    tessPhone.page.getByRole('button', {name: 'Share link'}),
  );
  await pressLastButton(tessPhone.page, 'Close');

  await phone.openApp(rico);
  await pressLastButton(page, 'Join');
  await phone.scanQrCode(content.toString().match(INVITE_LINK_PATTERN)![0]);
  await pressLastButton(page, 'Ask to join');
  await expect(page.getByText('Waiting for approval')).toBeVisible();
  await pressLastButton(tessPhone.page, 'Approve Rico');
  await pressLastButton(tessPhone.page, 'Add to group');

  await expect(tessPhone.page.getByText('2 members')).toBeVisible();
  await pressLastButton(page, 'Open group');
  await expect(page.getByTestId('cash-on-hand')).toContainText('₱1,000.00');
});
