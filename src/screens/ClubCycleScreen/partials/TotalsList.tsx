import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ClubCycle} from '../../../api/generated';
import {Amount} from '../../../components/atoms/Amount';
import {Avatar} from '../../../components/atoms/Avatar';
import {HeroCard} from '../../../components/atoms/HeroCard';
import {Row} from '../../../components/atoms/Row';
import {Text} from '../../../components/atoms/Text';
import {ListCard} from '../../../components/molecules/ListCard';
import {ListRow} from '../../../components/molecules/ListRow';
import {Stat} from '../../../components/molecules/Stat';
import {formatCentavos, sumCentavos} from '../../../utils/money';

function getNetKey(netCentavos: number): 'even' | 'toReceive' | 'toPay' {
  if (netCentavos === 0) {
    return 'even';
  }
  return netCentavos > 0 ? 'toReceive' : 'toPay';
}

export function TotalsList({
  cycle: {participants},
}: {
  cycle: ClubCycle;
}): ReactElement {
  const {t} = useTranslation('clubs');
  const paidInCentavos = sumCentavos(
    participants.map(({paidCentavos}) => paidCentavos),
  );
  const paidOutCentavos = sumCentavos(
    participants.map(({receivedCentavos}) => receivedCentavos),
  );
  return (
    <>
      <HeroCard gap="md">
        <Stat
          size="hero"
          label={t('totals.held')}
          labelColor="accent"
          centavos={paidInCentavos - paidOutCentavos}
        />
        <Row gap="md">
          <Stat
            fill
            size="body"
            label={t('totals.paidIn')}
            centavos={paidInCentavos}
          />
          <Stat
            fill
            size="body"
            label={t('totals.paidOut')}
            centavos={paidOutCentavos}
          />
        </Row>
      </HeroCard>
      <ListCard>
        {participants.map(({person, paidCentavos, receivedCentavos}) => (
          <ListRow
            key={person.id}
            testID={`totals-${person.name}`}
            leading={<Avatar name={person.name} photoUrl={person.photoUrl} />}
            title={person.name}
            subtitle={t('totals.person', {
              paid: formatCentavos(paidCentavos),
              received: formatCentavos(receivedCentavos),
            })}
            trailing={
              <>
                <Amount centavos={Math.abs(paidCentavos - receivedCentavos)} />
                <Text variant="label" color="textMuted" align="right">
                  {t(`totals.${getNetKey(paidCentavos - receivedCentavos)}`)}
                </Text>
              </>
            }
          />
        ))}
      </ListCard>
      <Text variant="caption" color="textMuted" align="center">
        {t('totals.loanHint')}
      </Text>
    </>
  );
}
