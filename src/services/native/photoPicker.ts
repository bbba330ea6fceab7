import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import type {PhotoPicker, PhotoResult} from '../PhotoPicker';
import {requestCameraPermission} from './cameraPermission';

function toPhotoResult(response: ImagePickerResponse): PhotoResult {
  if (response.didCancel) {
    return {status: 'cancelled'};
  }
  if (response.errorCode === 'permission') {
    return {status: 'permission_denied'};
  }
  const asset = response.assets?.[0];
  if (!asset?.uri) {
    return {status: 'failed'};
  }
  // iOS reports a JPEG as image/jpg, which is not a registered MIME type.
  const type =
    !asset.type || asset.type === 'image/jpg' ? 'image/jpeg' : asset.type;
  return {
    status: 'picked',
    photo: {
      uri: asset.uri,
      name: asset.fileName ?? 'photo',
      type,
      size: asset.fileSize,
    },
  };
}

export const photoPicker: PhotoPicker = {
  async pickPhoto({source, maxDimension}) {
    const options: OptionsCommon = {
      mediaType: 'photo',
      maxWidth: maxDimension,
      maxHeight: maxDimension,
      quality: 0.8,
      // Converts HEIC, which the server does not accept, to JPEG.
      assetRepresentationMode: 'compatible',
    };
    if (source === 'library') {
      return toPhotoResult(await launchImageLibrary(options));
    }
    // launchCamera does not ask for the permission, and fails on Android without it.
    if ((await requestCameraPermission()) !== 'granted') {
      return {status: 'permission_denied'};
    }
    return toPhotoResult(await launchCamera(options));
  },
};
