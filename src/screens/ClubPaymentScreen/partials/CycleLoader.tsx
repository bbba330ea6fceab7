import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ClubCycle} from '../../../api/generated';
import {EmptyState} from '../../../components/molecules/EmptyState';
import {QueryState} from '../../../components/organisms/QueryState';
import {StackScreen} from '../../../components/templates/StackScreen';
import {useSavingsClub} from '../../../hooks/useSavingsClub';

interface CycleLoaderProps {
  title: string;
  children: (cycle: ClubCycle) => ReactElement;
}

/** Renders a form screen on the latest cycle. */
export function CycleLoader({title, children}: CycleLoaderProps): ReactElement {
  const {t} = useTranslation('clubs');
  const query = useSavingsClub();
  const cycle = query.currentData?.cycle;
  return cycle ? (
    children(cycle)
  ) : (
    <StackScreen title={title} dismissIcon="close">
      <QueryState query={query}>
        {() => (
          <EmptyState icon="piggy-bank-outline" title={t('empty.title')} />
        )}
      </QueryState>
    </StackScreen>
  );
}
