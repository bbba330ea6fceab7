import {buildAccount} from '../../test/builders';
import {findShortfall} from './funds';
import type {PostingLine} from './postingLines';

const accounts = [
  buildAccount({id: 'cash', balanceCentavos: 10_000}),
  buildAccount({id: 'card', kind: 'credit', balanceCentavos: 0}),
  buildAccount({id: 'overdrawn', balanceCentavos: -60_000}),
];

function buildOutLine(accountId: string, amountCentavos: number): PostingLine {
  return {accountId, direction: 'out', amountCentavos};
}

test('two lines on one account are checked on their sum', () => {
  expect(
    findShortfall(
      [buildOutLine('cash', 6_000), buildOutLine('cash', 6_000)],
      accounts,
    ),
  ).toEqual({
    accountId: 'cash',
    accountName: 'Cash',
    balanceCentavos: 10_000,
    requiredCentavos: 12_000,
  });
});

test.each<[string, PostingLine]>([
  ['spending the whole balance', buildOutLine('cash', 10_000)],
  ['charging a card', buildOutLine('card', 10_000)],
  [
    'paying into an overdrawn account',
    {accountId: 'overdrawn', direction: 'in', amountCentavos: 100},
  ],
])('%s is no shortfall', (_description, line) => {
  expect(findShortfall([line], accounts)).toBeUndefined();
});
