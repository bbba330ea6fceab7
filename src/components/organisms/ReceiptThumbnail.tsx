import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';

import {radii, spacing} from '../../constants/dimensions';
import {useReceiptUri} from '../../hooks/useReceiptUri';
import {useTheme} from '../../hooks/useTheme';
import type {ReceiptPhoto} from '../../utils/receipts';
import {Icon} from '../atoms/Icon';
import {IconTile} from '../atoms/IconTile';
import {Touchable} from '../atoms/Touchable';

const STATUS_TILE_SIZE = 28;
const STATUS_TILES = {
  pending: {icon: 'cloud-upload-outline', tone: 'warning'},
  refused: {icon: 'alert-circle-outline', tone: 'negative'},
} as const;

interface ReceiptThumbnailProps {
  photo: ReceiptPhoto;
  index: number;
  /** Marks the photo that the viewer shows. */
  isSelected?: boolean;
  onPress: () => void;
}

/** A square that takes the width of its parent. */
export function ReceiptThumbnail({
  photo,
  index,
  isSelected,
  onPress,
}: ReceiptThumbnailProps): ReactElement {
  const {t} = useTranslation('receipts');
  const {colors} = useTheme();
  const {uri} = useReceiptUri(photo, 'thumbnailUrl');
  const status =
    photo.status === 'pending' || photo.status === 'refused'
      ? photo.status
      : undefined;
  return (
    <Touchable
      aria-label={t(`thumbnail.${status ?? 'saved'}`, {number: index + 1})}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[
        styles.tile,
        {
          backgroundColor: colors.brandSoft,
          borderColor: isSelected ? colors.accent : colors.border,
        },
        isSelected && styles.selected,
      ]}>
      <Icon name="receipt-text-outline" size={28} color="link" />
      {uri ? (
        <Image
          source={{uri}}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {status ? (
        <View style={styles.status}>
          <IconTile {...STATUS_TILES[status]} size={STATUS_TILE_SIZE} />
        </View>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.tile,
  },
  selected: {borderWidth: 3},
  status: {position: 'absolute', left: spacing.xs, bottom: spacing.xs},
});
