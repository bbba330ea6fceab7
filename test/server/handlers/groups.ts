import {handle} from '../endpoint';

export const groupHandlers = [
  handle('listInvitations', () => ({invitations: [], joinRequests: []})),

  handle('listInvites', () => []),

  handle('listJoinRequests', () => []),

  handle('listTimeZones', () => []),
];
