import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {Account} from '../../../api/generated';
import {Column} from '../../../components/atoms/Column';
import {Row} from '../../../components/atoms/Row';
import {Text} from '../../../components/atoms/Text';
import {FormTextFieldRow} from '../../../components/molecules/FormTextFieldRow';
import {ListCard} from '../../../components/molecules/ListCard';
import {Stat} from '../../../components/molecules/Stat';
import {PostingFooter} from '../../../components/organisms/PostingFooter';
import {StatedBalanceCard} from '../../../components/organisms/StatedBalanceCard';
import {StackScreen} from '../../../components/templates/StackScreen';
import type {AccountParamList} from '../../../navigation/accountScreens';
import {convertStatedBalance} from '../../../utils/accountBalances';
import {useCorrectBalanceScreen} from '../useCorrectBalanceScreen';

interface CorrectionFormProps {
  account: Account;
  params: AccountParamList['CorrectBalance'];
}

export function CorrectionForm({
  account,
  params,
}: CorrectionFormProps): ReactElement {
  const {t} = useTranslation('accounts');
  const {form, posting, differenceCentavos, saveCorrection} =
    useCorrectBalanceScreen(account, params);
  const isCard = account.kind === 'credit';
  return (
    <StackScreen
      title={t('correction.titleWithName', {name: account.name})}
      dismissIcon="close"
      footer={
        <PostingFooter
          posting={posting}
          label={t('correction.save')}
          onPress={saveCorrection}
        />
      }>
      <FormProvider {...form}>
        <StatedBalanceCard
          kind={account.kind}
          onNext={() => form.setFocus('reason')}>
          <Row gap="lg" align="flex-end">
            <Stat
              fill
              label={t(
                isCard ? 'correction.recordedOwed' : 'correction.recorded',
              )}
              centavos={convertStatedBalance(
                account.kind,
                account.balanceCentavos,
              )}
            />
            <Column fill>
              {differenceCentavos === undefined ? null : (
                <Stat
                  signed
                  label={t('correction.difference')}
                  centavos={differenceCentavos}
                  color="text"
                  testID="correction-difference"
                />
              )}
            </Column>
          </Row>
        </StatedBalanceCard>
      </FormProvider>
      <ListCard>
        <FormTextFieldRow
          control={form.control}
          name="reason"
          icon="text"
          label={t('correction.reason')}
          placeholder={t('correction.reasonPlaceholder')}
          returnKeyType="done"
          onSubmitEditing={() => saveCorrection()}
        />
      </ListCard>
      <Text variant="caption" color="textMuted" align="center">
        {t('correction.hint')}
      </Text>
    </StackScreen>
  );
}
