import {
  Children,
  isValidElement,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {spacing, type SpacingName} from '../../constants/dimensions';
import type {ChipProps} from '../atoms/Chip';

/** How much of the preceding chips stays visible beside the selected one. */
const SELECTED_CHIP_INSET = 120;

export interface ChipRowProps {
  children: ReactNode;
  /** The parent's padding, which the row scrolls under: `xl` in a HeroCard or Sheet. */
  bleed?: SpacingName;
  /** Wraps onto more lines instead of scrolling. */
  wrap?: boolean;
  /** The accessibility label of the group. */
  label?: string;
}

/** A line of Chips that scrolls sideways and keeps the selected one in view. */
export function ChipRow({
  children,
  bleed = 'lg',
  wrap,
  label,
}: ChipRowProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const chips = Children.toArray(children).filter(isValidElement<ChipProps>);
  const selectedChip = chips.find(chip => chip.props.selected);
  const selectedOffset = offsets[String(selectedChip?.key)];

  useEffect(() => {
    if (selectedOffset !== undefined) {
      const x = Math.max(selectedOffset - SELECTED_CHIP_INSET - spacing.xl, 0);
      scrollViewRef.current?.scrollTo({x});
    }
  }, [selectedOffset]);

  if (wrap) {
    return (
      <View role="group" aria-label={label} style={styles.wrapped}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="group"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scrollView, {marginHorizontal: -spacing[bleed]}]}
      contentContainerStyle={{
        gap: spacing.sm,
        paddingHorizontal: spacing[bleed],
      }}>
      {chips.map(chip => (
        <View
          key={chip.key}
          onLayout={({nativeEvent: {layout}}) =>
            setOffsets(current => ({...current, [String(chip.key)]: layout.x}))
          }>
          {chip}
        </View>
      ))}
    </ScrollView>
  );
}

// The negative margin cancels the part of each touch target outside its chip.
const styles = StyleSheet.create({
  scrollView: {flexGrow: 0, flexShrink: 0, marginVertical: -spacing.xs},
  wrapped: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
