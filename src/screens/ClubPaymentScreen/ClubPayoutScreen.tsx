import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {ClubCycle} from '../../api/generated';
import {Avatar} from '../../components/atoms/Avatar';
import {HeroCard} from '../../components/atoms/HeroCard';
import {Banner} from '../../components/molecules/Banner';
import {ListCard} from '../../components/molecules/ListCard';
import {ListRow} from '../../components/molecules/ListRow';
import {Stat} from '../../components/molecules/Stat';
import {PostingFooter} from '../../components/organisms/PostingFooter';
import {StackScreen} from '../../components/templates/StackScreen';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useDefaultAccountId} from '../../hooks/useDefaultAccountId';
import {usePosting} from '../../hooks/usePosting';
import type {ClubParamList} from '../../navigation/clubScreens';
import type {RootScreenProps} from '../../navigation/rootStack';
import {getDueRound, sumUnpaidCentavos} from '../../utils/clubRounds';
import {formatDate} from '../../utils/dates';
import {formatCentavos} from '../../utils/money';
import {buildPayoutPosting} from './mappers';
import {CycleLoader} from './partials/CycleLoader';
import {AccountField, DetailFields} from './partials/PaymentFields';
import {paymentSchema} from './schemas';

type PayoutFormProps = ClubParamList['ClubPayout'] & {cycle: ClubCycle};

function PayoutForm({
  cycle,
  roundNumber,
  prefill,
  postingId,
}: PayoutFormProps): ReactElement {
  const {t} = useTranslation(['clubs', 'posting']);
  const {spaceId, today} = useCurrentSpace();
  const round = cycle.rounds[roundNumber - 1] ?? getDueRound(cycle);
  const {number, date, recipient} = round;
  const form = useForm({
    resolver: zodResolver(paymentSchema),
    defaultValues: {
      accountId: useDefaultAccountId('transfer'),
      note: t('payout.defaultNote', {number}),
      date: today,
      ...prefill,
    },
  });
  const posting = usePosting({
    form,
    postingId,
    onMoveFunds: ({toAccountId}) => form.setValue('accountId', toAccountId),
  });
  const unpaidCentavos = sumUnpaidCentavos(cycle, number);
  const save = form.handleSubmit(payment =>
    posting.submit(buildPayoutPosting(payment, cycle, round, spaceId)),
  );
  return (
    <FormProvider {...form}>
      <StackScreen
        title={t('actions.payOut')}
        dismissIcon="close"
        footer={
          <PostingFooter
            posting={posting}
            label={t('payout.save')}
            onPress={save}
          />
        }>
        {unpaidCentavos > 0 ? (
          <Banner
            tone="warning"
            message={t('payout.short', {
              amount: formatCentavos(unpaidCentavos),
            })}
          />
        ) : null}
        <ListCard>
          <ListRow
            leading={
              <Avatar name={recipient.name} photoUrl={recipient.photoUrl} />
            }
            title={recipient.name}
            subtitle={t('rounds.subtitle', {
              number,
              date: formatDate(date, today),
            })}
          />
        </ListCard>
        <HeroCard gap="md">
          <Stat
            size="hero"
            label={t('payout.amount')}
            labelColor="accent"
            centavos={cycle.payoutCentavos}
          />
          <AccountField label={t('posting:paidFrom')} />
        </HeroCard>
        <DetailFields />
      </StackScreen>
    </FormProvider>
  );
}

export function ClubPayoutScreen({
  route: {params},
}: RootScreenProps<'ClubPayout'>): ReactElement {
  const {t} = useTranslation('clubs');
  return (
    <CycleLoader title={t('actions.payOut')}>
      {cycle => <PayoutForm cycle={cycle} {...params} />}
    </CycleLoader>
  );
}
