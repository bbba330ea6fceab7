import {screen, waitFor} from '@testing-library/react-native';

import {buildAccount} from '../../../test/builders';
import {openRoute, renderApp, type RenderedApp} from '../../../test/renderApp';
import {getPersonalSpace} from '../../../test/server/database';
import {refuse} from '../../../test/server/endpoint';
import {listRequests, mockEndpoint} from '../../../test/server/server';

async function openEditor(kind?: 'credit'): Promise<RenderedApp> {
  const app = await renderApp({route: {name: 'Accounts'}});
  await screen.findByRole('button', {name: 'Add account'});
  await openRoute({name: 'AccountEditor', params: {kind}});
  return app;
}

function getSaveButton(): ReturnType<typeof screen.getByRole> {
  return screen.getByRole('button', {name: 'Save account'});
}

test('a card is saved with the amount owed and listed as owed', async () => {
  const {user} = await openEditor('credit');

  await user.paste(screen.getByLabelText('Amount owed'), '2000');
  await user.paste(screen.getByLabelText('Account name'), 'BPI Card');
  await user.press(getSaveButton());

  expect(await screen.findByText('Owed on cards ₱2,000.00')).toBeOnTheScreen();
  expect(listRequests('createAccount')[0].createAccountRequest).toMatchObject({
    name: 'BPI Card',
    kind: 'credit',
    openingBalanceCentavos: 200_000,
    openingDate: '2027-03-15',
  });
});

test('a card in credit is saved with a negative amount owed', async () => {
  const {user} = await openEditor('credit');

  await user.press(screen.getByRole('switch', {name: /in credit/}));
  await user.paste(screen.getByLabelText('Amount in credit'), '500');
  await user.paste(screen.getByLabelText('Account name'), 'BPI Card');
  await user.press(getSaveButton());

  expect(await screen.findByText('In credit')).toBeOnTheScreen();
  expect(listRequests('createAccount')[0].createAccountRequest).toMatchObject({
    openingBalanceCentavos: -50_000,
  });
});

test('an account added offline is listed as pending and sent on reconnection', async () => {
  const {user, setOnline} = await openEditor();
  await setOnline(false);

  await user.paste(screen.getByLabelText('Actual balance'), '1000');
  await user.press(getSaveButton());
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  await setOnline(true);

  await waitFor(() => expect(screen.queryByText('Pending')).toBeNull());
  expect(screen.getByTestId('accounts-total')).toHaveTextContent('₱1,000.00');
  expect(getPersonalSpace().accounts).toHaveLength(1);
});

test('a name in use is refused at the field, whatever its case', async () => {
  getPersonalSpace().accounts = [buildAccount({name: 'Cash'})];
  const {user} = await openEditor();

  await user.paste(screen.getByLabelText('Actual balance'), '0');
  await user.paste(screen.getByLabelText('Account name'), ' CASH ');
  await user.press(getSaveButton());

  expect(await screen.findByRole('alert')).toHaveTextContent(/name/);
  expect(listRequests('createAccount')).toEqual([]);
});

test('a refusal is shown and keeps the input', async () => {
  mockEndpoint('createAccount', () =>
    refuse(422, {code: 'limit_reached', limit: 100}),
  );
  const {user} = await openEditor();

  await user.paste(screen.getByLabelText('Actual balance'), '750');
  await user.press(getSaveButton());

  expect(await screen.findByRole('alert')).toHaveTextContent(/100/);
  expect(screen.getByLabelText('Actual balance')).toHaveDisplayValue(/750/);
});

test('choosing another kind drops the suggested name', async () => {
  const {user} = await openEditor();

  await user.press(screen.getByRole('radio', {name: 'Bank'}));

  expect(screen.getByLabelText('Account name')).toHaveDisplayValue('');
});

test('closing with typed input asks before discarding', async () => {
  const {user} = await openEditor();

  await user.paste(screen.getByLabelText('Actual balance'), '750');
  await user.press(screen.getByRole('button', {name: 'Close'}));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
