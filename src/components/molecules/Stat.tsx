import type {ReactElement} from 'react';

import type {ColorName} from '../../constants/colors';
import {Amount, type AmountProps} from '../atoms/Amount';
import {Column} from '../atoms/Column';
import {Text} from '../atoms/Text';

export interface StatProps extends AmountProps {
  label: string;
  /** `accent` marks the leading figure of a HeroCard. */
  labelColor?: ColorName;
  caption?: string;
  /** Takes the free width of a Row. */
  fill?: boolean;
}

/** A labelled amount. */
export function Stat({
  label,
  labelColor = 'textMuted',
  caption,
  fill,
  size = 'medium',
  ...amountProps
}: StatProps): ReactElement {
  return (
    <Column fill={fill} gap="xxs">
      <Text
        variant={labelColor === 'accent' ? 'captionStrong' : 'caption'}
        color={labelColor}>
        {label}
      </Text>
      <Amount size={size} {...amountProps} />
      {caption ? (
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      ) : null}
    </Column>
  );
}
