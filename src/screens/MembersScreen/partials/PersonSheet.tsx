import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';
import {z} from 'zod';

import {getErrorMessage} from '../../../api/errors';
import {
  useCreatePersonMutation,
  useRenamePersonMutation,
  type Person,
} from '../../../api/generated';
import {saveLastWriteWins} from '../../../api/lastWriteWins';
import {Button} from '../../../components/atoms/Button';
import {FormTextField} from '../../../components/molecules/FormTextField';
import {Sheet} from '../../../components/organisms/Sheet';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {nameSchema} from '../../../utils/schemas';
import type {SheetControl} from '../useSheetTarget';
import {LinkPersonSheet} from './LinkPersonSheet';

const personSchema = z.object({name: nameSchema});

interface PersonSheetProps extends SheetControl {
  /** Undefined adds a person. */
  person: Person | undefined;
  members: Person[];
}

/** Adds, renames or links a person who has no account. */
export function PersonSheet({
  person,
  members,
  ...sheetProps
}: PersonSheetProps): ReactElement {
  const {t} = useTranslation(['groups', 'common']);
  const {spaceId} = useCurrentSpace();
  const [createPerson] = useCreatePersonMutation();
  const [renamePerson] = useRenamePersonMutation();
  const [newPersonId] = useState(() => generateUuid());
  const [isLinking, setIsLinking] = useState(false);
  const {control, formState, handleSubmit, setError} = useForm({
    resolver: zodResolver(personSchema),
    defaultValues: {name: person?.name ?? ''},
  });

  function saveName(name: string): Promise<Person> {
    return person
      ? saveLastWriteWins(person.version, version =>
          renamePerson({
            spaceId,
            personId: person.id,
            renamePersonRequest: {name, version},
          }).unwrap(),
        )
      : createPerson({
          spaceId,
          createPersonRequest: {id: newPersonId, name},
        }).unwrap();
  }

  const submit = handleSubmit(({name}) =>
    saveName(name).then(sheetProps.onClose, error =>
      setError('name', {message: getErrorMessage(error)}),
    ),
  );

  function startLinking(): void {
    sheetProps.onClose();
    setIsLinking(true);
  }

  return (
    <>
      <Sheet
        {...sheetProps}
        title={t(person ? 'people.edit' : 'people.add')}
        isDirty={formState.isDirty}
        footer={
          <Button
            label={t('common:save')}
            loading={formState.isSubmitting}
            onPress={submit}
          />
        }>
        <FormTextField
          control={control}
          name="name"
          label={t('people.name')}
          autoCapitalize="words"
          autoFocus={!person}
          returnKeyType="done"
          onSubmitEditing={submit}
        />
        {person?.kind === 'name_only' ? (
          <Button
            variant="secondary"
            size="small"
            icon="link-variant"
            label={t('people.link')}
            onPress={startLinking}
          />
        ) : null}
      </Sheet>
      {person ? (
        <LinkPersonSheet
          visible={isLinking}
          onClose={() => setIsLinking(false)}
          person={person}
          members={members}
        />
      ) : null}
    </>
  );
}
