import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Person} from '../../../api/generated';
import {Avatar} from '../../../components/atoms/Avatar';
import {Badge} from '../../../components/atoms/Badge';
import {ListCard} from '../../../components/molecules/ListCard';
import {ListRow} from '../../../components/molecules/ListRow';
import {SectionHeader} from '../../../components/molecules/SectionHeader';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {isLastManager} from '../mappers';
import {useSheetTarget} from '../useSheetTarget';
import {MemberSheet} from './MemberSheet';

export function MemberList({members}: {members: Person[]}): ReactElement {
  const {t} = useTranslation('groups');
  const {canManage} = useCurrentSpace();
  const sheet = useSheetTarget<Person>();
  return (
    <>
      <SectionHeader title={t('members.count', {count: members.length})} />
      <ListCard>
        {members.map(member => {
          const {id, name, photoUrl, isMe} = member;
          const role = member.role ?? 'view';
          return (
            <ListRow
              key={id}
              leading={<Avatar name={name} photoUrl={photoUrl} />}
              title={isMe ? t('members.you', {name}) : name}
              showsFullTitle
              subtitle={t(`roles.${role}.summary`)}
              trailing={<Badge label={t(`roles.${role}.name`)} />}
              onPress={canManage ? () => sheet.open(member) : undefined}
            />
          );
        })}
      </ListCard>
      {sheet.target ? (
        <MemberSheet
          key={sheet.key}
          {...sheet.control}
          member={sheet.target}
          isLastManager={isLastManager(sheet.target, members)}
        />
      ) : null}
    </>
  );
}
