import {DownloadError, type FileSharer} from '../../src/services/FileSharer';

function saveFile(content: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = fileName;
  link.click();
}

function throwNetworkError(cause: unknown): never {
  throw new DownloadError(null, {cause});
}

/** Saves a browser download where a phone opens the share sheet. */
export const fileSharer: FileSharer = {
  async shareText({title, text}) {
    saveFile(new Blob([text], {type: 'text/plain'}), `${title}.txt`);
  },

  async shareDownload({url, headers, fileName}) {
    const response = await fetch(url, {headers}).catch(throwNetworkError);
    if (!response.ok) {
      throw new DownloadError(response.status);
    }
    saveFile(await response.blob().catch(throwNetworkError), fileName);
  },
};
