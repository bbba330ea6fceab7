import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '../../components/atoms/Chip';
import {ChipRow} from '../../components/molecules/ChipRow';
import {ListCard} from '../../components/molecules/ListCard';
import {FormPersonField} from '../../components/organisms/FormPersonField';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {usePeople} from '../../hooks/usePeople';
import type {RootScreenProps} from '../../navigation/rootStack';
import type {DebtKind} from './debtForm';
import {listKindOptions} from './mappers';
import {DebtAmountCard} from './partials/DebtAmountCard';
import {DebtDetailFields} from './partials/DebtDetailFields';
import {DebtFormScreen} from './partials/DebtFormScreen';
import {useDebtEditor} from './useDebtEditor';
import {useFindDebt} from './useFindDebt';

export function LoanEditorScreen({
  route: {params},
}: RootScreenProps<'LoanEditor'>): ReactElement {
  const {t} = useTranslation('loans');
  const {space, isGroup, canManage} = useCurrentSpace();
  const {people: allPeople, addPerson} = usePeople(space.id);
  // The owner of a Personal space is the space itself.
  const people = allPeople.filter(({id}) => isGroup || id !== space.personId);
  const editor = useDebtEditor({
    ...params,
    type: 'loan',
    people,
    findDebt: useFindDebt(),
    requiredPersonId: canManage ? undefined : space.personId,
  });
  const {form, values} = editor;
  const personFieldProps = {
    control: form.control,
    people,
    onAddPerson: addPerson,
  };

  function changeKind(kind: DebtKind): void {
    form.setValue('kind', kind);
    form.clearErrors();
  }

  return (
    <DebtFormScreen
      editor={editor}
      title={t('newLoan')}
      saveLabel={t('form.save')}>
      <ChipRow label={t('form.kind')}>
        {listKindOptions(space).map(({kind, label}) => (
          <Chip
            key={kind}
            label={label}
            selected={kind === values.kind}
            onPress={() => changeKind(kind)}
          />
        ))}
      </ChipRow>
      <DebtAmountCard editor={editor} autoFocus={!params?.prefill?.amount} />
      <ListCard>
        {values.kind === 'between' ? (
          <FormPersonField
            {...personFieldProps}
            name="otherPersonId"
            label={t('form.lender')}
          />
        ) : null}
        <FormPersonField
          {...personFieldProps}
          name="personId"
          label={t(values.kind === 'borrow' ? 'form.lender' : 'form.borrower')}
        />
      </ListCard>
      <DebtDetailFields editor={editor} canSkipAccount={canManage} />
    </DebtFormScreen>
  );
}
