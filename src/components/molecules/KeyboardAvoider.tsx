import type {ReactElement} from 'react';
import {KeyboardAvoidingView, StyleSheet, type ViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/**
 * Fills the window and keeps its children above the keyboard. Edge-to-edge
 * Android does not resize the window, so both platforms need the padding.
 */
export function KeyboardAvoider({
  style,
  ...viewProps
}: ViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      {...viewProps}
      behavior="padding"
      // The children already pad the bottom inset, which the keyboard covers.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, style]}
    />
  );
}

const styles = StyleSheet.create({container: {flex: 1}});
