import {useTranslation} from 'react-i18next';

import {getErrorMessage, getProblem} from '../api/errors';
import {useRequestCodeMutation} from '../api/generated';
import {useLanguage} from './useLanguage';

export type SendCodeResult =
  | {status: 'sent' | 'already_sent'; resendAtMs: number}
  | {status: 'failed'; message: string};

interface CodeSender {
  sendCode: (email: string) => Promise<SendCodeResult>;
  isSending: boolean;
}

function getTimeAfter(seconds: number): number {
  return Date.now() + seconds * 1_000;
}

export function useSendCode(): CodeSender {
  const {t} = useTranslation('signIn');
  const language = useLanguage();
  const [requestCode, {isLoading: isSending}] = useRequestCodeMutation();

  function describeFailure(error: unknown): string {
    if (getProblem(error, 'email_not_sent')) {
      return t('sendFailed');
    }
    return getProblem(error, 'invalid_field')
      ? t('emailInvalid')
      : getErrorMessage(error);
  }

  async function sendCode(email: string): Promise<SendCodeResult> {
    const {data, error} = await requestCode({codeRequest: {email, language}});
    if (data) {
      return {
        status: 'sent',
        resendAtMs: getTimeAfter(data.resendAfterSeconds),
      };
    }
    const recentCode = getProblem(error, 'code_already_sent');
    return recentCode
      ? {
          status: 'already_sent',
          resendAtMs: getTimeAfter(recentCode.retryAfterSeconds),
        }
      : {status: 'failed', message: describeFailure(error)};
  }

  return {sendCode, isSending};
}
