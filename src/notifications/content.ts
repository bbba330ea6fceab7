import type {Alert, InboxItem, InboxSubject, Reminder} from '../api/generated';
import {i18n} from '../i18n/i18n';
import type {AppRoute} from '../navigation/appRoute';
import type {
  NotificationTarget,
  SystemNotification,
} from '../services/NotificationPresenter';
import type {ScheduledReminder} from '../services/ReminderScheduler';
import {formatDate} from '../utils/dates';

/** What the inbox and a system notification both say. It holds no amount. */
export interface Description {
  title: string;
  details: string[];
  route: AppRoute;
}

const HOME_ROUTE: AppRoute = {name: 'Tabs', params: {screen: 'Home'}};

function getReminderRoute({kind, entryId}: Reminder): AppRoute {
  if (kind === 'pay_day') {
    return {name: 'TeamPay'};
  }
  if (kind === 'club_contribution') {
    return {name: 'SavingsClub'};
  }
  return entryId ? {name: 'EntryDetail', params: {entryId}} : HOME_ROUTE;
}

function describeReminder(reminder: Reminder): Description {
  const {kind, dueDate, note, personName, groupName} = reminder;
  const date = formatDate(dueDate, dueDate);
  return {
    title: i18n.t(`inbox:reminders.${kind}`, {date}),
    details: [personName, note, groupName].filter(text => text !== null),
    route: getReminderRoute(reminder),
  };
}

function describeEntry(
  subject: Extract<InboxSubject, {kind: 'entry'}>,
  groupName: string,
): Description {
  const {author, clubPayment, entryId, entryType, isReversal, note} = subject;
  const clubKey = clubPayment?.isPayout ? 'club_payout' : 'club_contribution';
  const key = isReversal ? 'reversal' : clubPayment ? clubKey : entryType;
  return {
    title: i18n.t(`inbox:entries.${key}`, {name: author.name}),
    details: [clubPayment?.personName ?? note, groupName],
    route: {name: 'EntryDetail', params: {entryId}},
  };
}

export function describeItem(item: InboxItem): Description {
  const {subject} = item;
  const groupName = item.groupName ?? '';
  switch (subject.kind) {
    case 'entry':
      return describeEntry(subject, groupName);
    case 'invitation': {
      const {inviteId: id, inviterName} = subject;
      return {
        title: i18n.t('inbox:invitation', {name: inviterName}),
        details: [groupName],
        route: {
          name: 'JoinInvite',
          params: {invitation: {id, groupName, inviterName}},
        },
      };
    }
    case 'invite_accepted':
      return {
        title: i18n.t('inbox:inviteAccepted', {name: subject.person.name}),
        details: [groupName],
        route: {name: 'Members'},
      };
    case 'join_request':
      return {
        title: i18n.t('inbox:joinRequest', {name: subject.name}),
        details: [groupName],
        route: {name: 'Members'},
      };
    case 'join_approved':
      return {
        title: i18n.t('inbox:joinApproved'),
        details: [groupName],
        route: HOME_ROUTE,
      };
    case 'join_denied':
      return {
        title: i18n.t('inbox:joinDenied'),
        details: [groupName],
        route: {
          name: 'JoinRequest',
          params: {joinRequestId: subject.joinRequestId, groupName},
        },
      };
    case 'reminder':
      return describeReminder(subject.reminder);
  }
}

export function getItemTarget(item: InboxItem): NotificationTarget {
  return {
    route: describeItem(item).route,
    spaceId: item.spaceId,
    notificationId: item.isRead ? null : item.id,
  };
}

export function buildAlertNotification({
  id,
  itemCount,
  latestItem,
}: Alert): SystemNotification {
  const {subject, spaceId} = latestItem;
  const {title, details} = describeItem(latestItem);
  const notification: SystemNotification = {
    id,
    channel: subject.kind === 'reminder' ? 'reminders' : 'team',
    title,
    body: details.join(' · '),
    target: getItemTarget(latestItem),
  };
  if (subject.kind !== 'entry' || itemCount === 1) {
    return notification;
  }
  return {
    ...notification,
    title: i18n.t('inbox:entryBurst', {
      name: subject.author.name,
      entryCount: itemCount,
    }),
    target: {route: {name: 'Inbox'}, spaceId, notificationId: null},
  };
}

export function buildScheduledReminder(reminder: Reminder): ScheduledReminder {
  const {id, fireAt, spaceId} = reminder;
  const {title, details, route} = describeReminder(reminder);
  return {
    id,
    channel: 'reminders',
    title,
    body: details.join(' · '),
    target: {route, spaceId, notificationId: id},
    fireAt,
  };
}
