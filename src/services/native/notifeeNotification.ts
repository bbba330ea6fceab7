import notifee, {
  AndroidImportance,
  AndroidVisibility,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {palettes} from '../../constants/colors';
import {i18n} from '../../i18n/i18n';
import type {
  NotificationTarget,
  SystemNotification,
} from '../NotificationPresenter';

/** Android drops a notification whose channel does not exist. A repeated call renames the channel. */
export async function createChannel(
  id: SystemNotification['channel'],
): Promise<void> {
  await notifee.createChannel({
    id,
    name: i18n.t(`inbox:channels.${id}`),
    importance:
      id === 'reminders' ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
    visibility: AndroidVisibility.PRIVATE,
    sound: 'default',
  });
}

/** Notifee renders Android's title and body as HTML, and both can hold users' text. */
function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}

export function toNotifeeNotification(
  {id, channel, title, body, target}: SystemNotification,
  isUpdate: boolean,
): Notification {
  const escapeText = Platform.OS === 'android' ? escapeHtml : String;
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: {target: JSON.stringify(target)},
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      color: palettes.light.background.brand,
      visibility: AndroidVisibility.PRIVATE,
      onlyAlertOnce: isUpdate,
      showTimestamp: true,
      // Without it a press does not open the app.
      pressAction: {id: 'default'},
    },
    ios: isUpdate
      ? {
          interruptionLevel: 'passive',
          foregroundPresentationOptions: {
            alert: false,
            banner: false,
            sound: false,
          },
        }
      : {sound: 'default'},
  };
}

export function findTarget(
  notification: Notification | undefined,
): NotificationTarget | undefined {
  const target = notification?.data?.target;
  return typeof target === 'string' ? JSON.parse(target) : undefined;
}
