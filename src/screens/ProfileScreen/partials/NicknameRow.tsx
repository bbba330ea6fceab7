import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/atoms/Button';
import {FieldRow} from '../../../components/molecules/FieldRow';
import {NicknameField} from '../../../components/molecules/NicknameField';
import {Sheet} from '../../../components/organisms/Sheet';
import {useNicknameForm} from '../../../hooks/useNicknameForm';

export function NicknameRow({nickname}: {nickname: string}): ReactElement {
  const {t} = useTranslation(['profile', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const {form, submit} = useNicknameForm(closeSheet);
  const {isDirty, isSubmitting} = form.formState;

  function openSheet(): void {
    form.reset({nickname});
    setIsOpen(true);
  }

  return (
    <>
      <FieldRow
        icon="account-outline"
        label={t('nickname')}
        value={nickname}
        onPress={openSheet}
      />
      <Sheet
        visible={isOpen}
        title={t('nickname')}
        isDirty={isDirty}
        onClose={closeSheet}
        footer={
          <Button
            label={t('common:save')}
            loading={isSubmitting}
            onPress={submit}
          />
        }>
        <NicknameField control={form.control} isLabelHidden onSubmit={submit} />
      </Sheet>
    </>
  );
}
