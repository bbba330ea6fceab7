import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import {createGroup, getInviteToken} from '../../dev/builders';
import {expect, test} from '../support/screenshotFixtures';
import {pressLastButton} from '../support/buttons';

async function openMenuItem(
  page: Page,
  t: TFunction,
  item: 'members' | 'profile',
): Promise<void> {
  await pressLastButton(page, t('navigation:menu.title'));
  await pressLastButton(page, t(`navigation:menu.${item}`));
}

test('members', async ({page, phone, demo, t, capture}) => {
  async function captureSheet(buttonName: string, name: string): Promise<void> {
    await pressLastButton(page, buttonName);
    await expect(page.getByRole('dialog')).toBeVisible();
    await capture(name);
    await pressLastButton(page, t('common:close'));
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await phone.openApp(demo.users.tess);
  await page.getByRole('radio', {name: demo.eatery.name}).click();
  await openMenuItem(page, t, 'members');
  await expect(page.getByText(demo.users.rico.email)).toBeVisible();
  await capture('members');
  await captureSheet(t('groups:invites.showQr'), 'members-qr-code');
  await captureSheet(t('groups:invites.byEmail'), 'members-email-invite');
  await captureSheet(
    t('groups:requests.approveNamed', {name: 'Rico'}),
    'members-approval',
  );
  await captureSheet(t('groups:roles.add.summary'), 'members-role');
  await page.getByText(t('groups:members.leave')).scrollIntoViewIfNeeded();
  await capture('members-end');

  await pressLastButton(page, t('groups:activity.title'));
  await expect(page.getByText(/Role: Manage/)).toBeAttached();
  await capture('activity');
  await pressLastButton(page, t('common:back'));
  await pressLastButton(page, t('groups:settings.title'));
  await capture('group-settings');
});

test('members as a Viewer', async ({page, phone, demo, t, capture}) => {
  await phone.openApp(demo.users.liza);
  await page.getByRole('radio', {name: demo.eatery.name}).click();
  await openMenuItem(page, t, 'members');
  await expect(page.getByText(t('groups:members.privacy'))).toBeVisible();
  await capture('members-viewer');
});

test('a new group', async ({page, phone, createUser, t, capture}) => {
  await phone.openApp(await createUser());
  await pressLastButton(page, t('navigation:spaces.newGroup'));
  await page.getByLabel(t('groups:fields.name')).fill('Tindahan ni Tess');
  await capture('new-group');
  await pressLastButton(page, t('groups:newGroup.submit'));
  await page
    .getByText(t('groups:checklist.inviteHint'))
    .scrollIntoViewIfNeeded();
  await capture('group-checklist');
  await pressLastButton(page, t('groups:checklist.invite'));
  await expect(page.getByText(t('groups:invites.cardMessage'))).toBeVisible();
  await capture('members-new-group');
  await phone.goOffline();
  await capture('members-offline');
});

test('joining', async ({page, phone, createUser, t, capture}) => {
  const tess = await createUser();
  const {id: spaceId} = await createGroup(tess);
  const invite = await tess.api.createInvite({
    spaceId,
    createInviteRequest: {kind: 'ask_to_join'},
  });
  await page.goto(invite.link!);
  await capture('invite-page');

  await phone.openApp(await createUser('Rico'));
  await pressLastButton(page, t('navigation:spaces.join'));
  await capture('join');
  await phone.scanQrCode(invite.link!);
  await expect(page.getByText(t('groups:invite.privacy'))).toBeAttached();
  await capture('join-confirmation');
  await pressLastButton(page, t('groups:invite.ask'));
  await expect(page.getByText(t('groups:request.pendingTitle'))).toBeVisible();
  await capture('join-waiting');

  await phone.denyCameraPermission();
  await pressLastButton(page, t('common:done'));
  await page
    .getByRole('button', {name: t('navigation:spaces.join'), exact: true})
    .click();
  await expect(page.getByText(t('groups:join.deniedTitle'))).toBeVisible();
  await capture('join-camera-denied');
  await tess.api.revokeInvite({spaceId, inviteId: invite.id});
  await page.goto(`/join/${getInviteToken(invite)}`);
  await expect(page.getByText(t('errors:invite_invalid'))).toBeVisible();
  await capture('join-invalid');
});

test('account deletion', async ({page, phone, demo, t, capture}) => {
  await phone.openApp(demo.users.tess);
  await openMenuItem(page, t, 'profile');
  await pressLastButton(page, t('groups:deletion.title'));
  await expect(
    page.getByLabel(t('groups:deletion.confirmation')),
  ).toBeAttached();
  await capture('delete-account');
  await pressLastButton(page, t('groups:deletion.submit'));
  await capture('delete-account-invalid');
});
