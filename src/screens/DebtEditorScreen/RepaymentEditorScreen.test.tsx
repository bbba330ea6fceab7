import {screen, waitFor} from '@testing-library/react-native';

import {buildAccount, buildPerson} from '../../../test/builders';
import {buildPair, mockLoans} from '../../../test/loanBuilders';
import {openRoute, renderApp, type RenderedApp} from '../../../test/renderApp';
import {addSpace} from '../../../test/server/database';
import {refuse} from '../../../test/server/endpoint';
import {listRequests, mockEndpoint} from '../../../test/server/server';

const ben = buildPerson({name: 'Ben'});
const cash = buildAccount();

async function openEditor(): Promise<void> {
  await openRoute({
    name: 'RepaymentEditor',
    params: {prefill: {kind: 'lend', personId: ben.id, otherPersonId: null}},
  });
  await screen.findByRole('button', {name: 'Save repayment'});
}

/** Ben owes the business ₱350.00. */
async function startRepayment(canActAsLender = true): Promise<RenderedApp> {
  mockLoans(
    {
      openPairs: [
        buildPair(ben, {outstandingCentavos: 35_000, canActAsLender}),
      ],
    },
    [ben],
  );
  const app = await renderApp({
    space: addSpace({accounts: [cash]}),
    route: {name: 'Tabs', params: {screen: 'Loans'}},
  });
  await screen.findByText('Ben');
  await openEditor();
  return app;
}

async function saveAmount({user}: RenderedApp, amount: string): Promise<void> {
  await user.paste(screen.getByLabelText('Amount'), amount);
  await user.press(screen.getByRole('button', {name: 'Save repayment'}));
}

test('one tap repays the whole debt into the default account', async () => {
  const {user} = await startRepayment();

  await user.press(screen.getByRole('button', {name: 'Save repayment'}));

  await waitFor(() => expect(listRequests('createRepayment')).toHaveLength(1));
  expect(listRequests('createRepayment')[0].debtRequest).toMatchObject({
    lenderPersonId: null,
    borrowerPersonId: ben.id,
    accountId: cash.id,
    amountCentavos: 35_000,
    note: 'Paid back',
  });
});

test('a partial repayment states what will remain', async () => {
  const {user} = await startRepayment();

  await user.paste(screen.getByLabelText('Amount'), '100');

  expect(
    screen.getByText(
      'Ben will owe the business ₱250.00, and ₱100.00 goes into Cash.',
    ),
  ).toBeOnTheScreen();
});

test('more than is owed is refused with the outstanding amount', async () => {
  const app = await startRepayment();

  await saveAmount(app, '400');

  expect(await screen.findByText('Only ₱350.00 is owed.')).toBeOnTheScreen();
  expect(listRequests('createRepayment')).toEqual([]);
});

test('the server’s lower figure shows at the amount', async () => {
  const app = await startRepayment();
  mockEndpoint('createRepayment', () =>
    refuse(422, {code: 'repayment_exceeds_debt', outstandingCentavos: 5_000}),
  );

  await saveAmount(app, '100');

  expect(await screen.findByText('Only ₱50.00 is owed.')).toBeOnTheScreen();
});

test('an unsent repayment lowers the amount that the next one offers', async () => {
  const app = await startRepayment();
  await app.setOnline(false);
  await saveAmount(app, '100');
  await screen.findByText('Waiting to send');

  await openEditor();

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('250.00');
});

test('a borrower is not offered a repayment with no money moving', async () => {
  await startRepayment(false);

  expect(screen.queryByText('No money moves')).toBeNull();
});
