import type {
  NotificationPermission,
  NotificationPresenter,
  NotificationTarget,
  SystemNotification,
} from '../../src/services/NotificationPresenter';

export class FakeNotificationPresenter implements NotificationPresenter {
  permission: NotificationPermission = 'granted';
  /** The user's answer to the system's prompt. */
  promptAnswer: NotificationPermission = 'granted';
  promptCount = 0;
  displayed: SystemNotification[] = [];
  /** The title of each notification that came with a sound or a banner. */
  readonly announcedTitles: string[] = [];
  /** The press that started the app. */
  initialTarget: NotificationTarget | undefined;
  pressHandler: ((target: NotificationTarget) => void) | undefined;

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<void> {
    this.promptCount += 1;
    this.permission = this.promptAnswer;
  }

  async show(
    notification: SystemNotification,
    isUpdate: boolean,
  ): Promise<void> {
    const others = this.displayed.filter(({id}) => id !== notification.id);
    this.displayed = [...others, notification];
    if (!isUpdate) {
      this.announcedTitles.push(notification.title);
    }
  }

  async dismissOthers(keptIds: string[]): Promise<void> {
    this.displayed = this.displayed.filter(({id}) => keptIds.includes(id));
  }

  onPress(handler: (target: NotificationTarget) => void): () => void {
    this.pressHandler = handler;
    if (this.initialTarget) {
      handler(this.initialTarget);
      this.initialTarget = undefined;
    }
    return () => {
      this.pressHandler = undefined;
    };
  }
}
