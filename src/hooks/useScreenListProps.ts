import type {ScrollViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {sizes, spacing} from '../constants/dimensions';
import {useRefreshControl} from './useRefreshControl';

/** Returns the props of a virtualized list that fills a screen with `scrollable={false}`. */
export function useScreenListProps(onRefresh?: () => unknown): ScrollViewProps {
  const insets = useSafeAreaInsets();
  return {
    refreshControl: useRefreshControl(onRefresh),
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    contentContainerStyle: {
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xs,
      paddingBottom: spacing.lg + Math.max(insets.bottom, sizes.tabBarOverlap),
    },
  };
}
