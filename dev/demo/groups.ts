import {getInviteToken} from '../builders';
import type {DemoContext} from './DemoContext';

/** Open invites, Rico’s request to join the eatery, and an invitation for Liza. */
export async function loadInvites({
  users: {tess, liza, rico},
  eatery,
  family,
}: DemoContext): Promise<void> {
  const code = await tess.api.createInvite({
    spaceId: eatery.id,
    createInviteRequest: {kind: 'ask_to_join'},
  });
  await rico.api.acceptInvite({token: getInviteToken(code)});
  await tess.api.createInvite({
    spaceId: eatery.id,
    createInviteRequest: {
      kind: 'email',
      email: 'bea@demo.kaha.test',
      role: 'add',
    },
  });
  await tess.api.createInvite({
    spaceId: family.id,
    createInviteRequest: {kind: 'email', email: liza.email},
  });
}
