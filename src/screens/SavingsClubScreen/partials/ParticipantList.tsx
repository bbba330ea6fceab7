import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ClubCycle} from '../../../api/generated';
import {Amount} from '../../../components/atoms/Amount';
import {Avatar} from '../../../components/atoms/Avatar';
import {Badge} from '../../../components/atoms/Badge';
import {Text} from '../../../components/atoms/Text';
import {ListCard} from '../../../components/molecules/ListCard';
import {ListRow} from '../../../components/molecules/ListRow';
import {SectionHeader} from '../../../components/molecules/SectionHeader';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {useOperations} from '../../../hooks/useOperations';
import {formatCentavos} from '../../../utils/money';
import {buildParticipantItems} from '../mappers';

/** A row opens that person's contribution, ready to save. */
export function ParticipantList({cycle}: {cycle: ClubCycle}): ReactElement {
  const {t} = useTranslation('clubs');
  const navigation = useNavigation();
  const {spaceId, canAdd, today} = useCurrentSpace();
  const items = buildParticipantItems(cycle, useOperations(spaceId), today);
  const hasOneSlotEach = items.length === cycle.rounds.length;
  return (
    <>
      <SectionHeader
        title={t('round.whoHasPaid')}
        trailing={
          <Text fill align="right" variant="caption" color="link">
            {t(hasOneSlotEach ? 'round.each' : 'round.eachSlot', {
              amount: formatCentavos(cycle.contributionCentavos),
            })}
          </Text>
        }
      />
      <ListCard>
        {items.map(
          ({person, subtitle, badge, shortCentavos, canContribute}) => (
            <ListRow
              key={person.id}
              testID={`participant-${person.name}`}
              leading={<Avatar name={person.name} photoUrl={person.photoUrl} />}
              title={person.name}
              subtitle={subtitle}
              trailing={
                <>
                  {shortCentavos ? <Amount centavos={shortCentavos} /> : null}
                  <Badge {...badge} />
                </>
              }
              onPress={
                canAdd && canContribute
                  ? () =>
                      navigation.navigate('ClubContribution', {
                        prefill: {personId: person.id},
                      })
                  : undefined
              }
            />
          ),
        )}
      </ListCard>
    </>
  );
}
