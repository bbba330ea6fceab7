import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Invite} from '../../../api/generated';
import {IconButton} from '../../../components/atoms/IconButton';
import {ListCard} from '../../../components/molecules/ListCard';
import {ListRow} from '../../../components/molecules/ListRow';
import {SectionHeader} from '../../../components/molecules/SectionHeader';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {formatSpaceDate} from '../mappers';

interface PendingInviteListProps {
  invites: Invite[];
  onRevoke: (invite: Invite) => void;
}

export function PendingInviteList({
  invites,
  onRevoke,
}: PendingInviteListProps): ReactElement | null {
  const {t} = useTranslation('groups');
  const currentSpace = useCurrentSpace();
  if (invites.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('invites.pending')} />
      <ListCard>
        {invites.map(invite => {
          const name = invite.email ?? t('invites.onePersonCode');
          return (
            <ListRow
              key={invite.id}
              icon={invite.email ? 'email-outline' : 'qrcode'}
              title={name}
              subtitle={t('invites.terms', {
                role: t(`roles.${invite.role}.name`),
                date: formatSpaceDate(invite.expiresAt, currentSpace),
              })}
              trailing={
                <IconButton
                  variant="plain"
                  icon="close-circle-outline"
                  color="textMuted"
                  label={t('invites.revokeNamed', {name})}
                  onPress={() => onRevoke(invite)}
                />
              }
            />
          );
        })}
      </ListCard>
    </>
  );
}
