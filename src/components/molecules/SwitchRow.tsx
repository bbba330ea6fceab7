import type {ReactElement} from 'react';
import {Switch} from 'react-native';

import {useTheme} from '../../hooks/useTheme';
import {ListRow, type ListRowProps} from './ListRow';

export interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  value,
  onChange,
  disabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const {colors} = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={12}
          trackColor={{true: colors.link, false: colors.textMuted}}
          thumbColor={colors.onBrand}
        />
      }
    />
  );
}
