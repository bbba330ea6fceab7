import {
  buildAccount,
  buildEntry,
  buildPerson,
  TODAY,
} from '../../../test/builders';
import {buildEntryOperation, toQueued} from '../../../test/operationBuilders';
import type {Home} from '../../api/generated';
import type {Operation} from '../../store/queue/types';
import {buildHomeSummary, type HomeSummary} from './mappers';

const cash = buildAccount({balanceCentavos: 100_000});
const home: Home = {
  today: TODAY,
  month: '2027-03',
  cashOnHandCentavos: 100_000,
  bankAndEwalletCentavos: 0,
  salesCentavos: 50_000,
  incomeCentavos: 0,
  spendingCentavos: 10_000,
  accounts: [cash],
  quickActions: [],
  due: {bills: null, receivables: null, loans: null, payDays: null},
  latestEntries: Array.from({length: 20}, () => buildEntry()),
  includedPendingIds: [],
};

function summarize(operation: Operation, today = TODAY): HomeSummary {
  return buildHomeSummary(home, [toQueued(operation)], buildPerson(), today);
}

test.each([
  ['sale', [120_000, 70_000, 0, 10_000]],
  ['income', [120_000, 50_000, 20_000, 10_000]],
  ['expense', [80_000, 50_000, 0, 30_000]],
] as const)(
  'a pending ₱200 %s moves cash and its own card',
  (type, expected) => {
    const summary = summarize(buildEntryOperation('space', cash, {type}));

    expect([
      summary.cashCentavos,
      summary.salesCentavos,
      summary.incomeCentavos,
      summary.spendingCentavos,
    ]).toEqual(expected);
  },
);

test('a pending sale of last month moves cash only', () => {
  const summary = summarize(
    buildEntryOperation('space', cash, {date: '2027-02-28'}),
  );

  expect(summary).toMatchObject({cashCentavos: 120_000, salesCentavos: 50_000});
});

test('a pending expense that a balance count includes moves spending only', () => {
  const operation = buildEntryOperation('space', cash, {type: 'expense'});
  operation.preview.accountDeltas = [];

  expect(summarize(operation)).toMatchObject({
    cashCentavos: 100_000,
    spendingCentavos: 30_000,
  });
});

test('a month that begins offline starts from zero', () => {
  const operation = buildEntryOperation('space', cash, {date: '2027-04-01'});

  expect(summarize(operation, '2027-04-01')).toMatchObject({
    month: '2027-04',
    salesCentavos: 20_000,
    spendingCentavos: 0,
  });
});

test('a pending entry leads the latest 20', () => {
  const {latestEntries} = summarize(buildEntryOperation('space', cash));

  expect(latestEntries).toHaveLength(20);
  expect(latestEntries[0]).toMatchObject({note: 'Walk-in', isPending: true});
});
