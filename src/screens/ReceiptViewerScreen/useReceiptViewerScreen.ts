import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '../../api/errors';
import {useRemoveReceiptMutation} from '../../api/generated';
import {showSnackbar} from '../../components/organisms/Snackbar';
import {useConfirm} from '../../hooks/useConfirm';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useQueue} from '../../hooks/useQueue';
import type {EntryParamList} from '../../navigation/entryScreens';
import {useAppSelector} from '../../store/hooks';
import type {ReceiptPhoto} from '../../utils/receipts';

interface ReceiptViewer {
  photos: ReceiptPhoto[];
  index: number;
  /** Ignores an index past either end. */
  showPhoto: (index: number) => void;
  /** Undefined when the shown photo cannot be removed here. */
  removePhoto: (() => Promise<void>) | undefined;
  isRemoving: boolean;
}

export function useReceiptViewerScreen(
  params: EntryParamList['ReceiptViewer'],
): ReceiptViewer {
  const {t} = useTranslation('receipts');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {discard} = useQueue();
  const {spaceId} = useCurrentSpace();
  const [removeReceipt, {isLoading}] = useRemoveReceiptMutation();
  const [photos, setPhotos] = useState(params.photos);
  const [selectedIndex, setSelectedIndex] = useState(params.initialIndex);
  const index = Math.min(selectedIndex, photos.length - 1);
  const {id: receiptId, status} = photos[index];
  const entryId = params.changeableEntryId;
  const isOnlyOnPhone = useAppSelector(({queue}) =>
    queue.some(
      upload =>
        upload.id === receiptId &&
        (!upload.isAttempted || upload.status === 'refused'),
    ),
  );

  async function removeFromEntry(ownerId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('removal.title'),
      message: t('removal.message'),
      confirmLabel: t('removal.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const {error} = isOnlyOnPhone
      ? {error: undefined}
      : await removeReceipt({spaceId, entryId: ownerId, receiptId});
    if (error) {
      showSnackbar({message: getErrorMessage(error)});
      return;
    }
    discard(receiptId);
    if (photos.length > 1) {
      setPhotos(photos.filter(({id}) => id !== receiptId));
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return {
    photos,
    index,
    showPhoto: nextIndex => photos[nextIndex] && setSelectedIndex(nextIndex),
    removePhoto:
      entryId && status !== 'draft'
        ? () => removeFromEntry(entryId)
        : undefined,
    isRemoving: isLoading,
  };
}
