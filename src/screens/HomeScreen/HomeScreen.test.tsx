import {screen} from '@testing-library/react-native';

import {buildAccount, buildEntry, buildLine} from '../../../test/builders';
import {createGate} from '../../../test/createGate';
import {advanceTime, renderApp} from '../../../test/renderApp';
import {
  addSpace,
  getDefaultUser,
  getPersonalSpace,
  type SpaceRecords,
} from '../../../test/server/database';
import {dropConnection, refuse} from '../../../test/server/endpoint';
import {getHome} from '../../../test/server/handlers/ledger';
import {listRequests, mockEndpoint, server} from '../../../test/server/server';
import {navigationRef} from '../../navigation/rootStack';

function addEatery(overrides: Partial<SpaceRecords> = {}): SpaceRecords {
  const cash = buildAccount({balanceCentavos: 1_842_050});
  return addSpace({
    accounts: [
      cash,
      buildAccount({name: 'GCash', kind: 'ewallet', balanceCentavos: 418_000}),
      buildAccount({name: 'Card', kind: 'credit', balanceCentavos: -75_000}),
    ],
    entries: [
      buildEntry({type: 'income', amountCentavos: 50_000, note: 'Rebate'}),
      buildEntry({
        type: 'expense',
        direction: 'out',
        amountCentavos: 100_000,
        note: 'LPG',
      }),
      buildEntry({
        amountCentavos: 325_000,
        lines: [buildLine(cash, 'in', 325_000)],
      }),
    ],
    ...overrides,
  });
}

function findButton(
  name: string | RegExp,
): ReturnType<typeof screen.findByRole> {
  return screen.findByRole('button', {name});
}

function goOffline(): void {
  for (const name of ['getMe', 'listSpaces', 'getHome'] as const) {
    mockEndpoint(name, dropConnection);
  }
}

test('the three cards show cash, sales and spending with their second lines', async () => {
  await renderApp({space: addEatery()});

  expect(
    await findButton('Cash on hand, ₱18,420.50, Bank and e-wallets ₱4,180.00'),
  ).toBeVisible();
  expect(
    await findButton('Sales this month, ₱3,250.00, Income ₱500.00'),
  ).toBeVisible();
  expect(await findButton('Spending this month, ₱1,000.00')).toBeVisible();
});

test('a group’s entry names its author, account and day', async () => {
  await renderApp({space: addEatery()});

  expect(
    await findButton('Lunch sales, Sale, +₱3,250.00, Ana · Cash · Today'),
  ).toBeVisible();
});

test('the spending card opens this month’s expenses and pay', async () => {
  mockEndpoint('listEntries', dropConnection);
  const {user} = await renderApp({space: addEatery()});

  await user.press(await findButton(/^Spending this month/));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Entries',
    params: {
      types: ['expense', 'payroll'],
      from: '2027-03-01',
      to: '2027-03-31',
    },
  });
});

test('an empty space offers the first account', async () => {
  await renderApp();

  expect(await findButton('Add your first account')).toBeVisible();
});

test('a member who cannot add accounts is told who can', async () => {
  await renderApp({space: addSpace({role: 'add'})});

  expect(await screen.findByText('No accounts yet')).toBeVisible();
  expect(
    screen.queryByRole('button', {name: 'Add your first account'}),
  ).toBeNull();
});

test('a Viewer has no Quick Actions', async () => {
  await renderApp({space: addEatery({role: 'view'})});

  await findButton(/^Lunch sales/);

  expect(
    screen.queryByRole('button', {name: /^(Sale|Edit Quick Actions)$/}),
  ).toBeNull();
});

test('an account below zero has a warning, and a credit card has none', async () => {
  const space = addEatery();
  space.accounts[0].balanceCentavos = -60_000;

  await renderApp({space});

  expect(await screen.findByText(/below zero/)).toHaveTextContent(
    'Cash is ₱600.00 below zero. Its balance needs correcting.',
  );
});

test('a failed first load recovers with Retry', async () => {
  mockEndpoint('getHome', () => refuse(503, {code: 'service_unavailable'}));
  const {user} = await renderApp({space: addEatery()});
  const retryButton = await findButton('Retry');
  server.resetHandlers();

  await user.press(retryButton);

  expect(await findButton(/^Cash on hand, ₱18,420.50/)).toBeVisible();
});

test('a cold start offline shows the cached Home of a space that was never opened', async () => {
  addEatery();
  const {user, setOnline, restart} = await renderApp();
  await findButton('Add your first account');
  await advanceTime(1_000);
  goOffline();
  await setOnline(false);

  await restart();
  await user.press(await screen.findByRole('radio', {name: 'Tess’s Eatery'}));

  expect(await findButton(/^Cash on hand, ₱18,420.50/)).toBeVisible();
  expect(screen.getByText(/You’re offline/)).toBeVisible();
});

test('a slow response for one space never shows in the other', async () => {
  const eatery = addEatery();
  getPersonalSpace().accounts.push(buildAccount({balanceCentavos: 5_000}));
  const gate = createGate();
  mockEndpoint('getHome', async (args, token) => {
    if (args.spaceId === eatery.id) {
      await gate.opened;
    }
    return getHome(args, token);
  });
  const {user} = await renderApp();
  await findButton('Cash on hand, ₱50.00');

  await user.press(screen.getByRole('radio', {name: 'Tess’s Eatery'}));
  expect(screen.queryByRole('button', {name: /^Cash on hand/})).toBeNull();
  await user.press(screen.getByRole('radio', {name: 'Personal'}));
  gate.open();
  await advanceTime(1_000);

  expect(
    screen.getByRole('button', {name: /^Cash on hand/}),
  ).toHaveAccessibleName('Cash on hand, ₱50.00');
});

test('opening the app requests Home once', async () => {
  await renderApp();

  await findButton('Add your first account');
  await advanceTime(1_000);

  expect(listRequests('getHome')).toHaveLength(1);
});

test('a 401 returns to Sign-in', async () => {
  const {restart} = await renderApp();
  await findButton('Add your first account');
  getDefaultUser().token = 'revoked';

  await restart();

  expect(await findButton('Send me a code')).toBeVisible();
});
