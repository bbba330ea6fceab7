import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/dimensions';
import {Button} from '../atoms/Button';
import {Row} from '../atoms/Row';
import {Text} from '../atoms/Text';

export interface SectionHeaderProps {
  title: string;
  action?: {label: string; onPress: () => void; accessibilityLabel?: string};
  trailing?: ReactNode;
}

export function SectionHeader({
  title,
  action,
  trailing,
}: SectionHeaderProps): ReactElement {
  return (
    <Row gap="md" justify="space-between" style={styles.header}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      {trailing}
      {action ? (
        <View style={styles.action}>
          <Button variant="text" {...action} />
        </View>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {marginTop: spacing.xs},
  // The touch target extends past the line without making it taller.
  action: {marginVertical: -10, maxWidth: '50%'},
});
