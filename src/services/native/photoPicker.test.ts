import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {photoPicker} from './photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {
    cameraPermissionStatus: 'not-determined',
    requestCameraPermission: async () => false,
  },
}));

test.each(['image/jpg', 'image/heic', 'image/heif'])(
  'a JPEG that is reported as %s gets the type image/jpeg',
  async type => {
    jest.mocked(launchImageLibrary).mockResolvedValue({
      assets: [{uri: 'file:///a.jpg', fileName: 'a.jpg', type}],
    });

    expect(
      await photoPicker.pickPhoto({source: 'library', maxDimension: 512}),
    ).toEqual({
      status: 'picked',
      photo: {uri: 'file:///a.jpg', name: 'a.jpg', type: 'image/jpeg'},
    });
  },
);

test.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'permission_denied'],
  [{errorCode: 'others'}, 'failed'],
] as const)('the response %j has the status %s', async (response, status) => {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);

  expect(
    await photoPicker.pickPhoto({source: 'library', maxDimension: 512}),
  ).toEqual({status});
});

test('the camera does not open when the user refuses the permission', async () => {
  const result = await photoPicker.pickPhoto({
    source: 'camera',
    maxDimension: 512,
  });

  expect(result).toEqual({status: 'permission_denied'});
  expect(launchCamera).not.toHaveBeenCalled();
});
