import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {SegmentedControl} from '../../components/molecules/SegmentedControl';
import {QueryState} from '../../components/organisms/QueryState';
import {StackScreen} from '../../components/templates/StackScreen';
import {useRefreshSpace} from '../../hooks/useRefreshSpace';
import type {ClubCycleTab} from '../../navigation/clubScreens';
import type {RootScreenProps} from '../../navigation/rootStack';
import {OrderHistory} from './partials/OrderHistory';
import {RoundList} from './partials/RoundList';
import {TotalsList} from './partials/TotalsList';
import {useClubCycle} from './useClubCycle';

const TABS: ClubCycleTab[] = ['rounds', 'totals'];

export function ClubCycleScreen({
  route: {params},
}: RootScreenProps<'ClubCycle'>): ReactElement {
  const {t} = useTranslation('clubs');
  const query = useClubCycle(params.cycleId);
  const refresh = useRefreshSpace();
  const [tab, setTab] = useState(params.tab ?? 'rounds');
  const number = query.currentData?.number;
  return (
    <StackScreen
      // A new key returns the scroll position to the top.
      key={tab}
      title={number ? t('cycle.name', {number}) : t('title')}
      onRefresh={refresh}
      toolbar={
        <SegmentedControl
          options={TABS.map(value => ({value, label: t(`${value}.tab`)}))}
          value={tab}
          onChange={setTab}
        />
      }>
      <QueryState query={query}>
        {cycle =>
          tab === 'rounds' ? (
            <>
              <RoundList cycle={cycle} />
              <OrderHistory cycle={cycle} />
            </>
          ) : (
            <TotalsList cycle={cycle} />
          )
        }
      </QueryState>
    </StackScreen>
  );
}
