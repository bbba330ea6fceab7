import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/molecules/Banner';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {formatDate} from '../../../utils/dates';
import {
  getLatestEntryDate,
  getPaymentDirection,
  type EditorType,
} from '../entryForm';
import type {EntryForm} from '../useEntryEditorScreen';

interface FutureDateBannerProps {
  form: EntryForm;
  onChangeType: (type: EditorType) => void;
}

/** Offers to turn an entry that is dated too far ahead into a bill or receivable due then. */
export function FutureDateBanner({
  form,
  onChangeType,
}: FutureDateBannerProps): ReactElement | null {
  const {t} = useTranslation('entryEditor');
  const {today} = useCurrentSpace();
  const [type, transferKind, date] = useWatch({
    control: form.control,
    name: ['type', 'transferKind', 'date'],
  });
  if (date <= getLatestEntryDate(today)) {
    return null;
  }
  const unpaidType =
    getPaymentDirection({type, transferKind}) === 'out' ? 'bill' : 'receivable';

  function convertEntry(): void {
    onChangeType(unpaidType);
    form.setValue('dueDate', date, {shouldDirty: true});
    form.setValue('date', today, {shouldValidate: true});
  }

  return (
    <Banner
      tone="warning"
      icon="calendar-clock-outline"
      message={t('futureDate.message', {date: formatDate(date, today)})}
      actionLabel={t(`futureDate.${unpaidType}`)}
      onPress={convertEntry}
    />
  );
}
