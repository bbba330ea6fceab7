import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {sizes, spacing} from '../../constants/dimensions';
import {useReceiptPicker} from '../../hooks/useReceiptPicker';
import type {PickedPhoto} from '../../services/PhotoPicker';
import {MAX_RECEIPT_COUNT, type ReceiptPhoto} from '../../utils/receipts';
import {Card} from '../atoms/Card';
import {Column} from '../atoms/Column';
import {FieldError} from '../atoms/FieldError';
import {Icon} from '../atoms/Icon';
import {IconTile} from '../atoms/IconTile';
import {Row} from '../atoms/Row';
import {Text} from '../atoms/Text';
import {Touchable} from '../atoms/Touchable';
import {ListRow} from '../molecules/ListRow';
import {PhotoSourceSheet} from './PhotoSourceSheet';
import {ReceiptThumbnail} from './ReceiptThumbnail';

const REMOVE_TILE_SIZE = 26;

interface ReceiptCardProps {
  photos: ReceiptPhoto[];
  onOpen: (index: number) => void;
  /** Omit it for a user who cannot attach photos. */
  onPick?: (photo: PickedPhoto) => void;
  /** Puts a remove button on each draft. */
  onRemoveDraft?: (id: string) => void;
}

/** An entry's photos, under a row that attaches another. */
export function ReceiptCard({
  photos,
  onOpen,
  onPick,
  onRemoveDraft,
}: ReceiptCardProps): ReactElement {
  const {t} = useTranslation('receipts');
  const {openPicker, sheet, errorMessage} = useReceiptPicker(photo =>
    onPick?.(photo),
  );
  const canAdd = onPick !== undefined && photos.length < MAX_RECEIPT_COUNT;
  const reason = errorMessage ?? photos.find(photo => photo.reason)?.reason;
  const hasPending = photos.some(({status}) => status === 'pending');
  const counts = {count: photos.length, limit: MAX_RECEIPT_COUNT};
  return (
    <Card style={styles.card}>
      <ListRow
        icon="receipt-text-outline"
        title={t(canAdd ? 'add' : 'title')}
        subtitle={
          photos.length === 0
            ? t('hint', counts)
            : t(onPick ? 'countOfLimit' : 'count', counts)
        }
        trailing={
          canAdd ? <Icon name="camera-plus-outline" color="link" /> : null
        }
        onPress={canAdd ? openPicker : undefined}
      />
      {photos.length > 0 || reason ? (
        <Column gap="sm" style={styles.content}>
          {photos.length > 0 ? (
            <Row gap="sm" align="flex-start">
              {Array.from({length: MAX_RECEIPT_COUNT}, (_, index) => {
                const photo = photos.at(index);
                return (
                  <Column fill key={photo?.id ?? index}>
                    {photo ? (
                      <ReceiptThumbnail
                        photo={photo}
                        index={index}
                        onPress={() => onOpen(index)}
                      />
                    ) : null}
                    {photo?.status === 'draft' ? (
                      <Touchable
                        aria-label={t('removeNumbered', {number: index + 1})}
                        onPress={() => onRemoveDraft?.(photo.id)}
                        style={styles.removeButton}>
                        <IconTile
                          icon="close"
                          tone="selected"
                          size={REMOVE_TILE_SIZE}
                        />
                      </Touchable>
                    ) : null}
                  </Column>
                );
              })}
            </Row>
          ) : null}
          {hasPending ? (
            <Text variant="caption" color="textMuted">
              {t('pending')}
            </Text>
          ) : null}
          <FieldError message={reason} />
        </Column>
      ) : null}
      <PhotoSourceSheet {...sheet} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.xxs},
  content: {paddingBottom: spacing.md + spacing.xxs},
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
});
