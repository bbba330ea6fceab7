import type {Alert, Alerts, InboxItem, Reminder} from '../src/api/generated';

export function buildReminder(fields: Partial<Reminder> = {}): Reminder {
  return {
    id: 'reminder-1',
    spaceId: 'space-1',
    groupName: 'Food Stall',
    kind: 'bill',
    dueDate: '2027-03-16',
    fireAt: '2027-03-16T01:00:00Z',
    entryId: 'bill-1',
    note: 'Electricity',
    personName: null,
    amountCentavos: 50_000,
    ...fields,
  };
}

/** By default, Ben’s unread sale of ₱250. */
export function buildInboxItem(fields: Partial<InboxItem> = {}): InboxItem {
  return {
    id: 'item-1',
    sequence: 1,
    createdAt: '2027-03-15T02:00:00Z',
    isRead: false,
    spaceId: 'space-1',
    groupName: 'Food Stall',
    subject: {
      kind: 'entry',
      entryId: 'sale-1',
      entryType: 'sale',
      author: {id: 'person-ben', name: 'Ben', photoUrl: null},
      note: 'Lunch',
      amountCentavos: 25_000,
      isReversal: false,
      clubPayment: null,
    },
    ...fields,
  };
}

export function buildAlert(latestItem: InboxItem, itemCount = 1): Alert {
  const {subject} = latestItem;
  const id = subject.kind === 'entry' ? subject.author.id : latestItem.id;
  return {id, itemCount, latestItem};
}

export function buildAlerts(fields: Partial<Alerts> = {}): Alerts {
  const {alerts = []} = fields;
  return {
    unreadCount: alerts.reduce((count, alert) => count + alert.itemCount, 0),
    alerts,
    upcomingReminders: [],
    mutedSpaceIds: [],
    ...fields,
  };
}
