import {screen, waitFor} from '@testing-library/react-native';

import {buildAccount, buildPerson} from '../../../test/builders';
import {buildLoanItem, buildPair, mockLoans} from '../../../test/loanBuilders';
import {renderApp, type RenderedApp} from '../../../test/renderApp';
import {addSpace, getPersonalSpace} from '../../../test/server/database';
import {refuse} from '../../../test/server/endpoint';
import {listRequests, mockEndpoint} from '../../../test/server/server';
import type {LoanPair, Space} from '../../api/generated';

const ben = buildPerson({name: 'Ben'});
const loan = buildLoanItem(
  {
    borrower: ben,
    amountCentavos: 300_000,
    date: '2027-02-10',
    dueDate: '2027-03-10',
  },
  300_000,
  200_000,
);
const history = [
  buildLoanItem(
    {
      type: 'repayment',
      note: 'Paid in cash',
      borrower: ben,
      amountCentavos: 100_000,
    },
    200_000,
  ),
  buildLoanItem(
    {note: 'Entered twice', borrower: ben, status: 'reversed'},
    null,
  ),
  loan,
];
const DEBT = {
  outstandingCentavos: 200_000,
  principalCentavos: 300_000,
  nextDueDate: '2027-03-10',
};

async function openPage(
  pair: LoanPair = buildPair(ben, DEBT),
  space: Space = addSpace(),
): Promise<RenderedApp> {
  mockLoans({openPairs: [pair]}, [ben]);
  mockEndpoint('getPersonLoans', () => ({
    pair,
    openLoans: [loan],
    history,
    nextCursor: null,
  }));
  const app = await renderApp({
    space,
    route: {name: 'PersonLoans', params: {personId: ben.id}},
  });
  await screen.findByText('History');
  return app;
}

async function pressButtons(
  {user}: RenderedApp,
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) {
    await user.press(await screen.findByRole('button', {name}));
  }
}

test('the page gives the balance and the progress', async () => {
  await openPage();

  expect(screen.getByText('Ben owes the business')).toBeOnTheScreen();
  expect(screen.getByTestId('loan-balance')).toHaveTextContent('₱2,000.00');
  expect(screen.getByText('₱1,000.00 paid back')).toBeOnTheScreen();
});

test('a history row gives the running balance and the author', async () => {
  await openPage();

  const name =
    'Paid in cash, Repayment, ₱1,000.00, Today, ₱2,000.00 left, Recorded by Ana';
  expect(screen.getByRole('button', {name})).toBeOnTheScreen();
});

test('Offset posts the smaller of the two debts', async () => {
  const app = await openPage(
    buildPair(ben, DEBT, {outstandingCentavos: 40_000}),
  );

  await pressButtons(app, 'Offset ₱400.00', 'Offset');

  await waitFor(() => expect(listRequests('createLoanOffset')).toHaveLength(1));
  expect(listRequests('createLoanOffset')[0].debtRequest.amountCentavos).toBe(
    40_000,
  );
});

test('a failed due date change shows its reason', async () => {
  const app = await openPage();
  mockEndpoint('updateEntry', () => refuse(503, {code: 'service_unavailable'}));

  await pressButtons(app, /^School fees, Loan/, 'Clear Due date');

  expect(await screen.findByText(/^Kaha is unavailable/)).toBeOnTheScreen();
});

test('a refused reversal names the repayment to reverse first', async () => {
  const app = await openPage();
  mockEndpoint('reverseEntry', () =>
    refuse(422, {
      code: 'loan_has_repayments',
      repaymentEntryId: history[0].entry.id,
      repaymentNote: 'Paid in cash',
      repaymentDate: '2027-03-15',
      repaymentCentavos: 100_000,
    }),
  );

  await pressButtons(
    app,
    /^School fees, Loan/,
    /For something recorded by mistake/,
    'Reverse entry',
  );

  expect(
    await screen.findByText(
      /First reverse the ₱1,000.00 repayment “Paid in cash” of Mar 15, 2027/,
    ),
  ).toBeOnTheScreen();
});

test('a Viewer has no control that would be refused', async () => {
  const debt = {...DEBT, canRecordRepayment: false, canActAsLender: false};
  const app = await openPage(buildPair(ben, debt), addSpace({role: 'view'}));

  await pressButtons(app, /^School fees, Loan/);

  await screen.findByText('See details');
  expect(
    screen.queryByText(
      /^(Record repayment|Lend more|New loan|Reverse|Due date)$/,
    ),
  ).toBeNull();
});

test('a Personal statement names the user and omits reversed entries', async () => {
  const app = await openPage(buildPair(ben, DEBT), getPersonalSpace());

  await pressButtons(app, 'Share statement');

  expect(app.services.fileSharer.sharedTexts[0].text.split('\n')).toEqual([
    'Loan statement, Mar 15, 2027',
    'Tess · Ben',
    '',
    'Ben owes Tess: ₱2,000.00 (Overdue since Mar 10)',
    '',
    'Feb 10, 2027: Loan of ₱3,000.00, School fees (₱3,000.00 left)',
    'Mar 15, 2027: Repayment of ₱1,000.00, Paid in cash (₱2,000.00 left)',
  ]);
});

test('an unsent repayment lowers the balance and the open loan', async () => {
  const pair = buildPair(ben, DEBT);
  const app = await openPage(pair, addSpace({accounts: [buildAccount()]}));
  await app.setOnline(false);

  await pressButtons(app, 'Record repayment');
  await app.user.paste(await screen.findByLabelText('Amount'), '500');
  await pressButtons(app, 'Save repayment');

  expect(await screen.findByTestId('loan-balance')).toHaveTextContent(
    '₱1,500.00',
  );
  expect(screen.getByRole('button', {name: /Overdue/})).toHaveTextContent(
    /₱1,500.00of ₱3,000.00$/,
  );
});

test('a borrower is told who records the repayments', async () => {
  const debt = {...DEBT, canRecordRepayment: false, canActAsLender: false};
  const liza = buildPerson({name: 'Liza'});

  await openPage(buildPair(ben, debt, {}, liza), addSpace({role: 'add'}));

  expect(
    screen.getByText('Liza or a manager records repayments of this debt.'),
  ).toBeOnTheScreen();
});
