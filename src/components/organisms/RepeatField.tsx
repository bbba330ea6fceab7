import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Frequency} from '../../api/generated';
import {FREQUENCIES} from '../../utils/recurrence';
import {OptionField} from './OptionField';
import type {Option} from './OptionSheet';

interface RepeatFieldProps {
  value: Frequency | null;
  onChange: (frequency: Frequency) => void;
  /** Adds the option "Does not repeat". */
  onClear?: () => void;
}

/** A ListCard row that chooses how often a bill or receivable repeats. */
export function RepeatField({
  value,
  onChange,
  onClear,
}: RepeatFieldProps): ReactElement {
  const {t} = useTranslation('bills');
  const options: Option<Frequency | null>[] = FREQUENCIES.map(frequency => ({
    value: frequency,
    label: t(`frequencies.${frequency}`),
    subtitle: t(`repeat.hints.${frequency}`),
  }));
  return (
    <OptionField
      icon="autorenew"
      label={t('repeat.label')}
      options={
        onClear
          ? [{value: null, label: t('repeat.never')}, ...options]
          : options
      }
      value={value}
      onChange={frequency => (frequency ? onChange(frequency) : onClear?.())}
    />
  );
}
