import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {getErrorMessage} from '../../../api/errors';
import {
  useRemoveSpendingLimitMutation,
  useSetSpendingLimitMutation,
} from '../../../api/generated';
import {Button} from '../../../components/atoms/Button';
import {FormAmountField} from '../../../components/molecules/FormAmountField';
import {Sheet} from '../../../components/organisms/Sheet';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {formatCentavosForInput} from '../../../utils/money';
import {amountSchema} from '../../../utils/schemas';

const limitSchema = z.object({amount: amountSchema});

export interface LimitTarget {
  categoryId: string;
  categoryName: string;
  /** Absent when the category has no limit yet. */
  limitCentavos?: number;
}

interface LimitSheetProps {
  /** A new object resets the form. */
  target: LimitTarget;
  visible: boolean;
  onClose: () => void;
}

export function LimitSheet({
  target,
  visible,
  onClose,
}: LimitSheetProps): ReactElement {
  const {t} = useTranslation('reports');
  const {spaceId} = useCurrentSpace();
  const {categoryId, categoryName, limitCentavos} = target;
  const [setLimit, {isLoading: isSaving}] = useSetSpendingLimitMutation();
  const [removeLimit, {isLoading: isRemoving}] =
    useRemoveSpendingLimitMutation();
  const {control, formState, handleSubmit, reset, setError} = useForm({
    resolver: zodResolver(limitSchema),
    defaultValues: {amount: ''},
  });

  useEffect(() => {
    reset({
      amount: target.limitCentavos
        ? formatCentavosForInput(target.limitCentavos)
        : '',
    });
  }, [reset, target]);

  function showOutcome({error}: {error?: unknown}): void {
    if (error) {
      setError('amount', {message: getErrorMessage(error)});
    } else {
      onClose();
    }
  }

  const save = handleSubmit(({amount}) =>
    setLimit({
      spaceId,
      categoryId,
      setSpendingLimitRequest: {limitCentavos: amount},
    }).then(showOutcome),
  );

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('limits.sheetTitle', {categoryName})}
      isDirty={formState.isDirty}
      footer={
        <>
          <Button label={t('limits.save')} loading={isSaving} onPress={save} />
          {limitCentavos ? (
            <Button
              variant="danger"
              label={t('limits.remove')}
              loading={isRemoving}
              onPress={() =>
                removeLimit({spaceId, categoryId}).then(showOutcome)
              }
            />
          ) : null}
        </>
      }>
      <FormAmountField
        autoFocus
        control={control}
        name="amount"
        label={t('limits.amountLabel')}
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
