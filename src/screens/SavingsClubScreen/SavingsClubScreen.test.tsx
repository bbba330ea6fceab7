import {screen, waitFor, within} from '@testing-library/react-native';

import {addClub, buildCycle} from '../../../test/clubBuilders';
import {renderApp, type RenderedApp} from '../../../test/renderApp';
import {refuse} from '../../../test/server/endpoint';
import {listRequests, mockEndpoint} from '../../../test/server/server';

function openClub(...club: Parameters<typeof addClub>): Promise<RenderedApp> {
  return renderApp({space: addClub(...club), route: {name: 'SavingsClub'}});
}

async function pressButton(
  {user}: RenderedApp,
  name: string | RegExp,
): Promise<void> {
  await user.press(await screen.findByRole('button', {name}));
}

function mockPosting(
  name: 'createClubContribution' | 'createClubPayout',
): void {
  mockEndpoint(name, () => ({id: 'posting', isUndone: false, entries: []}));
}

test('Home shows the current round and opens the club', async () => {
  const app = await renderApp({space: addClub(buildCycle({paidOutCount: 2}))});

  await pressButton(app, /Round 3 of 4 · Mar 29.*Ben receives this round/);

  expect(await screen.findByText('Who has paid')).toBeOnTheScreen();
});

test('two taps record what a person is short', async () => {
  mockPosting('createClubContribution');
  const app = await openClub(buildCycle({paidCentavos: [0, 30_000, 0]}), 'add');

  await pressButton(app, '₱200.00 short');
  await pressButton(app, 'Save contribution');

  expect(await screen.findByText('₱200.00 from Ben saved')).toBeOnTheScreen();
  expect(listRequests('createClubContribution')).toMatchObject([
    {
      clubContributionRequest: {
        personId: 'Ben',
        amountCentavos: 20_000,
        accountId: 'cash',
        coveredByPersonId: null,
      },
    },
  ]);
});

test('an offline contribution counts in the round until it is undone', async () => {
  const app = await openClub(buildCycle());
  await screen.findByText('Who has paid');
  await app.setOnline(false);
  await pressButton(app, /^Ben/);
  await pressButton(app, 'Save contribution');
  expect(
    await screen.findByRole('button', {name: 'Round 3 · Pending'}),
  ).toHaveTextContent(/Paid$/);

  await pressButton(app, 'Undo');

  expect(
    await screen.findByRole('button', {name: 'Round 3'}),
  ).toHaveTextContent(/Not yet$/);
});

test('more than the rest of the cycle is refused at the amount', async () => {
  const app = await openClub(buildCycle({paidCentavos: [0, 30_000, 0]}));
  await pressButton(app, /^Ben/);

  await app.user.paste(await screen.findByLabelText('Amount'), '1700.01');
  await pressButton(app, 'Save contribution');

  expect(
    await screen.findByText('Only ₱1,700.00 is left to pay in this cycle.'),
  ).toBeOnTheScreen();
});

test('choosing another person fills in what that person owes', async () => {
  const app = await openClub(buildCycle());
  await pressButton(app, /^Ben/);

  await pressButton(app, /Contributor/);
  await app.user.press(await screen.findByRole('radio', {name: /Ana/}));

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,000.00');
});

test('a payout while someone is short names the unpaid amount', async () => {
  mockPosting('createClubPayout');
  const app = await openClub(
    buildCycle({paidCentavos: [100_000, 30_000, 50_000]}),
  );
  await pressButton(app, 'Record payout');
  expect(
    await screen.findByText(/^₱200.00 in contributions is still unpaid/),
  ).toBeOnTheScreen();

  await pressButton(app, 'Save payout');

  expect(await screen.findByText('₱2,000.00 to Ana saved')).toBeOnTheScreen();
  expect(listRequests('createClubPayout')).toMatchObject([
    {clubPayoutRequest: {slot: {roundNumber: 1, personId: 'Ana'}}},
  ]);
});

test('a viewer can read the rounds and change nothing', async () => {
  const app = await openClub(buildCycle(), 'view');
  await screen.findByText('Who has paid');
  expect(
    screen.queryByRole('button', {name: /Record|End cycle|^Ben/}),
  ).toBeNull();

  await pressButton(app, /All rounds/);

  expect(await screen.findByText('Order changes')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Swap two slots'})).toBeNull();
});

test('a swap offers the open rounds and shows a refusal', async () => {
  mockEndpoint('swapClubSlots', () =>
    refuse(422, {code: 'club_order_changed'}),
  );
  const app = await openClub(buildCycle({paidOutCount: 2}));
  await pressButton(app, /All rounds/);
  await pressButton(app, 'Swap two slots');

  for (const checkbox of await screen.findAllByRole('checkbox')) {
    await app.user.press(checkbox);
  }
  await pressButton(app, 'Swap');

  expect(await screen.findByText(/^The order has changed/)).toBeOnTheScreen();
  expect(listRequests('swapClubSlots')).toMatchObject([
    {
      swapClubSlotsRequest: {
        first: {roundNumber: 3, personId: 'Ben'},
        second: {roundNumber: 4, personId: 'Cora'},
      },
    },
  ]);
});

test('the totals say who has yet to get money back or pay it back', async () => {
  const app = await openClub(
    buildCycle({paidCentavos: [100_000, 50_000, 50_000], paidOutCount: 1}),
  );

  await pressButton(app, 'Each person’s totals');

  expect(await screen.findByTestId('totals-Ana')).toHaveTextContent(
    /₱1,000.00To pay back$/,
  );
  expect(
    within(screen.getByTestId('totals-Ben')).getByText('To get back'),
  ).toBeOnTheScreen();
});

test('finishing with unpaid contributions names the amount first', async () => {
  const app = await openClub(
    buildCycle({paidCentavos: [400_000, 180_000, 200_000], paidOutCount: 4}),
  );

  await pressButton(app, 'Finish cycle');

  expect(
    await screen.findByText(/^₱200.00 in contributions is still unpaid/),
  ).toBeOnTheScreen();
  expect(listRequests('finishClubCycle')).toEqual([]);
});

test('a cycle needs two slots', async () => {
  const app = await openClub(null);
  await pressButton(app, 'Set up a cycle');

  await pressButton(app, 'Start cycle');

  expect(
    await screen.findByText('A cycle needs at least 2 slots.'),
  ).toBeOnTheScreen();
});

test('the next cycle starts from the terms and slots of the last', async () => {
  mockEndpoint('createClubCycle', () => undefined);
  const app = await openClub({
    ...buildCycle({paidOutCount: 4}),
    finishedAt: '2027-03-15T01:00:00Z',
  });
  await pressButton(app, 'Start the next cycle');

  await pressButton(app, 'Start cycle');

  await waitFor(() =>
    expect(listRequests('createClubCycle')).toMatchObject([
      {
        createClubCycleRequest: {
          contributionCentavos: 50_000,
          frequency: 'weekly',
          personIds: ['Ana', 'Ana', 'Ben', 'Cora'],
        },
      },
    ]),
  );
});
