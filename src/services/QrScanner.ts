import type {ComponentType} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

/** Once `denied`, only the system settings can grant the permission. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface QrCameraProps {
  isActive: boolean;
  /** Called repeatedly for as long as a code is in view. */
  onScan: (text: string) => void;
  /** Called when the device has no camera or the camera cannot start. */
  onError: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
}

export interface QrScanner {
  getPermission(): CameraPermission;
  requestPermission(): Promise<CameraPermission>;
  /** The camera preview. Render it only while the permission is `granted`. */
  Camera: ComponentType<QrCameraProps>;
}
