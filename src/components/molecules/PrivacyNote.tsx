import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Icon} from '../atoms/Icon';
import {Row} from '../atoms/Row';
import {Text} from '../atoms/Text';

export function PrivacyNote({message}: {message: string}): ReactElement {
  return (
    <Row gap="sm" justify="center">
      <Icon name="lock-outline" size={16} color="textMuted" />
      <Text variant="caption" color="textMuted" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({message: {flexShrink: 1}});
