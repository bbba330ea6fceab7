import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {sizes} from '../../constants/dimensions';
import {Column} from '../atoms/Column';
import {Row} from '../atoms/Row';
import {Skeleton} from '../atoms/Skeleton';
import {ListCard} from './ListCard';

export interface ListSkeletonProps {
  rowCount?: number;
  /** Adds a block in the shape of a HeroCard above the rows. */
  hasHero?: boolean;
}

export function ListSkeleton({
  rowCount = 4,
  hasHero,
}: ListSkeletonProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('loading')} gap="md">
      {hasHero ? <Skeleton height={128} radius="hero" /> : null}
      <ListCard>
        {Array.from({length: rowCount}, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <Skeleton width={sizes.tile} height={sizes.tile} radius="tile" />
            <Column fill gap="sm">
              <Skeleton width="70%" height={12} />
              <Skeleton width="45%" height={10} />
            </Column>
            <Skeleton width={64} height={14} />
          </Row>
        ))}
      </ListCard>
    </Column>
  );
}

const styles = StyleSheet.create({row: {height: sizes.row}});
