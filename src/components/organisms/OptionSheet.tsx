import type {ReactElement} from 'react';

import {Column} from '../atoms/Column';
import {DividedList} from '../molecules/ListCard';
import type {ListRowProps} from '../molecules/ListRow';
import {RadioRow} from '../molecules/RadioRow';
import {Sheet, type SheetProps} from './Sheet';

export interface Option<Value> extends Pick<
  ListRowProps,
  'subtitle' | 'icon' | 'leading' | 'trailing' | 'disabled'
> {
  value: Value;
  label: string;
}

export interface OptionSheetProps<Value> extends SheetProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
}

/** A single choice that closes on selection. `children` go above the options. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  children,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {children}
      <Column role="radiogroup" aria-label={sheetProps.title}>
        <DividedList>
          {options.map(({value: optionValue, label, ...rowProps}) => (
            <RadioRow
              key={String(optionValue)}
              {...rowProps}
              title={label}
              selected={optionValue === value}
              onPress={() => {
                sheetProps.onClose();
                onSelect(optionValue);
              }}
            />
          ))}
        </DividedList>
      </Column>
    </Sheet>
  );
}
