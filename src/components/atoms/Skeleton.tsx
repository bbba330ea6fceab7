import {useEffect, useState, type ReactElement} from 'react';
import {Animated, type DimensionValue} from 'react-native';

import {radii} from '../../constants/dimensions';
import {useTheme} from '../../hooks/useTheme';

const PULSE_DURATION_MS = 800;

export interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: keyof typeof radii;
}

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({
  height,
  width = '100%',
  radius = 'card',
}: SkeletonProps): ReactElement {
  const {colors} = useTheme();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const steps = [0.45, 1].map(toValue =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
      }),
    );
    const pulse = Animated.loop(Animated.sequence(steps));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return (
    <Animated.View
      style={{
        height,
        width,
        opacity,
        borderRadius: radii[radius],
        backgroundColor: colors.border,
      }}
    />
  );
}
