import {useTranslation} from 'react-i18next';

import {showSnackbar} from '../components/organisms/Snackbar';
import type {PhotoRequest, PickedPhoto} from '../services/PhotoPicker';
import {useServices} from '../services/ServicesContext';

/** The returned function explains a refusal or a failure itself, and then yields no photo. */
export function usePickPhoto(): (
  request: PhotoRequest,
) => Promise<PickedPhoto | undefined> {
  const {t} = useTranslation('profile');
  const {device, photoPicker} = useServices();
  return async request => {
    const result = await photoPicker.pickPhoto(request);
    if (result.status === 'permission_denied') {
      showSnackbar({
        message: t('photo.permissionDenied'),
        action: {
          label: t('photo.openSettings'),
          onPress: () => device.openAppSettings(),
        },
      });
    } else if (result.status === 'failed') {
      showSnackbar({message: t('photo.failed')});
    }
    return result.status === 'picked' ? result.photo : undefined;
  };
}
