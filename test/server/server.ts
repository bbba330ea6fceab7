import {setupServer} from 'msw/native';

import {
  handle,
  requestLog,
  type ArgsOf,
  type EndpointName,
  type Resolver,
} from './endpoint';
import {billHandlers} from './handlers/bills';
import {clubHandlers} from './handlers/clubs';
import {groupHandlers} from './handlers/groups';
import {identityHandlers} from './handlers/identity';
import {ledgerHandlers} from './handlers/ledger';
import {loanHandlers} from './handlers/loans';
import {notificationHandlers} from './handlers/notifications';
import {reportHandlers} from './handlers/reports';

/** The in-memory server. It stores and returns records; the real server's tests cover the rules. */
export const server = setupServer(
  ...billHandlers,
  ...clubHandlers,
  ...groupHandlers,
  ...identityHandlers,
  ...ledgerHandlers,
  ...loanHandlers,
  ...notificationHandlers,
  ...reportHandlers,
);

/** Replaces the endpoint's handler until the end of the test. */
export function mockEndpoint<Name extends EndpointName>(
  name: Name,
  resolve: Resolver<Name>,
): void {
  server.use(handle(name, resolve));
}

/** The arguments of each request that the endpoint has received in this test. */
export function listRequests<Name extends EndpointName>(
  name: Name,
): ArgsOf<Name>[] {
  return requestLog
    .filter(request => request.name === name)
    .map(request => request.args as ArgsOf<Name>);
}
