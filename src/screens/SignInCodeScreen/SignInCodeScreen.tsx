import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/atoms/Button';
import {Column} from '../../components/atoms/Column';
import {FieldError} from '../../components/atoms/FieldError';
import {IconTile} from '../../components/atoms/IconTile';
import {Row} from '../../components/atoms/Row';
import {Text} from '../../components/atoms/Text';
import {Banner} from '../../components/molecules/Banner';
import {StackScreen} from '../../components/templates/StackScreen';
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
  const resendButton = (
    <Button
      variant={needsNewCode ? 'primary' : 'text'}
      label={seconds > 0 ? t('code.resendIn', {seconds}) : t('code.resend')}
      disabled={seconds > 0}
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
        <Row gap="md">
          <IconTile icon="email-outline" tone="selected" size={56} />
          <Column fill gap="xxs">
            <Text color="textMuted">{t('code.sentTo')}</Text>
            <Text variant="button">{route.params.email}</Text>
          </Column>
        </Row>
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
