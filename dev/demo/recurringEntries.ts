import {createHash} from 'node:crypto';
import dayjs, {type Dayjs} from 'dayjs';
import {createEntry} from '../builders';
import {DATE_FORMAT, getDate} from '../dates';
import type {DemoUserName} from '../testLogins';
import type {DemoAccountName, DemoContext, DemoSpace} from './DemoContext';

type Recurrence = (day: Dayjs) => boolean;

export interface RecurringEntry {
  type: 'sale' | 'income' | 'expense' | 'transfer';
  note: string;
  /** A fixed amount, or the range that it varies in. */
  pesos: number | [min: number, max: number];
  isDue: Recurrence;
  account?: DemoAccountName;
  toAccount?: DemoAccountName;
  category?: string;
  counterparty?: string;
  /** Tess by default. */
  author?: DemoUserName;
}

export function isEveryDay(): boolean {
  return true;
}

/** Sunday is 0. */
export function onWeekdays(...weekdays: number[]): Recurrence {
  return day => weekdays.includes(day.day());
}

export function onMonthDays(...monthDays: number[]): Recurrence {
  return day => monthDays.includes(day.date());
}

/** Hashing instead of a random number makes a date's figures the same on every load. */
function getAmountCentavos(
  {pesos, note, type}: RecurringEntry,
  date: string,
): number {
  if (typeof pesos === 'number') {
    return pesos * 100;
  }
  const [minPesos, maxPesos] = pesos;
  const stepCentavos = type === 'expense' ? 25 : 500;
  const stepCount = ((maxPesos - minPesos) * 100) / stepCentavos;
  const hash = createHash('sha256')
    .update(`${date} ${note}`)
    .digest()
    .readUInt32BE();
  return minPesos * 100 + (hash % stepCount) * stepCentavos;
}

/** Posts each entry on every due day from the space's start through today. */
export async function postRecurringEntries(
  demo: DemoContext,
  space: DemoSpace,
  entries: RecurringEntry[],
): Promise<void> {
  const today = dayjs(getDate());
  for (
    let day = dayjs(space.startDate);
    !day.isAfter(today);
    day = day.add(1, 'day')
  ) {
    const date = day.format(DATE_FORMAT);
    for (const entry of entries.filter(({isDue}) => isDue(day))) {
      await createEntry(demo.users[entry.author ?? 'tess'], space, {
        type: entry.type,
        note: entry.note,
        counterparty: entry.counterparty,
        amountCentavos: getAmountCentavos(entry, date),
        date,
        accountId: entry.account && space.accountIds[entry.account],
        toAccountId: entry.toAccount && space.accountIds[entry.toAccount],
        categoryId: entry.category && space.categoryIds[entry.category],
      });
    }
  }
}
