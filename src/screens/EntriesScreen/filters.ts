import type {
  EntrySummary,
  EntryType,
  ListEntriesApiArg,
} from '../../api/generated';
import {
  addDays,
  addMonths,
  getMonth,
  getMonthRange,
  type CalendarDate,
} from '../../utils/dates';
import {parseAmountOrZero} from '../../utils/parseAmount';
import {normalizeSearchText} from '../../utils/searchText';

export interface EntryFilters {
  types?: EntryType[];
  accountId?: string;
  categoryId?: string;
  isUncategorized?: boolean;
  authorId?: string;
  from?: CalendarDate;
  to?: CalendarDate;
}

export const ENTRY_TYPES: EntryType[] = [
  'sale',
  'expense',
  'income',
  'transfer',
  'bill',
  'receivable',
  'loan',
  'repayment',
  'payroll',
  'profit_share',
  'adjustment',
];

export const PERIODS = [
  'today',
  'last7Days',
  'thisMonth',
  'lastMonth',
] as const;
export type Period = (typeof PERIODS)[number];

export function getPeriodRange(
  period: Period,
  today: CalendarDate,
): {from: CalendarDate; to: CalendarDate} {
  switch (period) {
    case 'today':
      return {from: today, to: today};
    case 'last7Days':
      return {from: addDays(today, -6), to: today};
    case 'thisMonth':
      return getMonthRange(getMonth(today));
    case 'lastMonth':
      return getMonthRange(addMonths(getMonth(today), -1));
  }
}

export function findPeriod(
  {from, to}: EntryFilters,
  today: CalendarDate,
): Period | undefined {
  return PERIODS.find(period => {
    const range = getPeriodRange(period, today);
    return range.from === from && range.to === to;
  });
}

export function toggleType(
  filters: EntryFilters,
  type: EntryType,
): EntryFilters {
  const {types = []} = filters;
  return {
    ...filters,
    types: types.includes(type)
      ? types.filter(other => other !== type)
      : [...types, type],
  };
}

export function toQueryParams(
  {types, ...filters}: EntryFilters,
  search: string,
): Omit<ListEntriesApiArg, 'spaceId'> {
  return {
    ...filters,
    types: types?.join(',') || undefined,
    search: search || undefined,
  };
}

function matchesSearch(entry: EntrySummary, search: string): boolean {
  const term = normalizeSearchText(search);
  return (
    entry.amountCentavos === parseAmountOrZero(search) ||
    [entry.note, entry.counterparty ?? ''].some(text =>
      normalizeSearchText(text).includes(term),
    )
  );
}

/** The server's filter, for the pending entries that it does not have yet. */
export function matchesFilters(
  entry: EntrySummary,
  {
    types,
    accountId,
    categoryId,
    isUncategorized,
    authorId,
    from,
    to,
  }: EntryFilters,
  search: string,
): boolean {
  return (
    (!types?.length || types.includes(entry.type)) &&
    (!accountId || entry.lines.some(line => line.account?.id === accountId)) &&
    (!categoryId || entry.category?.id === categoryId) &&
    (!isUncategorized || entry.category === null) &&
    (!authorId || entry.author.id === authorId) &&
    (!from || entry.date >= from) &&
    (!to || entry.date <= to) &&
    matchesSearch(entry, search)
  );
}
