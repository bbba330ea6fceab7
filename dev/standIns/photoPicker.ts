import type {PhotoPicker, PickedPhoto} from '../../src/services/PhotoPicker';

function chooseImageFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Returns a file that is small enough, or that is not an image, unchanged. */
async function reduceImage(file: File, maxDimension: number): Promise<File> {
  const bitmap = await createImageBitmap(file).catch(() => undefined);
  const scale = bitmap
    ? maxDimension / Math.max(bitmap.width, bitmap.height)
    : 1;
  if (!bitmap || scale >= 1) {
    return file;
  }
  const canvas = new OffscreenCanvas(
    Math.ceil(bitmap.width * scale),
    Math.ceil(bitmap.height * scale),
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const content = await canvas.convertToBlob({type: file.type, quality: 0.8});
  return new File([content], file.name, {type: content.type});
}

/** The photo stays a File so that the browser's FormData uploads its bytes. */
export function toPickedPhoto(file: File): PickedPhoto {
  return Object.assign(file, {uri: URL.createObjectURL(file)});
}

/** Opens the file chooser for both sources. */
export const photoPicker: PhotoPicker = {
  async pickPhoto({maxDimension}) {
    const file = await chooseImageFile();
    return file
      ? {
          status: 'picked',
          photo: toPickedPhoto(await reduceImage(file, maxDimension)),
        }
      : {status: 'cancelled'};
  },
};
