import {useRef, useState} from 'react';
import {getErrorMessage} from '../api/errors';
import {i18n} from '../i18n/i18n';
import {DownloadError} from '../services/FileSharer';
import {useServices} from '../services/ServicesContext';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {sessionEnded} from '../store/sessionSlice';
import {useIsOnline} from './useIsOnline';

const MIME_TYPES = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  zip: 'application/zip',
} as const;

export type FileFormat = keyof typeof MIME_TYPES;

interface ExportFile {
  /** Relative to the API's address. */
  path: string;
  baseName: string;
  format: FileFormat;
}

export interface ShareDownload {
  share: (file: ExportFile) => Promise<void>;
  /** The format of the file that is being prepared. */
  activeFormat: FileFormat | null;
  errorMessage: string | null;
}

function describeFailure(status: number | null | undefined): string {
  return status === null
    ? getErrorMessage({code: 'network_unreachable', status})
    : i18n.t('reports:share.failed');
}

/** Downloads one export at a time and opens the share sheet with it. */
export function useShareDownload(): ShareDownload {
  const {apiUrl, fileSharer} = useServices();
  const dispatch = useAppDispatch();
  const token = useAppSelector(state => state.session.credentials?.token);
  const isOnline = useIsOnline();
  const isSharingRef = useRef(false);
  const [activeFormat, setActiveFormat] = useState<FileFormat | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function share({path, baseName, format}: ExportFile): Promise<void> {
    if (!isOnline) {
      setErrorMessage(describeFailure(null));
      return;
    }
    if (isSharingRef.current) {
      return;
    }
    isSharingRef.current = true;
    setActiveFormat(format);
    setErrorMessage(null);
    try {
      await fileSharer.shareDownload({
        url: `${apiUrl}${path}`,
        headers: {Authorization: `Bearer ${token}`},
        fileName: `${baseName}.${format}`,
        mimeType: MIME_TYPES[format],
      });
    } catch (error) {
      const status = error instanceof DownloadError ? error.status : undefined;
      if (status === 401) {
        dispatch(sessionEnded());
      }
      setErrorMessage(describeFailure(status));
    } finally {
      isSharingRef.current = false;
      setActiveFormat(null);
    }
  }

  return {share, activeFormat, errorMessage};
}
