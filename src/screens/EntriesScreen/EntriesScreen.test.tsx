import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';

import {buildEntry} from '../../../test/builders';
import {openRoute, renderApp, type RenderedApp} from '../../../test/renderApp';
import {addSpace} from '../../../test/server/database';
import {dropConnection} from '../../../test/server/endpoint';
import {listRequests, mockEndpoint} from '../../../test/server/server';
import type {ListEntriesApiResponse} from '../../api/generated';
import type {EntryFilters} from './filters';

const TOTALS = {
  salesCentavos: 325_000,
  incomeCentavos: 0,
  expensesCentavos: 100_000,
};

function buildPage(
  overrides: Partial<ListEntriesApiResponse> = {},
): ListEntriesApiResponse {
  return {
    entries: [buildEntry({note: 'Lunch sales'})],
    dailyTotals: [{date: '2027-03-15', ...TOTALS}],
    totals: TOTALS,
    nextCursor: null,
    ...overrides,
  };
}

async function openEntries(params?: EntryFilters): Promise<RenderedApp> {
  const app = await renderApp({route: {name: 'Entries', params}});
  await screen.findByText('Lunch sales');
  return app;
}

async function scrollToEnd(): Promise<void> {
  await fireEventAsync(screen.getByText('Lunch sales'), 'endReached');
}

beforeEach(() => {
  mockEndpoint('listEntries', () => buildPage());
});

test('a day shows the server’s totals for the whole day', async () => {
  await openEntries();

  expect(screen.getByText('Today, Mar 15')).toBeOnTheScreen();
  expect(screen.getByText('+₱3,250.00')).toBeOnTheScreen();
  expect(screen.getByText('−₱1,000.00')).toBeOnTheScreen();
});

test('a day that continues on the next page keeps one heading', async () => {
  mockEndpoint('listEntries', ({cursor}) =>
    cursor
      ? buildPage({entries: [buildEntry({note: 'Breakfast'})], totals: null})
      : buildPage({nextCursor: 'page-2'}),
  );
  await openEntries();

  await scrollToEnd();

  expect(await screen.findByText('Breakfast')).toBeOnTheScreen();
  expect(screen.getAllByText('Today, Mar 15')).toHaveLength(1);
});

test('a failed next page keeps the loaded rows and offers Retry', async () => {
  mockEndpoint('listEntries', ({cursor}) =>
    cursor ? dropConnection() : buildPage({nextCursor: 'page-2'}),
  );
  await openEntries();

  await scrollToEnd();

  expect(await screen.findByText('Retry')).toBeOnTheScreen();
  expect(screen.getByText('Lunch sales')).toBeOnTheScreen();
});

test('removing a preset filter keeps the others', async () => {
  const {user} = await openEntries({
    types: ['sale'],
    from: '2027-03-01',
    to: '2027-03-31',
  });

  await user.press(
    screen.getByRole('button', {name: 'Remove filter: This month'}),
  );

  await waitFor(() =>
    expect(listRequests('listEntries').pop()).toEqual({
      spaceId: expect.any(String),
      types: 'sale',
    }),
  );
});

test('the filter sheet combines types and a period', async () => {
  const {user} = await openEntries();

  await user.press(screen.getByRole('button', {name: 'Filters'}));
  await user.press(await screen.findByRole('checkbox', {name: 'Expenses'}));
  await user.press(screen.getByRole('checkbox', {name: 'Pay'}));
  await user.press(screen.getByRole('radio', {name: 'Last month'}));

  await waitFor(() =>
    expect(listRequests('listEntries').pop()).toMatchObject({
      types: 'expense,payroll',
      from: '2027-02-01',
      to: '2027-02-28',
    }),
  );
});

test('a search with no match offers to show all entries', async () => {
  mockEndpoint('listEntries', ({search}) =>
    buildPage(search ? {entries: []} : {}),
  );
  const {user} = await openEntries();

  await user.paste(screen.getByLabelText('Search'), 'rice');
  await user.press(
    await screen.findByRole('button', {name: 'Show all entries'}),
  );

  expect(await screen.findByText('Lunch sales')).toBeOnTheScreen();
});

test('entries that were loaded stay readable after an offline restart', async () => {
  const {setOnline, restart} = await openEntries();
  mockEndpoint('listEntries', dropConnection);
  await setOnline(false);

  await restart();
  await openRoute({name: 'Entries'});

  expect(await screen.findByText('Lunch sales')).toBeOnTheScreen();
});

test('a list that cannot load shows the matching entries of Home', async () => {
  mockEndpoint('listEntries', dropConnection);
  const space = addSpace({
    entries: [
      buildEntry({type: 'sale', note: 'Turon'}),
      buildEntry({type: 'expense', note: 'Ice'}),
    ],
  });

  await renderApp({space, route: {name: 'Entries', params: {types: ['sale']}}});

  expect(await screen.findByText(/^Couldn’t refresh/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /^Turon/})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Ice/})).toBeNull();
});
