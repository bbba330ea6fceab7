import {useState, type ReactElement} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {PersonSummary} from '../../../api/generated';
import {ListCard} from '../../../components/molecules/ListCard';
import {ListRow} from '../../../components/molecules/ListRow';
import {SectionHeader} from '../../../components/molecules/SectionHeader';
import {PersonPickerSheet} from '../../../components/organisms/PersonPickerSheet';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {usePeople} from '../../../hooks/usePeople';
import {formatPercentForInput} from '../../../utils/percent';
import {getUnassignedRate, MAX_PARTNER_COUNT, splitEvenly} from '../schema';
import type {ProfitShareForm} from '../useProfitShareEditorScreen';
import {PartnerRow} from './PartnerRow';

interface PartnerListProps {
  form: ProfitShareForm;
  /** In the order of the partners. */
  payoutsCentavos: number[] | undefined;
}

export function PartnerList({
  form,
  payoutsCentavos,
}: PartnerListProps): ReactElement {
  const {t} = useTranslation('profitShare');
  const {people, addPerson} = usePeople(useCurrentSpace().spaceId);
  const {fields, append, remove, replace} = useFieldArray({
    control: form.control,
    name: 'partners',
  });
  const [isPicking, setIsPicking] = useState(false);

  function addPartner({id}: PersonSummary): void {
    const rate = getUnassignedRate(form.getValues('partners'));
    append(
      {personId: id, percent: rate > 0 ? formatPercentForInput(rate) : ''},
      {shouldFocus: false},
    );
  }

  const evenSplitAction = {
    label: t('editor.splitEvenly'),
    onPress: () => replace(splitEvenly(fields)),
  };
  return (
    <>
      <SectionHeader
        title={t('editor.partners')}
        action={fields.length > 1 ? evenSplitAction : undefined}
      />
      <ListCard>
        {fields.map(({id, personId}, index) => (
          <PartnerRow
            key={id}
            control={form.control}
            index={index}
            person={people.find(person => person.id === personId)}
            payoutCentavos={payoutsCentavos?.[index]}
            onRemove={() => remove(index)}
          />
        ))}
        {fields.length < MAX_PARTNER_COUNT ? (
          <ListRow
            icon="plus"
            title={t('editor.addPartner')}
            titleColor="link"
            hasChevron={false}
            onPress={() => setIsPicking(true)}
          />
        ) : null}
      </ListCard>
      <PersonPickerSheet
        visible={isPicking}
        title={t('editor.addPartner')}
        people={people.filter(
          ({id}) => !fields.some(({personId}) => personId === id),
        )}
        onSelect={addPartner}
        onAddPerson={addPerson}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
