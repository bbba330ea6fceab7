import type {ReactElement} from 'react';

import {Icon} from '../atoms/Icon';
import {Row} from '../atoms/Row';
import {ListRow, type ListRowProps} from './ListRow';

const INDICATOR_ICONS = {
  radio: {on: 'radiobox-marked', off: 'radiobox-blank'},
  checkbox: {on: 'checkbox-marked', off: 'checkbox-blank-outline'},
} as const;

export interface RadioRowProps extends ListRowProps {
  selected: boolean;
  onPress: () => void;
  /** Makes the row a checkbox. */
  multiple?: boolean;
}

export function RadioRow({
  selected,
  multiple,
  trailing,
  ...rowProps
}: RadioRowProps): ReactElement {
  const role = multiple ? 'checkbox' : 'radio';
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={selected}
      trailing={
        <Row gap="sm">
          {trailing}
          <Icon
            name={INDICATOR_ICONS[role][selected ? 'on' : 'off']}
            color={selected ? 'link' : 'textMuted'}
          />
        </Row>
      }
    />
  );
}
