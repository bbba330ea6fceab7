import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button} from '../../components/atoms/Button';
import {Column} from '../../components/atoms/Column';
import {FieldError} from '../../components/atoms/FieldError';
import {HeroCard} from '../../components/atoms/HeroCard';
import {Icon} from '../../components/atoms/Icon';
import {Row} from '../../components/atoms/Row';
import {Text} from '../../components/atoms/Text';
import {Banner} from '../../components/molecules/Banner';
import {StackScreen} from '../../components/templates/StackScreen';
import {spacing} from '../../constants/dimensions';
import type {RootScreenProps} from '../../navigation/rootStack';
import {CodeInput} from './partials/CodeInput';
import {useSignInCodeScreen} from './useSignInCodeScreen';

export function SignInCodeScreen({
  route,
}: RootScreenProps<'SignInCode'>): ReactElement {
  const {t} = useTranslation('signIn');
  const model = useSignInCodeScreen(route.params);
  const seconds = model.secondsUntilResend;
  const needsNewCode = model.codeStatus === 'unusable';
  const resendButton =
    seconds > 0 ? (
      <Text
        variant="control"
        color="textMuted"
        align="center"
        style={styles.countdown}>
        {t('code.resendIn', {seconds})}
      </Text>
    ) : (
      <Button
        variant={needsNewCode ? 'primary' : 'text'}
        label={t('code.resend')}
        loading={model.isSending}
        onPress={model.resend}
      />
    );
  return (
    <StackScreen
      title={t('code.title')}
      footer={
        needsNewCode ? (
          resendButton
        ) : (
          <Button
            label={t('code.submit')}
            loading={model.isVerifying}
            onPress={model.submit}
          />
        )
      }>
      <Column gap="lg">
        <HeroCard gap="xs">
          <Row gap="sm">
            <Icon name="email-outline" color="accent" />
            <Text fill color="textMuted">
              {t('code.sentTo')}
            </Text>
          </Row>
          <Text variant="button">{route.params.email}</Text>
        </HeroCard>
        <Column gap="sm">
          <CodeInput
            code={model.code}
            hasError={model.errorMessage !== undefined}
            onChangeText={model.changeCode}
          />
          <FieldError message={model.errorMessage} />
        </Column>
        {model.codeStatus === 'resent' && !model.errorMessage ? (
          <Banner tone="positive" message={t('code.resent')} />
        ) : null}
        <Text variant="caption" color="textMuted">
          {t('code.hint')}
        </Text>
      </Column>
      {needsNewCode ? null : resendButton}
    </StackScreen>
  );
}

const styles = StyleSheet.create({countdown: {paddingVertical: spacing.md}});
