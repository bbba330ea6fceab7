import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Column, type ColumnProps} from './Column';

export interface RowProps extends ColumnProps {
  wrap?: boolean;
}

export function Row({wrap, style, ...layoutProps}: RowProps): ReactElement {
  return (
    <Column
      align="center"
      {...layoutProps}
      style={[styles.row, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
});
