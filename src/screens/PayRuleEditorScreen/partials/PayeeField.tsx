import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {FormPersonField} from '../../../components/organisms/FormPersonField';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {usePeople} from '../../../hooks/usePeople';
import type {PayRuleForm} from '../usePayRuleEditorScreen';

export function PayeeField({
  control,
}: Pick<PayRuleForm, 'control'>): ReactElement {
  const {t} = useTranslation('pay');
  const {people, addPerson} = usePeople(useCurrentSpace().spaceId);
  const currentPeople = people.filter(
    person => !('kind' in person && person.kind === 'former_member'),
  );
  return (
    <FormPersonField
      control={control}
      name="personId"
      label={t('editor.person')}
      people={currentPeople}
      onAddPerson={addPerson}
    />
  );
}
