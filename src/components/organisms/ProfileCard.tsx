import type {ReactElement} from 'react';

import {Column} from '../atoms/Column';
import {HeroCard} from '../atoms/HeroCard';
import {Text} from '../atoms/Text';
import {AvatarPicker, type AvatarPickerProps} from './AvatarPicker';

interface ProfileCardProps extends AvatarPickerProps {
  title: string;
  subtitle: string;
}

export function ProfileCard({
  title,
  subtitle,
  ...pickerProps
}: ProfileCardProps): ReactElement {
  return (
    <HeroCard gap="md">
      <AvatarPicker {...pickerProps} />
      <Column gap="xxs">
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {subtitle}
        </Text>
      </Column>
    </HeroCard>
  );
}
