import {renderAsync, screen} from '@testing-library/react-native';

import {
  buildAccount,
  buildEntry,
  buildLine,
  buildPerson,
  TODAY,
} from '../../../test/builders';
import type {ListedEntry} from '../../store/queue/pendingEntries';
import {EntryRow} from './EntryRow';

const cash = buildAccount();
const gcash = buildAccount({name: 'GCash', kind: 'ewallet'});
const cashOut = buildLine(cash, 'out', 20_000);
const expense = {type: 'expense', direction: 'out', lines: [cashOut]} as const;

test.each<[string, Partial<ListedEntry>]>([
  ['Expense, −₱200.00, Cash', expense],
  ['Expense, −₱200.00, Pending, Cash', {...expense, isPending: true}],
  ['Expense, −₱200.00, Reversed, Cash', {...expense, status: 'reversed'}],
  [
    'Expense, +₱200.00, Reversal, Cash',
    {...expense, direction: 'in', reversedEntryId: 'original'},
  ],
  [
    'Expense, −₱200.00, Split',
    {...expense, lines: [cashOut, buildLine(gcash, 'out', 1)]},
  ],
  [
    'Expense, −₱200.00, Covered by Ana',
    {
      ...expense,
      lines: [{...cashOut, account: null, coveredBy: buildPerson()}],
    },
  ],
  [
    'Transfer, ₱200.00, Cash → GCash',
    {
      type: 'transfer',
      direction: null,
      lines: [buildLine(gcash, 'in', 20_000), cashOut],
    },
  ],
  [
    'Bill, ₱200.00, Partly paid, Meralco · Bill',
    {
      type: 'bill',
      direction: null,
      status: 'partially_paid',
      counterparty: 'Meralco',
    },
  ],
  [
    'Correction, +₱200.00, Already in the balance',
    {type: 'adjustment', isBalanceCountOffset: true},
  ],
])('a row reads "%s"', async (expected, overrides) => {
  const entry = buildEntry({note: 'Note', ...overrides});

  await renderAsync(
    <EntryRow
      entry={entry}
      today={TODAY}
      showsDate={false}
      onPress={jest.fn()}
    />,
  );

  expect(screen.getByRole('button')).toHaveAccessibleName(`Note, ${expected}`);
});
