import {i18n} from '../i18n/i18n';
import type {ListedBill} from '../store/queue/pendingBills';
import type {CalendarDate} from './dates';

const SECTION_KEYS = ['overdue', 'upcoming', 'undated'] as const;

export interface BillSection {
  key: (typeof SECTION_KEYS)[number];
  title: string;
  data: ListedBill[];
}

function getSectionKey(
  {entry}: ListedBill,
  today: CalendarDate,
): BillSection['key'] {
  if (!entry.dueDate) {
    return 'undated';
  }
  return entry.dueDate < today ? 'overdue' : 'upcoming';
}

/** Groups unpaid `bills` by due date, without the empty sections. */
export function groupByDueDate(
  bills: ListedBill[],
  today: CalendarDate,
): BillSection[] {
  return SECTION_KEYS.map(key => ({
    key,
    title: i18n.t(`bills:sections.${key}`),
    data: bills
      .filter(bill => getSectionKey(bill, today) === key)
      .sort((a, b) =>
        (a.entry.dueDate ?? '').localeCompare(b.entry.dueDate ?? ''),
      ),
  })).filter(({data}) => data.length > 0);
}
