import {screen, waitFor} from '@testing-library/react-native';

import {buildPerson} from '../../../test/builders';
import {buildPair, mockLoans} from '../../../test/loanBuilders';
import {
  advanceTime,
  openRoute,
  renderApp,
  type RenderedApp,
} from '../../../test/renderApp';
import {addSpace} from '../../../test/server/database';
import {refuse} from '../../../test/server/endpoint';
import {listRequests, mockEndpoint} from '../../../test/server/server';
import type {Space} from '../../api/generated';

const ben = buildPerson({name: 'Ben'});
const liza = buildPerson({name: 'Liza'});

function openLoans(space?: Space): Promise<RenderedApp> {
  return renderApp({space, route: {name: 'Tabs', params: {screen: 'Loans'}}});
}

test('a row gives the overdue date and the net balance', async () => {
  const owes = {outstandingCentavos: 250_000, nextDueDate: '2027-03-10'};
  mockLoans({openPairs: [buildPair(ben, owes, {outstandingCentavos: 50_000})]});

  await openLoans(addSpace());

  expect(await screen.findByRole('button', {name: /Ben/})).toHaveTextContent(
    /Overdue since Mar 10₱2,000.00owes$/,
  );
});

test('the totals name the space by its purpose', async () => {
  mockLoans({openPairs: [buildPair(ben, {outstandingCentavos: 100})]});

  await openLoans(addSpace({purpose: 'family'}));

  expect(await screen.findByText('Owed to the family')).toBeOnTheScreen();
  expect(screen.getByText('The family owes')).toBeOnTheScreen();
});

test('a debt between members names the net borrower first', async () => {
  mockLoans({
    openPairs: [buildPair(ben, {}, {outstandingCentavos: 30_000}, liza)],
  });

  await openLoans(addSpace());

  expect(await screen.findByText('Liza owes Ben')).toBeOnTheScreen();
});

test('settled people show only on request', async () => {
  mockLoans({settledPairs: [buildPair(ben, {})]});
  const {user} = await openLoans(addSpace());
  const toggle = await screen.findByRole('button', {name: /Settled \(1\)/});
  expect(screen.queryByText('Ben')).toBeNull();

  await user.press(toggle);

  expect(screen.getByText('Ben')).toBeOnTheScreen();
});

test('Personal lists a debt in a group as the user’s own', async () => {
  const group = addSpace({name: 'Food Stall'});
  const pair = buildPair(buildPerson({id: group.personId}), {
    outstandingCentavos: 150_000,
  });
  mockLoans({groupPairs: [{spaceId: group.id, pair}]});

  await openLoans();

  expect(await screen.findByText('You owe the business')).toBeOnTheScreen();
  expect(screen.getByText('Food Stall · No due date')).toBeOnTheScreen();
});

test('a Viewer is not offered a new loan', async () => {
  mockLoans();

  await openLoans(addSpace({role: 'view'}));

  expect(await screen.findByText('No loans yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'New loan'})).toBeNull();
});

test('the tab opens offline without an earlier visit', async () => {
  mockLoans({openPairs: [buildPair(ben, {outstandingCentavos: 50_000})]});
  const {setOnline} = await renderApp({space: addSpace()});
  await waitFor(() => expect(listRequests('getLoans')).not.toEqual([]));
  await advanceTime(1_000);
  await setOnline(false);
  mockEndpoint('getLoans', () => refuse(503, {code: 'service_unavailable'}));

  await openRoute({name: 'Tabs', params: {screen: 'Loans'}});

  expect(await screen.findByText('Ben')).toBeOnTheScreen();
});
