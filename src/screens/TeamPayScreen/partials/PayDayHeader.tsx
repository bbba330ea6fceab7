import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {DuePayDay} from '../../../api/generated';
import {Avatar} from '../../../components/atoms/Avatar';
import {Badge, type BadgeProps} from '../../../components/atoms/Badge';
import {Column} from '../../../components/atoms/Column';
import {Row} from '../../../components/atoms/Row';
import {Text} from '../../../components/atoms/Text';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {formatPayPeriod} from '../../../utils/payPeriods';
import {getDueBadge} from '../mappers';

interface PayDayHeaderProps {
  payDay: DuePayDay;
  title: string;
  /** Replaces the badge that says how late the pay day is. */
  badge?: BadgeProps;
}

export function PayDayHeader({
  payDay,
  title,
  badge,
}: PayDayHeaderProps): ReactElement {
  const {today} = useCurrentSpace();
  const {name, photoUrl} = payDay.person;
  return (
    <Row gap="md">
      <Avatar name={name} photoUrl={photoUrl} />
      <Row fill wrap gap="xs">
        <Column style={styles.title}>
          <Text variant="bodyStrong" role="heading">
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatPayPeriod(payDay, today)}
          </Text>
        </Column>
        <Column>
          <Badge {...(badge ?? getDueBadge(payDay, today))} />
        </Column>
      </Row>
    </Row>
  );
}

// The badge moves under a title that leaves it no room.
const styles = StyleSheet.create({title: {flexGrow: 1, maxWidth: '100%'}});
