export interface TextShare {
  title: string;
  text: string;
}

export interface DownloadShare {
  /** An absolute URL, fetched with GET. */
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
}

/** A failed download. `status` is null when no complete response arrived. */
export class DownloadError extends Error {
  readonly status: number | null;

  constructor(status: number | null, options?: ErrorOptions) {
    super(`Download failed with status ${status ?? 'none'}`, options);
    this.name = 'DownloadError';
    this.status = status;
  }
}

/** The system share sheet. Dismissing the sheet is not an error. */
export interface FileSharer {
  shareText(share: TextShare): Promise<void>;
  /** Downloads a file and shares it. Rejects with `DownloadError` if the download fails. */
  shareDownload(share: DownloadShare): Promise<void>;
}
