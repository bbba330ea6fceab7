import type {ReactElement, ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  useTextController,
  type FormFieldProps,
} from '../../hooks/useTextController';
import {Column} from '../atoms/Column';
import {FieldError} from '../atoms/FieldError';
import {HeroCard} from '../atoms/HeroCard';
import {Text} from '../atoms/Text';
import {HeroAmountInput} from '../molecules/HeroAmountInput';

interface AmountCardProps {
  label?: string;
  autoFocus?: boolean;
  /** Gives the keyboard a Next key. */
  onNext?: () => void;
  /** Goes under the amount, such as AccountChips or a PaymentField. */
  children?: ReactNode;
}

/** The main amount of a money form. The form holds its text; `amountSchema` yields centavos. */
export function AmountCard<Values extends FieldValues, Output>({
  control,
  name,
  label,
  autoFocus,
  onNext,
  children,
}: FormFieldProps<Values, Output> & AmountCardProps): ReactElement {
  const {t} = useTranslation('posting');
  const {error, ...inputProps} = useTextController({control, name});
  const visibleLabel = label ?? t('amount');
  return (
    <HeroCard gap="lg">
      <Column>
        <Text variant="captionStrong" color="accent">
          {visibleLabel}
        </Text>
        <HeroAmountInput
          {...inputProps}
          aria-label={visibleLabel}
          autoFocus={autoFocus}
          returnKeyType={onNext ? 'next' : 'done'}
          submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={onNext}
        />
        <FieldError message={error} />
      </Column>
      {children}
    </HeroCard>
  );
}
