import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Amount} from '../../components/atoms/Amount';
import {Chip} from '../../components/atoms/Chip';
import {AvatarPair} from '../../components/molecules/AvatarPair';
import {ChipRow} from '../../components/molecules/ChipRow';
import {ListCard} from '../../components/molecules/ListCard';
import {ListRow} from '../../components/molecules/ListRow';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {usePeople} from '../../hooks/usePeople';
import type {RootScreenProps} from '../../navigation/rootStack';
import {describeDebt} from '../../utils/loanWording';
import {formatCentavos, formatCentavosForInput} from '../../utils/money';
import {parseAmountOrZero} from '../../utils/parseAmount';
import {toPartyIds} from './debtForm';
import {DebtAmountCard} from './partials/DebtAmountCard';
import {DebtDetailFields} from './partials/DebtDetailFields';
import {DebtFormScreen} from './partials/DebtFormScreen';
import {useDebtEditor} from './useDebtEditor';
import {useFindDebt} from './useFindDebt';

export function RepaymentEditorScreen({
  route: {params},
}: RootScreenProps<'RepaymentEditor'>): ReactElement {
  const {t} = useTranslation('loans');
  const {space, canManage} = useCurrentSpace();
  const {people} = usePeople(space.id);
  const findDebt = useFindDebt();
  const debt = findDebt(toPartyIds(params.prefill));
  const maxCentavos = debt?.outstandingCentavos;
  const editor = useDebtEditor({
    type: 'repayment',
    postingId: params.postingId,
    prefill: {
      amount: maxCentavos ? formatCentavosForInput(maxCentavos) : '',
      note: t('repayment.defaultNote'),
      ...params.prefill,
    },
    people,
    findDebt,
    maxCentavos,
  });
  const firstPerson = debt?.borrower ?? debt?.lender;

  function renderAmountChip(label: string, centavos: number): ReactElement {
    return (
      <Chip
        label={label}
        selected={parseAmountOrZero(editor.values.amount) === centavos}
        onPress={() =>
          editor.form.setValue('amount', formatCentavosForInput(centavos), {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
    );
  }

  return (
    <DebtFormScreen
      editor={editor}
      title={t('person.recordRepayment')}
      saveLabel={t('repayment.save')}>
      {debt && firstPerson ? (
        <ListCard>
          <ListRow
            leading={
              <AvatarPair
                first={firstPerson}
                second={debt.borrower && debt.lender}
              />
            }
            title={describeDebt(debt, space)}
            showsFullTitle
            trailing={<Amount centavos={debt.outstandingCentavos} />}
          />
        </ListCard>
      ) : null}
      <DebtAmountCard editor={editor}>
        {maxCentavos && maxCentavos > 1 ? (
          <ChipRow bleed="xl">
            {renderAmountChip(
              t('repayment.all', {amount: formatCentavos(maxCentavos)}),
              maxCentavos,
            )}
            {renderAmountChip(t('repayment.half'), Math.ceil(maxCentavos / 2))}
          </ChipRow>
        ) : null}
      </DebtAmountCard>
      <DebtDetailFields
        editor={editor}
        canSkipAccount={debt?.canActAsLender ?? canManage}
      />
    </DebtFormScreen>
  );
}
