import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v7 as createUuid} from 'uuid';

import {getErrorMessage, getProblem} from '../../api/errors';
import {
  useCreatePayRuleMutation,
  useEndPayRuleMutation,
  useUpdatePayRuleMutation,
  type PayRule,
} from '../../api/generated';
import {saveLastWriteWins} from '../../api/lastWriteWins';
import {useConfirmedRequest} from '../../hooks/useConfirmedRequest';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useDiscardPrompt} from '../../hooks/useDiscardPrompt';
import {
  createPayRuleSchema,
  getDefaultValues,
  type PayRuleFormOutput,
  type PayRuleFormValues,
} from './schema';

export type PayRuleForm = UseFormReturn<
  PayRuleFormValues,
  unknown,
  PayRuleFormOutput
>;

export interface PayRuleEditorModel {
  form: PayRuleForm;
  saveRule: () => void;
  endRule: () => void;
  isEnding: boolean;
}

export function usePayRuleEditorScreen(rule?: PayRule): PayRuleEditorModel {
  const {t} = useTranslation('pay');
  const {spaceId, today} = useCurrentSpace();
  const sendConfirmed = useConfirmedRequest();
  const [createPayRule] = useCreatePayRuleMutation();
  const [updatePayRule] = useUpdatePayRuleMutation();
  const [endPayRule, {isLoading: isEnding}] = useEndPayRuleMutation();
  const [payRuleId] = useState(() => rule?.id ?? createUuid());
  const form: PayRuleForm = useForm({
    resolver: (values, context, options) =>
      zodResolver(createPayRuleSchema(values.payType))(
        values,
        context,
        options,
      ),
    defaultValues: getDefaultValues(rule, today),
  });
  const {closeScreen} = useDiscardPrompt(form.formState.isDirty);

  function sendRule({personId, terms}: PayRuleFormOutput): Promise<unknown> {
    if (!rule) {
      const createPayRuleRequest = {id: payRuleId, personId, terms};
      return createPayRule({spaceId, createPayRuleRequest}).unwrap();
    }
    return saveLastWriteWins(rule.version, version =>
      updatePayRule({
        spaceId,
        payRuleId,
        updatePayRuleRequest: {version, terms},
      }).unwrap(),
    );
  }

  const saveRule = form.handleSubmit(async values => {
    try {
      await sendRule(values);
      closeScreen();
    } catch (error) {
      const field = getProblem(error, 'start_date_too_early')
        ? 'startDate'
        : 'root';
      form.setError(field, {message: getErrorMessage(error)});
    }
  });

  async function endRule(): Promise<void> {
    const isEnded = await sendConfirmed(
      {
        title: t('end.title'),
        message: t('end.message', {name: rule?.person.name}),
        confirmLabel: t('end.confirm'),
      },
      () => endPayRule({spaceId, payRuleId}),
    );
    if (isEnded) {
      closeScreen();
    }
  }

  return {form, saveRule, endRule, isEnding};
}
