import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {JoinRequest} from '../../../api/generated';
import {Avatar} from '../../../components/atoms/Avatar';
import {Card} from '../../../components/atoms/Card';
import {Column} from '../../../components/atoms/Column';
import {Row} from '../../../components/atoms/Row';
import {Text} from '../../../components/atoms/Text';
import {SectionHeader} from '../../../components/molecules/SectionHeader';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {useSheetTarget} from '../useSheetTarget';
import {ApprovalSheet, DecisionButtons} from './JoinRequestDecision';

function JoinRequestCard({
  request,
  onApprove,
}: {
  request: JoinRequest;
  onApprove: () => void;
}): ReactElement {
  const {spaceId} = useCurrentSpace();
  const {name, email} = request;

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
      <DecisionButtons
        spaceId={spaceId}
        request={request}
        onApprove={onApprove}
      />
    </Card>
  );
}

export function JoinRequestList({
  joinRequests,
}: {
  joinRequests: JoinRequest[];
}): ReactElement {
  const {t} = useTranslation('groups');
  const {spaceId} = useCurrentSpace();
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
          spaceId={spaceId}
          request={sheet.target}
        />
      ) : null}
    </>
  );
}
