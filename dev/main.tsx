import {AppRegistry} from 'react-native';
import {App} from '../src/App';
import type {Services} from '../src/services/Services';
import {API_PROXY_PATH} from './previewSettings';
import {device} from './standIns/device';
import {fileSharer} from './standIns/fileSharer';
import {networkMonitor} from './standIns/networkMonitor';
import {photoPicker} from './standIns/photoPicker';
import {qrScanner} from './standIns/qrScanner';
import {storage} from './standIns/storage';
import {tokenStore} from './standIns/tokenStore';

const services: Services = {
  apiUrl: `${location.origin}${API_PROXY_PATH}`,
  device,
  fileSharer,
  networkMonitor,
  photoPicker,
  qrScanner,
  storage,
  tokenStore,
};

AppRegistry.registerComponent('Kaha', () => App);
AppRegistry.runApplication('Kaha', {
  initialProps: {services},
  rootTag: document.getElementById('root'),
});
