import type {ReactElement, Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';

import {
  MAX_FONT_SCALE,
  textVariants,
  type TextVariant,
} from '../../constants/typography';
import {useTheme} from '../../hooks/useTheme';

export interface InputProps extends TextInputProps {
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A themed TextInput with no frame; the field around it draws focus. */
export function Input({
  variant = 'body',
  style,
  ...inputProps
}: InputProps): ReactElement {
  const {colors, scheme} = useTheme();
  // A line height misaligns the text of a single-line input on iOS.
  const {fontFamily, fontSize} = textVariants[variant];
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.link}
      keyboardAppearance={scheme}
      {...inputProps}
      style={[styles.input, {fontFamily, fontSize, color: colors.text}, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {minWidth: 0, padding: 0},
});
