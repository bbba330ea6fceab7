import {
  addMember,
  createAccount,
  createEntry,
  createGroup,
  getInviteToken,
} from '../../dev/builders';
import {getDate} from '../../dev/dates';
import {expect, test} from '../support/screenshotFixtures';

test('the inbox', async ({page, phone, createUser, capture, t}) => {
  const tess = await createUser('Tess');
  const ana = await createUser('Ana');
  const rico = await createUser('Maria Concepcion Villanueva Jr');
  await phone.openApp(tess);
  await page.getByRole('button', {name: t('inbox:title')}).click();
  await expect(page.getByText(t('inbox:emptyTitle'))).toBeVisible();
  await capture('inbox-empty');

  const eatery = await createGroup(tess);
  const accountId = await createAccount(tess, eatery);
  await addMember(tess, eatery, ana, 'add');
  await createEntry(ana, eatery, {
    type: 'expense',
    amountCentavos: 48_050,
    note: 'Vegetables',
    accountId,
  });
  await tess.api.markAllNotificationsRead({
    readMarker: {throughSequence: Number.MAX_SAFE_INTEGER},
  });
  await createEntry(tess, tess.personalSpace, {
    type: 'bill',
    amountCentavos: 184_000,
    note: 'Electricity',
    dueDate: getDate(-1),
  });
  await tess.api.getAlerts();
  await createEntry(ana, eatery, {
    type: 'sale',
    amountCentavos: 325_000,
    note: 'Lunch sales',
    accountId,
  });
  const family = await createGroup(ana, 'Reyes Family', 'family');
  await ana.api.createInvite({
    spaceId: family.id,
    createInviteRequest: {kind: 'email', email: tess.email},
  });
  const code = await tess.api.createInvite({
    spaceId: eatery.id,
    createInviteRequest: {kind: 'ask_to_join'},
  });
  await rico.api.acceptInvite({token: getInviteToken(code)});
  await expect(
    page.getByText(t('groups:requests.approve'), {exact: true}),
  ).toBeVisible();
  await capture('inbox');

  await page.getByRole('button', {name: t('inbox:mute.title')}).click();
  await expect(page.getByRole('switch')).toBeVisible();
  await capture('inbox-mute');

  await phone.denyNotificationPermission();
  await phone.restartApp();
  await page.getByRole('button', {name: t('inbox:title')}).click();
  await expect(page.getByText(t('inbox:permission.denied'))).toBeVisible();
  await capture('inbox-denied');
});
