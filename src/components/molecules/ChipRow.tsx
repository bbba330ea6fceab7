import {
  Children,
  isValidElement,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {ScrollView, StyleSheet, View, type LayoutRectangle} from 'react-native';

import {spacing, type SpacingName} from '../../constants/dimensions';
import type {ChipProps} from '../atoms/Chip';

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
  const scrollOffset = useRef(0);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [layouts, setLayouts] = useState<Record<string, LayoutRectangle>>({});
  const chips = Children.toArray(children).filter(isValidElement<ChipProps>);
  const selectedChip = chips.find(chip => chip.props.selected);
  const selectedLayout = layouts[String(selectedChip?.key)];
  const padding = spacing[bleed];

  useEffect(() => {
    if (!selectedLayout || viewportWidth === 0) {
      return;
    }
    // Scrolls no further than needed, so that a visible chip stays under the thumb.
    const {x, width} = selectedLayout;
    const minOffset = x + width + padding - viewportWidth;
    const maxOffset = x - padding;
    scrollViewRef.current?.scrollTo({
      x: Math.min(Math.max(scrollOffset.current, minOffset), maxOffset),
    });
  }, [selectedLayout, viewportWidth, padding]);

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
      scrollEventThrottle={32}
      onScroll={event => {
        scrollOffset.current = event.nativeEvent.contentOffset.x;
      }}
      onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
      style={[styles.scrollView, {marginHorizontal: -padding}]}
      contentContainerStyle={{gap: spacing.sm, paddingHorizontal: padding}}>
      {chips.map(chip => (
        <View
          key={chip.key}
          onLayout={({nativeEvent: {layout}}) =>
            setLayouts(current => ({...current, [String(chip.key)]: layout}))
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
