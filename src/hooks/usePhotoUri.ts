import {skipToken} from '@reduxjs/toolkit/query';

import {photoApi} from '../api/photoApi';

/** A `data:` URI for an `Image`, once the photo at the API path `photoUrl` has loaded. */
export function usePhotoUri(
  photoUrl: string | null | undefined,
): string | undefined {
  return photoApi.useGetPhotoUriQuery(photoUrl ?? skipToken).currentData;
}
