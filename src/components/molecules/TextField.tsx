import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {radii, sizes, spacing} from '../../constants/dimensions';
import {useTheme} from '../../hooks/useTheme';
import {Column} from '../atoms/Column';
import {FieldError} from '../atoms/FieldError';
import {Icon, type IconName} from '../atoms/Icon';
import {Input, type InputProps} from '../atoms/Input';
import {Row} from '../atoms/Row';
import {Text} from '../atoms/Text';

export interface TextFieldProps extends InputProps {
  label: string;
  /** Keeps `label` for screen readers only, where a heading already names the field. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
}

/** An outlined text input with its label above and its error below. */
export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? colors.link : colors.border;
  return (
    <Column gap="xs">
      {isLabelHidden ? null : (
        <Text variant="captionStrong" color="textMuted">
          {label}
        </Text>
      )}
      <Row
        gap="sm"
        style={[
          styles.frame,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.negative : focusColor,
          },
        ]}>
        {icon ? <Icon name={icon} color="textMuted" /> : null}
        <Input
          aria-label={label}
          {...inputProps}
          style={[styles.input, style]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </Row>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.field,
  },
  input: {flex: 1, minHeight: sizes.button - 2, paddingVertical: spacing.md},
});
