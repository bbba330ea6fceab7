import {useContext, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {spacing} from '../../constants/dimensions';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {useTheme} from '../../hooks/useTheme';
import {Column} from '../atoms/Column';
import {OfflineContext} from '../contexts';
import {Banner} from '../molecules/Banner';
import {FormScrollView} from '../molecules/FormScrollView';
import {KeyboardAvoider} from '../molecules/KeyboardAvoider';

export interface ScreenContentProps {
  /** Laid out in a column with the screen margin and the gap between cards. */
  children: ReactNode;
  /** Enables pull to refresh. The spinner shows until the result settles. */
  onRefresh?: () => unknown;
  /** False when the child is a virtualized list; see `useScreenListProps`. */
  scrollable?: boolean;
}

interface ScreenProps extends ScreenContentProps {
  header: ReactNode;
  footer?: ReactNode;
  /** Space under the content that the system or the add button covers. */
  bottomInset: number;
}

/** The frame that StackScreen and TabScreen share. */
export function Screen({
  header,
  footer,
  children,
  onRefresh,
  scrollable = true,
  bottomInset,
}: ScreenProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const isOffline = useContext(OfflineContext);
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardAvoider
      style={{backgroundColor: colors.background, paddingTop: insets.top}}>
      <Column gap="md" style={styles.header}>
        {header}
        {isOffline ? (
          <Banner tone="warning" icon="wifi-off" message={t('offline')} />
        ) : null}
      </Column>
      {scrollable ? (
        <FormScrollView
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.content,
            {paddingBottom: spacing.lg + (footer ? 0 : bottomInset)},
          ]}>
          {children}
        </FormScrollView>
      ) : (
        <Column fill>{children}</Column>
      )}
      {footer ? (
        <Column
          gap="sm"
          style={[styles.footer, {paddingBottom: spacing.md + bottomInset}]}>
          {footer}
        </Column>
      ) : null}
    </KeyboardAvoider>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  footer: {paddingHorizontal: spacing.lg, paddingTop: spacing.sm},
});
