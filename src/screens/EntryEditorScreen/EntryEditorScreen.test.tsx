import {
  fireEventAsync,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import {
  buildAccount,
  buildCategory,
  buildEntry,
  buildLine,
  buildPerson,
} from '../../../test/builders';
import {
  fillField,
  listSavedRequests,
  openEditor,
  pressControl,
  saveExpense,
} from '../../../test/entryEditor';
import {renderApp} from '../../../test/renderApp';
import {addSpace, type SpaceRecords} from '../../../test/server/database';
import {listRequests, mockEndpoint} from '../../../test/server/server';
import type {Person} from '../../api/generated';

const cash = buildAccount({id: 'cash', balanceCentavos: 3_000_000_000});
const bank = buildAccount({id: 'bank', name: 'Bank', kind: 'bank'});

function buildMember(id: string, name: string): Person {
  return {
    ...buildPerson({id, name}),
    kind: 'member',
    role: 'add',
    email: null,
    hasAccount: true,
    isMe: false,
    joinedAt: null,
    removedAt: null,
    version: 1,
  };
}

function addEatery(overrides: Partial<SpaceRecords> = {}): SpaceRecords {
  return addSpace({accounts: [{...cash}, {...bank}], ...overrides});
}

test('a walk-in sale takes two taps and typing', async () => {
  const {user} = await renderApp({space: addEatery()});

  await pressControl('Sale');
  await fillField('Amount', '85');
  await user.type(screen.getByLabelText('Note'), 'Adobo');
  await pressControl('Save sale');

  expect(await listSavedRequests()).toMatchObject([
    {
      type: 'sale',
      note: 'Adobo',
      counterparty: null,
      date: '2027-03-15',
      lines: [{accountId: 'cash', direction: 'in', amountCentavos: 8_500}],
    },
  ]);
});

test.each([
  ['19.99', 1_999],
  ['1500', 150_000],
  ['86,40', 8_640],
  ['1,500', 150_000],
  ['₱1,659.84', 165_984],
  ['PHP 1 500.5', 150_050],
  ['.5', 50],
  ['25000000', 2_500_000_000],
])('typing %s key by key saves %i centavos', async (text, amountCentavos) => {
  const {user} = await openEditor(addEatery(), {prefill: {note: 'LPG'}});

  await user.type(screen.getByLabelText('Amount'), text);
  await pressControl('Save expense');

  expect(await listSavedRequests()).toMatchObject([{amountCentavos}]);
});

test('invalid input gets a message at each field and sends nothing', async () => {
  await openEditor(addEatery());

  await saveExpense('1.005', '   ');

  expect(
    await screen.findByText('Use at most 2 decimal places.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Add a short note.')).toBeOnTheScreen();
  expect(listRequests('createEntry')).toEqual([]);
});

test('the form is empty after a save', async () => {
  await openEditor(addEatery());
  await saveExpense('200');
  await listSavedRequests();

  await pressControl('New entry');

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});

test('closing with unsaved input asks first and can keep it', async () => {
  await openEditor(addEatery());
  await fillField('Amount', '200');

  await pressControl('Close');
  expect(await screen.findByText('Discard this entry?')).toBeOnTheScreen();
  await pressControl('Keep editing');

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('200');
});

test('closing after only a change of type asks nothing', async () => {
  await openEditor(addEatery());
  await pressControl('Transfer', 'radio');

  await pressControl('Close');

  await waitFor(() => expect(screen.queryByText('New transfer')).toBeNull());
});

test('the account last used for the type is preselected', async () => {
  const author = buildPerson();
  const entries = [
    buildEntry({type: 'expense', author, lines: [buildLine(bank, 'out', 100)]}),
    buildEntry({type: 'sale', author, lines: [buildLine(cash, 'in', 100)]}),
  ];
  await openEditor(addEatery({personId: author.id, entries}), {type: 'sale'});

  await pressControl('Expense', 'radio');

  expect(screen.getByRole('radio', {name: 'Bank'})).toBeChecked();
});

test('the user’s last account is preselected when Home lists only other members’ entries', async () => {
  mockEndpoint('listSuggestions', () => ({
    notes: [],
    names: [],
    accounts: [{type: 'sale', accountId: bank.id}],
  }));
  const entries = [
    buildEntry({
      type: 'sale',
      author: buildPerson({id: 'ana'}),
      lines: [buildLine(cash, 'in', 100)],
    }),
  ];

  await openEditor(addEatery({entries}), {type: 'sale'});

  expect(
    await screen.findByRole('radio', {name: 'Bank', checked: true}),
  ).toBeOnTheScreen();
});

test('a chosen account survives a change of type', async () => {
  await openEditor(addEatery());
  await pressControl('Bank', 'radio');

  await pressControl('Sale', 'radio');

  expect(screen.getByRole('radio', {name: 'Bank'})).toBeChecked();
});

test('a suggested note matches without accents and brings its category', async () => {
  const stock = buildCategory();
  mockEndpoint('listSuggestions', () => ({
    notes: [{type: 'expense', note: 'Piña', categoryId: stock.id}],
    names: [],
    accounts: [],
  }));
  await openEditor(addEatery({categories: [stock]}));

  await fillField('Note', 'pin');
  await pressControl('Piña');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Piña');
  expect(screen.getByRole('radio', {name: 'Stock'})).toBeChecked();
});

test('a date too far ahead becomes the due date of a bill', async () => {
  await openEditor(addEatery(), {prefill: {date: '2027-03-20'}});
  await saveExpense('500');
  expect(
    await screen.findByText('This date is too far ahead.'),
  ).toBeOnTheScreen();

  await pressControl(/Make it a bill/);
  await pressControl('Save bill');

  expect(await listSavedRequests()).toMatchObject([
    {type: 'bill', date: '2027-03-15', dueDate: '2027-03-20', lines: []},
  ]);
});

test('a Viewer gets no form', async () => {
  await renderApp({
    space: addEatery({role: 'view'}),
    route: {name: 'EntryEditor'},
  });

  expect(
    await screen.findByText('You can only view this group'),
  ).toBeOnTheScreen();
});

describe('a transfer', () => {
  const params = {
    type: 'transfer',
    prefill: {amount: '500', note: 'Deposit'},
  } as const;

  async function saveTransferTo(name: string): Promise<void> {
    const destinations = within(screen.getByLabelText('To'));
    await fireEventAsync.press(destinations.getByRole('radio', {name}));
    await pressControl('Save transfer');
  }

  test('between accounts has a line on each side', async () => {
    await openEditor(addEatery(), params);

    await saveTransferTo('Bank');

    expect(await listSavedRequests()).toMatchObject([
      {
        lines: [
          {accountId: 'cash', direction: 'out'},
          {accountId: 'bank', direction: 'in'},
        ],
      },
    ]);
  });

  test('to its own account is refused', async () => {
    await openEditor(addEatery(), params);

    await saveTransferTo('Cash');

    expect(
      await screen.findByText(/Choose a different account/),
    ).toBeOnTheScreen();
  });

  test('loses its same-account error when the source changes', async () => {
    await openEditor(addEatery(), params);
    await saveTransferTo('Cash');
    await screen.findByText(/Choose a different account/);

    const sources = within(screen.getByLabelText('From'));
    await fireEventAsync.press(sources.getByRole('radio', {name: 'Bank'}));

    await waitFor(() =>
      expect(screen.queryByText(/Choose a different account/)).toBeNull(),
    );
  });

  test('from outside has only a line in', async () => {
    await openEditor(addEatery(), params);

    await pressControl('From outside', 'tab');
    await pressControl('Save transfer');

    expect(await listSavedRequests()).toMatchObject([
      {lines: [{accountId: 'cash', direction: 'in'}]},
    ]);
  });
});

describe('a covered line', () => {
  async function addCoveredLine(
    role: 'add' | 'manage',
    type: 'sale' | 'expense',
    name: string,
  ): Promise<void> {
    mockEndpoint('listPeople', () => [
      buildMember('tess', 'Tess'),
      buildMember('ana', 'Ana'),
    ]);
    await openEditor(addEatery({role, personId: 'tess'}), {
      type,
      prefill: {amount: '500', note: 'LPG'},
    });
    await pressControl('Split');
    await fillField('Amount for Cash', '300');
    await pressControl(/by a member/);
    await pressControl(new RegExp(name), 'radio');
    await screen.findByLabelText(`Amount for ${name}`);
  }

  test('takes the remainder and can be waived', async () => {
    await addCoveredLine('manage', 'expense', 'Ana');

    await pressControl('No need to pay back', 'checkbox');
    await pressControl('Save expense');

    expect(await listSavedRequests()).toMatchObject([
      {
        lines: [
          {accountId: 'cash', amountCentavos: 30_000},
          {coveredByPersonId: 'ana', isWaived: true, amountCentavos: 20_000},
        ],
      },
    ]);
  });

  test.each([
    ['expense', 'Tess', 1],
    ['expense', 'Ana', 0],
    ['sale', 'Tess', 0],
  ] as const)(
    'of a member’s %s that names %s has %i waiver options',
    async (type, name, optionCount) => {
      await addCoveredLine('add', type, name);

      expect(screen.queryAllByRole('checkbox')).toHaveLength(optionCount);
    },
  );
});
