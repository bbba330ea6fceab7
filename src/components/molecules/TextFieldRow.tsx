import {
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Pressable, StyleSheet, type TextInput} from 'react-native';

import {sizes, spacing} from '../../constants/dimensions';
import {Column} from '../atoms/Column';
import {FieldError} from '../atoms/FieldError';
import type {IconName} from '../atoms/Icon';
import {IconTile} from '../atoms/IconTile';
import {Input, type InputProps} from '../atoms/Input';
import {Text} from '../atoms/Text';

export interface TextFieldRowProps extends InputProps {
  label: string;
  icon?: IconName;
  error?: string;
  trailing?: ReactNode;
}

/** A ListCard row with a text input over its label. A tap anywhere focuses it. */
export function TextFieldRow({
  label,
  icon,
  error,
  trailing,
  ref,
  ...inputProps
}: TextFieldRowProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(
    ref,
    () => inputRef.current,
  );
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={styles.row}>
      {icon ? (
        <IconTile icon={icon} tone={error ? 'negative' : 'brand'} />
      ) : null}
      <Column fill>
        <Input
          ref={inputRef}
          aria-label={label}
          variant={inputProps.value ? 'bodyStrong' : 'body'}
          {...inputProps}
        />
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <FieldError message={error} />
      </Column>
      {trailing}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
