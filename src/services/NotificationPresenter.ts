import type {AppRoute} from '../navigation/appRoute';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** What pressing a notification or an inbox row opens. */
export interface NotificationTarget {
  route: AppRoute;
  /** The space to switch to first. */
  spaceId: string | null;
  /** The inbox item to mark as read. */
  notificationId: string | null;
}

/** The text can appear on the lock screen, so it holds no amount. */
export interface SystemNotification {
  /** A notification replaces the one with the same id. */
  id: string;
  channel: 'reminders' | 'team';
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface NotificationPresenter {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's prompt. */
  requestPermission(): Promise<void>;
  /** With `isUpdate`, it changes the text without a new sound or banner. */
  show(notification: SystemNotification, isUpdate: boolean): Promise<void>;
  /** Removes every displayed notification whose id is not in `keptIds`. */
  dismissOthers(keptIds: string[]): Promise<void>;
  /**
   * Calls `handler` for each press, including the one that started the app.
   * Returns the function that unsubscribes.
   */
  onPress(handler: (target: NotificationTarget) => void): () => void;
}
