import type {Device} from './Device';
import type {FileSharer} from './FileSharer';
import type {KeyValueStorage} from './KeyValueStorage';
import type {NetworkMonitor} from './NetworkMonitor';
import type {NotificationPresenter} from './NotificationPresenter';
import type {PhotoPicker} from './PhotoPicker';
import type {PhotoStore} from './PhotoStore';
import type {PushGateway} from './PushGateway';
import type {QrScanner} from './QrScanner';
import type {ReminderScheduler} from './ReminderScheduler';
import type {TokenStore} from './TokenStore';

/** Everything that the app needs from its platform. The entry point provides it. */
export interface Services {
  /** The absolute base URL of the API, without a trailing slash. It may include a path. */
  apiUrl: string;
  device: Device;
  fileSharer: FileSharer;
  networkMonitor: NetworkMonitor;
  notificationPresenter: NotificationPresenter;
  photoPicker: PhotoPicker;
  photoStore: PhotoStore;
  pushGateway: PushGateway;
  qrScanner: QrScanner;
  reminderScheduler: ReminderScheduler;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
}
