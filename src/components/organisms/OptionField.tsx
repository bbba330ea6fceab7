import {useState, type ReactElement} from 'react';

import {FieldRow, type FieldRowProps} from '../molecules/FieldRow';
import {OptionSheet, type Option} from './OptionSheet';

export interface OptionFieldProps<Value> extends Omit<
  FieldRowProps,
  'value' | 'onPress'
> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A ListCard row that opens an OptionSheet. */
export function OptionField<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...rowProps
}: OptionFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldRow
        {...rowProps}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={rowProps.label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
