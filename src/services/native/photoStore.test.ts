import {copyFile, exists} from '@dr.pogodin/react-native-fs';
import {photoStore} from './photoStore';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
}));

test('a picked photo is copied out of the temporary directory', async () => {
  await photoStore.savePhoto('id-1', {
    uri: 'file:///tmp/my%20photo.jpg',
    name: 'my photo.jpg',
    type: 'image/jpeg',
  });

  expect(copyFile).toHaveBeenCalledWith(
    'file:///tmp/my photo.jpg',
    '/documents/pending-photos/id-1.jpg',
  );
});

test('a stored photo is found under the current documents directory', async () => {
  jest.mocked(exists).mockResolvedValue(true);

  expect(await photoStore.findPhoto('id-1')).toMatchObject({
    uri: 'file:///documents/pending-photos/id-1.jpg',
  });
});
