import fc from 'fast-check';

import {buildAccount} from '../../../test/builders';
import {advanceTime, HeadlessApp} from '../../../test/HeadlessApp';
import {buildEntryOperation} from '../../../test/operationBuilders';
import {addSpace, resetDatabase} from '../../../test/server/database';
import {dropConnection, refuse} from '../../../test/server/endpoint';
import {
  createEntry,
  getHome,
  undoEntry,
} from '../../../test/server/handlers/ledger';
import {mockEndpoint, server} from '../../../test/server/server';

const SEED = 20_270_315;
const RUN_COUNT = 100;
const OPENING_CENTAVOS = 100_000;
const SLOW_DELAY_MS = 4_000;
const TEST_TIMEOUT_MS = 300_000;

const faultArbitrary = fc.constantFrom(
  'none',
  'lost_request',
  'lost_response',
  'slow_request',
  'slow_response',
  'unavailable',
);

const stepArbitrary = fc.oneof(
  {
    weight: 2,
    arbitrary: fc.record({
      kind: fc.constantFrom('sale', 'expense'),
      amountCentavos: fc.integer({min: 1, max: 50_000}),
      isUndone: fc.boolean(),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      kind: fc.constantFrom('restart', 'disconnect', 'reconnect', 'refetch'),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      kind: fc.constant('wait'),
      durationMs: fc.constantFrom(50, 2_000, 40_000),
    }),
  },
);

type Fault = typeof faultArbitrary extends fc.Arbitrary<infer T> ? T : never;
type Step = typeof stepArbitrary extends fc.Arbitrary<infer T> ? T : never;

function delayIf(isSlow: boolean): Promise<void> | undefined {
  return isSlow
    ? new Promise(resolve => setTimeout(resolve, SLOW_DELAY_MS))
    : undefined;
}

/** Each request takes the next of `faults`; the network is healthy after the last. */
function injectFaults(faults: Fault[]): void {
  const remainingFaults = [...faults];
  function addFault<Args, Result>(
    resolve: (args: Args, token?: string) => Result,
  ) {
    return async (args: Args, token?: string): Promise<Result> => {
      const fault = remainingFaults.shift();
      if (fault === 'lost_request') {
        dropConnection();
      }
      if (fault === 'unavailable') {
        refuse(503, {code: 'service_unavailable'});
      }
      await delayIf(fault === 'slow_request');
      const result = resolve(args, token);
      await delayIf(fault === 'slow_response');
      return fault === 'lost_response' ? dropConnection() : result;
    };
  }
  mockEndpoint('createEntry', addFault(createEntry));
  mockEndpoint('undoEntry', addFault(undoEntry));
  mockEndpoint('getHome', addFault(getHome));
}

async function checkScenario(steps: Step[], faults: Fault[]): Promise<void> {
  resetDatabase();
  server.resetHandlers();
  const cash = buildAccount({balanceCentavos: OPENING_CENTAVOS});
  const space = addSpace({accounts: [cash]});
  const app = await HeadlessApp.launch(space);
  injectFaults(faults);
  const expectedIds: string[] = [];
  const expectedHistory = [OPENING_CENTAVOS];

  for (const step of steps) {
    if ('amountCentavos' in step) {
      const {amountCentavos, kind: type} = step;
      const operation = buildEntryOperation(space.id, cash, {
        type,
        amountCentavos,
      });
      const previousCentavos = expectedHistory[expectedHistory.length - 1];
      expectedHistory.push(
        previousCentavos + (type === 'sale' ? amountCentavos : -amountCentavos),
      );
      await app.submit(operation);
      if (step.isUndone) {
        app.sender.undo(operation.id);
        expectedHistory.push(previousCentavos);
        await advanceTime(0);
      } else {
        expectedIds.push(operation.id);
      }
    } else if (step.kind === 'wait') {
      await advanceTime(step.durationMs);
    } else if (step.kind === 'restart') {
      await app.restart();
    } else if (step.kind === 'refetch') {
      app.refetchHome();
    } else {
      app.setOnline(step.kind === 'reconnect');
    }
  }
  app.setOnline(true);
  // Long enough for the longest backoff after each fault.
  await advanceTime(faults.length * 65_000);
  await app.waitUntilSent();
  app.stop();

  expect(space.entries.map(({id}) => id)).toEqual(expectedIds);
  expect(app.cashHistory).toEqual(expectedHistory);
}

test(
  'through any failures and restarts, each entry reaches the server once, in order, and counts once at every moment',
  async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, {maxLength: 20, size: 'max'}),
        fc.array(faultArbitrary, {maxLength: 30, size: 'max'}),
        checkScenario,
      ),
      {seed: SEED, numRuns: RUN_COUNT},
    );
  },
  TEST_TIMEOUT_MS,
);
