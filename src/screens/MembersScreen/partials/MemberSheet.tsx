import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  useRemoveMemberMutation,
  useSetMemberRoleMutation,
  type Person,
} from '../../../api/generated';
import {Button} from '../../../components/atoms/Button';
import {Banner} from '../../../components/molecules/Banner';
import {RequestButton} from '../../../components/molecules/RequestButton';
import {Sheet} from '../../../components/organisms/Sheet';
import {useConfirm} from '../../../hooks/useConfirm';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {useConfirmedRequest} from '../../../hooks/useConfirmedRequest';
import type {SheetControl} from '../useSheetTarget';
import {RolePicker} from './RolePicker';

interface MemberSheetProps extends SheetControl {
  member: Person;
  isLastManager: boolean;
}

export function MemberSheet({
  member,
  isLastManager,
  ...sheetProps
}: MemberSheetProps): ReactElement {
  const {t} = useTranslation(['groups', 'common', 'errors']);
  const {spaceId} = useCurrentSpace();
  const confirm = useConfirm();
  const sendConfirmed = useConfirmedRequest();
  const [setMemberRole, {error, isLoading}] = useSetMemberRoleMutation();
  const [removeMember] = useRemoveMemberMutation();
  const [role, setRole] = useState(member.role ?? 'view');
  const {id: personId, name, isMe} = member;

  function confirmOwnDemotion(): Promise<boolean> {
    return confirm({
      title: t('members.demoteSelfTitle'),
      message: t('members.demoteSelfMessage'),
      confirmLabel: t('members.saveRole'),
      isDestructive: true,
    });
  }

  async function saveRole(): Promise<void> {
    if (isMe && role !== 'manage' && !(await confirmOwnDemotion())) {
      return;
    }
    const result = await setMemberRole({
      spaceId,
      personId,
      roleRequest: {role},
    });
    if (!result.error) {
      sheetProps.onClose();
    }
  }

  function confirmRemoval(): void {
    sheetProps.onClose();
    sendConfirmed(
      {
        title: t('members.removeTitle', {name}),
        message: t('members.removeMessage', {name}),
        confirmLabel: t('common:remove'),
      },
      () => removeMember({spaceId, personId}),
    );
  }

  if (isLastManager) {
    return (
      <Sheet {...sheetProps} title={name} message={member.email ?? undefined}>
        <Banner message={t('errors:last_manager')} />
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheetProps}
      title={name}
      message={member.email ?? undefined}
      footer={
        <RequestButton
          label={t('members.saveRole')}
          loading={isLoading}
          error={error}
          onPress={saveRole}
        />
      }>
      <RolePicker value={role} onChange={setRole} />
      {isMe ? null : (
        <Button
          variant="danger"
          size="small"
          label={t('members.remove')}
          onPress={confirmRemoval}
        />
      )}
    </Sheet>
  );
}
