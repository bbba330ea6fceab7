import {downloadFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {fileSharer} from './fileSharer';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const REPORT = {
  url: 'https://api.kaha.test/report',
  headers: {Authorization: 'Bearer token-1'},
  fileName: 'report.pdf',
  mimeType: 'application/pdf',
};

function mockDownload(statusCode: Promise<number>): void {
  jest.mocked(downloadFile).mockReturnValue({
    jobId: 1,
    promise: statusCode.then(code => ({
      jobId: 1,
      statusCode: code,
      bytesWritten: 0,
    })),
  });
}

beforeEach(() => jest.mocked(Share.open).mockClear());

test('a file name with separators stays inside the download directory', async () => {
  mockDownload(Promise.resolve(200));

  await fileSharer.shareDownload({...REPORT, fileName: '../Peña #1.pdf'});

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/downloads/..-Pe%C3%B1a-1.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('an error response is reported with its status and is not shared', async () => {
  mockDownload(Promise.resolve(404));

  await expect(fileSharer.shareDownload(REPORT)).rejects.toMatchObject({
    name: 'DownloadError',
    status: 404,
  });
  expect(Share.open).not.toHaveBeenCalled();
});

test('a lost connection is reported without a status', async () => {
  mockDownload(Promise.reject(new Error('Connection reset')));

  await expect(fileSharer.shareDownload(REPORT)).rejects.toMatchObject({
    name: 'DownloadError',
    status: null,
  });
});
