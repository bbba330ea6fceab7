import {
  buildAccount,
  buildCategory,
  buildEntry,
  buildLine,
} from '../../../test/builders';
import {getPeriodRange, matchesFilters, type EntryFilters} from './filters';

const cash = buildAccount();
const entry = buildEntry({
  note: '50%_off ulam',
  counterparty: 'Peña',
  amountCentavos: 150_000,
  category: buildCategory(),
  lines: [buildLine(cash, 'in', 150_000)],
});

test.each([
  ['pena', true],
  ['PEÑA', true],
  ['50%_off', true],
  ['1,500', true],
  ['15', false],
  ['rice', false],
])('searching a pending entry for "%s" matches: %s', (search, expected) => {
  expect(matchesFilters(entry, {}, search)).toBe(expected);
});

test.each<[EntryFilters, boolean]>([
  [{types: ['sale', 'income'], from: '2027-03-15', to: '2027-03-15'}, true],
  [{accountId: cash.id}, true],
  [{types: ['expense']}, false],
  [{accountId: 'other'}, false],
  [{categoryId: 'other'}, false],
  [{isUncategorized: true}, false],
  [{authorId: 'other'}, false],
  [{from: '2027-03-16'}, false],
  [{to: '2027-03-14'}, false],
])('filtering a pending entry by %j matches: %s', (filters, expected) => {
  expect(matchesFilters(entry, filters, '')).toBe(expected);
});

test('last month in January is the previous December', () => {
  expect(getPeriodRange('lastMonth', '2027-01-31')).toEqual({
    from: '2026-12-01',
    to: '2026-12-31',
  });
});
