import type {ReactElement} from 'react';

import {Card, type CardProps} from './Card';

/** The indigo card. Components inside it switch to their on-brand colors. */
export function HeroCard(props: Omit<CardProps, 'layer'>): ReactElement {
  return <Card {...props} layer="brand" />;
}
