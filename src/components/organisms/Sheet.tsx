import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, useWindowDimensions, View} from 'react-native';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {palettes} from '../../constants/colors';
import {radii, sizes, spacing} from '../../constants/dimensions';
import {useConfirmDiscard} from '../../hooks/useConfirmDiscard';
import {LayerContext, useTheme} from '../../hooks/useTheme';
import {Column} from '../atoms/Column';
import {IconButton} from '../atoms/IconButton';
import {Row} from '../atoms/Row';
import {Text} from '../atoms/Text';
import {FormScrollView} from '../molecules/FormScrollView';
import {KeyboardAvoider} from '../molecules/KeyboardAvoider';
import {useSheetPresentation} from './sheetStack';

const OPEN_DURATION_MS = 220;
const CLOSE_DURATION_MS = 180;

export interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  children?: ReactNode;
  /** Stays in view below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Asks before a dismissal discards what the user typed. */
  isDirty?: boolean;
  /** Called after the closing animation. Open a native picker from here. */
  onHidden?: () => void;
  isConfirmation?: boolean;
}

/**
 * A bottom sheet whose content is mounted only while it shows. To open one
 * sheet over another, render it among the other's children.
 */
export function Sheet({
  visible,
  onClose,
  title,
  message,
  children,
  footer,
  isDirty,
  onHidden,
  isConfirmation = false,
}: SheetProps): ReactElement | null {
  const {t} = useTranslation();
  // A sheet keeps its own colors, also when a hero card renders it.
  const colors = palettes[useTheme().scheme].surface;
  const insets = useSafeAreaInsets();
  const {height: windowHeight} = useWindowDimensions();
  const confirmDiscard = useConfirmDiscard();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const {phase, hostedConfirmation, markHidden} = useSheetPresentation(
    visible,
    isConfirmation,
  );

  useEffect(() => {
    if (visible) {
      Keyboard.dismiss();
    }
  }, [visible]);

  async function dismiss(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  if (phase === undefined || phase === 'waiting') {
    return null;
  }
  return (
    <Modal
      isVisible={phase === 'open'}
      onBackdropPress={dismiss}
      onBackButtonPress={dismiss}
      // A completed swipe cannot be taken back, so it is off while `isDirty`.
      swipeDirection={isDirty ? [] : ['down']}
      onSwipeComplete={onClose}
      propagateSwipe
      onModalHide={() => {
        markHidden();
        onHidden?.();
      }}
      animationInTiming={OPEN_DURATION_MS}
      animationOutTiming={CLOSE_DURATION_MS}
      backdropTransitionOutTiming={CLOSE_DURATION_MS}
      useNativeDriverForBackdrop
      backdropOpacity={0.55}
      deviceHeight={windowHeight + insets.top + insets.bottom}
      statusBarTranslucent
      style={styles.modal}>
      <LayerContext value="surface">
        <KeyboardAvoider
          style={[styles.container, {paddingTop: insets.top + spacing.md}]}>
          <View
            style={[
              styles.sheet,
              {
                backgroundColor: colors.surface,
                paddingBottom: insets.bottom + spacing.md,
              },
            ]}>
            <View style={[styles.handle, {backgroundColor: colors.border}]} />
            <Row style={styles.header}>
              <Text fill role="heading" variant="heading">
                {title}
              </Text>
              {isConfirmation ? null : (
                <IconButton
                  icon="close"
                  variant="plain"
                  color="textMuted"
                  label={t('close')}
                  onPress={dismiss}
                />
              )}
            </Row>
            <FormScrollView
              onLayout={event =>
                setViewportHeight(event.nativeEvent.layout.height)
              }
              onContentSizeChange={(_, height) => setContentHeight(height)}>
              <Column
                gap="md"
                style={styles.content}
                // Content that overflows takes the touch from the swipe gesture.
                onStartShouldSetResponder={
                  contentHeight > viewportHeight + 1 ? () => true : undefined
                }>
                {message ? <Text color="textMuted">{message}</Text> : null}
                {children}
              </Column>
            </FormScrollView>
            {footer ? (
              <Column gap="sm" style={styles.footer}>
                {footer}
              </Column>
            ) : null}
          </View>
        </KeyboardAvoider>
      </LayerContext>
      {hostedConfirmation}
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: {margin: 0},
  container: {justifyContent: 'flex-end', pointerEvents: 'box-none'},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.sm + spacing.xxs,
    borderRadius: radii.pill,
  },
  header: {
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  content: {paddingHorizontal: spacing.xl, paddingVertical: spacing.xs},
  footer: {paddingHorizontal: spacing.xl, paddingTop: spacing.md},
});
