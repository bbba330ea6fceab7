import {readFile} from 'node:fs/promises';
import type {FileChooser, Locator, Page, Route} from '@playwright/test';
import {
  API_PROXY_PATH,
  APP_KEY_PREFIX,
  CAMERA_PERMISSION_STORAGE_KEY,
  DISPLAYED_NOTIFICATIONS_STORAGE_KEY,
  NOTIFICATION_PERMISSION_STORAGE_KEY,
  PRESSED_NOTIFICATION_STORAGE_KEY,
  SCANNER_INPUT_LABEL,
  SCHEDULED_REMINDERS_STORAGE_KEY,
  TOKEN_STORAGE_KEY,
} from '../../dev/previewSettings';
import type {SignedInUser} from '../../dev/signUp';
import type {} from '../../dev/standIns/PreviewPushGateway';
import type {LiveEvent} from '../../src/api/generated';
import type {SystemNotification} from '../../src/services/NotificationPresenter';
import type {ScheduledReminder} from '../../src/services/ReminderScheduler';
import {SESSION_ITEM, type StoredSession} from '../../src/store/storageItems';
import {stack} from './stack';

const SAMPLE_PHOTO_PATH =
  'ios/Kaha/Images.xcassets/AppIcon.appiconset/AppIcon.png';

export interface SharedFile {
  fileName: string;
  content: Buffer;
}

function isAppAsset(url: URL): boolean {
  return !url.pathname.startsWith(`${API_PROXY_PATH}/`);
}

/** `route.fetch` runs in Node, which the browser's offline mode does not affect. */
async function fulfillFromNode(route: Route): Promise<void> {
  await route.fulfill({response: await route.fetch()});
}

/** One device running the app: its page, network and stand-ins. */
export class Phone {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** Starts the app, signed in as `user` if given. `path` is a deep link's path. */
  async openApp(user?: SignedInUser, path = '/'): Promise<void> {
    if (user) {
      const session: StoredSession = {userId: user.id, selectedSpaceId: null};
      await this.page.context().setStorageState({
        cookies: [],
        origins: [
          {
            origin: stack.previewUrl,
            localStorage: [
              {name: TOKEN_STORAGE_KEY, value: user.token},
              {
                name: APP_KEY_PREFIX + SESSION_ITEM.key,
                value: JSON.stringify({
                  version: SESSION_ITEM.version,
                  value: session,
                }),
              },
            ],
          },
        ],
      });
    }
    await this.page.goto(path);
  }

  /** Starts the app again on its first screen, with what it has stored. */
  async restartApp(): Promise<void> {
    await this.page.goto('/');
  }

  /** The app's own files stay reachable, so it can restart offline as on a phone. */
  async goOffline(): Promise<void> {
    await this.page.route(isAppAsset, fulfillFromNode);
    await this.page.context().setOffline(true);
  }

  async goOnline(): Promise<void> {
    await this.page.context().setOffline(false);
    await this.page.unroute(isAppAsset, fulfillFromNode);
  }

  /** Taps `button` and returns what the share sheet received. Text arrives as a .txt file. */
  async shareWith(button: Locator): Promise<SharedFile> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      button.click(),
    ]);
    return {
      fileName: download.suggestedFilename(),
      content: await readFile(await download.path()),
    };
  }

  /** Taps `button` and answers the photo picker that it opens. */
  async pickPhotoWith(
    button: Locator,
    file: Parameters<FileChooser['setFiles']>[0] = SAMPLE_PHOTO_PATH,
  ): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      button.click(),
    ]);
    await chooser.setFiles(file);
  }

  /** Shows a QR code that holds `text` to the open scanner. */
  async scanQrCode(text: string): Promise<void> {
    const input = this.page.getByLabel(SCANNER_INPUT_LABEL);
    await input.fill(text);
    await input.press('Enter');
  }

  async denyCameraPermission(): Promise<void> {
    await this.page.evaluate(
      key => localStorage.setItem(key, 'denied'),
      CAMERA_PERMISSION_STORAGE_KEY,
    );
  }

  async denyNotificationPermission(): Promise<void> {
    await this.page.evaluate(
      key => localStorage.setItem(key, 'denied'),
      NOTIFICATION_PERMISSION_STORAGE_KEY,
    );
  }

  /** The tokens that the app has registered since it started. */
  listPushRegistrations(): Promise<string[]> {
    return this.page.evaluate(() => window.pushGateway.registrations);
  }

  triggerPushMessage(event: LiveEvent): Promise<void> {
    return this.page.evaluate(
      message => window.pushGateway.triggerMessage(message),
      event,
    );
  }

  listNotifications(): Promise<SystemNotification[]> {
    return this.readList(DISPLAYED_NOTIFICATIONS_STORAGE_KEY);
  }

  listScheduledReminders(): Promise<ScheduledReminder[]> {
    return this.readList(SCHEDULED_REMINDERS_STORAGE_KEY);
  }

  /** Starts the app as a press on `notification` does when the app is closed. */
  async startFromNotification({target}: SystemNotification): Promise<void> {
    await this.page.evaluate(
      ([key, value]) => localStorage.setItem(key, value),
      [PRESSED_NOTIFICATION_STORAGE_KEY, JSON.stringify(target)],
    );
    await this.restartApp();
  }

  private readList<Item>(storageKey: string): Promise<Item[]> {
    return this.page.evaluate(
      key => JSON.parse(localStorage.getItem(key) ?? '[]'),
      storageKey,
    );
  }
}
