import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type {PhotoStore} from '../PhotoStore';

// On iOS this path changes with each app update.
const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/pending-photos`;

/** The image loaders and the server detect the format from the content, not from the extension. */
function getFilePath(id: string): string {
  return `${PHOTO_DIRECTORY}/${id}.jpg`;
}

export const photoStore: PhotoStore = {
  async savePhoto(id, {uri}) {
    await mkdir(PHOTO_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
    await copyFile(decodeURI(uri), getFilePath(id));
  },

  async findPhoto(id) {
    const filePath = getFilePath(id);
    return (await exists(filePath))
      ? {
          uri: encodeURI(`file://${filePath}`),
          name: `${id}.jpg`,
          type: 'image/jpeg',
        }
      : undefined;
  },

  async deletePhoto(id) {
    if (await exists(getFilePath(id))) {
      await unlink(getFilePath(id));
    }
  },
};
