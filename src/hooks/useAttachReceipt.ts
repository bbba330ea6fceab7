import {useTranslation} from 'react-i18next';
import {v7 as createUuid} from 'uuid';

import type {EntrySummary} from '../api/generated';
import {showSnackbar} from '../components/organisms/Snackbar';
import type {PickedPhoto} from '../services/PhotoPicker';
import {useServices} from '../services/ServicesContext';
import {useCurrentSpace} from './useCurrentSpace';
import {useQueue} from './useQueue';

/** The returned function stores the photo on the phone and queues its upload. It explains a failure itself. */
export function useAttachReceipt(): (
  entry: Pick<EntrySummary, 'id' | 'note'>,
  photo: PickedPhoto,
) => Promise<void> {
  const {t} = useTranslation('receipts');
  const {photoStore} = useServices();
  const {queueUpload} = useQueue();
  const {spaceId} = useCurrentSpace();
  return async ({id: entryId, note}, photo) => {
    const id = createUuid();
    try {
      await photoStore.savePhoto(id, photo);
    } catch {
      showSnackbar({message: t('storageFailed')});
      return;
    }
    await queueUpload({
      id,
      spaceId,
      request: {
        endpoint: 'addReceipt',
        args: {spaceId, entryId, receiptId: id},
      },
      preview: {receipt: {entryId, entryNote: note}},
    });
  };
}
