import {act, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {INVITE_TOKEN} from '../../../test/groupBuilders';
import {renderApp} from '../../../test/renderApp';
import {getDefaultUser} from '../../../test/server/database';
import {listRequests, mockEndpoint} from '../../../test/server/server';
import {navigationRef} from '../../navigation/rootStack';

const APP_LINK = `kaha://join/${INVITE_TOKEN}`;

beforeEach(() => {
  mockEndpoint('previewInvite', () => ({
    groupName: 'Barkada',
    inviterName: 'Marco',
    needsApproval: false,
    spaceId: null,
  }));
});

async function emitLink(): Promise<void> {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  await act(async () => listener({url: APP_LINK}));
}

test('a link that starts the app opens the invite over Home', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(APP_LINK);

  await renderApp();

  await screen.findByText('Marco invited you to join');
  expect(navigationRef.getRootState()?.routes.map(({name}) => name)).toEqual([
    'Tabs',
    'JoinInvite',
  ]);
});

test('a link opens the invite over the current screen', async () => {
  await renderApp({route: {name: 'Profile'}});

  await emitLink();

  await screen.findByText('Marco invited you to join');
  expect(navigationRef.getRootState()?.routes.map(({name}) => name)).toEqual([
    'Tabs',
    'Profile',
    'JoinInvite',
  ]);
});

test('a link that arrives during profile setup opens after it, once', async () => {
  getDefaultUser().profile.nickname = null;
  const {user, restart} = await renderApp();
  await user.paste(await screen.findByLabelText('Nickname'), 'Bea');

  await emitLink();
  await user.press(await screen.findByRole('button', {name: 'Continue'}));

  await screen.findByText('Marco invited you to join');
  await restart();
  await screen.findByText('Hi, Bea');
  expect(listRequests('previewInvite')).toEqual([{token: INVITE_TOKEN}]);
});
