import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {toneColors, type Tone} from '../../constants/colors';
import {radii, sizes, spacing} from '../../constants/dimensions';
import {useTheme} from '../../hooks/useTheme';
import {Icon, type IconName} from '../atoms/Icon';
import {Row} from '../atoms/Row';
import {Text} from '../atoms/Text';
import {Touchable} from '../atoms/Touchable';

const TONE_ICONS: Record<Tone, IconName> = {
  brand: 'information-outline',
  neutral: 'information-outline',
  positive: 'check-circle-outline',
  warning: 'alert-outline',
  negative: 'alert-circle-outline',
};

export interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes the whole banner a button. */
  onPress?: () => void;
  /** Names what `onPress` does, in place of a chevron. */
  actionLabel?: string;
}

export function Banner({
  message,
  tone = 'brand',
  icon = TONE_ICONS[tone],
  onPress,
  actionLabel,
}: BannerProps): ReactElement {
  const {colors} = useTheme();
  const {foreground, background} = toneColors[tone];
  const banner = (
    <Row
      gap="sm"
      style={[
        styles.banner,
        onPress && styles.pressable,
        {backgroundColor: colors[background]},
      ]}>
      <Icon name={icon} size={18} color={foreground} />
      <Text
        fill
        role={tone === 'negative' && !onPress ? 'alert' : undefined}
        aria-live="polite"
        variant="captionStrong"
        color={foreground}>
        {message}
      </Text>
      {actionLabel ? (
        <Text variant="control" color={foreground} style={styles.action}>
          {actionLabel}
        </Text>
      ) : null}
      {onPress && !actionLabel ? (
        <Icon name="chevron-right" size={20} color={foreground} />
      ) : null}
    </Row>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()}>{banner}</Touchable>
  ) : (
    banner
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
  },
  pressable: {minHeight: sizes.touchTarget},
  action: {maxWidth: '40%', textDecorationLine: 'underline'},
});
