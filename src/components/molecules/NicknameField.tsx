import type {ReactElement} from 'react';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormTextField} from './FormTextField';

interface NicknameFieldProps {
  control: Control<{nickname: string}>;
  onSubmit: () => void;
  isLabelHidden?: boolean;
}

export function NicknameField({
  onSubmit,
  ...fieldProps
}: NicknameFieldProps): ReactElement {
  const {t} = useTranslation('profile');
  return (
    <FormTextField
      {...fieldProps}
      name="nickname"
      label={t('nickname')}
      hint={t('nicknameHint')}
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={onSubmit}
    />
  );
}
