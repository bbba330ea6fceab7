import {screen, waitFor} from '@testing-library/react-native';

import {renderApp} from '../../../test/renderApp';
import {dropConnection} from '../../../test/server/endpoint';
import {listRequests, mockEndpoint} from '../../../test/server/server';

test('a new group is selected and shows its checklist', async () => {
  const {user} = await renderApp();
  await user.press(await screen.findByRole('button', {name: 'New group'}));

  await user.paste(await screen.findByLabelText('Group name'), ' Barkada ');
  await user.press(screen.getByRole('radio', {name: /Friends/}));
  await user.press(screen.getByRole('button', {name: 'Create group'}));

  expect(await screen.findByText('1 of 3 done')).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: 'Barkada'})).toBeChecked();
  expect(listRequests('createSpace')).toMatchObject([
    {createSpaceRequest: {name: 'Barkada', purpose: 'friends'}},
  ]);
});

test('a group needs a name', async () => {
  const {user} = await renderApp({route: {name: 'NewGroup'}});

  await user.press(await screen.findByRole('button', {name: 'Create group'}));

  expect(await screen.findByText('Give the group a name.')).toBeOnTheScreen();
});

test('a retry after a lost response sends the same id', async () => {
  mockEndpoint('createSpace', () => dropConnection());
  const {user} = await renderApp({route: {name: 'NewGroup'}});
  await user.paste(await screen.findByLabelText('Group name'), 'Barkada');
  await user.press(screen.getByRole('button', {name: 'Create group'}));
  await screen.findByText(/^This needs a connection/);

  await user.press(screen.getByRole('button', {name: 'Create group'}));

  await waitFor(() => expect(listRequests('createSpace')).toHaveLength(2));
  const [first, second] = listRequests('createSpace');
  expect(second).toEqual(first);
});
