import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {Chip} from '../../../components/atoms/Chip';
import {Column} from '../../../components/atoms/Column';
import {Row} from '../../../components/atoms/Row';
import {Text} from '../../../components/atoms/Text';
import {radii, sizes, spacing} from '../../../constants/dimensions';
import {LayerContext, useTheme} from '../../../hooks/useTheme';

const MIN_TALL_WINDOW_HEIGHT = 700;

interface SignInHeroProps {
  onToggleLanguage: () => void;
}

export function SignInHero({onToggleLanguage}: SignInHeroProps): ReactElement {
  const {t} = useTranslation('signIn');
  const {colors} = useTheme();
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const headlineVariant = isTall ? 'hero' : 'title';
  return (
    <LayerContext value="brand">
      <Column
        gap={isTall ? 'xxxl' : 'lg'}
        style={[styles.hero, isTall && styles.tallHero]}>
        <Row gap="md">
          <Column
            align="center"
            justify="center"
            style={[styles.logo, {backgroundColor: colors.accent}]}>
            <Text
              aria-hidden
              allowFontScaling={false}
              variant="title"
              color="onAccent">
              ₱
            </Text>
          </Column>
          <Text fill variant="title">
            {t('appName')}
          </Text>
          <Chip
            icon="translate"
            label={t('otherLanguage')}
            onPress={onToggleLanguage}
          />
        </Row>
        <Column gap="md" justify="center" style={styles.message}>
          <Text variant={headlineVariant}>
            {t('headline')}{' '}
            <Text variant={headlineVariant} color="accent">
              {t('headlineAccent')}
            </Text>
          </Text>
          <Text color="textMuted">{t('tagline')}</Text>
        </Column>
      </Column>
    </LayerContext>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.lg,
  },
  tallHero: {paddingTop: spacing.xxxl * 2, paddingBottom: spacing.xxxl * 2},
  logo: {width: sizes.button, height: sizes.button, borderRadius: radii.button},
  message: {flexGrow: 1},
});
