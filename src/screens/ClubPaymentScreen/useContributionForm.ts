import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {
  ClubCycle,
  ClubParticipant,
  PersonSummary,
} from '../../api/generated';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useDefaultAccountId} from '../../hooks/useDefaultAccountId';
import {usePeople} from '../../hooks/usePeople';
import {usePosting, type PostingState} from '../../hooks/usePosting';
import type {ClubParamList} from '../../navigation/clubScreens';
import {findParticipant} from '../../utils/clubRounds';
import {formatCentavosForInput} from '../../utils/money';
import {parseAmountOrZero} from '../../utils/parseAmount';
import {
  buildContributionPosting,
  describeContribution,
  findDefaultPayer,
  listAmountSuggestions,
} from './mappers';
import {
  createContributionSchema,
  type ContributionValues,
  type ValidContribution,
} from './schemas';

interface ContributionForm {
  form: UseFormReturn<ContributionValues, unknown, ValidContribution>;
  payer: ClubParticipant;
  selectPayer: (personId: string) => void;
  /** Who may cover the payer. The Add role records only a loan that it is a party to. */
  lenders: PersonSummary[];
  resultSentence: string | null;
  posting: PostingState;
  save: () => void;
}

export function useContributionForm(
  cycle: ClubCycle,
  {prefill, postingId}: ClubParamList['ClubContribution'],
): ContributionForm {
  const {t} = useTranslation('clubs');
  const {space, spaceId, canManage, today} = useCurrentSpace();
  const {people} = usePeople(spaceId);
  const defaultAccountId = useDefaultAccountId('transfer');

  function getPayer(personId: string | undefined): ClubParticipant {
    return (
      findParticipant(cycle, personId) ??
      findDefaultPayer(cycle, space.personId)
    );
  }

  function getDefaultAmount(personId: string | undefined): string {
    const [suggestion] = listAmountSuggestions(getPayer(personId), cycle);
    return suggestion ? formatCentavosForInput(suggestion.centavos) : '';
  }

  const form = useForm({
    resolver: zodResolver(createContributionSchema(cycle)),
    defaultValues: {
      amount: getDefaultAmount(prefill?.personId),
      coveredByPersonId: null,
      accountId: defaultAccountId,
      note: t('contribution.defaultNote'),
      date: today,
      ...prefill,
      personId: getPayer(prefill?.personId).person.id,
    },
  });
  const posting = usePosting({
    form,
    postingId,
    errorFields: {contribution_exceeds_cycle: 'amount'},
  });
  const values = form.watch();
  const payer = getPayer(values.personId);
  const isAnyLenderAllowed = canManage || payer.person.id === space.personId;
  const lenders = people.filter(
    ({id}) =>
      id !== payer.person.id && (isAnyLenderAllowed || id === space.personId),
  );
  const lender = people.find(({id}) => id === values.coveredByPersonId);

  function selectPayer(personId: string): void {
    form.setValue('personId', personId);
    form.setValue('coveredByPersonId', null);
    if (!form.getFieldState('amount').isDirty) {
      form.resetField('amount', {defaultValue: getDefaultAmount(personId)});
    }
  }

  const save = form.handleSubmit(contribution =>
    posting.submit(
      buildContributionPosting(contribution, form.getValues(), payer.person, {
        spaceId,
        cycleId: cycle.id,
      }),
    ),
  );

  return {
    form,
    payer,
    selectPayer,
    lenders,
    resultSentence: describeContribution(
      payer,
      cycle,
      parseAmountOrZero(values.amount),
      lender,
    ),
    posting,
    save,
  };
}
