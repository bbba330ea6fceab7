import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import type {PhotoPicker, PhotoResult} from '../PhotoPicker';
import {requestCameraPermission} from './cameraPermission';

/**
 * What the picker reports for a JPEG. iOS uses the unregistered `image/jpg`.
 * Android encodes a resized HEIC photo as JPEG but keeps its original type.
 */
const JPEG_ALIASES = ['image/jpg', 'image/heic', 'image/heif'];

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
  const type =
    !asset.type || JPEG_ALIASES.includes(asset.type)
      ? 'image/jpeg'
      : asset.type;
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
