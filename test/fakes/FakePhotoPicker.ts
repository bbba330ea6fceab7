import type {
  PhotoPicker,
  PhotoRequest,
  PhotoResult,
} from '../../src/services/PhotoPicker';

export class FakePhotoPicker implements PhotoPicker {
  readonly requests: PhotoRequest[] = [];
  result: PhotoResult = {
    status: 'picked',
    photo: {uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg'},
  };

  async pickPhoto(request: PhotoRequest): Promise<PhotoResult> {
    this.requests.push(request);
    return this.result;
  }
}
