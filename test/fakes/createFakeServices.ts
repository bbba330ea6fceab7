import type {Services} from '../../src/services/Services';
import {FakeDevice} from './FakeDevice';
import {FakeFileSharer} from './FakeFileSharer';
import {FakeNetworkMonitor} from './FakeNetworkMonitor';
import {FakePhotoPicker} from './FakePhotoPicker';
import {FakeQrScanner} from './FakeQrScanner';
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
    photoPicker: new FakePhotoPicker(),
    qrScanner: new FakeQrScanner(),
    storage: new FakeStorage(),
    tokenStore: new FakeTokenStore(),
  } satisfies Services;
}
