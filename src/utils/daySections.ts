import type {PagedSection} from '../components/organisms/PagedList';
import {formatDateWithDay, getToday} from './dates';

/** One section for each day in `timeZone`, in the order of `items`. */
export function buildDaySections<Item>(
  items: Item[],
  getInstant: (item: Item) => string,
  timeZone: string,
): PagedSection<Item>[] {
  const today = getToday(timeZone);
  const itemsByDate = new Map<string, Item[]>();
  for (const item of items) {
    const date = getToday(timeZone, new Date(getInstant(item)));
    itemsByDate.set(date, [...(itemsByDate.get(date) ?? []), item]);
  }
  return [...itemsByDate].map(([date, data]) => ({
    key: date,
    title: formatDateWithDay(date, today),
    data,
  }));
}
