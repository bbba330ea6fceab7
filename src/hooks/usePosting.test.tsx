import {act, fireEvent, screen} from '@testing-library/react-native';

import {buildAccount, TODAY} from '../../test/builders';
import {createGate} from '../../test/createGate';
import {
  fillField,
  listSavedRequests,
  openEditor,
  pressControl,
  saveExpense,
} from '../../test/entryEditor';
import {advanceTime, openRoute, renderApp} from '../../test/renderApp';
import {addSpace, type SpaceRecords} from '../../test/server/database';
import {refuse} from '../../test/server/endpoint';
import {createEntry} from '../../test/server/handlers/ledger';
import {listRequests, mockEndpoint, server} from '../../test/server/server';

const YESTERDAY = '2027-03-14';

/** Cash holds ₱1,000.00, counted today. */
function addEatery(overrides: Partial<SpaceRecords> = {}): SpaceRecords {
  return addSpace({
    accounts: [buildAccount({id: 'cash', lastCountDate: TODAY})],
    ...overrides,
  });
}

test('a double tap on Save posts one entry', async () => {
  await openEditor(addEatery(), {prefill: {amount: '200', note: 'LPG'}});
  const saveButton = screen.getByRole('button', {name: 'Save expense'});

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(await listSavedRequests()).toHaveLength(1);
});

test('the editor cannot be closed during a Save, so its refusal is seen', async () => {
  const gate = createGate();
  mockEndpoint('createEntry', async () => {
    await gate.opened;
    return refuse(422, {
      code: 'account_archived',
      accountId: 'cash',
      accountName: 'Cash',
    });
  });
  await openEditor(addEatery(), {prefill: {amount: '200', note: 'LPG'}});
  await pressControl('Save expense');

  await pressControl('Close');
  gate.open();

  expect(await screen.findByText(/^Cash is archived/)).toBeOnTheScreen();
});

test('Undo is offered for 10 seconds', async () => {
  await openEditor(addEatery());
  await saveExpense('200');
  await listSavedRequests();

  await advanceTime(8_000);
  expect(screen.getByText('Undo')).toBeOnTheScreen();
  await advanceTime(3_000);
  expect(screen.queryByText('Undo')).toBeNull();
});

test('offline, the funds check counts pending entries', async () => {
  const {setOnline} = await openEditor(addEatery());
  await setOnline(false);
  await saveExpense('800');
  await screen.findByText('Saved ₱800.00 expense');

  await pressControl('Expense');
  await saveExpense('300');

  expect(await screen.findByText('Cash is ₱100.00 short')).toBeOnTheScreen();
});

test('the server’s insufficient_funds opens Fix Funds with its figures', async () => {
  mockEndpoint('createEntry', () =>
    refuse(422, {
      code: 'insufficient_funds',
      accountId: 'cash',
      accountName: 'Cash',
      balanceCentavos: 5_000,
      requiredCentavos: 20_000,
    }),
  );
  await openEditor(addEatery());

  await saveExpense('200');

  expect(await screen.findByText('Cash is ₱150.00 short')).toBeOnTheScreen();
});

test('Fix Funds tells a member who is not a manager who can add an account or a card', async () => {
  await openEditor(addEatery({role: 'add'}));

  await saveExpense('2000');

  expect(
    await screen.findAllByText('None yet. Ask a manager to add one.'),
  ).toHaveLength(2);
  expect(
    screen.queryByRole('button', {name: /Pay with a credit card/}),
  ).toBeNull();
});

test('with no account that can fund it, the top-up comes from outside', async () => {
  await openEditor(addEatery());
  await saveExpense('1200');

  await pressControl(/Move money in first/);
  await pressControl('Save transfer');

  expect(await listSavedRequests()).toMatchObject([
    {
      type: 'transfer',
      lines: [{accountId: 'cash', direction: 'in', amountCentavos: 20_000}],
    },
  ]);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1200');
});

test('a refusal keeps the input, and Save then works', async () => {
  mockEndpoint('createEntry', () => refuse(403, {code: 'forbidden'}));
  await openEditor(addEatery());
  await saveExpense('200');
  await screen.findByText(/Your role in this group/);
  server.resetHandlers();

  await pressControl('Save expense');

  expect(await screen.findByText('Saved ₱200.00 expense')).toBeOnTheScreen();
});

test('an entry refused after the editor closed is corrected under the same id', async () => {
  mockEndpoint('createEntry', () => refuse(403, {code: 'forbidden'}));
  const {setOnline} = await openEditor(addEatery());
  await setOnline(false);
  await saveExpense('200');
  await screen.findByText('Saved ₱200.00 expense');
  await setOnline(true);
  await pressControl(/attention/);
  server.resetHandlers();

  await pressControl(/^Edit/);
  await fillField('Amount', '250');
  await pressControl('Save expense');

  await screen.findByText('Saved ₱250.00 expense');
  const [refused, corrected] = await listSavedRequests();
  expect(corrected).toMatchObject({
    id: refused.id,
    note: 'LPG',
    amountCentavos: 25_000,
  });
});

describe('an expense dated before a balance count', () => {
  const params = {prefill: {date: YESTERDAY}};

  test.each([
    [/^Yes, it was included/, '₱1,000.00'],
    [/^No, it wasn’t included/, '₱700.00'],
  ])('answered %s offline leaves %s', async (answer, balance) => {
    const {setOnline} = await openEditor(addEatery(), params);
    await setOnline(false);
    await saveExpense('300');

    await pressControl(answer);

    expect(await screen.findByTestId('cash-on-hand')).toHaveTextContent(
      balance,
    );
    expect(screen.getByTestId('spending-this-month')).toHaveTextContent(
      '₱300.00',
    );
  });

  test('needs no funds when the count included it', async () => {
    await openEditor(addEatery(), params);
    await saveExpense('5000');

    await pressControl(/^Yes, it was included/);

    expect(await listSavedRequests()).toMatchObject([
      {balanceCountAnswers: [{accountId: 'cash', included: true}]},
    ]);
  });

  test('is asked about when the count is a pending correction', async () => {
    const space = addEatery({accounts: [buildAccount({id: 'cash'})]});
    const {setOnline} = await renderApp({
      space,
      route: {name: 'CorrectBalance', params: {accountId: 'cash'}},
    });
    await fillField('Actual balance', '700');
    await fillField('Reason', 'Counted');
    await setOnline(false);
    await pressControl('Save correction');
    await screen.findByText('Corrected the balance of Cash');
    await openRoute({
      name: 'EntryEditor',
      params: {type: 'expense', ...params},
    });
    await saveExpense('300');

    await pressControl(/^Yes, it was included/);

    expect(await screen.findByTestId('cash-on-hand')).toHaveTextContent(
      '₱700.00',
    );
  });

  test('is asked about when only the server knows the count', async () => {
    mockEndpoint('createEntry', (args, token) =>
      args.createEntryRequest.balanceCountAnswers?.length
        ? createEntry(args, token)
        : refuse(422, {
            code: 'balance_count_answer_required',
            accounts: [
              {accountId: 'cash', accountName: 'Cash', countDate: TODAY},
            ],
          }),
    );
    await openEditor(
      addEatery({accounts: [buildAccount({id: 'cash'})]}),
      params,
    );
    await saveExpense('300');

    await pressControl(/^No, it wasn’t included/);

    await listSavedRequests();
    expect(
      listRequests('createEntry')[1].createEntryRequest.balanceCountAnswers,
    ).toEqual([{accountId: 'cash', included: false}]);
  });
});
