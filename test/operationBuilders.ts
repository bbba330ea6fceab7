import type {Account} from '../src/api/generated';
import {JsonStorage} from '../src/store/JsonStorage';
import type {Operation, QueuedOperation} from '../src/store/queue/types';
import {getQueueItem} from '../src/store/storageItems';
import {buildId, buildLine, TODAY} from './builders';
import {
  createFakeServices,
  type FakeServices,
} from './fakes/createFakeServices';
import {getDefaultUser} from './server/database';

interface EntryOptions {
  id?: string;
  type?: 'sale' | 'expense' | 'income';
  amountCentavos?: number;
  note?: string;
  date?: string;
}

/** What the entry editor submits: by default a ₱200.00 sale of today. */
export function buildEntryOperation(
  spaceId: string,
  account: Account,
  {
    id = buildId(),
    type = 'sale',
    amountCentavos = 20_000,
    note = 'Walk-in',
    date = TODAY,
  }: EntryOptions = {},
): Operation {
  const direction = type === 'expense' ? 'out' : 'in';
  const fields = {type, amountCentavos, note, date};
  const lines = [{accountId: account.id, direction, amountCentavos} as const];
  return {
    id,
    spaceId,
    request: {
      endpoint: 'createEntry',
      args: {spaceId, createEntryRequest: {id, ...fields, lines}},
    },
    preview: {
      entry: {
        ...fields,
        lines: [buildLine(account, direction, amountCentavos)],
      },
    },
  };
}

export function buildAccountOperation(
  spaceId: string,
  account: Account,
): Operation {
  const {id, name, kind, openingBalanceCentavos} = account;
  return {
    id,
    spaceId,
    request: {
      endpoint: 'createAccount',
      args: {
        spaceId,
        createAccountRequest: {id, name, kind, openingBalanceCentavos},
      },
    },
    preview: {account},
  };
}

export function toQueued(
  operation: Operation,
  overrides: Partial<QueuedOperation> = {},
): QueuedOperation {
  return {
    ...operation,
    status: 'queued',
    spaceName: 'Tess’s Eatery',
    dependsOn: [],
    savedAtMs: Date.now(),
    submittedAtMs: Date.now(),
    isAttempted: false,
    isUndone: false,
    ...overrides,
  };
}

/** Returns the services of a device on which the default user left `queue`. */
export async function createServicesWithQueue(
  queue: QueuedOperation[],
): Promise<FakeServices> {
  const services = createFakeServices();
  await new JsonStorage(services.storage).write(
    getQueueItem(getDefaultUser().profile.id),
    queue,
  );
  return services;
}
