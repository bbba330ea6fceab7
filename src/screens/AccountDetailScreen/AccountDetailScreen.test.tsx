import {screen, waitFor} from '@testing-library/react-native';

import {buildAccount, buildEntry, buildLine} from '../../../test/builders';
import {renderApp, type RenderedApp} from '../../../test/renderApp';
import {addSpace} from '../../../test/server/database';
import {refuse} from '../../../test/server/endpoint';
import {listRequests, mockEndpoint} from '../../../test/server/server';
import type {Account, AccountHistoryItem, Role} from '../../api/generated';

async function openAccount(
  account: Account,
  {
    items = [],
    role = 'manage',
  }: {items?: AccountHistoryItem[]; role?: Role} = {},
): Promise<RenderedApp> {
  mockEndpoint('getAccountHistory', () => ({account, items, nextCursor: null}));
  mockEndpoint('correctBalance', ({correctBalanceRequest: {id}}) => ({
    id,
    isUndone: false,
    entries: [],
  }));
  mockEndpoint('updateAccount', ({updateAccountRequest}) =>
    Object.assign(account, updateAccountRequest),
  );
  const app = await renderApp({
    space: addSpace({role, accounts: [account]}),
    route: {name: 'AccountDetail', params: {accountId: account.id}},
  });
  await screen.findByText('Opening balance');
  return app;
}

async function pressButton(
  {user}: RenderedApp,
  name: string | RegExp,
): Promise<void> {
  await user.press(await screen.findByRole('button', {name}));
}

async function saveCorrection(
  app: RenderedApp,
  label: string,
  amount: string,
): Promise<void> {
  await pressButton(app, 'Correct balance');
  await app.user.paste(screen.getByLabelText(label), amount);
  await app.user.paste(screen.getByLabelText('Reason'), 'Counted');
  await pressButton(app, 'Save correction');
}

test('a history row shows this account’s share of a split and the running balance', async () => {
  const account = buildAccount();
  const entry = buildEntry({
    type: 'expense',
    direction: 'out',
    note: 'LPG refill',
    amountCentavos: 50_000,
    lines: [
      buildLine(account, 'out', 30_000),
      buildLine(buildAccount({name: 'BPI'}), 'out', 20_000),
    ],
  });

  await openAccount(account, {
    items: [{entry, netCentavos: -30_000, balanceCentavos: 70_000}],
  });

  expect(screen.getByLabelText(/^LPG refill/)).toHaveTextContent(
    /−₱300\.00₱700\.00/,
  );
});

test('a viewer can neither edit the account nor correct it', async () => {
  await openAccount(buildAccount(), {role: 'view'});

  expect(
    screen.queryByRole('button', {name: /Edit account|Correct balance/}),
  ).toBeNull();
});

test('renaming shows the new name', async () => {
  const app = await openAccount(buildAccount());

  await pressButton(app, 'Edit account');
  await app.user.paste(screen.getByLabelText('Account name'), 'Cash box');
  await pressButton(app, 'Save');

  expect(
    await screen.findByRole('heading', {name: 'Cash box'}),
  ).toBeOnTheScreen();
});

test('a refused rename keeps the typed name and says why', async () => {
  const app = await openAccount(buildAccount());
  mockEndpoint('updateAccount', () => refuse(422, {code: 'name_taken'}));

  await pressButton(app, 'Edit account');
  await app.user.paste(screen.getByLabelText('Account name'), 'GCash');
  await pressButton(app, 'Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/name/);
  expect(screen.getByLabelText('Account name')).toHaveDisplayValue('GCash');
});

test('an account that holds money explains why it cannot be archived', async () => {
  const app = await openAccount(buildAccount());

  await pressButton(app, 'Edit account');

  expect(await screen.findByText(/must be ₱0\.00 first/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Archive account/})).toBeNull();
});

test('an empty account is archived after a confirmation', async () => {
  const app = await openAccount(buildAccount({balanceCentavos: 0}));

  await pressButton(app, 'Edit account');
  await pressButton(app, /Archive account/);
  await pressButton(app, 'Archive');

  expect(await screen.findByText(/^Archived\./)).toBeOnTheScreen();
});

test('an archived account is restored', async () => {
  const app = await openAccount(
    buildAccount({balanceCentavos: 0, isArchived: true}),
  );

  await pressButton(app, 'Edit account');
  await pressButton(app, /Restore account/);

  expect(
    await screen.findByRole('button', {name: 'Correct balance'}),
  ).toBeOnTheScreen();
});

test('a correction needs a reason', async () => {
  const app = await openAccount(buildAccount());

  await pressButton(app, 'Correct balance');
  await app.user.paste(screen.getByLabelText('Actual balance'), '950');
  await pressButton(app, 'Save correction');

  expect(
    await screen.findByText('Say why the balance is changing.'),
  ).toBeOnTheScreen();
  expect(listRequests('correctBalance')).toEqual([]);
});

test('a card’s correction sends the amount owed', async () => {
  const app = await openAccount(
    buildAccount({kind: 'credit', balanceCentavos: -200_000}),
  );

  await saveCorrection(app, 'Amount owed', '2150');

  await waitFor(() =>
    expect(listRequests('correctBalance')).toMatchObject([
      {
        correctBalanceRequest: {
          actualBalanceCentavos: 215_000,
          reason: 'Counted',
        },
      },
    ]),
  );
});

test('an offline correction is a pending row that already moves the balance', async () => {
  const app = await openAccount(buildAccount());
  await app.setOnline(false);

  await saveCorrection(app, 'Actual balance', '950');

  expect(
    await screen.findByLabelText(/^Counted.*−₱50\.00, Pending/),
  ).toBeOnTheScreen();
  expect(screen.getByTestId('account-balance')).toHaveTextContent('₱950.00');
});
