import {screen} from '@testing-library/react-native';

import {buildAccount} from '../../../test/builders';
import {
  fillField,
  listSavedRequests,
  openEditor,
  pressControl,
} from '../../../test/entryEditor';
import {renderApp, type RenderedApp} from '../../../test/renderApp';
import {addSpace} from '../../../test/server/database';
import {refuse} from '../../../test/server/endpoint';
import {
  buildBill,
  buildBillOverview,
} from '../../../test/server/handlers/bills';
import {listRequests, mockEndpoint} from '../../../test/server/server';
import type {Role} from '../../api/generated';

const rice = buildBill({
  note: 'Rice',
  amountCentavos: 900_000,
  paidCentavos: 600_000,
  dueDate: '2027-03-12',
});
const bills = [
  rice,
  buildBill({dueDate: '2027-03-16'}),
  buildBill({note: 'Stove repair', counterparty: 'Mang Rudy'}),
];

async function openBills(role: Role = 'manage'): Promise<RenderedApp> {
  mockEndpoint('getBillOverview', () => buildBillOverview(bills));
  mockEndpoint('getEntry', () => ({
    entry: rice,
    linkedEntries: [],
    edited: null,
    cancelled: null,
    reversed: null,
    permissions: {canEdit: false, canEditDueDate: false, canReverse: false},
  }));
  const app = await renderApp({
    space: addSpace({
      role,
      accounts: [buildAccount({balanceCentavos: 100_000})],
    }),
    route: {name: 'Tabs', params: {screen: 'Bills'}},
  });
  await screen.findByText('Overdue');
  return app;
}

async function payRice(amount: string): Promise<void> {
  await pressControl('Record payment for Rice');
  await fillField('Amount', amount);
  await pressControl('Save payment');
}

test('bills are grouped by due date under their total', async () => {
  await openBills();

  expect(screen.getByRole('tab', {name: 'Payable · ₱4,000'})).toBeOnTheScreen();
  const texts = screen.getAllByText(
    /^(Overdue|Upcoming|No date|3 days late|Due tomorrow|Mang Rudy)$/,
  );
  expect(texts.map(text => text.children.join(''))).toEqual([
    'Overdue',
    '3 days late',
    'Upcoming',
    'Due tomorrow',
    'No date',
    'Mang Rudy',
  ]);
});

test('a Viewer can neither add nor pay a bill', async () => {
  await openBills('view');

  expect(
    screen.queryByRole('button', {name: /New bill|Record payment/}),
  ).toBeNull();
});

test('the Add role can pay a bill but not cancel it', async () => {
  await openBills('add');

  await pressControl(/3 days late/);

  expect(
    await screen.findByRole('button', {name: 'Record payment'}),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Cancel bill'})).toBeNull();
});

test('Cancel names the remainder before it sends the request', async () => {
  mockEndpoint('cancelBill', () => undefined);
  await openBills();
  await pressControl(/3 days late/);

  await pressControl('Cancel bill');
  await screen.findByText(/^The remaining ₱3,000.00 will no longer be owed/);
  await pressControl('Yes, cancel it');

  await screen.findByText('Bill cancelled');
  expect(listRequests('cancelBill')).toMatchObject([{entryId: rice.id}]);
});

test('more than is unpaid is refused at the amount, without a request', async () => {
  await openBills();

  await payRice('3000.01');

  expect(
    await screen.findByText('Only ₱3,000.00 is left to pay.'),
  ).toBeOnTheScreen();
  expect(listRequests('createBillPayment')).toEqual([]);
});

test('the server’s remainder shows when another member has just paid', async () => {
  mockEndpoint('createBillPayment', () =>
    refuse(422, {code: 'payment_exceeds_unpaid', unpaidCentavos: 10_000}),
  );
  await openBills();

  await payRice('500');

  expect(
    await screen.findByText('Only ₱100.00 is left to pay.'),
  ).toBeOnTheScreen();
});

test('a payment above the account’s balance opens Fix Funds', async () => {
  await openBills();

  await payRice('3000');

  expect(
    await screen.findByRole('button', {name: /Pay from another account/}),
  ).toBeOnTheScreen();
});

test('a payment made offline lowers the total', async () => {
  const {setOnline} = await openBills();
  await setOnline(false);

  await payRice('500');

  expect(
    await screen.findByRole('tab', {name: 'Payable · ₱3,500'}),
  ).toBeOnTheScreen();
});

test('choosing every 15 days moves the due date to the end of the half month', async () => {
  await openEditor(addSpace(), {
    type: 'bill',
    prefill: {amount: '700', note: 'Rent', dueDate: '2027-03-20'},
  });

  await pressControl(/Does not repeat/);
  await pressControl(/Every 15 days/, 'radio');
  await pressControl('Save bill');

  expect(await listSavedRequests()).toMatchObject([
    {
      dueDate: '2027-03-31',
      recurrence: {frequency: 'semimonthly', endDate: null},
    },
  ]);
});

test('a repeating bill cannot end before its due date', async () => {
  await openEditor(addSpace(), {
    type: 'bill',
    prefill: {
      amount: '700',
      note: 'Rent',
      frequency: 'weekly',
      dueDate: '2027-03-20',
      endDate: '2027-03-19',
    },
  });

  await pressControl('Save bill');

  expect(
    await screen.findByText('Choose a date on or after the due date.'),
  ).toBeOnTheScreen();
});
