import {skipToken} from '@reduxjs/toolkit/query';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useListSpendingLimitsQuery} from '../../../api/generated';
import {Banner} from '../../../components/molecules/Banner';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {getMonth} from '../../../utils/dates';
import {formatCentavos} from '../../../utils/money';
import {parseAmountOrZero} from '../../../utils/parseAmount';
import type {EntryForm} from '../useEntryEditorScreen';

/** Warns, without blocking Save, when an expense takes its category over the monthly limit. */
export function SpendingLimitHint({
  form,
}: {
  form: EntryForm;
}): ReactElement | null {
  const {t} = useTranslation('reports');
  const {spaceId} = useCurrentSpace();
  const [type, amount, categoryId, date] = useWatch({
    control: form.control,
    name: ['type', 'amount', 'categoryId', 'date'],
  });
  const {currentData: limits} = useListSpendingLimitsQuery(
    type === 'expense' && categoryId
      ? {spaceId, month: getMonth(date)}
      : skipToken,
  );
  const limit = limits?.find(candidate => candidate.categoryId === categoryId);
  const amountCentavos = parseAmountOrZero(amount);
  if (!limit || amountCentavos === 0) {
    return null;
  }
  const excessCentavos =
    limit.spentCentavos + amountCentavos - limit.limitCentavos;
  return excessCentavos > 0 ? (
    <Banner
      tone="warning"
      icon="speedometer"
      message={t('limits.hint', {
        categoryName: limit.categoryName,
        amount: formatCentavos(excessCentavos),
        limit: formatCentavos(limit.limitCentavos),
      })}
    />
  ) : null;
}
