import {AppRegistry} from 'react-native';
import {App} from '../src/App';
import {LiveSocket} from '../src/services/LiveSocket';
import type {Services} from '../src/services/Services';
import {API_PROXY_PATH} from './previewSettings';
import {device} from './standIns/device';
import {fileSharer} from './standIns/fileSharer';
import {networkMonitor} from './standIns/networkMonitor';
import {
  notificationPresenter,
  reminderScheduler,
} from './standIns/notifications';
import {photoPicker} from './standIns/photoPicker';
import {photoStore} from './standIns/photoStore';
import {PreviewPushGateway} from './standIns/PreviewPushGateway';
import {qrScanner} from './standIns/qrScanner';
import {storage} from './standIns/storage';
import {tokenStore} from './standIns/tokenStore';

const apiUrl = `${location.origin}${API_PROXY_PATH}`;

window.pushGateway = new PreviewPushGateway(
  new LiveSocket(apiUrl, networkMonitor),
);

const services: Services = {
  apiUrl,
  device,
  fileSharer,
  networkMonitor,
  notificationPresenter,
  photoPicker,
  photoStore,
  pushGateway: window.pushGateway,
  qrScanner,
  reminderScheduler,
  storage,
  tokenStore,
};

AppRegistry.registerComponent('Kaha', () => App);
AppRegistry.runApplication('Kaha', {
  initialProps: {services},
  rootTag: document.getElementById('root'),
});
