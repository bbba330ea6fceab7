import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Chip} from '../../components/atoms/Chip';
import {Text} from '../../components/atoms/Text';
import {ChipRow} from '../../components/molecules/ChipRow';
import {FormTextFieldRow} from '../../components/molecules/FormTextFieldRow';
import {ListCard} from '../../components/molecules/ListCard';
import {SubmitButton} from '../../components/molecules/SubmitButton';
import {FormDateField} from '../../components/organisms/FormDateField';
import {StatedBalanceCard} from '../../components/organisms/StatedBalanceCard';
import {StackScreen} from '../../components/templates/StackScreen';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import type {RootScreenProps} from '../../navigation/rootStack';
import {ACCOUNT_ICONS} from '../../utils/accounts';
import {ACCOUNT_KINDS} from './schema';
import {useAccountEditorScreen} from './useAccountEditorScreen';

export function AccountEditorScreen({
  route,
}: RootScreenProps<'AccountEditor'>): ReactElement {
  const {t} = useTranslation('accounts');
  const {today} = useCurrentSpace();
  const {form, selectKind, saveAccount} = useAccountEditorScreen(route.params);
  const selectedKind = form.watch('kind');
  return (
    <StackScreen
      title={t('form.title')}
      dismissIcon="close"
      footer={
        <SubmitButton
          control={form.control}
          label={t('form.save')}
          onPress={saveAccount}
        />
      }>
      <ChipRow label={t('form.kind')}>
        {ACCOUNT_KINDS.map(kind => (
          <Chip
            key={kind}
            icon={ACCOUNT_ICONS[kind]}
            label={t(`kinds.${kind}`)}
            selected={kind === selectedKind}
            onPress={() => selectKind(kind)}
          />
        ))}
      </ChipRow>
      <FormProvider {...form}>
        <StatedBalanceCard
          kind={selectedKind}
          onNext={() => form.setFocus('name')}
        />
      </FormProvider>
      <ListCard>
        <FormTextFieldRow
          control={form.control}
          name="name"
          icon={ACCOUNT_ICONS[selectedKind]}
          label={t('form.name')}
          placeholder={t(`form.examples.${selectedKind}`)}
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={() => saveAccount()}
        />
        <FormDateField
          control={form.control}
          name="date"
          label={t('form.date')}
          today={today}
          maxDate={today}
        />
      </ListCard>
      <Text variant="caption" color="textMuted" align="center">
        {t('form.notLinked')}
      </Text>
    </StackScreen>
  );
}
