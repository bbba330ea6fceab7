import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import type {EntrySummary} from '../../../api/generated';
import {ReceiptCard} from '../../../components/organisms/ReceiptCard';
import {useAttachReceipt} from '../../../hooks/useAttachReceipt';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {useAppSelector} from '../../../store/hooks';
import {isVoided} from '../../../utils/entryTypes';
import {listReceiptPhotos} from '../../../utils/receipts';

export function EntryReceipts({
  entry,
}: {
  entry: EntrySummary;
}): ReactElement | null {
  const navigation = useNavigation();
  const attachReceipt = useAttachReceipt();
  const {space, canAdd, canManage} = useCurrentSpace();
  const queue = useAppSelector(state => state.queue);
  const photos = listReceiptPhotos(entry.id, entry.receipts, queue);
  // Decided here, not by the detail's permissions, because attaching works offline.
  const canChange = canManage || (canAdd && entry.author.id === space.personId);
  const canAttach = canChange && !isVoided(entry) && !entry.reversedEntryId;
  if (photos.length === 0 && !canAttach) {
    return null;
  }
  return (
    <ReceiptCard
      photos={photos}
      onPick={canAttach ? photo => attachReceipt(entry, photo) : undefined}
      onOpen={initialIndex =>
        navigation.navigate('ReceiptViewer', {
          photos,
          initialIndex,
          changeableEntryId: canChange ? entry.id : undefined,
        })
      }
    />
  );
}
