import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Person} from '../../../api/generated';
import {Avatar} from '../../../components/atoms/Avatar';
import {Badge} from '../../../components/atoms/Badge';
import {Card} from '../../../components/atoms/Card';
import {Text} from '../../../components/atoms/Text';
import {ListCard} from '../../../components/molecules/ListCard';
import {ListRow} from '../../../components/molecules/ListRow';
import {SectionHeader} from '../../../components/molecules/SectionHeader';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {formatSpaceDate, type PeopleByKind} from '../mappers';
import {useSheetTarget} from '../useSheetTarget';
import {PersonSheet} from './PersonSheet';

/** The people with only a name, and the former members. */
export function NonMemberLists({
  members,
  nameOnlyPeople,
  formerMembers,
}: PeopleByKind): ReactElement {
  const {t} = useTranslation(['groups', 'common']);
  const currentSpace = useCurrentSpace();
  const {canAdd, canManage} = currentSpace;
  const sheet = useSheetTarget<Person | undefined>();

  function renderPerson(person: Person): ReactElement {
    const {id, name, joinedAt, removedAt} = person;
    const period =
      joinedAt && removedAt
        ? t('people.period', {
            from: formatSpaceDate(joinedAt, currentSpace),
            to: formatSpaceDate(removedAt, currentSpace),
          })
        : undefined;
    return (
      <ListRow
        key={id}
        leading={<Avatar name={name} />}
        title={name}
        subtitle={period}
        trailing={
          removedAt ? (
            <Badge tone="neutral" label={t('people.removed')} />
          ) : undefined
        }
        onPress={
          canManage && !person.hasAccount ? () => sheet.open(person) : undefined
        }
      />
    );
  }

  const addAction = {
    label: t('common:add'),
    accessibilityLabel: t('people.add'),
    onPress: () => sheet.open(undefined),
  };
  return (
    <>
      {canAdd || nameOnlyPeople.length > 0 ? (
        <SectionHeader
          title={t('people.nameOnly')}
          action={canAdd ? addAction : undefined}
        />
      ) : null}
      {nameOnlyPeople.length > 0 ? (
        <ListCard>{nameOnlyPeople.map(renderPerson)}</ListCard>
      ) : null}
      {canAdd && nameOnlyPeople.length === 0 ? (
        <Card>
          <Text variant="caption" color="textMuted">
            {t('people.nameOnlyHint')}
          </Text>
        </Card>
      ) : null}
      {formerMembers.length > 0 ? (
        <>
          <SectionHeader title={t('people.former')} />
          <ListCard>{formerMembers.map(renderPerson)}</ListCard>
        </>
      ) : null}
      <PersonSheet
        key={sheet.key}
        {...sheet.control}
        person={sheet.target}
        members={members}
      />
    </>
  );
}
