import {screen} from '@testing-library/react-native';

import {
  buildAccount,
  buildEntry,
  buildLine,
  buildPerson,
  NOW,
} from '../../../test/builders';
import {
  fillField,
  listSavedRequests,
  openEditor,
  pressControl,
  saveExpense,
} from '../../../test/entryEditor';
import {renderApp} from '../../../test/renderApp';
import {addSpace} from '../../../test/server/database';
import {refuse} from '../../../test/server/endpoint';
import {listRequests, mockEndpoint} from '../../../test/server/server';
import type {EntryDetail, Role} from '../../api/generated';

const cash = buildAccount({id: 'cash'});
const bank = buildAccount({id: 'bank', name: 'Bank', kind: 'bank'});
const transfer = buildEntry({
  type: 'transfer',
  direction: null,
  note: 'Deposit',
  date: '2027-03-10',
  lines: [buildLine(cash, 'out', 20_000), buildLine(bank, 'in', 20_000)],
});
const reversalResponse = {id: 'reversal', isUndone: false, entries: []};

function buildDetail(role: Role = 'manage'): EntryDetail {
  const isManager = role === 'manage';
  return {
    entry: transfer,
    linkedEntries: [],
    edited: {by: buildPerson({name: 'Marco'}), at: NOW.toISOString()},
    cancelled: null,
    reversed: null,
    permissions: {
      canEdit: isManager,
      canEditDueDate: false,
      canReverse: isManager,
    },
  };
}

async function openDetail(role: Role = 'manage'): Promise<void> {
  mockEndpoint('getEntry', () => buildDetail(role));
  const space = addSpace({role, accounts: [{...cash}, {...bank}]});
  await renderApp({
    space,
    route: {name: 'EntryDetail', params: {entryId: transfer.id}},
  });
  await screen.findByText('Last edited by Marco');
}

test('a Viewer sees the author and no action', async () => {
  await openDetail('view');

  expect(screen.getByText('Added by Ana')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', {name: /Edit|Repeat|Reverse/}),
  ).toBeNull();
});

test('Repeat saves the same lines with today’s date', async () => {
  await openDetail('add');

  await pressControl('Repeat');
  await pressControl('Save transfer');

  expect(await listSavedRequests()).toMatchObject([
    {
      note: 'Deposit',
      date: '2027-03-15',
      lines: [
        {accountId: 'cash', direction: 'out', amountCentavos: 20_000},
        {accountId: 'bank', direction: 'in', amountCentavos: 20_000},
      ],
    },
  ]);
});

test('Reverse and re-enter keeps the original date', async () => {
  mockEndpoint('reverseEntry', () => reversalResponse);
  await openDetail();

  await pressControl('Reverse and re-enter');
  await pressControl('Reverse and open copy');
  await pressControl('Save transfer');

  expect(await listSavedRequests()).toMatchObject([{date: '2027-03-10'}]);
});

test('a reversal asks about a later balance count and sends the answer', async () => {
  mockEndpoint('reverseEntry', ({reverseEntryRequest}) =>
    reverseEntryRequest.balanceCountAnswers?.length
      ? reversalResponse
      : refuse(422, {
          code: 'balance_count_answer_required',
          accounts: [
            {accountId: 'cash', accountName: 'Cash', countDate: '2027-03-12'},
          ],
        }),
  );
  await openDetail();
  await pressControl('Reverse');
  await pressControl('Reverse entry');

  await pressControl(/^Yes, the count fixed it/);

  await screen.findByText('Entry reversed');
  expect(
    listRequests('reverseEntry')[1].reverseEntryRequest.balanceCountAnswers,
  ).toEqual([{accountId: 'cash', included: true}]);
});

test('a refused reversal gives its reason and opens no copy', async () => {
  mockEndpoint('reverseEntry', () => refuse(422, {code: 'already_reversed'}));
  await openDetail();

  await pressControl('Reverse and re-enter');
  await pressControl('Reverse and open copy');

  expect(
    await screen.findByText('This entry was already reversed.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('New transfer')).toBeNull();
});

test('an edit that conflicts wins and names whose change it replaced', async () => {
  mockEndpoint('updateEntry', ({entryChanges}) =>
    entryChanges.version === 2
      ? buildDetail()
      : refuse(409, {
          code: 'version_conflict',
          currentVersion: 2,
          editedByName: 'Marco',
        }),
  );
  await openDetail();

  await pressControl('Edit details');
  await fillField('Note', 'Bank deposit');
  await pressControl('Save changes');

  expect(
    await screen.findByText('Saved. This replaced a change by Marco.'),
  ).toBeOnTheScreen();
});

test('a pending entry opens with no request', async () => {
  const {setOnline} = await openEditor(addSpace({accounts: [{...cash}]}));
  await setOnline(false);
  await saveExpense('200');

  await pressControl(/^LPG/);

  expect(await screen.findByTestId('entry-amount')).toHaveTextContent(
    '−₱200.00',
  );
  expect(listRequests('getEntry')).toEqual([]);
});

test('an entry that no longer exists says so', async () => {
  mockEndpoint('getEntry', () => refuse(404, {code: 'not_found'}));

  await renderApp({
    route: {
      name: 'EntryDetail',
      params: {entryId: transfer.id, summary: transfer},
    },
  });

  expect(await screen.findByText('This entry isn’t here')).toBeOnTheScreen();
});
