import type {ReactElement} from 'react';

import {QueryState} from '../../components/organisms/QueryState';
import {Skeleton} from '../../components/atoms/Skeleton';
import {ListSkeleton} from '../../components/molecules/ListSkeleton';
import {Screen} from '../../components/templates/Screen';
import {sizes} from '../../constants/dimensions';
import {useSession} from '../../hooks/useSession';

/** Home's outline, until the user and their spaces are known. */
export function SessionLoadingScreen(): ReactElement {
  const {loadError, reload} = useSession();
  return (
    <Screen
      bottomInset={0}
      header={
        loadError ? null : <Skeleton width="50%" height={sizes.touchTarget} />
      }>
      <QueryState
        query={{error: loadError, refetch: reload}}
        skeleton={<ListSkeleton hasHero />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
