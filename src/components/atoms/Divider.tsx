import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../hooks/useTheme';

export function Divider({vertical}: {vertical?: boolean}): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      style={[
        vertical ? styles.vertical : styles.horizontal,
        {backgroundColor: colors.border},
      ]}
    />
  );
}

const styles = StyleSheet.create({
  horizontal: {height: 1, alignSelf: 'stretch'},
  vertical: {width: 1, alignSelf: 'stretch'},
});
