import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {SegmentedControl} from '../../../components/molecules/SegmentedControl';
import {TRANSFER_KINDS} from '../entryForm';
import type {EntryForm} from '../useEntryEditorScreen';

export function TransferKindField({form}: {form: EntryForm}): ReactElement {
  const {t} = useTranslation('entryEditor');
  const {field} = useController({control: form.control, name: 'transferKind'});
  return (
    <SegmentedControl
      label={t('transfer.kind')}
      options={TRANSFER_KINDS.map(value => ({
        value,
        label: t(`transfer.${value}.name`),
      }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
