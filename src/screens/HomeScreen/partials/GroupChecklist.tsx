import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useListInvitesQuery, useListPeopleQuery} from '../../../api/generated';
import {Badge} from '../../../components/atoms/Badge';
import {Card} from '../../../components/atoms/Card';
import {Column} from '../../../components/atoms/Column';
import type {IconName} from '../../../components/atoms/Icon';
import {ProgressBar} from '../../../components/atoms/ProgressBar';
import {Row} from '../../../components/atoms/Row';
import {Text} from '../../../components/atoms/Text';
import {DividedList} from '../../../components/molecules/ListCard';
import {ListRow} from '../../../components/molecules/ListRow';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';

const STEP_COUNT = 3;
const ESTABLISHED_ENTRY_COUNT = 5;

interface StepProps {
  title: string;
  hint?: string;
  icon: IconName;
  isDone: boolean;
  onPress?: () => void;
}

function Step({title, hint, icon, isDone, onPress}: StepProps): ReactElement {
  return isDone ? (
    <ListRow icon="check" iconTone="positive" title={title} struck />
  ) : (
    <ListRow icon={icon} title={title} subtitle={hint} onPress={onPress} />
  );
}

interface GroupChecklistProps {
  hasAccount: boolean;
  entryCount: number;
}

/** Leads a group's manager to its first account and its first invitation. */
export function GroupChecklist({
  hasAccount,
  entryCount,
}: GroupChecklistProps): ReactElement | null {
  const {t} = useTranslation('groups');
  const navigation = useNavigation();
  const {spaceId} = useCurrentSpace();
  // A group that is in use needs no checklist, even if its owner invites nobody.
  const skip = hasAccount && entryCount >= ESTABLISHED_ENTRY_COUNT;
  const {currentData: people} = useListPeopleQuery({spaceId}, {skip});
  const {currentData: invites} = useListInvitesQuery({spaceId}, {skip});
  const hasInvited =
    people &&
    invites &&
    (invites.length > 0 ||
      people.some(({isMe, kind}) => !isMe && kind !== 'name_only'));

  if (hasAccount && hasInvited !== false) {
    return null;
  }
  const doneCount = 1 + Number(hasAccount) + Number(hasInvited === true);
  const progress = t('checklist.progress', {doneCount, stepCount: STEP_COUNT});
  return (
    <Card gap="sm">
      <Row gap="md">
        <Text fill role="heading" variant="section">
          {t('checklist.title')}
        </Text>
        <Badge label={progress} />
      </Row>
      <ProgressBar value={doneCount} max={STEP_COUNT} label={progress} />
      <Column>
        <DividedList>
          <Step
            icon="account-group-outline"
            title={t('checklist.created')}
            isDone
          />
          <Step
            icon="wallet-outline"
            title={t('checklist.account')}
            hint={t('checklist.accountHint')}
            isDone={hasAccount}
            onPress={() => navigation.navigate('AccountEditor')}
          />
          <Step
            icon="account-plus-outline"
            title={t('checklist.invite')}
            hint={t('checklist.inviteHint')}
            isDone={hasInvited === true}
            onPress={() => navigation.navigate('Members')}
          />
        </DividedList>
      </Column>
    </Card>
  );
}
