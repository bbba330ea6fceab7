import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {PersonSummary} from '../../api/generated';
import {Avatar} from '../atoms/Avatar';

const OVERLAP_RATIO = 0.3;

export interface AvatarPairProps {
  first: PersonSummary;
  second?: PersonSummary | null;
  size?: number;
}

/** One avatar, or two that overlap. */
export function AvatarPair({
  first,
  second,
  size = 40,
}: AvatarPairProps): ReactElement {
  return (
    <View style={styles.pair}>
      <Avatar name={first.name} photoUrl={first.photoUrl} size={size} />
      {second ? (
        <View style={{marginLeft: -size * OVERLAP_RATIO}}>
          <Avatar name={second.name} photoUrl={second.photoUrl} size={size} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({pair: {flexDirection: 'row'}});
