import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {DownloadError, type FileSharer} from '../FileSharer';

const DOWNLOAD_DIRECTORY = `${CachesDirectoryPath}/downloads`;
const CONNECTION_TIMEOUT_MS = 15_000;
const READ_TIMEOUT_MS = 60_000;

/**
 * The receiving app may read a file after the sheet closes, so each download
 * deletes the previous file instead of its own.
 */
async function resetDownloadDirectory(): Promise<void> {
  if (await exists(DOWNLOAD_DIRECTORY)) {
    await unlink(DOWNLOAD_DIRECTORY);
  }
  await mkdir(DOWNLOAD_DIRECTORY);
}

/** A name may hold users' text; these characters would break the path or its file URL. */
function sanitizeFileName(fileName: string): string {
  return fileName.replace(/[\s/\\:*?"<>|#%]+/g, '-');
}

export const fileSharer: FileSharer = {
  async shareText({title, text}) {
    await Share.open({title, message: text, failOnCancel: false});
  },

  async shareDownload({url, headers, fileName, mimeType}) {
    await resetDownloadDirectory();
    const filePath = `${DOWNLOAD_DIRECTORY}/${sanitizeFileName(fileName)}`;
    const {statusCode} = await downloadFile({
      fromUrl: url,
      toFile: filePath,
      headers,
      cacheable: false,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      readTimeout: READ_TIMEOUT_MS,
    }).promise.catch((cause: unknown) => {
      throw new DownloadError(null, {cause});
    });
    if (statusCode !== 200) {
      throw new DownloadError(statusCode);
    }
    await Share.open({
      url: encodeURI(`file://${filePath}`),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
