import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  useApproveJoinRequestMutation,
  useDenyJoinRequestMutation,
  type JoinRequest,
} from '../../../api/generated';
import {Avatar} from '../../../components/atoms/Avatar';
import {Button} from '../../../components/atoms/Button';
import {Card} from '../../../components/atoms/Card';
import {Column} from '../../../components/atoms/Column';
import {Row} from '../../../components/atoms/Row';
import {Text} from '../../../components/atoms/Text';
import {RequestButton} from '../../../components/molecules/RequestButton';
import {SectionHeader} from '../../../components/molecules/SectionHeader';
import {Sheet} from '../../../components/organisms/Sheet';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {useConfirmedRequest} from '../useConfirmedRequest';
import {useSheetTarget, type SheetControl} from '../useSheetTarget';
import {RolePicker} from './RolePicker';

function JoinRequestCard({
  request,
  onApprove,
}: {
  request: JoinRequest;
  onApprove: () => void;
}): ReactElement {
  const {t} = useTranslation('groups');
  const {spaceId} = useCurrentSpace();
  const sendConfirmed = useConfirmedRequest();
  const [denyRequest, {isLoading}] = useDenyJoinRequestMutation();
  const {id, name, email} = request;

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
    <Card gap="md">
      <Row gap="md">
        <Avatar name={name} />
        <Column fill>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" color="textMuted">
            {email}
          </Text>
        </Column>
      </Row>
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
    </Card>
  );
}

function ApprovalSheet({
  request,
  ...sheetProps
}: SheetControl & {request: JoinRequest}): ReactElement {
  const {t} = useTranslation('groups');
  const {spaceId} = useCurrentSpace();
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

export function JoinRequestList({
  joinRequests,
}: {
  joinRequests: JoinRequest[];
}): ReactElement {
  const {t} = useTranslation('groups');
  const sheet = useSheetTarget<JoinRequest>();
  return (
    <>
      {joinRequests.length > 0 ? (
        <SectionHeader title={t('requests.title')} />
      ) : null}
      {joinRequests.map(request => (
        <JoinRequestCard
          key={request.id}
          request={request}
          onApprove={() => sheet.open(request)}
        />
      ))}
      {sheet.target ? (
        <ApprovalSheet
          key={sheet.key}
          {...sheet.control}
          request={sheet.target}
        />
      ) : null}
    </>
  );
}
