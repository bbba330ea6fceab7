import type {PickedPhoto} from '../services/PhotoPicker';
import type {PhotoUpload} from './generated';

/** React Native's `FormData` takes a file reference where the generated type has a `Blob`. */
export function toPhotoUpload(photo: PickedPhoto): PhotoUpload {
  return {photo: photo as unknown as Blob};
}

export function isPhotoUpload(body: unknown): body is PhotoUpload {
  return typeof body === 'object' && body !== null && 'photo' in body;
}

export function toFormData({photo}: PhotoUpload): FormData {
  const formData = new FormData();
  formData.append('photo', photo);
  return formData;
}
