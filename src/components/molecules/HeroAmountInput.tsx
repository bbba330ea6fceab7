import {useImperativeHandle, useRef, useState, type ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type TextInput,
} from 'react-native';

import {textVariants} from '../../constants/typography';
import {PESO_SIGN} from '../../utils/money';
import {parseAmount} from '../../utils/parseAmount';
import {Amount} from '../atoms/Amount';
import {Input, type InputProps} from '../atoms/Input';
import {Text} from '../atoms/Text';
import {AMOUNT_INPUT_PROPS} from './amountInputProps';

/** The screen margins and the card's padding. */
const HORIZONTAL_INSET = 72;
const CHARACTER_WIDTH_EM = 0.64;
const MIN_FONT_SIZE = 18;

/** Shows the text as typed while it has focus, and the formatted amount otherwise. */
export function HeroAmountInput({
  value = '',
  ref,
  onBlur,
  ...inputProps
}: InputProps): ReactElement {
  const {width} = useWindowDimensions();
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(
    ref,
    () => inputRef.current,
  );
  const [isFocused, setIsFocused] = useState(false);

  const result = parseAmount(value, {allowZero: true});
  const isFormatted = result.isValid && !isFocused;
  const fittingFontSize =
    (width - HORIZONTAL_INSET) / ((value.length + 1) * CHARACTER_WIDTH_EM);
  const fontSize = Math.max(
    MIN_FONT_SIZE,
    Math.min(textVariants.hero.fontSize, fittingFontSize),
  );

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={styles.row}>
      {isFormatted || value.includes(PESO_SIGN) ? null : (
        <Text
          aria-hidden
          variant="hero"
          allowFontScaling={false}
          style={{fontSize}}>
          {PESO_SIGN}
        </Text>
      )}
      <Input
        {...AMOUNT_INPUT_PROPS}
        {...inputProps}
        ref={inputRef}
        variant="hero"
        allowFontScaling={false}
        value={value}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, {fontSize}, isFormatted && styles.hiddenText]}
      />
      {isFormatted ? (
        <View aria-hidden style={styles.overlay}>
          <Amount size="hero" centavos={result.centavos} />
        </View>
      ) : null}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  input: {flex: 1, height: textVariants.hero.lineHeight},
  // The input stays mounted and opaque, so that it keeps focus order and screen reader access.
  hiddenText: {color: 'transparent'},
  overlay: {position: 'absolute', left: 0, right: 0, pointerEvents: 'none'},
});
