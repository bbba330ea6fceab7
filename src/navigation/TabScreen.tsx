import type {ReactElement} from 'react';

import {Row} from '../components/atoms/Row';
import {Text} from '../components/atoms/Text';
import {Screen, type ScreenContentProps} from '../components/templates/Screen';
import {sizes} from '../constants/dimensions';
import {InboxButton} from './InboxButton';
import {MenuButton} from './MenuButton';
import {SpaceChips} from './SpaceChips';

export interface TabScreenProps extends ScreenContentProps {
  title: string;
}

/** The frame of a tab: its title, the header buttons and the space switcher. */
export function TabScreen({
  title,
  ...screenProps
}: TabScreenProps): ReactElement {
  return (
    <Screen
      {...screenProps}
      bottomInset={sizes.tabBarOverlap}
      header={
        <>
          <Row gap="sm">
            <Text fill role="heading" variant="title" numberOfLines={1}>
              {title}
            </Text>
            <InboxButton />
            <MenuButton />
          </Row>
          <SpaceChips />
        </>
      }
    />
  );
}
