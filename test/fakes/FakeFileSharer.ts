import type {
  DownloadError,
  DownloadShare,
  FileSharer,
  TextShare,
} from '../../src/services/FileSharer';

export class FakeFileSharer implements FileSharer {
  readonly sharedTexts: TextShare[] = [];
  readonly sharedDownloads: DownloadShare[] = [];
  /** When set, `shareDownload` rejects with it. */
  downloadError: DownloadError | null = null;

  async shareText(share: TextShare): Promise<void> {
    this.sharedTexts.push(share);
  }

  async shareDownload(share: DownloadShare): Promise<void> {
    if (this.downloadError) {
      throw this.downloadError;
    }
    this.sharedDownloads.push(share);
  }
}
