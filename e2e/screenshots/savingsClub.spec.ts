import {createGroup} from '../../dev/builders';
import {
  createClub,
  createContribution,
  createPayout,
} from '../../dev/clubBuilders';
import {CLUB_NAME} from '../../dev/demo/savingsClub';
import {createPerson} from '../../dev/loanBuilders';
import {pressLastButton} from '../support/buttons';
import {expect, test} from '../support/screenshotFixtures';

test('a cycle in its third round', async ({page, phone, demo, t, capture}) => {
  await phone.openApp(demo.users.tess);
  await page.getByRole('radio', {name: CLUB_NAME}).click();
  await expect(page.getByTestId('round-collected')).toBeVisible();
  await capture('club-home');
  await page.getByTestId('round-collected').click();
  await expect(page.getByTestId('participant-Ben')).toBeVisible();
  await capture('club');
  await page.getByTestId('participant-Ben').click();
  await capture('club-contribution');
  await pressLastButton(page, t('common:close'));
  await pressLastButton(page, t('clubs:actions.payOut'));
  await capture('club-payout');
  await pressLastButton(page, t('common:close'));
  await capture('club-links');
  await pressLastButton(page, t('clubs:rounds.title'));
  await capture('club-rounds');
  await pressLastButton(page, t('clubs:swap.title'));
  await page.getByRole('checkbox', {name: 'Liza'}).click();
  await page.getByRole('checkbox', {name: 'Cora'}).click();
  await capture('club-swap');
  await page.keyboard.press('Escape');
  await page.getByText(t('clubs:totals.tab'), {exact: true}).click();
  await capture('club-totals');
});

test('a viewer, offline', async ({page, phone, demo, capture}) => {
  await phone.openApp(demo.users.liza);
  await page.getByRole('radio', {name: CLUB_NAME}).click();
  await page.getByTestId('round-collected').click();
  await phone.goOffline();
  await capture('club-viewer-offline');
});

test('the first cycle', async ({page, phone, createUser, t, capture}) => {
  const tess = await createUser('Tess');
  await createGroup(tess, CLUB_NAME, 'savings_club');
  await phone.openApp(tess);
  await page.getByRole('radio', {name: CLUB_NAME}).click();
  await pressLastButton(page, t('clubs:empty.title'));
  await capture('club-empty');
  await pressLastButton(page, t('clubs:empty.action'));
  await pressLastButton(page, t('clubs:setup.start'));
  await capture('club-setup-invalid');
});

test('the end of a cycle with the largest figures', async ({
  page,
  phone,
  createUser,
  t,
  capture,
}) => {
  const tess = await createUser('Tess');
  const group = await createGroup(tess, CLUB_NAME, 'savings_club');
  const personIds = [
    group.personId,
    await createPerson(tess, group, 'Maria Concepcion de los Santos'),
  ];
  const club = await createClub(tess, group, {
    personIds,
    contributionCentavos: 49_999_999_999,
  });
  await createContribution(club, {
    personId: personIds[0],
    amountCentavos: 99_999_999_998,
  });
  await createContribution(club, {personId: personIds[1], amountCentavos: 100});
  await phone.openApp(tess);
  await page.getByRole('radio', {name: CLUB_NAME}).click();
  await page.getByTestId('round-collected').click();
  await capture('club-largest');

  await createContribution(club, {
    personId: personIds[1],
    amountCentavos: 99_999_999_898,
  });
  await createPayout(club, 1, personIds[0]);
  await createPayout(club, 2, personIds[1]);
  await phone.restartApp();
  await pressLastButton(page, t('clubs:title'));
  await pressLastButton(page, t('clubs:actions.finish'));
  await capture('club-finish');
  await pressLastButton(page, t('clubs:actions.finish'));
  await expect(page.getByText(t('clubs:actions.startNext'))).toBeVisible();
  await capture('club-finished');
  await pressLastButton(page, t('clubs:actions.startNext'));
  await capture('club-setup');
  await pressLastButton(page, t('clubs:setup.start'));
  await pressLastButton(page, t('clubs:cycle.earlier', {total: 1}));
  await pressLastButton(page, t('clubs:cycle.name', {number: 1}));
  await expect(page.getByTestId('round-2')).toBeVisible();
  await capture('club-earlier-cycle');
});
