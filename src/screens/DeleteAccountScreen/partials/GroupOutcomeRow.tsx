import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {GroupDeletionPlan} from '../../../api/generated';
import {Avatar} from '../../../components/atoms/Avatar';
import {ListRow} from '../../../components/molecules/ListRow';
import {OptionField} from '../../../components/organisms/OptionField';

interface GroupOutcomeRowProps {
  plan: GroupDeletionPlan;
  successorId: string | undefined;
  onSelectSuccessor: (personId: string) => void;
  showsError: boolean;
}

export function GroupOutcomeRow({
  plan: {name, outcome, candidates},
  successorId,
  onSelectSuccessor,
  showsError,
}: GroupOutcomeRowProps): ReactElement {
  const {t} = useTranslation('groups');
  const description = t(`deletion.outcomes.${outcome}`, {name});
  if (outcome !== 'needs_successor') {
    const isDeleted = outcome === 'delete';
    return (
      <ListRow
        icon={isDeleted ? 'delete-outline' : 'logout'}
        iconTone={isDeleted ? 'negative' : 'neutral'}
        title={name}
        subtitle={description}
      />
    );
  }
  return (
    <OptionField
      icon="shield-account-outline"
      label={t('deletion.successor', {name})}
      placeholder={t('deletion.successorPlaceholder')}
      options={candidates.map(person => ({
        value: person.id,
        label: person.name,
        leading: <Avatar name={person.name} photoUrl={person.photoUrl} />,
      }))}
      value={successorId}
      onChange={onSelectSuccessor}
      error={showsError && !successorId ? description : undefined}
    />
  );
}
