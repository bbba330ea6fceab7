import type {PickedPhoto} from '../../src/services/PhotoPicker';
import type {PhotoStore} from '../../src/services/PhotoStore';
import {toPickedPhoto} from './photoPicker';

const CACHE_NAME = 'pending-photos';

/** An object URL ends with its page, so the bytes go to the browser's Cache Storage. */
export const photoStore: PhotoStore = {
  async savePhoto(id, {uri}) {
    const content = await (await fetch(uri)).blob();
    await (await caches.open(CACHE_NAME)).put(`/${id}`, new Response(content));
  },

  async findPhoto(id): Promise<PickedPhoto | undefined> {
    const response = await (await caches.open(CACHE_NAME)).match(`/${id}`);
    const content = await response?.blob();
    return (
      content && toPickedPhoto(new File([content], id, {type: content.type}))
    );
  },

  async deletePhoto(id) {
    await (await caches.open(CACHE_NAME)).delete(`/${id}`);
  },
};
