import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ClubCycle, ClubRound} from '../../api/generated';
import {getCollectedCentavos} from '../../utils/clubRounds';
import {formatDate, type CalendarDate} from '../../utils/dates';
import {formatCentavos} from '../../utils/money';
import {Amount} from '../atoms/Amount';
import {Avatar} from '../atoms/Avatar';
import {Card} from '../atoms/Card';
import {Column} from '../atoms/Column';
import {Icon} from '../atoms/Icon';
import {ProgressBar} from '../atoms/ProgressBar';
import {Row} from '../atoms/Row';
import {Text} from '../atoms/Text';

interface ClubRoundCardProps {
  cycle: ClubCycle;
  round: ClubRound;
  today: CalendarDate;
  /** Makes it the indigo card that leads a screen. */
  isHero?: boolean;
  onPress?: () => void;
}

/** What a round has collected, and who receives it. */
export function ClubRoundCard({
  cycle,
  round,
  today,
  isHero,
  onPress,
}: ClubRoundCardProps): ReactElement {
  const {t} = useTranslation('clubs');
  const {name, photoUrl} = round.recipient;
  const collectedCentavos = getCollectedCentavos(cycle, round.number);
  const nextRound = cycle.rounds.find(
    ({number, payoutEntryId}) => number > round.number && !payoutEntryId,
  );
  const heading = t('round.heading', {
    number: round.number,
    total: cycle.rounds.length,
    date: formatDate(round.date, today),
  });
  const ofPayout = t('round.ofPayout', {
    amount: formatCentavos(cycle.payoutCentavos),
  });
  const recipient = t('round.recipient', {name});
  const label = `${heading}, ${formatCentavos(collectedCentavos)} ${ofPayout}, ${recipient}`;
  return (
    <Card
      accessibilityLabel={onPress && label}
      layer={isHero ? 'brand' : 'surface'}
      gap="md"
      onPress={onPress}>
      <Column>
        <Text variant="caption" color={isHero ? 'accent' : 'link'}>
          {heading}
        </Text>
        <Row wrap align="baseline" gap="sm">
          <Amount
            size={isHero ? 'hero' : 'medium'}
            centavos={collectedCentavos}
            testID="round-collected"
          />
          <Text variant="caption" color="textMuted">
            {ofPayout}
          </Text>
        </Row>
      </Column>
      <ProgressBar
        value={collectedCentavos}
        max={cycle.payoutCentavos}
        label={t('round.progress')}
      />
      <Row gap="md">
        <Avatar name={name} photoUrl={photoUrl} />
        <Column fill>
          <Text variant="bodyStrong">{recipient}</Text>
          <Text variant="caption" color="textMuted">
            {nextRound
              ? t('round.next', {
                  name: nextRound.recipient.name,
                  date: formatDate(nextRound.date, today),
                })
              : t('round.last')}
          </Text>
        </Column>
        {onPress ? <Icon name="chevron-right" color="textMuted" /> : null}
      </Row>
    </Card>
  );
}
