import {screen, waitFor} from '@testing-library/react-native';

import {
  buildAccount,
  buildId,
  buildPerson,
  TODAY,
} from '../../../test/builders';
import {buildShareableProfit} from '../../../test/payBuilders';
import {renderApp, type RenderedApp} from '../../../test/renderApp';
import {addSpace} from '../../../test/server/database';
import {listRequests, mockEndpoint} from '../../../test/server/server';
import type {Person, Role, ShareableProfit} from '../../api/generated';

async function openShares(
  role: Role,
  profit: Partial<ShareableProfit> = {},
): Promise<RenderedApp> {
  const payouts = [
    {
      person: buildPerson({name: 'Tess'}),
      rateBasisPoints: 6_000,
      amountCentavos: 360_000,
    },
    {
      person: buildPerson({name: 'Marco'}),
      rateBasisPoints: 4_000,
      amountCentavos: 240_000,
    },
  ];
  const lastSplit = payouts.map(({person, rateBasisPoints}) => ({
    personId: person.id,
    rateBasisPoints,
  }));
  const share = {
    id: buildId(),
    month: '2027-02',
    date: TODAY,
    amountCentavos: 600_000,
    isReversed: false,
    payouts,
  };
  mockEndpoint('listPeople', () => payouts.map(({person}) => person as Person));
  mockEndpoint('getShareableProfit', () =>
    buildShareableProfit({lastSplit, ...profit}),
  );
  mockEndpoint('listProfitShares', () => ({items: [share], nextCursor: null}));
  mockEndpoint('previewProfitShare', () => ({
    payoutsCentavos: [360_000, 240_000],
    remainingProfitCentavos: 400_000,
    remainingBalanceCentavos: 1_400_000,
  }));
  mockEndpoint('createProfitShare', ({createProfitShareRequest: {id}}) => ({
    id,
    isUndone: false,
    entries: [],
  }));
  const space = addSpace({
    role,
    accounts: [buildAccount({balanceCentavos: 2_000_000})],
  });
  const app = await renderApp({space, route: {name: 'ProfitShares'}});
  await screen.findByText('Left to share');
  await screen.findByText('Past shares');
  return app;
}

async function openEditor(amount: string): Promise<RenderedApp> {
  const app = await openShares('manage');
  await app.user.press(screen.getByRole('button', {name: 'Share profit'}));
  await screen.findByLabelText('Tess’s percentage');
  await app.user.paste(screen.getByLabelText('Amount to share'), amount);
  return app;
}

test('a viewer reads past shares with no controls', async () => {
  await openShares('view');

  expect(screen.getByText('Marco · 40%')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', {name: /Share profit|Reverse/}),
  ).toBeNull();
});

test('pay settled against loans shows with the profit after it', async () => {
  await openShares('view', {
    paySettledCentavos: 150_000,
    profitAfterPaySettledCentavos: 850_000,
  });

  expect(screen.getByText('Pay settled against loans')).toBeOnTheScreen();
  expect(screen.getByText('₱8,500.00')).toBeOnTheScreen();
});

test('Reverse names the whole share', async () => {
  const {user} = await openShares('manage');

  await user.press(
    screen.getByRole('button', {name: 'Reverse the share of February 2027'}),
  );

  expect(
    await screen.findByText(/Profit share for February 2027.*₱6,000.00/),
  ).toBeOnTheScreen();
});

test('the editor starts from the last split and shows the preview of the server', async () => {
  await openEditor('6000');

  expect(await screen.findByTestId('remaining-balance')).toHaveTextContent(
    '₱14,000.00',
  );
  expect(listRequests('previewProfitShare')).toMatchObject([
    {amountCentavos: '600000', rates: '6000,4000'},
  ]);
});

test('percentages that do not total 100 block the share with the difference', async () => {
  const {user} = await openEditor('6000');

  await user.paste(screen.getByLabelText('Tess’s percentage'), '47.5');
  await user.press(screen.getByRole('button', {name: 'Confirm share'}));

  expect(screen.getByText(/^12.5% still to assign/)).toBeOnTheScreen();
  expect(listRequests('createProfitShare')).toEqual([]);
});

test('a share above the undistributed profit is sent after a warning', async () => {
  const {user} = await openEditor('12000');

  await user.press(screen.getByRole('button', {name: 'Confirm share'}));
  await user.press(await screen.findByRole('button', {name: 'Share anyway'}));

  await waitFor(() =>
    expect(listRequests('createProfitShare')).toHaveLength(1),
  );
  expect(
    listRequests('createProfitShare')[0].createProfitShareRequest,
  ).toMatchObject({
    month: '2027-03',
    amountCentavos: 1_200_000,
    partners: [{rateBasisPoints: 6_000}, {rateBasisPoints: 4_000}],
  });
});
