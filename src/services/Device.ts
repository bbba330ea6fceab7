export interface Device {
  /** A BCP 47 tag such as `fil-PH`. */
  getLocale(): string;
  /** An IANA name such as `Asia/Manila`. */
  getTimeZone(): string;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}
