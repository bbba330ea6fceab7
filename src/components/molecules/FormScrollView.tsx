import {useEffect, useRef, type ReactElement} from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  type ScrollViewProps,
} from 'react-native';

/** Room under a focused input for its label and error. */
const FOCUSED_INPUT_MARGIN = 56;

/** A ScrollView that scrolls the focused input clear of the keyboard. */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      const scrollView = scrollViewRef.current;
      const viewport = scrollView?.getNativeScrollRef();
      if (!input || !scrollView || !viewport?.contains(input)) {
        return;
      }
      const overflow =
        input.getBoundingClientRect().bottom +
        FOCUSED_INPUT_MARGIN -
        viewport.getBoundingClientRect().bottom;
      if (overflow > 0) {
        scrollView.scrollTo({y: scrollOffset.current + overflow});
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      ref={scrollViewRef}
      scrollEventThrottle={32}
      onScroll={event => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      }}
    />
  );
}
