import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Column} from '../../../components/atoms/Column';
import {Input} from '../../../components/atoms/Input';
import {Row} from '../../../components/atoms/Row';
import {Text} from '../../../components/atoms/Text';
import {radii} from '../../../constants/dimensions';
import {useTheme} from '../../../hooks/useTheme';
import {CODE_LENGTH} from '../parseCode';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChangeText: (text: string) => void;
}

/** One input lies over the boxes, so paste, autofill and screen readers see a single field. */
export function CodeInput({
  code,
  hasError,
  onChangeText,
}: CodeInputProps): ReactElement {
  const {t} = useTranslation('signIn');
  const {colors} = useTheme();

  function getBorderColor(index: number): string {
    if (hasError) {
      return colors.negative;
    }
    return index === code.length ? colors.link : colors.border;
  }

  return (
    <View>
      <Row gap="sm" aria-hidden>
        {Array.from({length: CODE_LENGTH}, (_, index) => (
          <Column
            key={index}
            fill
            align="center"
            justify="center"
            style={[
              styles.box,
              {
                backgroundColor: colors.surface,
                borderColor: getBorderColor(index),
              },
            ]}>
            <Text variant="title">{code[index]}</Text>
          </Column>
        ))}
      </Row>
      <Input
        aria-label={t('code.label')}
        value={code}
        onChangeText={onChangeText}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {minHeight: 60, borderWidth: 1.5, borderRadius: radii.tile},
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {opacity: 0.02, color: 'transparent'},
});
