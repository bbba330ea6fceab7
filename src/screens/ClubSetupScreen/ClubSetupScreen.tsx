import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useListPeopleQuery} from '../../api/generated';
import {QueryState} from '../../components/organisms/QueryState';
import {StackScreen} from '../../components/templates/StackScreen';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useSavingsClub} from '../../hooks/useSavingsClub';
import {buildDefaultValues} from './mappers';
import {SetupFormScreen} from './partials/SetupFormScreen';

export function ClubSetupScreen(): ReactElement {
  const {t} = useTranslation('clubs');
  const {spaceId, today} = useCurrentSpace();
  const previousCycle = useSavingsClub().currentData?.cycle ?? null;
  const peopleQuery = useListPeopleQuery({spaceId});
  const people = peopleQuery.currentData;
  return people ? (
    <SetupFormScreen
      savedPeople={people}
      defaultValues={buildDefaultValues(previousCycle, people, today)}
    />
  ) : (
    <StackScreen title={t('setup.title')} dismissIcon="close">
      <QueryState query={peopleQuery}>{() => null}</QueryState>
    </StackScreen>
  );
}
