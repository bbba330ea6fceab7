import {createEntry} from '../builders';
import {getDate} from '../dates';
import type {DemoContext} from './DemoContext';

/** Marks the alerts of the earlier demo data as read, then causes a few new ones. */
export async function loadNotifications({
  users,
  eatery,
}: DemoContext): Promise<void> {
  for (const {api} of Object.values(users)) {
    const {items} = await api.listNotifications({});
    await api.markAllNotificationsRead({
      readMarker: {throughSequence: items[0]?.sequence ?? 0},
    });
  }
  await createEntry(users.marco, eatery, {
    type: 'bill',
    amountCentavos: 95_000,
    note: 'LPG refill',
    dueDate: getDate(1),
  });
  await createEntry(users.ana, eatery, {
    type: 'sale',
    amountCentavos: 64_000,
    note: 'Take-out orders',
    accountId: eatery.accountIds.cash,
  });
}
