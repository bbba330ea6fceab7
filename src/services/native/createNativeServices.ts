import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {fetchAlertsInBackground} from '../../notifications/fetchAlertsInBackground';
import {LiveSocket} from '../LiveSocket';
import type {Services} from '../Services';
import {device} from './device';
import {fileSharer} from './fileSharer';
import {networkMonitor} from './networkMonitor';
import {createNotificationPresenter} from './notificationPresenter';
import {photoPicker} from './photoPicker';
import {photoStore} from './photoStore';
import {createPushGateway} from './pushGateway';
import {qrScanner} from './qrScanner';
import {createReminderScheduler} from './reminderScheduler';
import {createTokenStore} from './tokenStore';

export function createNativeServices(apiUrl: string): Services {
  const baseUrl = apiUrl.replace(/\/+$/, '');
  const installationStorage = createAsyncStorage('installation');
  const services: Services = {
    apiUrl: baseUrl,
    device,
    fileSharer,
    networkMonitor,
    notificationPresenter: createNotificationPresenter(installationStorage),
    photoPicker,
    photoStore,
    pushGateway: createPushGateway(
      new LiveSocket(baseUrl, networkMonitor),
      () => fetchAlertsInBackground(services),
    ),
    qrScanner,
    reminderScheduler: createReminderScheduler(),
    storage: createAsyncStorage('kaha'),
    tokenStore: createTokenStore(installationStorage),
  };
  return services;
}
