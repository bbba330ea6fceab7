import type {Device} from '../../src/services/Device';

export class FakeDevice implements Device {
  locale = 'en-PH';
  timeZone = 'Asia/Manila';
  settingsOpenCount = 0;

  getLocale(): string {
    return this.locale;
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  async openAppSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}
