import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StatusBar, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from '../../components/atoms/Button';
import {Card} from '../../components/atoms/Card';
import {Text} from '../../components/atoms/Text';
import {FormTextField} from '../../components/molecules/FormTextField';
import {KeyboardAvoider} from '../../components/molecules/KeyboardAvoider';
import {radii, spacing} from '../../constants/dimensions';
import {useTheme} from '../../hooks/useTheme';
import {SignInHero} from './partials/SignInHero';
import {useSignInScreen} from './useSignInScreen';

export function SignInScreen(): ReactElement {
  const {t} = useTranslation('signIn');
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const {control, isSending, submit, toggleLanguage} = useSignInScreen();
  return (
    <KeyboardAvoider
      style={{backgroundColor: colors.brand, paddingTop: insets.top}}>
      {isFocused ? <StatusBar barStyle="light-content" /> : null}
      <ScrollView contentContainerStyle={styles.heroContainer}>
        <SignInHero onToggleLanguage={toggleLanguage} />
      </ScrollView>
      <Card
        gap="md"
        style={[styles.form, {paddingBottom: spacing.lg + insets.bottom}]}>
        <Text role="heading" variant="section">
          {t('title')}
        </Text>
        <FormTextField
          control={control}
          name="email"
          label={t('email')}
          isLabelHidden
          placeholder={t('emailPlaceholder')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={isSending ? undefined : submit}
        />
        <Button label={t('sendCode')} loading={isSending} onPress={submit} />
        <Text variant="caption" color="textMuted" align="center">
          {t('footnote')}
        </Text>
      </Card>
    </KeyboardAvoider>
  );
}

const styles = StyleSheet.create({
  heroContainer: {flexGrow: 1},
  form: {
    paddingTop: spacing.xxl,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});
