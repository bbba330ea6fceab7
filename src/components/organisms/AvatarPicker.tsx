import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {radii} from '../../constants/dimensions';
import {useTheme} from '../../hooks/useTheme';
import type {PhotoSource} from '../../services/PhotoPicker';
import {Avatar} from '../atoms/Avatar';
import {Column} from '../atoms/Column';
import {Icon} from '../atoms/Icon';
import {Touchable} from '../atoms/Touchable';
import {PhotoSourceSheet} from './PhotoSourceSheet';

const AVATAR_SIZE = 96;
const BADGE_SIZE = 36;

export interface AvatarPickerProps {
  name: string;
  photoUrl: string | null;
  isSaving: boolean;
  onSelect: (source: PhotoSource) => void;
  onRemove: () => void;
}

/** The user's own avatar, as a button that changes the photo. */
export function AvatarPicker({
  name,
  photoUrl,
  isSaving,
  onSelect,
  onRemove,
}: AvatarPickerProps): ReactElement {
  const {t} = useTranslation('profile');
  const {colors} = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t(photoUrl ? 'photo.change' : 'photo.add')}
        aria-busy={isSaving}
        disabled={isSaving}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}>
        <Avatar name={name} photoUrl={photoUrl} size={AVATAR_SIZE} />
        {name.trim() || photoUrl ? null : (
          <Column
            align="center"
            justify="center"
            style={StyleSheet.absoluteFill}>
            <Icon name="account" size={AVATAR_SIZE / 2} color="onAccent" />
          </Column>
        )}
        <Column
          align="center"
          justify="center"
          style={[
            styles.badge,
            {backgroundColor: colors.accent, borderColor: colors.brand},
          ]}>
          {isSaving ? (
            <ActivityIndicator color={colors.onAccent} />
          ) : (
            <Icon name="camera" size={18} color="onAccent" />
          )}
        </Column>
      </Touchable>
      <PhotoSourceSheet
        visible={isSheetOpen}
        title={t('photo.title')}
        onClose={() => setIsSheetOpen(false)}
        onSelect={onSelect}
        onRemove={photoUrl ? onRemove : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {alignSelf: 'center'},
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderWidth: 3,
    borderRadius: radii.pill,
  },
});
