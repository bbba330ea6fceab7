import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Chip} from '../../../components/atoms/Chip';
import {ChipRow} from '../../../components/molecules/ChipRow';
import {spacing} from '../../../constants/dimensions';

interface SuggestionChipsProps {
  label: string;
  suggestions: string[];
  onSelect: (suggestion: string) => void;
}

export function SuggestionChips({
  label,
  suggestions,
  onSelect,
}: SuggestionChipsProps): ReactElement | null {
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <View style={styles.container}>
      <ChipRow label={label}>
        {suggestions.map(suggestion => (
          <Chip
            key={suggestion}
            label={suggestion}
            onPress={() => onSelect(suggestion)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({container: {paddingBottom: spacing.md}});
