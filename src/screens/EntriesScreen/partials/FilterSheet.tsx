import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/atoms/Button';
import {Chip} from '../../../components/atoms/Chip';
import {Column} from '../../../components/atoms/Column';
import type {IconName} from '../../../components/atoms/Icon';
import {Row} from '../../../components/atoms/Row';
import {ChipRow} from '../../../components/molecules/ChipRow';
import {DividedList} from '../../../components/molecules/ListCard';
import {DateField} from '../../../components/organisms/DateField';
import {OptionField} from '../../../components/organisms/OptionField';
import {Sheet} from '../../../components/organisms/Sheet';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {
  ENTRY_TYPES,
  findPeriod,
  getPeriodRange,
  PERIODS,
  toggleType,
  type EntryFilters,
} from '../filters';
import type {FilterChoices} from '../mappers';

const NO_DATES = {from: undefined, to: undefined};

interface FilterSheetProps {
  visible: boolean;
  filters: EntryFilters;
  choices: FilterChoices;
  onChange: (filters: EntryFilters) => void;
  onClose: () => void;
}

/** Each choice applies at once, so closing the sheet loses nothing. */
export function FilterSheet({
  visible,
  filters,
  choices,
  onChange,
  onClose,
}: FilterSheetProps): ReactElement {
  const {t} = useTranslation('history');
  const {today, isGroup} = useCurrentSpace();
  const selectedPeriod = findPeriod(filters, today);

  function updateFilters(changes: EntryFilters): void {
    // No entry has both a category and none.
    const isUncategorized = changes.categoryId
      ? undefined
      : filters.isUncategorized;
    onChange({...filters, isUncategorized, ...changes});
  }

  function renderChoice(
    key: keyof FilterChoices,
    icon: IconName,
  ): ReactElement {
    return (
      <OptionField
        icon={icon}
        label={t(`filters.${key}`)}
        placeholder={t('filters.any')}
        options={choices[key].map(({id, name, subtitle}) => ({
          value: id,
          label: name,
          subtitle,
        }))}
        value={filters[key]}
        disabled={choices[key].length === 0}
        onChange={id => updateFilters({[key]: id})}
        onClear={() => updateFilters({[key]: undefined})}
      />
    );
  }

  function renderDate(key: 'from' | 'to'): ReactElement {
    return (
      <DateField
        label={t(`filters.${key}`)}
        placeholder={t('filters.anyDate')}
        value={filters[key] ?? null}
        today={today}
        minDate={key === 'to' ? filters.from : undefined}
        maxDate={key === 'from' ? filters.to : undefined}
        onChange={date => updateFilters({[key]: date})}
        onClear={() => updateFilters({[key]: undefined})}
      />
    );
  }

  return (
    <Sheet
      visible={visible}
      title={t('filters.title')}
      onClose={onClose}
      footer={
        <Row gap="md">
          <Button
            variant="secondary"
            label={t('filters.reset')}
            onPress={() => onChange({})}
          />
          <Button fill label={t('filters.apply')} onPress={onClose} />
        </Row>
      }>
      <ChipRow wrap label={t('filters.types')}>
        {ENTRY_TYPES.map(type => (
          <Chip
            key={type}
            multiple
            label={t(`types.${type}`)}
            selected={filters.types?.includes(type) ?? false}
            onPress={() => onChange(toggleType(filters, type))}
          />
        ))}
      </ChipRow>
      <Column>
        <DividedList>
          {renderChoice('accountId', 'wallet-outline')}
          {renderChoice('categoryId', 'shape-outline')}
          {isGroup ? renderChoice('authorId', 'account-outline') : null}
        </DividedList>
      </Column>
      <ChipRow bleed="xl" label={t('filters.dates')}>
        {PERIODS.map(period => (
          <Chip
            key={period}
            label={t(`periods.${period}`)}
            selected={period === selectedPeriod}
            onPress={() =>
              updateFilters(
                period === selectedPeriod
                  ? NO_DATES
                  : getPeriodRange(period, today),
              )
            }
          />
        ))}
      </ChipRow>
      <Column>
        <DividedList>
          {renderDate('from')}
          {renderDate('to')}
        </DividedList>
      </Column>
    </Sheet>
  );
}
