import type {ReactElement} from 'react';

import {Column} from '../../../components/atoms/Column';
import {Row} from '../../../components/atoms/Row';
import {Skeleton} from '../../../components/atoms/Skeleton';
import {ListSkeleton} from '../../../components/molecules/ListSkeleton';

export function HomeSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={132} radius="hero" />
      <Row gap="md">
        <Column fill>
          <Skeleton height={74} />
        </Column>
        <Column fill>
          <Skeleton height={74} />
        </Column>
      </Row>
      <Skeleton height={52} />
      <ListSkeleton />
    </>
  );
}
