import {useState, type ReactElement} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {Person} from '../../../api/generated';
import {Avatar} from '../../../components/atoms/Avatar';
import {FieldError} from '../../../components/atoms/FieldError';
import {IconButton} from '../../../components/atoms/IconButton';
import {Row} from '../../../components/atoms/Row';
import {ListCard} from '../../../components/molecules/ListCard';
import {ListRow} from '../../../components/molecules/ListRow';
import {SectionHeader} from '../../../components/molecules/SectionHeader';
import {PersonPickerSheet} from '../../../components/organisms/PersonPickerSheet';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {usePeople} from '../../../hooks/usePeople';
import {isFormerMember} from '../mappers';
import {MAX_SLOT_COUNT} from '../schema';
import type {SetupForm} from '../useSetupForm';

interface SlotListProps {
  form: SetupForm;
  savedPeople: Person[];
  /** False when a lot decides the order. */
  isOrdered: boolean;
}

export function SlotList({
  form,
  savedPeople,
  isOrdered,
}: SlotListProps): ReactElement {
  const {t} = useTranslation('clubs');
  const {spaceId} = useCurrentSpace();
  const {people, addPerson} = usePeople(spaceId);
  const {fields, append, remove, move} = useFieldArray({
    control: form.control,
    name: 'slots',
  });
  const [isPicking, setIsPicking] = useState(false);
  const error = form.formState.errors.slots;
  const isFull = fields.length >= MAX_SLOT_COUNT;

  function renderSlot(
    {id, personId}: (typeof fields)[number],
    index: number,
  ): ReactElement {
    const person = people.find(candidate => candidate.id === personId);
    const name = person?.name ?? '';
    return (
      <ListRow
        key={id}
        leading={<Avatar name={name} photoUrl={person?.photoUrl} />}
        title={name}
        subtitle={isOrdered ? t('slot.future', {number: index + 1}) : undefined}
        trailing={
          <Row>
            {isOrdered && index > 0 ? (
              <IconButton
                variant="plain"
                icon="arrow-up"
                label={t('setup.moveEarlier', {name})}
                onPress={() => move(index, index - 1)}
              />
            ) : null}
            <IconButton
              variant="plain"
              icon="close"
              color="textMuted"
              label={t('setup.removeSlot', {name})}
              onPress={() => remove(index)}
            />
          </Row>
        }
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('slot.count', {count: fields.length})} />
      <FieldError message={error?.root?.message ?? error?.message} />
      <ListCard>
        {fields.map(renderSlot)}
        <ListRow
          icon="plus"
          title={t('setup.addSlot')}
          subtitle={
            isFull
              ? t('setup.slotLimit', {limit: MAX_SLOT_COUNT})
              : t('setup.addSlotHint')
          }
          disabled={isFull}
          onPress={() => setIsPicking(true)}
        />
      </ListCard>
      <PersonPickerSheet
        visible={isPicking}
        title={t('setup.addSlot')}
        people={people.filter(({id}) => !isFormerMember(id, savedPeople))}
        onSelect={({id}) => append({personId: id})}
        onAddPerson={addPerson}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
