import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState, StyleSheet, View} from 'react-native';

import {HeroCard} from '../../../components/atoms/HeroCard';
import {Text} from '../../../components/atoms/Text';
import {EmptyState} from '../../../components/molecules/EmptyState';
import {palettes} from '../../../constants/colors';
import {radii} from '../../../constants/dimensions';
import {useServices} from '../../../services/ServicesContext';
import {findInviteToken} from '../../../utils/inviteLinks';

export function InviteScanner({
  onScan,
}: {
  onScan: (token: string) => void;
}): ReactElement {
  const {t} = useTranslation(['groups', 'common']);
  const {device, qrScanner} = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [permission, setPermission] = useState(() => qrScanner.getPermission());
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isCodeUnknown, setIsCodeUnknown] = useState(false);

  // The user may return from the system settings with the permission granted.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      setPermission(qrScanner.getPermission()),
    );
    return () => subscription.remove();
  }, [qrScanner]);

  function handleScan(text: string): void {
    const token = findInviteToken(text);
    setIsCodeUnknown(!token);
    // The camera reports a code on every frame, also after the first report has opened it.
    if (token && navigation.isFocused()) {
      onScan(token);
    }
  }

  if (permission === 'undetermined') {
    return (
      <EmptyState
        icon="qrcode-scan"
        title={t('join.scanTitle')}
        message={t('join.scanMessage')}
        action={{
          label: t('join.allowCamera'),
          onPress: () => qrScanner.requestPermission().then(setPermission),
        }}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <EmptyState
        icon="camera-off-outline"
        tone="warning"
        title={t('join.deniedTitle')}
        message={t('join.deniedMessage')}
        action={{
          label: t('join.openSettings'),
          onPress: () => device.openAppSettings(),
        }}
      />
    );
  }
  if (hasCameraFailed) {
    return (
      <EmptyState
        icon="camera-off-outline"
        tone="warning"
        title={t('join.cameraFailedTitle')}
        message={t('join.cameraFailedMessage')}
        action={{
          label: t('common:retry'),
          onPress: () => setHasCameraFailed(false),
        }}
      />
    );
  }
  return (
    <HeroCard gap="md">
      <View style={styles.viewfinder}>
        <qrScanner.Camera
          isActive={isFocused}
          onScan={handleScan}
          onError={() => setHasCameraFailed(true)}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.target} />
      </View>
      <Text
        align="center"
        aria-live="polite"
        color={isCodeUnknown ? 'accent' : 'text'}>
        {t(isCodeUnknown ? 'join.unknownCode' : 'join.scanMessage')}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 1.15,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    overflow: 'hidden',
  },
  target: {
    height: '75%',
    aspectRatio: 1,
    borderWidth: 3,
    borderRadius: radii.card,
    borderColor: palettes.light.background.accent,
    pointerEvents: 'none',
  },
});
