/** Vite forwards this path to the server, so the server needs no CORS. */
export const API_PROXY_PATH = '/api';

/** Keeps the app's localStorage keys apart from those of the other stand-ins. */
export const APP_KEY_PREFIX = 'app.';

export const TOKEN_STORAGE_KEY = 'preview.token';

/** Set this localStorage key to `denied` to preview a refused camera permission. */
export const CAMERA_PERMISSION_STORAGE_KEY = 'preview.cameraPermission';

export const SCANNER_INPUT_LABEL = 'Text of the QR code';

/** Set this localStorage key to `denied` to preview refused notifications. */
export const NOTIFICATION_PERMISSION_STORAGE_KEY =
  'preview.notificationPermission';

export const DISPLAYED_NOTIFICATIONS_STORAGE_KEY = 'preview.notifications';

export const SCHEDULED_REMINDERS_STORAGE_KEY = 'preview.reminders';

/** Holds a notification's target, which the next start opens as if it had been pressed. */
export const PRESSED_NOTIFICATION_STORAGE_KEY = 'preview.pressedNotification';
