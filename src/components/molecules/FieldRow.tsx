import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Column} from '../atoms/Column';
import {IconButton} from '../atoms/IconButton';
import {Row} from '../atoms/Row';
import {ListRow, type ListRowProps} from './ListRow';

export interface FieldRowProps extends Pick<
  ListRowProps,
  'icon' | 'leading' | 'onPress' | 'disabled'
> {
  label: string;
  value?: string | null;
  placeholder?: string;
  error?: string;
  /** Shows a clear button while there is a value. */
  onClear?: () => void;
}

/** A ListCard row that shows a value over its label and opens a picker. */
export function FieldRow({
  label,
  value,
  placeholder = '',
  error,
  onClear,
  ...rowProps
}: FieldRowProps): ReactElement {
  const {t} = useTranslation();
  const title = value || placeholder;
  const clearValue = value ? onClear : undefined;
  return (
    <Row>
      <Column fill>
        <ListRow
          {...rowProps}
          title={title}
          titleColor={value ? 'text' : 'textMuted'}
          subtitle={error ?? label}
          subtitleColor={error ? 'negative' : 'textMuted'}
          iconTone={error ? 'negative' : 'brand'}
          hasChevron={rowProps.onPress !== undefined && !clearValue}
          accessibilityLabel={[label, title, error].filter(Boolean).join(', ')}
        />
      </Column>
      {clearValue ? (
        <IconButton
          icon="close"
          variant="plain"
          color="textMuted"
          label={t('clearField', {label})}
          onPress={clearValue}
        />
      ) : null}
    </Row>
  );
}
