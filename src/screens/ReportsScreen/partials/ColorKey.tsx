import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

/** The square that ties a label to its color in a chart. */
export function ColorKey({color}: {color: string}): ReactElement {
  return <View style={[styles.key, {backgroundColor: color}]} />;
}

const styles = StyleSheet.create({
  key: {width: 12, height: 12, borderRadius: 4},
});
