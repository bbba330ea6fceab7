import {screen} from '@testing-library/react-native';

import {buildAccount} from '../test/builders';
import {renderApp} from '../test/renderApp';
import {addSpace} from '../test/server/database';
import * as accountMappers from './screens/AccountsScreen/mappers';

afterEach(() => {
  jest.restoreAllMocks();
});

test('after a render error, Retry returns to Home', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(accountMappers, 'buildAccountsOverview').mockImplementation(() => {
    throw new Error('render failure');
  });
  const {user} = await renderApp({
    space: addSpace({accounts: [buildAccount()]}),
    route: {name: 'Accounts'},
  });

  await user.press(await screen.findByRole('button', {name: 'Retry'}));

  expect(await screen.findByTestId('cash-on-hand')).toHaveTextContent(
    '₱1,000.00',
  );
});
