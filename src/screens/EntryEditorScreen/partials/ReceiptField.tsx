import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {ReceiptCard} from '../../../components/organisms/ReceiptCard';
import {useAppSelector} from '../../../store/hooks';
import {listReceiptPhotos} from '../../../utils/receipts';
import type {DraftReceipts} from '../useDraftReceipts';

interface ReceiptFieldProps {
  drafts: DraftReceipts;
  /** The refused entry that the form corrects. Its uploads are still queued. */
  refusedEntryId: string | undefined;
}

export function ReceiptField({
  drafts,
  refusedEntryId,
}: ReceiptFieldProps): ReactElement {
  const navigation = useNavigation();
  const queue = useAppSelector(state => state.queue);
  const photos = [
    ...(refusedEntryId ? listReceiptPhotos(refusedEntryId, [], queue) : []),
    ...drafts.photos,
  ];
  return (
    <ReceiptCard
      photos={photos}
      onPick={drafts.addDraft}
      onRemoveDraft={drafts.removeDraft}
      onOpen={initialIndex =>
        navigation.navigate('ReceiptViewer', {
          photos,
          initialIndex,
          changeableEntryId: refusedEntryId,
        })
      }
    />
  );
}
