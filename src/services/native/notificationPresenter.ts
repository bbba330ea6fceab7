import notifee, {
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {KeyValueStorage} from '../KeyValueStorage';
import type {
  NotificationPermission,
  NotificationPresenter,
  NotificationTarget,
} from '../NotificationPresenter';
import {
  createChannel,
  findTarget,
  toNotifeeNotification,
} from './notifeeNotification';

const HAS_ASKED_KEY = 'hasAskedForNotifications';

/**
 * Create it from the entry point: it registers Notifee's background handler,
 * and keeps a press until the app can open its subject.
 */
export function createNotificationPresenter(
  storage: KeyValueStorage,
): NotificationPresenter {
  let pressHandler: ((target: NotificationTarget) => void) | undefined;
  let unhandledTarget: NotificationTarget | undefined;
  let hasSubscribed = false;

  function handlePress(notification: Notification | undefined): void {
    const target = findTarget(notification);
    if (target && pressHandler) {
      pressHandler(target);
    } else {
      unhandledTarget = target;
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  async function getPermission(): Promise<NotificationPermission> {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      return 'granted';
    }
    // Android reports `DENIED` before its first prompt too.
    const hasAsked = (await storage.getItem(HAS_ASKED_KEY)) !== null;
    return hasAsked ? 'denied' : 'undetermined';
  }

  return {
    getPermission,
    async requestPermission() {
      await storage.setItem(HAS_ASKED_KEY, 'true');
      await notifee.requestPermission();
    },
    async show(notification, isUpdate) {
      await createChannel(notification.channel);
      await notifee.displayNotification(
        toNotifeeNotification(notification, isUpdate),
      );
    },
    async dismissOthers(keptIds) {
      for (const {notification} of await notifee.getDisplayedNotifications()) {
        if (notification.id && !keptIds.includes(notification.id)) {
          await notifee.cancelDisplayedNotification(notification.id);
        }
      }
    },
    onPress(handler) {
      pressHandler = handler;
      if (unhandledTarget) {
        handler(unhandledTarget);
      } else if (!hasSubscribed && Platform.OS === 'android') {
        // iOS reports the press that started the app as an event.
        notifee
          .getInitialNotification()
          .then(initial => handlePress(initial?.notification));
      }
      unhandledTarget = undefined;
      hasSubscribed = true;
      return () => {
        pressHandler = undefined;
      };
    },
  };
}
