import {buildAlerts} from '../../notificationBuilders';
import {handle} from '../endpoint';

export const notificationHandlers = [
  handle('getAlerts', () => buildAlerts()),

  handle('listNotifications', () => ({items: [], nextCursor: null})),

  handle('markNotificationRead', () => undefined),

  handle('markAllNotificationsRead', () => undefined),
];
