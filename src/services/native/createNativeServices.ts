import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Services} from '../Services';
import {device} from './device';
import {fileSharer} from './fileSharer';
import {networkMonitor} from './networkMonitor';
import {photoPicker} from './photoPicker';
import {qrScanner} from './qrScanner';
import {createTokenStore} from './tokenStore';

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    device,
    fileSharer,
    networkMonitor,
    photoPicker,
    qrScanner,
    storage: createAsyncStorage('kaha'),
    tokenStore: createTokenStore(createAsyncStorage('installation')),
  };
}
