import {CommonActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '../../api/errors';
import {showSnackbar} from '../../components/organisms/Snackbar';
import {useConfirm} from '../../hooks/useConfirm';
import {useCurrentPerson} from '../../hooks/useCurrentPerson';
import {useQueue} from '../../hooks/useQueue';
import {useSpaces} from '../../hooks/useSpaces';
import {useServices} from '../../services/ServicesContext';
import {useAppSelector} from '../../store/hooks';
import {isUpload} from '../../store/queue/operations';
import {formatShareText, listRefusedItems, type RefusedItem} from './mappers';

export interface RefusedItemActions {
  editItem: (item: RefusedItem) => void;
  resendItem: (item: RefusedItem) => void;
  discardItem: (item: RefusedItem) => Promise<void>;
}

interface NeedsAttentionScreenModel extends RefusedItemActions {
  items: RefusedItem[];
  shareItems: () => Promise<void>;
}

export function useNeedsAttentionScreen(): NeedsAttentionScreenModel {
  const {t} = useTranslation('needsAttention');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {fileSharer} = useServices();
  const {discard, resend} = useQueue();
  const {spaces, selectSpace} = useSpaces();
  const queue = useAppSelector(state => state.queue);
  const items = listRefusedItems(queue, spaces, useCurrentPerson());

  function editItem({operation: {editRoute, spaceId}}: RefusedItem): void {
    if (editRoute) {
      // Editors save to the current space.
      selectSpace(spaceId);
      navigation.dispatch(
        CommonActions.navigate(editRoute.name, editRoute.params),
      );
    }
  }

  async function discardItem({operation, title}: RefusedItem): Promise<void> {
    // Dismissing a refused Undo loses nothing: the server has the entry.
    const isConfirmed =
      operation.isUndone ||
      (await confirm({
        title: t(isUpload(operation) ? 'discardPhotoTitle' : 'discardTitle'),
        message: t('discardMessage', {title}),
        confirmLabel: t('discard'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      discard(operation.id);
    }
  }

  async function shareItems(): Promise<void> {
    try {
      await fileSharer.shareText({
        title: t('shareTitle'),
        text: formatShareText(items),
      });
    } catch (error) {
      showSnackbar({message: getErrorMessage(error)});
    }
  }

  return {
    items,
    editItem,
    resendItem: ({operation}) => resend(operation.id),
    discardItem,
    shareItems,
  };
}
