import {createEntry} from '../builders';
import type {DemoContext} from './DemoContext';
import {EATERY_ENTRIES} from './eateryEntries';
import {FAMILY_ENTRIES} from './familyEntries';
import {PERSONAL_ENTRIES} from './personalEntries';
import {postRecurringEntries} from './recurringEntries';

export async function loadEntries(demo: DemoContext): Promise<void> {
  const {eatery, users} = demo;
  await Promise.all([
    postRecurringEntries(demo, demo.personal, PERSONAL_ENTRIES),
    postRecurringEntries(demo, eatery, EATERY_ENTRIES),
    postRecurringEntries(demo, demo.family, FAMILY_ENTRIES),
  ]);
  await createEntry(users.marco, eatery, {
    type: 'expense',
    note: 'Stove burner repair',
    amountCentavos: 85_000,
    categoryId: eatery.categoryIds.Repairs,
    lines: [
      {
        accountId: eatery.accountIds.cash,
        direction: 'out',
        amountCentavos: 50_000,
      },
      {
        accountId: eatery.accountIds.gcash,
        direction: 'out',
        amountCentavos: 35_000,
      },
    ],
  });
}
