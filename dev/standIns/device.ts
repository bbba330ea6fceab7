import type {Device} from '../../src/services/Device';

export const device: Device = {
  getLocale: () => navigator.language,
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  async openAppSettings() {
    console.info('On a phone, the system settings of Kaha open here.');
  },
};
