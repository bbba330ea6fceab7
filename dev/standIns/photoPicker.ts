import type {PhotoPicker} from '../../src/services/PhotoPicker';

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

/** Opens the file chooser for both sources, and does not resize. */
export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const file = await chooseImageFile();
    if (!file) {
      return {status: 'cancelled'};
    }
    // The photo stays a File so that the browser's FormData uploads its bytes.
    const photo = Object.assign(file, {uri: URL.createObjectURL(file)});
    return {status: 'picked', photo};
  },
};
