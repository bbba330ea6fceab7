import type {EntrySummary, ListEntriesApiResponse} from '../../api/generated';
import {i18n} from '../../i18n/i18n';
import {formatDate, type CalendarDate} from '../../utils/dates';
import {findPeriod, toggleType, type EntryFilters} from './filters';

export interface EntryDay {
  date: CalendarDate;
  entries: EntrySummary[];
  /** Sales and other income of the whole day, even if it continues on an unloaded page. */
  earnedCentavos: number;
  spentCentavos: number;
}

export function groupEntriesByDay(pages: ListEntriesApiResponse[]): EntryDay[] {
  const totalsByDate = new Map(
    pages
      .flatMap(page => page.dailyTotals)
      .map(totals => [totals.date, totals]),
  );
  const days = new Map<CalendarDate, EntryDay>();
  for (const entry of pages.flatMap(page => page.entries)) {
    const totals = totalsByDate.get(entry.date);
    const day = days.get(entry.date) ?? {
      date: entry.date,
      entries: [],
      earnedCentavos: totals ? totals.salesCentavos + totals.incomeCentavos : 0,
      spentCentavos: totals?.expensesCentavos ?? 0,
    };
    day.entries.push(entry);
    days.set(entry.date, day);
  }
  return [...days.values()];
}

export interface NamedRecord {
  id: string;
  name: string;
  subtitle?: string;
}

/** The records that each id filter chooses from. */
export type FilterChoices = Record<
  'accountId' | 'categoryId' | 'authorId',
  NamedRecord[]
>;

export interface ActiveFilter {
  key: string;
  label: string;
  /** The filters once this one is removed. */
  remainingFilters: EntryFilters;
}

function formatDateRange(filters: EntryFilters, today: CalendarDate): string {
  const period = findPeriod(filters, today);
  if (period) {
    return i18n.t(`history:periods.${period}`);
  }
  const from = filters.from && formatDate(filters.from, today);
  const to = filters.to && formatDate(filters.to, today);
  if (from && to) {
    return from === to ? from : `${from} – ${to}`;
  }
  return from
    ? i18n.t('history:filters.fromDate', {date: from})
    : i18n.t('history:filters.untilDate', {date: to});
}

export function listActiveFilters(
  filters: EntryFilters,
  choices: FilterChoices,
  today: CalendarDate,
): ActiveFilter[] {
  const activeFilters: ActiveFilter[] = [];
  if (filters.from || filters.to) {
    activeFilters.push({
      key: 'dates',
      label: formatDateRange(filters, today),
      remainingFilters: {...filters, from: undefined, to: undefined},
    });
  }
  for (const key of ['accountId', 'categoryId', 'authorId'] as const) {
    if (filters[key]) {
      activeFilters.push({
        key,
        label:
          choices[key].find(({id}) => id === filters[key])?.name ??
          i18n.t(`history:filters.${key}`),
        remainingFilters: {...filters, [key]: undefined},
      });
    }
  }
  if (filters.isUncategorized) {
    activeFilters.push({
      key: 'isUncategorized',
      label: i18n.t('history:filters.isUncategorized'),
      remainingFilters: {...filters, isUncategorized: undefined},
    });
  }
  for (const type of filters.types ?? []) {
    activeFilters.push({
      key: type,
      label: i18n.t(`history:types.${type}`),
      remainingFilters: toggleType(filters, type),
    });
  }
  return activeFilters;
}
