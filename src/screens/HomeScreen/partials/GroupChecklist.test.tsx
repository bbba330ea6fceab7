import {screen, waitFor} from '@testing-library/react-native';

import {buildAccount} from '../../../../test/builders';
import {buildInvite} from '../../../../test/groupBuilders';
import {renderApp} from '../../../../test/renderApp';
import {addSpace} from '../../../../test/server/database';
import {mockEndpoint} from '../../../../test/server/server';

test('the checklist stays until someone is invited', async () => {
  const space = addSpace({accounts: [buildAccount()]});
  const {setOnline} = await renderApp({space});
  await screen.findByText('2 of 3 done');

  mockEndpoint('listInvites', () => [buildInvite()]);
  await setOnline(false);
  await setOnline(true);

  await waitFor(() =>
    expect(screen.queryByText('Set up your group')).toBeNull(),
  );
});
