import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  useApproveJoinRequestMutation,
  useDenyJoinRequestMutation,
  type JoinRequest,
} from '../../../api/generated';
import {Button} from '../../../components/atoms/Button';
import {Row} from '../../../components/atoms/Row';
import {RequestButton} from '../../../components/molecules/RequestButton';
import {Sheet} from '../../../components/organisms/Sheet';
import {useConfirmedRequest} from '../../../hooks/useConfirmedRequest';
import type {SheetControl} from '../useSheetTarget';
import {RolePicker} from './RolePicker';

/** The inbox shows requests of every group, so the space is a prop. */
interface DecisionProps {
  spaceId: string;
  request: Omit<JoinRequest, 'createdAt'>;
}

export function DecisionButtons({
  spaceId,
  request: {id, name},
  onApprove,
}: DecisionProps & {onApprove: () => void}): ReactElement {
  const {t} = useTranslation('groups');
  const sendConfirmed = useConfirmedRequest();
  const [denyRequest, {isLoading}] = useDenyJoinRequestMutation();

  function confirmDeny(): void {
    sendConfirmed(
      {
        title: t('requests.denyTitle', {name}),
        message: t('requests.denyMessage'),
        confirmLabel: t('requests.deny'),
      },
      () => denyRequest({spaceId, joinRequestId: id}),
    );
  }

  return (
    <Row gap="md">
      <Button
        fill
        variant="secondary"
        size="small"
        label={t('requests.deny')}
        accessibilityLabel={t('requests.denyNamed', {name})}
        loading={isLoading}
        onPress={confirmDeny}
      />
      <Button
        fill
        size="small"
        label={t('requests.approve')}
        accessibilityLabel={t('requests.approveNamed', {name})}
        onPress={onApprove}
      />
    </Row>
  );
}

export function ApprovalSheet({
  spaceId,
  request,
  ...sheetProps
}: SheetControl & DecisionProps): ReactElement {
  const {t} = useTranslation('groups');
  const [approveRequest, {error, isLoading}] = useApproveJoinRequestMutation();
  const [role, setRole] = useState(request.suggestedRole);

  async function approve(): Promise<void> {
    const result = await approveRequest({
      spaceId,
      joinRequestId: request.id,
      approval: {role},
    });
    if (!result.error) {
      sheetProps.onClose();
    }
  }

  return (
    <Sheet
      {...sheetProps}
      title={t('requests.roleTitle', {name: request.name})}
      message={request.email}
      footer={
        <RequestButton
          label={t('requests.admit')}
          loading={isLoading}
          error={error}
          onPress={approve}
        />
      }>
      <RolePicker value={role} onChange={setRole} />
    </Sheet>
  );
}
