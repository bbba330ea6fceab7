import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';

import {spacing, type SpacingName} from '../../constants/dimensions';

export interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  fill?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  fill,
  style,
  ...viewProps
}: ColumnProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        {gap: gap && spacing[gap], alignItems: align, justifyContent: justify},
        fill && styles.fill,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
