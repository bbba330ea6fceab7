import type {ReactElement} from 'react';

import {Amount} from '../../../components/atoms/Amount';
import {Badge} from '../../../components/atoms/Badge';
import {Column} from '../../../components/atoms/Column';
import {HeroCard} from '../../../components/atoms/HeroCard';
import {IconTile} from '../../../components/atoms/IconTile';
import {Row} from '../../../components/atoms/Row';
import {Text} from '../../../components/atoms/Text';
import {Banner} from '../../../components/molecules/Banner';
import type {ListedEntry} from '../../../store/queue/pendingEntries';
import {
  findEntryBadge,
  getEntryIcon,
  getSignedCentavos,
  isVoided,
} from '../../../utils/entryTypes';
import {findNotice} from '../mappers';

export function EntrySummaryCard({entry}: {entry: ListedEntry}): ReactElement {
  const badge = findEntryBadge(entry);
  const notice = findNotice(entry);
  return (
    <>
      <HeroCard gap="sm">
        <Row justify="space-between" align="flex-start">
          <IconTile icon={getEntryIcon(entry)} />
          {badge ? <Badge {...badge} /> : null}
        </Row>
        <Column>
          <Amount
            testID="entry-amount"
            size="hero"
            centavos={getSignedCentavos(entry)}
            signed={entry.direction !== null}
            struck={isVoided(entry)}
            color={isVoided(entry) ? 'textMuted' : 'text'}
          />
          <Text variant="bodyStrong" selectable>
            {entry.note}
          </Text>
        </Column>
      </HeroCard>
      {notice ? (
        <Banner tone={entry.isPending ? 'warning' : 'brand'} message={notice} />
      ) : null}
    </>
  );
}
