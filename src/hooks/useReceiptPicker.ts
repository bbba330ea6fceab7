import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import type {PhotoSourceSheetProps} from '../components/organisms/PhotoSourceSheet';
import type {PhotoSource, PickedPhoto} from '../services/PhotoPicker';
import {findPhotoError, RECEIPT_SIDE_PIXELS} from '../utils/receipts';
import {usePickPhoto} from './usePickPhoto';

export interface ReceiptPicker {
  openPicker: () => void;
  sheet: PhotoSourceSheetProps;
  /** Why the last picked file cannot be used. */
  errorMessage: string | undefined;
}

export function useReceiptPicker(
  onPick: (photo: PickedPhoto) => void,
): ReceiptPicker {
  const {t} = useTranslation('receipts');
  const pickPhoto = usePickPhoto();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function selectSource(source: PhotoSource): Promise<void> {
    const photo = await pickPhoto({source, maxDimension: RECEIPT_SIDE_PIXELS});
    const message = photo && findPhotoError(photo);
    setErrorMessage(message);
    if (photo && !message) {
      onPick(photo);
    }
  }

  return {
    errorMessage,
    openPicker: () => {
      Keyboard.dismiss();
      setIsSheetOpen(true);
    },
    sheet: {
      visible: isSheetOpen,
      title: t('add'),
      onClose: () => setIsSheetOpen(false),
      onSelect: selectSource,
    },
  };
}
