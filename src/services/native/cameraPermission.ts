import {VisionCamera, type PermissionStatus} from 'react-native-vision-camera';
import type {CameraPermission} from '../QrScanner';

const PERMISSION_BY_STATUS: Record<PermissionStatus, CameraPermission> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

export function getCameraPermission(): CameraPermission {
  return PERMISSION_BY_STATUS[VisionCamera.cameraPermissionStatus];
}

/** Android stays `not-determined` after a first refusal; this reports that as `denied`. */
export async function requestCameraPermission(): Promise<CameraPermission> {
  const permission = getCameraPermission();
  if (permission !== 'undetermined') {
    return permission;
  }
  return (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied';
}
