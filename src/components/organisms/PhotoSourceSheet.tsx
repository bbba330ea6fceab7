import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {PhotoSource} from '../../services/PhotoPicker';
import {Column} from '../atoms/Column';
import {DividedList} from '../molecules/ListCard';
import {ListRow} from '../molecules/ListRow';
import {Sheet, type SheetProps} from './Sheet';

export interface PhotoSourceSheetProps extends Pick<
  SheetProps,
  'visible' | 'title' | 'onClose'
> {
  onSelect: (source: PhotoSource) => void;
  /** Adds a row that removes the current photo. */
  onRemove?: () => void;
}

export function PhotoSourceSheet({
  onSelect,
  onRemove,
  ...sheetProps
}: PhotoSourceSheetProps): ReactElement {
  const {t} = useTranslation('profile');
  // iOS cannot present the picker until the sheet has gone.
  const pendingAction = useRef<() => void>(undefined);

  function closeThenRun(action: () => void): void {
    pendingAction.current = action;
    sheetProps.onClose();
  }

  function runPendingAction(): void {
    pendingAction.current?.();
    pendingAction.current = undefined;
  }

  return (
    <Sheet {...sheetProps} onHidden={runPendingAction}>
      <Column>
        <DividedList>
          <ListRow
            icon="camera-outline"
            title={t('photo.camera')}
            onPress={() => closeThenRun(() => onSelect('camera'))}
          />
          <ListRow
            icon="image-outline"
            title={t('photo.library')}
            onPress={() => closeThenRun(() => onSelect('library'))}
          />
          {onRemove ? (
            <ListRow
              icon="trash-can-outline"
              iconTone="negative"
              title={t('photo.remove')}
              titleColor="negative"
              hasChevron={false}
              onPress={() => closeThenRun(onRemove)}
            />
          ) : null}
        </DividedList>
      </Column>
    </Sheet>
  );
}
