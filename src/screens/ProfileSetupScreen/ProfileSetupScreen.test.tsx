import {screen} from '@testing-library/react-native';

import {renderApp} from '../../../test/renderApp';
import {getDefaultUser} from '../../../test/server/database';
import {dropConnection} from '../../../test/server/endpoint';
import {listRequests, mockEndpoint} from '../../../test/server/server';

async function submitNickname(nickname: string): Promise<void> {
  getDefaultUser().profile.nickname = null;
  const {user} = await renderApp();
  await user.paste(await screen.findByLabelText('Nickname'), nickname);
  await user.press(screen.getByRole('button', {name: 'Continue'}));
}

test('a nickname leads to Home', async () => {
  await submitNickname(' Niño ');

  expect(await screen.findByText('Hi, Niño')).toBeOnTheScreen();
});

test.each([
  ['   ', 'Enter a nickname.'],
  ['a'.repeat(31), /30 characters/],
])(
  'the nickname %j is refused at the field',
  async (nickname, expectedMessage) => {
    await submitNickname(nickname);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(listRequests('updateMe')).toEqual([]);
  },
);

test('a failed save keeps the nickname', async () => {
  mockEndpoint('updateMe', dropConnection);

  await submitNickname('Ana');

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Ana');
});
