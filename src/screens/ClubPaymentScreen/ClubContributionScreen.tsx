import {useState, type ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {ClubCycle, PersonSummary} from '../../api/generated';
import {Avatar} from '../../components/atoms/Avatar';
import {Chip} from '../../components/atoms/Chip';
import {Banner} from '../../components/molecules/Banner';
import {ChipRow} from '../../components/molecules/ChipRow';
import {ListCard} from '../../components/molecules/ListCard';
import {AmountCard} from '../../components/organisms/AmountCard';
import {OptionField} from '../../components/organisms/OptionField';
import type {Option} from '../../components/organisms/OptionSheet';
import {PostingFooter} from '../../components/organisms/PostingFooter';
import {StackScreen} from '../../components/templates/StackScreen';
import type {ClubParamList} from '../../navigation/clubScreens';
import type {RootScreenProps} from '../../navigation/rootStack';
import {formatCentavosForInput} from '../../utils/money';
import {parseAmountOrZero} from '../../utils/parseAmount';
import {listAmountSuggestions} from './mappers';
import {CycleLoader} from './partials/CycleLoader';
import {AccountField, DetailFields} from './partials/PaymentFields';
import {useContributionForm} from './useContributionForm';

interface ContributionFormProps {
  initialCycle: ClubCycle;
  params: ClubParamList['ClubContribution'];
}

function toOption({id, name, photoUrl}: PersonSummary): Option<string> {
  return {
    value: id,
    label: name,
    leading: <Avatar name={name} photoUrl={photoUrl} />,
  };
}

function ContributionForm({
  initialCycle,
  params,
}: ContributionFormProps): ReactElement {
  const {t} = useTranslation(['clubs', 'posting']);
  // The live cycle counts this form's own contribution from the moment of Save.
  const [cycle] = useState(initialCycle);
  const {form, payer, selectPayer, lenders, resultSentence, posting, save} =
    useContributionForm(cycle, params);
  const {amount, coveredByPersonId} = form.watch();
  const suggestions = listAmountSuggestions(payer, cycle);
  return (
    <FormProvider {...form}>
      <StackScreen
        title={t('actions.contribute')}
        dismissIcon="close"
        footer={
          <>
            {resultSentence && !posting.errorMessage ? (
              <Banner message={resultSentence} />
            ) : null}
            <PostingFooter
              posting={posting}
              label={t('contribution.save')}
              onPress={save}
            />
          </>
        }>
        <ListCard>
          <OptionField
            leading={toOption(payer.person).leading}
            label={t('contribution.payer')}
            options={cycle.participants.map(({person}) => toOption(person))}
            value={payer.person.id}
            onChange={selectPayer}
          />
        </ListCard>
        <AmountCard control={form.control} name="amount">
          {suggestions.length > 1 ? (
            <ChipRow bleed="xl">
              {suggestions.map(({name, centavos}) => (
                <Chip
                  key={name}
                  label={t(`contribution.${name}`)}
                  selected={parseAmountOrZero(amount) === centavos}
                  onPress={() =>
                    form.setValue('amount', formatCentavosForInput(centavos), {
                      shouldValidate: true,
                    })
                  }
                />
              ))}
            </ChipRow>
          ) : null}
          <AccountField label={t('posting:receivedIn')} />
        </AmountCard>
        <DetailFields>
          <OptionField
            icon="handshake-outline"
            label={t('contribution.coveredBy')}
            options={[
              {
                value: null,
                label: t('contribution.notCovered'),
                icon: 'account-check-outline',
              },
              ...lenders.map(toOption),
            ]}
            value={coveredByPersonId}
            onChange={personId =>
              form.setValue('coveredByPersonId', personId, {shouldDirty: true})
            }
          />
        </DetailFields>
      </StackScreen>
    </FormProvider>
  );
}

export function ClubContributionScreen({
  route: {params},
}: RootScreenProps<'ClubContribution'>): ReactElement {
  const {t} = useTranslation('clubs');
  return (
    <CycleLoader title={t('actions.contribute')}>
      {cycle => <ContributionForm initialCycle={cycle} params={params} />}
    </CycleLoader>
  );
}
