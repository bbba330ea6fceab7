import {useEffect, useState, type ReactElement} from 'react';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import {
  animationFunctions,
  Notifier,
  NotifierRoot,
} from 'react-native-notifier';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {palettes} from '../../constants/colors';
import {radii, sizes, spacing} from '../../constants/dimensions';
import {ColorSchemeContext, useTheme} from '../../hooks/useTheme';
import {Button} from '../atoms/Button';
import {Row} from '../atoms/Row';
import {Text} from '../atoms/Text';
import {KeyboardAvoider} from '../molecules/KeyboardAvoider';

const DEFAULT_DURATION_MS = 4000;
/** Clears the tab bar with its add button, and a screen's footer button. */
const BOTTOM_OFFSET = sizes.tabBar + sizes.addButtonOverhang + spacing.sm;

export interface SnackbarOptions {
  message: string;
  /** Adds a button and a bar that counts down `durationMs`. */
  action?: {label: string; onPress: () => void};
  durationMs?: number;
}

interface SnackbarProps extends SnackbarOptions {
  durationMs: number;
}

function CountdownBar({durationMs}: {durationMs: number}): ReactElement {
  const {colors} = useTheme();
  const [scaleX] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const countdown = Animated.timing(scaleX, {
      toValue: 0,
      duration: durationMs,
      easing: Easing.linear,
      useNativeDriver: true,
    });
    countdown.start();
    return () => countdown.stop();
  }, [scaleX, durationMs]);

  return (
    <Animated.View
      style={[
        styles.countdown,
        {backgroundColor: colors.link, transform: [{scaleX}]},
      ]}
    />
  );
}

function Snackbar({message, action, durationMs}: SnackbarProps): ReactElement {
  const inverseScheme = useTheme().scheme === 'dark' ? 'light' : 'dark';
  const {brandSoft} = palettes[inverseScheme].background;

  return (
    <ColorSchemeContext value={inverseScheme}>
      <Row gap="md" style={[styles.snackbar, {backgroundColor: brandSoft}]}>
        <Text fill role="status" style={styles.message}>
          {message}
        </Text>
        {action ? (
          <>
            <Button
              variant="text"
              label={action.label}
              onPress={action.onPress}
            />
            <CountdownBar durationMs={durationMs} />
          </>
        ) : null}
      </Row>
    </ColorSchemeContext>
  );
}

export function SnackbarHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    // An offset inside the snackbar would take the touches of the tab bar or of Save, so the host moves instead.
    <KeyboardAvoider style={[StyleSheet.absoluteFill, styles.passThrough]}>
      <View style={styles.passThrough}>
        <NotifierRoot
          position="bottom"
          containerStyle={{bottom: insets.bottom + BOTTOM_OFFSET}}
          ignoreSafeAreaInsets
          ignoreKeyboard
          animationFunction={animationFunctions.fadeInOut}
          swipeDirection="horizontal"
          idStrategy="random"
          queueMode="reset"
          hideOnPress={false}
        />
      </View>
    </KeyboardAvoider>
  );
}

/** Shows a snackbar in place of the current one. */
export function showSnackbar({
  message,
  action,
  durationMs = DEFAULT_DURATION_MS,
}: SnackbarOptions): void {
  let hasActionRun = false;

  // The button stays pressable during the closing animation.
  function runActionOnce(): void {
    if (action && !hasActionRun) {
      hasActionRun = true;
      notification?.hide();
      action.onPress();
    }
  }

  // VoiceOver sees the library's wrapper as one element and cannot reach the button.
  async function runActionForVoiceOver(): Promise<void> {
    if (
      Platform.OS === 'ios' &&
      (await AccessibilityInfo.isScreenReaderEnabled())
    ) {
      runActionOnce();
    }
  }

  AccessibilityInfo.announceForAccessibility(message);
  const notification = Notifier.showNotification({
    Component: Snackbar,
    componentProps: {
      message,
      durationMs,
      action: action && {...action, onPress: runActionOnce},
    },
    duration: durationMs,
    onPress: runActionForVoiceOver,
  });
}

const styles = StyleSheet.create({
  passThrough: {flex: 1, pointerEvents: 'box-none'},
  snackbar: {
    minHeight: sizes.touchTarget + spacing.xs,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    overflow: 'hidden',
  },
  message: {paddingVertical: spacing.md},
  countdown: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    transformOrigin: 'left',
  },
});
