import {screen} from '@testing-library/react-native';

import {buildId, buildPerson} from '../../../test/builders';
import {renderApp} from '../../../test/renderApp';
import {addSpace} from '../../../test/server/database';
import {mockEndpoint} from '../../../test/server/server';

test('each event says who did what and when, by day', async () => {
  const actor = buildPerson({name: 'Marco'});
  const entry = {id: buildId(), note: 'Ice', amountCentavos: 20_000};
  mockEndpoint('listActivity', () => ({
    nextCursor: null,
    events: [
      {
        id: '2',
        kind: 'entry_reversed',
        occurredAt: '2027-03-14T16:30:00Z',
        actor,
        person: null,
        role: null,
        entry,
      },
      {
        id: '1',
        kind: 'role_changed',
        occurredAt: '2027-03-14T15:30:00Z',
        actor,
        person: buildPerson(),
        role: 'view',
        entry: null,
      },
    ],
  }));

  await renderApp({space: addSpace(), route: {name: 'Activity'}});

  await screen.findByText('Marco reversed an entry');
  expect(screen.getByText('Marco changed Ana’s role')).toBeOnTheScreen();
  expect(screen.getByText(/Role: View$/)).toBeOnTheScreen();
  expect(screen.getByText('Today, Mar 15')).toBeOnTheScreen();
  expect(screen.getByText('Yesterday, Mar 14')).toBeOnTheScreen();
});
