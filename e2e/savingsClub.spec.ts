import type {Page} from '@playwright/test';
import {createAccount, createGroup} from '../dev/builders';
import {createClub} from '../dev/clubBuilders';
import {getDate} from '../dev/dates';
import {createPerson} from '../dev/loanBuilders';
import {pressButton} from './support/buttons';
import {expect, test} from './support/fixtures';

async function recordContribution(
  page: Page,
  name: string,
  fillForm?: () => Promise<void>,
): Promise<void> {
  await page.getByTestId(`participant-${name}`).click();
  await fillForm?.();
  await pressButton(page, 'Save contribution');
  await expect(page.getByRole('textbox', {name: 'Amount'})).toBeHidden();
}

async function addSlot(page: Page, name: string): Promise<void> {
  await pressButton(page, /^Add a slot/);
  await page.getByRole('dialog').getByRole('textbox').fill(name);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a whole cycle leaves no profit and everyone even, apart from a covered shortfall', async ({
  page,
  phone,
  createUser,
}) => {
  test.slow();
  const ana = await createUser('Ana');
  const group = await createGroup(ana, 'Office Paluwagan', 'savings_club');
  await createAccount(ana, group, {openingBalanceCentavos: 0});
  await phone.openApp(ana);
  await page.getByRole('radio', {name: group.name}).click();
  await pressButton(page, /No cycle yet/);
  await pressButton(page, 'Set up a cycle');
  await page
    .getByRole('textbox', {name: 'Contribution for each slot'})
    .fill('500');
  for (const name of ['Ana', 'Ben', 'Cora']) {
    await addSlot(page, name);
  }
  await expect(page.getByText('4 rounds of ₱2,000.00')).toBeVisible();
  await pressButton(page, 'Start cycle');

  await recordContribution(page, 'Ben', () =>
    page.getByRole('textbox', {name: 'Amount'}).fill('300'),
  );
  await expect(page.getByTestId('participant-Ben')).toContainText(
    '₱200.00 short',
  );
  await recordContribution(page, 'Ben', async () => {
    await pressButton(page, /^Covered by/);
    await page.getByRole('radio', {name: /Ana/}).click();
    await expect(page.getByText(/Ben will owe Ana ₱200.00/)).toBeVisible();
  });
  for (const name of ['Ana', 'Ben', 'Cora']) {
    await recordContribution(page, name, () =>
      page.getByRole('radio', {name: 'Whole cycle'}).click(),
    );
  }
  for (const roundNumber of [1, 2, 3, 4]) {
    await expect(
      page.getByText(`Round ${roundNumber} of 4`).last(),
    ).toBeVisible();
    await pressButton(page, 'Record payout');
    await pressButton(page, 'Save payout');
  }
  await pressButton(page, 'Finish cycle');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Finish cycle'})
    .click();
  await expect(
    page.getByRole('button', {name: 'Start the next cycle'}),
  ).toBeVisible();

  await pressButton(page, 'Each person’s totals');
  await expect(page.getByText('Even', {exact: true})).toHaveCount(3);
  await expect(page.getByTestId('totals-Ana')).toContainText(
    'Paid ₱4,000.00 Received ₱4,000.00',
  );
  const spaceId = group.id;
  expect(
    await ana.api.getMonthReport({spaceId, month: getDate().slice(0, 7)}),
  ).toMatchObject({
    profitCentavos: 0,
    cash: {closingCentavos: 0},
  });
  expect(
    (await ana.api.listEntries({spaceId, types: 'loan'})).entries,
  ).toMatchObject([
    {lender: {name: 'Ana'}, borrower: {name: 'Ben'}, amountCentavos: 20_000},
  ]);
});

test('a contribution recorded offline survives a restart and counts once', async ({
  page,
  phone,
  createUser,
}) => {
  const ana = await createUser('Ana');
  const group = await createGroup(ana, 'Office Paluwagan', 'savings_club');
  await createClub(ana, group, {
    personIds: [group.personId, await createPerson(ana, group, 'Ben')],
  });
  await phone.openApp(ana);
  await page.getByRole('radio', {name: group.name}).click();
  await expect(page.getByTestId('round-collected')).toHaveText('₱0.00');
  await phone.goOffline();

  await pressButton(page, /^Round 1 of 2/);
  await recordContribution(page, 'Ben');
  await expect(page.getByTestId('participant-Ben')).toContainText('Pending');
  await phone.restartApp();
  await expect(page.getByTestId('round-collected')).toHaveText('₱500.00');
  await phone.goOnline();

  await expect(page.getByText('Pending', {exact: true})).toBeHidden();
  await expect(page.getByTestId('round-collected')).toHaveText('₱500.00');
  const {cycle} = await ana.api.getSavingsClub({spaceId: group.id});
  expect(cycle?.participants.map(({paidCentavos}) => paidCentavos)).toEqual([
    0, 50_000,
  ]);
});
