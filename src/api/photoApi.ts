import {createApi} from '@reduxjs/toolkit/query/react';
import {baseQuery} from './baseQuery';

const UNUSED_PHOTO_LIFETIME_SECONDS = 600;

function toDataUri(bytes: ArrayBuffer): string {
  const characters = Array.from(new Uint8Array(bytes), byte =>
    String.fromCharCode(byte),
  );
  return `data:image/jpeg;base64,${btoa(characters.join(''))}`;
}

/**
 * Photos need the bearer token, so they load through the base query. They have
 * their own cache, which is neither persisted nor invalidated: a new photo has a new URL.
 */
export const photoApi = createApi({
  reducerPath: 'photoApi',
  baseQuery,
  keepUnusedDataFor: UNUSED_PHOTO_LIFETIME_SECONDS,
  refetchOnReconnect: true,
  endpoints: build => ({
    getPhotoUri: build.query<string, string>({
      query: url => ({url, responseType: 'arraybuffer'}),
      transformResponse: toDataUri,
    }),
  }),
});
