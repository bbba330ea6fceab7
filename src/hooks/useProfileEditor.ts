import {useState} from 'react';

import {getErrorMessage} from '../api/errors';
import {
  api,
  useDeletePhotoMutation,
  useSetPhotoMutation,
  useUpdateMeMutation,
  type ProfileUpdate,
  type User,
} from '../api/generated';
import {toPhotoUpload} from '../api/photoUpload';
import {showSnackbar} from '../components/organisms/Snackbar';
import type {PhotoSource} from '../services/PhotoPicker';
import {useAppDispatch} from '../store/hooks';
import {usePickPhoto} from './usePickPhoto';

const MAX_PHOTO_DIMENSION = 768;

export interface ProfileEditor {
  /** Rejects with the API's error. */
  updateProfile: (profileUpdate: ProfileUpdate) => Promise<void>;
  changePhoto: (source: PhotoSource) => Promise<void>;
  removePhoto: () => Promise<void>;
  isSavingPhoto: boolean;
}

export function useProfileEditor(): ProfileEditor {
  const dispatch = useAppDispatch();
  const pickPhoto = usePickPhoto();
  const [updateMe] = useUpdateMeMutation();
  const [setPhoto] = useSetPhotoMutation();
  const [deletePhoto] = useDeletePhotoMutation();
  const [isSavingPhoto, setIsSavingPhoto] = useState(false);

  /** Shows the saved profile at once, without waiting for the refetch. */
  function cacheUser(user: User): void {
    dispatch(
      api.util.updateQueryData('getMe', undefined, cachedUser =>
        cachedUser.id === user.id ? user : cachedUser,
      ),
    );
  }

  async function savePhoto(request: Promise<User>): Promise<void> {
    setIsSavingPhoto(true);
    await request.then(cacheUser, error =>
      showSnackbar({message: getErrorMessage(error)}),
    );
    setIsSavingPhoto(false);
  }

  async function changePhoto(source: PhotoSource): Promise<void> {
    const photo = await pickPhoto({source, maxDimension: MAX_PHOTO_DIMENSION});
    if (photo) {
      await savePhoto(setPhoto({photoUpload: toPhotoUpload(photo)}).unwrap());
    }
  }

  return {
    updateProfile: profileUpdate =>
      updateMe({profileUpdate}).unwrap().then(cacheUser),
    changePhoto,
    removePhoto: () => savePhoto(deletePhoto().unwrap()),
    isSavingPhoto,
  };
}
