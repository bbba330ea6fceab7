import type {ReactElement} from 'react';
import {Camera} from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type {QrCameraProps, QrScanner} from '../QrScanner';
import {getCameraPermission, requestCameraPermission} from './cameraPermission';

// A new array on each render would recreate the native scanner.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** The library's own CodeScanner throws during render when it finds no camera. */
function QrCamera({
  isActive,
  onScan,
  onError,
  style,
}: QrCameraProps): ReactElement {
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned([barcode]) {
      if (barcode?.rawValue) {
        onScan(barcode.rawValue);
      }
    },
    onError,
  });
  return (
    <Camera
      device="back"
      isActive={isActive}
      outputs={[output]}
      onError={onError}
      style={style}
    />
  );
}

export const qrScanner: QrScanner = {
  getPermission: getCameraPermission,
  requestPermission: requestCameraPermission,
  Camera: QrCamera,
};
