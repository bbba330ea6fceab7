import {
  addMember,
  createAccount,
  createEntry,
  createGroup,
} from '../dev/builders';
import {getDate} from '../dev/dates';
import {expect, test} from './support/fixtures';

test('acceptance check 6: a walk-in sale saves and the other members get a push', async ({
  page,
  phone,
  createUser,
  openAnotherPhone,
}) => {
  const [tess, ana] = [await createUser('Tess'), await createUser('Ana')];
  const group = await createGroup(tess);
  await createAccount(tess, group);
  await addMember(tess, group, ana, 'add');
  await tess.api.markAllNotificationsRead({
    readMarker: {throughSequence: Number.MAX_SAFE_INTEGER},
  });
  const managerPhone = await openAnotherPhone(tess);
  const managerPage = managerPhone.page;
  await managerPage.getByRole('radio', {name: group.name}).click();
  await expect(managerPage.getByTestId('cash-on-hand')).toHaveText('₱1,000.00');
  await phone.openApp(ana);
  await page.getByRole('radio', {name: group.name}).click();

  await page.getByRole('button', {name: 'Sale', exact: true}).click();
  await page.getByRole('textbox', {name: 'Amount'}).fill('250');
  await page.getByRole('textbox', {name: 'Note'}).fill('Walk-in lunch');
  await page.getByRole('button', {name: 'Save sale'}).click();

  await expect(page.getByTestId('cash-on-hand')).toHaveText('₱1,250.00');
  await expect(managerPage.getByTestId('cash-on-hand')).toHaveText('₱1,250.00');
  await expect
    .poll(() => managerPhone.listNotifications())
    .toMatchObject([
      {title: 'Ana added a sale', body: 'Walk-in lunch · Tess’s Eatery'},
    ]);
  expect(await phone.listNotifications()).toEqual([]);

  await managerPage.getByRole('button', {name: 'Inbox, 1 unread'}).click();
  await managerPage.getByRole('button', {name: /Ana added a sale/}).click();
  await expect(
    managerPage.getByRole('button', {name: 'Reverse', exact: true}),
  ).toBeVisible();
  await expect.poll(() => managerPhone.listNotifications()).toEqual([]);
});

test('acceptance check 10: a bill due tomorrow is scheduled for 09:00 and opens from a cold start', async ({
  page,
  phone,
  createUser,
}) => {
  const tess = await createUser('Tess');
  const group = await createGroup(tess);
  await createEntry(tess, group, {
    type: 'bill',
    amountCentavos: 180_000,
    note: 'Electricity',
    dueDate: getDate(1),
  });

  await phone.openApp(tess);

  await expect.poll(() => phone.listScheduledReminders()).toHaveLength(1);
  const [reminder] = await phone.listScheduledReminders();
  expect(new Date(reminder.fireAt)).toEqual(
    new Date(`${getDate(1)}T09:00:00+08:00`),
  );
  expect(reminder.body).toBe('Electricity · Tess’s Eatery');

  await phone.startFromNotification(reminder);
  await expect(
    page.getByRole('heading', {name: 'Bill', exact: true}),
  ).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).click();
  await expect(page.getByRole('radio', {name: group.name})).toBeChecked();
});

test('the phone registers its session, and a push message refetches the open screen', async ({
  page,
  phone,
  createUser,
}) => {
  const tess = await createUser('Tess');
  await createAccount(tess, tess.personalSpace);
  await phone.openApp(tess);
  await expect(page.getByTestId('cash-on-hand')).toHaveText('₱1,000.00');
  // The server sends no event to the session that makes a write.
  await createAccount(tess, tess.personalSpace, {name: 'Wallet'});

  await phone.triggerPushMessage({
    type: 'space_changed',
    spaceId: tess.personalSpace.id,
  });

  await expect(page.getByTestId('cash-on-hand')).toHaveText('₱2,000.00');
  expect(await phone.listPushRegistrations()).toEqual([tess.token]);
});

test('an invitation arrives live, is accepted in the inbox, and a removal closes the group', async ({
  page,
  phone,
  createUser,
}) => {
  const [tess, rico] = [await createUser('Tess'), await createUser('Rico')];
  const group = await createGroup(tess);
  await phone.openApp(rico);
  await page.getByRole('button', {name: 'Inbox'}).click();
  await expect(page.getByText('Nothing here yet')).toBeVisible();

  await tess.api.createInvite({
    spaceId: group.id,
    createInviteRequest: {kind: 'email', email: rico.email},
  });
  await page.getByRole('button', {name: 'Accept', exact: true}).click();
  await expect(page.getByRole('radio', {name: group.name})).toBeChecked();

  const spaces = await rico.api.listSpaces();
  const {personId} = spaces.find(space => space.id === group.id)!;
  await tess.api.removeMember({spaceId: group.id, personId});
  await expect(page.getByRole('radio', {name: group.name})).toBeHidden();
  await expect(page.getByRole('radio', {name: 'Personal'})).toBeChecked();
});
