import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {palettes} from '../../../constants/colors';
import {spacing} from '../../../constants/dimensions';

// Scanners expect dark modules on a light ground, so the code ignores the theme.
const {brand: MODULE_COLOR, surface: GROUND_COLOR} = palettes.light.background;

interface InviteQrCodeProps {
  link: string;
  size: number;
}

export function InviteQrCode({link, size}: InviteQrCodeProps): ReactElement {
  const {t} = useTranslation('groups');
  return (
    <View
      accessible
      role="img"
      aria-label={t('invites.qrLabel')}
      style={styles.quietZone}>
      <QRCode
        value={link}
        size={size}
        color={MODULE_COLOR}
        backgroundColor={GROUND_COLOR}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: {
    alignSelf: 'center',
    padding: spacing.sm,
    borderRadius: spacing.sm,
    backgroundColor: GROUND_COLOR,
  },
});
