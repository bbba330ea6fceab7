import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Account} from '../../../api/generated';
import {FormTextField} from '../../../components/molecules/FormTextField';
import {ListRow} from '../../../components/molecules/ListRow';
import {SubmitButton} from '../../../components/molecules/SubmitButton';
import {Sheet} from '../../../components/organisms/Sheet';
import {useEditAccountForm} from '../useEditAccountForm';

interface EditAccountSheetProps {
  visible: boolean;
  account: Account;
  onClose: () => void;
}

export function EditAccountSheet({
  visible,
  account,
  onClose,
}: EditAccountSheetProps): ReactElement {
  const {t} = useTranslation(['accounts', 'common']);
  const {form, renameAccount, archiveAccount, restoreAccount} =
    useEditAccountForm(account, onClose);
  const isEmpty = account.balanceCentavos === 0;
  return (
    <Sheet
      visible={visible}
      title={t('edit.title')}
      isDirty={form.formState.isDirty}
      onClose={() => {
        form.reset({name: account.name}, {keepDirtyValues: false});
        onClose();
      }}
      footer={
        <SubmitButton
          control={form.control}
          label={t('common:save')}
          onPress={renameAccount}
        />
      }>
      <FormTextField
        control={form.control}
        name="name"
        label={t('form.name')}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={renameAccount}
      />
      {account.isArchived ? (
        <ListRow
          icon="archive-arrow-up-outline"
          title={t('edit.restore')}
          subtitle={t('edit.restoreHint')}
          onPress={restoreAccount}
        />
      ) : (
        <ListRow
          icon="archive-outline"
          iconTone={isEmpty ? 'brand' : 'neutral'}
          title={t('edit.archive')}
          titleColor={isEmpty ? 'text' : 'textMuted'}
          subtitle={t(isEmpty ? 'edit.archiveHint' : 'edit.archiveBlocked')}
          onPress={isEmpty ? archiveAccount : undefined}
        />
      )}
    </Sheet>
  );
}
