import type {PickedPhoto} from './PhotoPicker';

/** Keeps photos until they are uploaded. A picked file is temporary: the system may delete it. */
export interface PhotoStore {
  savePhoto(id: string, photo: PickedPhoto): Promise<void>;
  /** The `uri` is valid for this run of the app only, so store the id. */
  findPhoto(id: string): Promise<PickedPhoto | undefined>;
  /** Does nothing for an unknown id. */
  deletePhoto(id: string): Promise<void>;
}
