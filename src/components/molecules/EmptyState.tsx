import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Tone} from '../../constants/colors';
import {spacing} from '../../constants/dimensions';
import {Button, type ButtonProps} from '../atoms/Button';
import {Card} from '../atoms/Card';
import {Column} from '../atoms/Column';
import type {IconName} from '../atoms/Icon';
import {IconTile} from '../atoms/IconTile';
import {Row} from '../atoms/Row';
import {Text} from '../atoms/Text';

export interface EmptyStateProps {
  icon: IconName;
  /** Two tilted tiles behind the main one. */
  sideIcons?: readonly [IconName, IconName];
  tone?: Tone;
  title: string;
  message?: string;
  /** Omit it for a role that cannot act. */
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  sideIcons,
  tone = sideIcons ? 'positive' : 'brand',
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Card gap="lg" style={styles.card}>
      <Row justify="center">
        {sideIcons ? (
          <View style={styles.leftTile}>
            <IconTile icon={sideIcons[0]} size={56} />
          </View>
        ) : null}
        <View style={styles.mainTile}>
          <IconTile icon={icon} tone={tone} size={76} />
        </View>
        {sideIcons ? (
          <View style={styles.rightTile}>
            <IconTile icon={sideIcons[1]} tone="warning" size={56} />
          </View>
        ) : null}
      </Row>
      <Column gap="sm">
        <Text role="heading" variant="section" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action ? <Button {...action} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.xxl},
  mainTile: {zIndex: 1, marginHorizontal: -spacing.xs},
  leftTile: {transform: [{rotate: '-10deg'}]},
  rightTile: {transform: [{rotate: '10deg'}]},
});
