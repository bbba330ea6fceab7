import type {Services} from '../../src/services/Services';
import {FakeDevice} from './FakeDevice';
import {FakeFileSharer} from './FakeFileSharer';
import {FakeNetworkMonitor} from './FakeNetworkMonitor';
import {FakeNotificationPresenter} from './FakeNotificationPresenter';
import {FakePhotoPicker} from './FakePhotoPicker';
import {FakePhotoStore} from './FakePhotoStore';
import {FakePushGateway} from './FakePushGateway';
import {FakeQrScanner} from './FakeQrScanner';
import {FakeReminderScheduler} from './FakeReminderScheduler';
import {FakeStorage} from './FakeStorage';
import {FakeTokenStore} from './FakeTokenStore';

export const TEST_API_URL = 'https://api.kaha.test';

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices() {
  return {
    apiUrl: TEST_API_URL,
    device: new FakeDevice(),
    fileSharer: new FakeFileSharer(),
    networkMonitor: new FakeNetworkMonitor(),
    notificationPresenter: new FakeNotificationPresenter(),
    photoPicker: new FakePhotoPicker(),
    photoStore: new FakePhotoStore(),
    pushGateway: new FakePushGateway(),
    qrScanner: new FakeQrScanner(),
    reminderScheduler: new FakeReminderScheduler(),
    storage: new FakeStorage(),
    tokenStore: new FakeTokenStore(),
  } satisfies Services;
}
