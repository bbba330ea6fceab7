import type {ReactElement} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import type {
  CameraPermission,
  QrCameraProps,
  QrScanner,
} from '../../src/services/QrScanner';
import {
  CAMERA_PERMISSION_STORAGE_KEY,
  SCANNER_INPUT_LABEL,
} from '../previewSettings';

function getPermission(): CameraPermission {
  return localStorage.getItem(CAMERA_PERMISSION_STORAGE_KEY) === 'denied'
    ? 'denied'
    : 'granted';
}

/** A text field in place of the camera: Enter reports its text as a scan. */
function Camera({isActive, onScan, style}: QrCameraProps): ReactElement {
  return (
    <View style={[styles.viewfinder, style]}>
      <TextInput
        aria-label={SCANNER_INPUT_LABEL}
        placeholder={SCANNER_INPUT_LABEL}
        readOnly={!isActive}
        onSubmitEditing={event => onScan(event.nativeEvent.text)}
        style={styles.input}
      />
    </View>
  );
}

export const qrScanner: QrScanner = {
  getPermission,
  requestPermission: async () => getPermission(),
  Camera,
};

const styles = StyleSheet.create({
  viewfinder: {justifyContent: 'center', backgroundColor: '#1B1B24'},
  input: {padding: 16, color: '#FFFFFF', textAlign: 'center'},
});
