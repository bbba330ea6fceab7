import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '../../../components/atoms/Chip';
import {ChipRow} from '../../../components/molecules/ChipRow';
import {CategoryGrid} from '../../../components/organisms/CategoryGrid';
import {PostingFooter} from '../../../components/organisms/PostingFooter';
import {StackScreen} from '../../../components/templates/StackScreen';
import type {EntryEditorParams} from '../../../navigation/entryScreens';
import {EDITOR_TYPES, type EditorType} from '../entryForm';
import {useEntryEditorScreen} from '../useEntryEditorScreen';
import {DetailFields} from './DetailFields';
import {EntryAmountCard} from './EntryAmountCard';
import {FutureDateBanner} from './FutureDateBanner';
import {ReceiptField} from './ReceiptField';
import {SpendingLimitHint} from './SpendingLimitHint';
import {TransferKindField} from './TransferKindField';

interface EntryFormScreenProps {
  initialType: EditorType;
  params: EntryEditorParams;
}

export function EntryFormScreen({
  initialType,
  params,
}: EntryFormScreenProps): ReactElement {
  const {t} = useTranslation('entryEditor');
  const {form, type, categories, posting, receipts, changeType, saveEntry} =
    useEntryEditorScreen(initialType, params);
  const typeChoices = params.typeChoices ?? EDITOR_TYPES;
  return (
    <StackScreen
      title={t(`types.${type}.title`)}
      dismissIcon="close"
      footer={
        <>
          <FutureDateBanner form={form} onChangeType={changeType} />
          <PostingFooter
            posting={posting}
            label={t(`types.${type}.save`)}
            onPress={saveEntry}
          />
        </>
      }>
      {typeChoices.length > 1 ? (
        <ChipRow label={t('type')}>
          {typeChoices.map(choice => (
            <Chip
              key={choice}
              label={t(`types.${choice}.name`)}
              selected={choice === type}
              onPress={() => changeType(choice)}
            />
          ))}
        </ChipRow>
      ) : null}
      {type === 'transfer' ? <TransferKindField form={form} /> : null}
      <EntryAmountCard form={form} autoFocus={!params.prefill?.amount} />
      <DetailFields form={form} />
      <SpendingLimitHint form={form} />
      <CategoryGrid
        control={form.control}
        name="categoryId"
        categories={categories}
      />
      <ReceiptField drafts={receipts} refusedEntryId={params.postingId} />
    </StackScreen>
  );
}
