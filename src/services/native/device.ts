import {Linking} from 'react-native';
import type {Device} from '../Device';

export const device: Device = {
  getLocale: () => Intl.DateTimeFormat().resolvedOptions().locale,
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  openAppSettings: () => Linking.openSettings(),
};
