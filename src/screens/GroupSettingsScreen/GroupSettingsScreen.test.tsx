import {screen} from '@testing-library/react-native';

import {buildGroupPerson} from '../../../test/groupBuilders';
import {renderApp} from '../../../test/renderApp';
import {addSpace, getDefaultUser} from '../../../test/server/database';
import {mockEndpoint} from '../../../test/server/server';

test('a renamed group shows its new name in the switcher', async () => {
  const {user} = await renderApp({
    space: addSpace(),
    route: {name: 'GroupSettings'},
  });

  await user.paste(await screen.findByLabelText('Group name'), 'Karinderya');
  await user.press(screen.getByRole('button', {name: 'Save'}));

  expect(await screen.findByRole('radio', {name: 'Karinderya'})).toBeChecked();
});

test('the only member deletes the group and returns to Personal', async () => {
  mockEndpoint('listPeople', () => [
    buildGroupPerson({isMe: true, role: 'manage'}),
  ]);
  mockEndpoint('deleteGroup', () => {
    getDefaultUser().spaces.pop();
  });
  const {user} = await renderApp({
    space: addSpace(),
    route: {name: 'GroupSettings'},
  });

  await user.press(await screen.findByRole('button', {name: 'Delete group'}));
  await screen.findByText('Delete Tess’s Eatery?');
  await user.press(
    screen.getAllByRole('button', {name: 'Delete group'}).at(-1)!,
  );

  expect(await screen.findByRole('radio', {name: 'Personal'})).toBeChecked();
});
