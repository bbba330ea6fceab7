export type PhotoSource = 'camera' | 'library';

/** An image file: show `uri` in an `Image`; pass the object itself to `FormData.append`. */
export interface PickedPhoto {
  uri: string;
  name: string;
  /** The MIME type. */
  type: string;
  /** In bytes, if the picker reports it. */
  size?: number;
}

export interface PhotoRequest {
  source: PhotoSource;
  /** The longer side of the result, in pixels, is at most this. */
  maxDimension: number;
}

export type PhotoResult =
  | {status: 'picked'; photo: PickedPhoto}
  | {status: 'cancelled' | 'permission_denied' | 'failed'};

export interface PhotoPicker {
  pickPhoto(request: PhotoRequest): Promise<PhotoResult>;
}
