import type {PickedPhoto} from '../../src/services/PhotoPicker';
import type {PhotoStore} from '../../src/services/PhotoStore';

export class FakePhotoStore implements PhotoStore {
  readonly photos = new Map<string, PickedPhoto>();
  isFull = false;

  async savePhoto(id: string, photo: PickedPhoto): Promise<void> {
    if (this.isFull) {
      throw new Error('No space left on device');
    }
    this.photos.set(id, {...photo, uri: `file:///documents/${id}.jpg`});
  }

  async findPhoto(id: string): Promise<PickedPhoto | undefined> {
    return this.photos.get(id);
  }

  async deletePhoto(id: string): Promise<void> {
    this.photos.delete(id);
  }
}
