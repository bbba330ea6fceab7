import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorMessage, getProblem} from '../../api/errors';
import {useVerifyCodeMutation} from '../../api/generated';
import {useLanguage} from '../../hooks/useLanguage';
import {useSendCode} from '../../hooks/useSendCode';
import {useSession} from '../../hooks/useSession';
import type {SignInParamList} from '../../navigation/signInScreens';
import {useServices} from '../../services/ServicesContext';
import {CODE_LENGTH, parseCode} from './parseCode';
import {useSecondsUntil} from './useSecondsUntil';

interface SignInCodeModel {
  code: string;
  errorMessage: string | undefined;
  /** `unusable`: expired or out of attempts, so only a new code can work. */
  codeStatus: 'sent' | 'resent' | 'unusable';
  isVerifying: boolean;
  isSending: boolean;
  secondsUntilResend: number;
  changeCode: (text: string) => void;
  submit: () => void;
  resend: () => void;
}

export function useSignInCodeScreen(
  params: SignInParamList['SignInCode'],
): SignInCodeModel {
  const {t} = useTranslation(['signIn', 'errors']);
  const {device} = useServices();
  const language = useLanguage();
  const {signIn} = useSession();
  const {sendCode, isSending} = useSendCode();
  const [verifyCode] = useVerifyCodeMutation();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [codeStatus, setCodeStatus] =
    useState<SignInCodeModel['codeStatus']>('sent');
  const [isVerifying, setIsVerifying] = useState(false);
  const [resendAtMs, setResendAtMs] = useState(params.resendAtMs);
  const {email} = params;

  function showFailure(error: unknown): void {
    const wrongCode = getProblem(error, 'wrong_code');
    const wasLastAttempt = wrongCode?.remainingAttemptCount === 0;
    const isUnusable =
      wasLastAttempt ||
      getProblem(error, 'too_many_attempts') ||
      getProblem(error, 'code_expired');
    setErrorMessage(
      wasLastAttempt ? t('errors:too_many_attempts') : getErrorMessage(error),
    );
    if (wrongCode || isUnusable) {
      setCode('');
    }
    if (isUnusable) {
      setCodeStatus('unusable');
      setResendAtMs(0);
    }
  }

  async function submitCode(enteredCode: string): Promise<void> {
    if (enteredCode.length < CODE_LENGTH) {
      setErrorMessage(t('code.incomplete'));
      return;
    }
    setIsVerifying(true);
    try {
      const signInRequest = {
        email,
        code: enteredCode,
        language,
        timeZone: device.getTimeZone(),
      };
      await signIn(await verifyCode({signInRequest}).unwrap());
    } catch (error) {
      showFailure(error);
      setIsVerifying(false);
    }
  }

  function changeCode(text: string): void {
    const nextCode = parseCode(text);
    // Ignored here because `editable={false}` would close the keyboard.
    if (isVerifying || nextCode === code) {
      return;
    }
    setCode(nextCode);
    setErrorMessage(undefined);
    if (nextCode.length === CODE_LENGTH) {
      submitCode(nextCode);
    }
  }

  async function resend(): Promise<void> {
    const result = await sendCode(email);
    if (result.status === 'failed') {
      setErrorMessage(result.message);
      return;
    }
    setCode('');
    setErrorMessage(undefined);
    setCodeStatus('resent');
    setResendAtMs(result.resendAtMs);
  }

  return {
    code,
    errorMessage,
    codeStatus,
    isVerifying,
    isSending,
    secondsUntilResend: useSecondsUntil(resendAtMs),
    changeCode,
    submit: () => submitCode(code),
    resend,
  };
}
