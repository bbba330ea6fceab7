import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useForm, type Control} from 'react-hook-form';
import {z} from 'zod';

import {useLanguage} from '../../hooks/useLanguage';
import {usePreferences} from '../../hooks/usePreferences';
import {useSendCode} from '../../hooks/useSendCode';
import {emailSchema} from '../../utils/emailSchema';

const signInSchema = z.object({email: emailSchema});

interface SignInModel {
  control: Control<z.infer<typeof signInSchema>>;
  isSending: boolean;
  submit: () => void;
  toggleLanguage: () => void;
}

export function useSignInScreen(): SignInModel {
  const navigation = useNavigation();
  const language = useLanguage();
  const {setLanguage} = usePreferences();
  const {sendCode, isSending} = useSendCode();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: {email: ''},
  });

  const submit = form.handleSubmit(async ({email}) => {
    const result = await sendCode(email);
    if (result.status === 'failed') {
      form.setError('email', {message: result.message});
    } else {
      navigation.navigate('SignInCode', {email, resendAtMs: result.resendAtMs});
    }
  });

  return {
    control: form.control,
    isSending,
    submit: () => submit(),
    toggleLanguage: () => {
      form.clearErrors();
      setLanguage(language === 'en' ? 'fil' : 'en');
    },
  };
}
