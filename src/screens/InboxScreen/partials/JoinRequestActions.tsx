import {useState, type ReactElement} from 'react';

import type {InboxSubject} from '../../../api/generated';
import {
  ApprovalSheet,
  DecisionButtons,
} from '../../MembersScreen/partials/JoinRequestDecision';

interface JoinRequestActionsProps {
  spaceId: string;
  subject: Extract<InboxSubject, {kind: 'join_request'}>;
}

/** Stays mounted after the decision, so that its sheet can finish closing. */
export function JoinRequestActions({
  spaceId,
  subject,
}: JoinRequestActionsProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const request = {...subject, id: subject.joinRequestId};
  return (
    <>
      {subject.status === 'pending' ? (
        <DecisionButtons
          spaceId={spaceId}
          request={request}
          onApprove={() => setIsSheetOpen(true)}
        />
      ) : null}
      <ApprovalSheet
        spaceId={spaceId}
        request={request}
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
