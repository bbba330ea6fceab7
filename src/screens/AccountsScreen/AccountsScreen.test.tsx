import {screen} from '@testing-library/react-native';

import {buildAccount} from '../../../test/builders';
import {renderApp} from '../../../test/renderApp';
import {addSpace} from '../../../test/server/database';

const route = {name: 'Accounts'} as const;

test('the total covers cash, bank and e-wallet money but no card', async () => {
  const space = addSpace({
    accounts: [
      buildAccount({balanceCentavos: 100_000}),
      buildAccount({name: 'BPI', kind: 'bank', balanceCentavos: 250_050}),
      buildAccount({name: 'Visa', kind: 'credit', balanceCentavos: -200_000}),
      buildAccount({name: 'Amex', kind: 'credit', balanceCentavos: 50_000}),
    ],
  });

  await renderApp({space, route});

  expect(await screen.findByTestId('accounts-total')).toHaveTextContent(
    '₱3,500.50',
  );
  expect(screen.getByText('Owed on cards ₱2,000.00')).toBeOnTheScreen();
});

test('an account below zero is marked overdrawn', async () => {
  const space = addSpace({
    accounts: [buildAccount({balanceCentavos: -60_000})],
  });

  await renderApp({space, route});

  expect(await screen.findByText('Overdrawn')).toBeOnTheScreen();
});

test('an archived account shows only after Archived is expanded', async () => {
  const space = addSpace({
    accounts: [
      buildAccount({name: 'Old till', balanceCentavos: 0, isArchived: true}),
    ],
  });
  const {user} = await renderApp({space, route});
  const toggle = await screen.findByRole('button', {name: /Archived \(1\)/});
  expect(screen.queryByText('Old till')).toBeNull();

  await user.press(toggle);

  expect(screen.getByText('Old till')).toBeOnTheScreen();
});

test('a member who is not a manager cannot add an account', async () => {
  await renderApp({space: addSpace({role: 'add'}), route});

  expect(await screen.findByText('No accounts yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Add account'})).toBeNull();
});
