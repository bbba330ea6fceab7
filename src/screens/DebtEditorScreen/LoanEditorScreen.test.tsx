import {screen, waitFor} from '@testing-library/react-native';

import {buildAccount, buildPerson} from '../../../test/builders';
import {buildPair, mockLoans} from '../../../test/loanBuilders';
import {renderApp, type RenderedApp} from '../../../test/renderApp';
import {
  addSpace,
  getPersonalSpace,
  type SpaceRecords,
} from '../../../test/server/database';
import {listRequests} from '../../../test/server/server';
import type {DebtRequest} from '../../api/generated';
import type {DebtFormValues} from './debtForm';

const ben = buildPerson({name: 'Ben'});
const liza = buildPerson({name: 'Liza'});
const cash = buildAccount();
const LOAN_TO_BEN = {personId: ben.id, amount: '500', note: 'School fees'};

beforeEach(() => mockLoans({}, [ben, liza]));

async function openEditor(
  prefill: Partial<DebtFormValues>,
  space: SpaceRecords = addSpace({accounts: [cash]}),
): Promise<RenderedApp> {
  const app = await renderApp({
    space,
    route: {name: 'LoanEditor', params: {prefill}},
  });
  await screen.findByRole('button', {name: 'Save loan'});
  return app;
}

async function pressSave({user}: RenderedApp): Promise<void> {
  await user.press(screen.getByRole('button', {name: 'Save loan'}));
}

async function waitForLoanRequest(): Promise<DebtRequest> {
  await waitFor(() => expect(listRequests('createLoan')).toHaveLength(1));
  return listRequests('createLoan')[0].debtRequest;
}

test.each<[Partial<DebtFormValues>, string]>([
  [{}, 'Ben will owe the business ₱500.00, and ₱500.00 leaves Cash.'],
  [
    {kind: 'borrow'},
    'The business will owe Ben ₱500.00, and ₱500.00 goes into Cash.',
  ],
  [
    {kind: 'between', otherPersonId: liza.id},
    'Ben will owe Liza ₱500.00, and no account changes.',
  ],
])('the form states the result of %j', async (fields, expected) => {
  await openEditor({...LOAN_TO_BEN, ...fields});

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a further loan in Personal says that more will be owed to the user', async () => {
  mockLoans({openPairs: [buildPair(ben, {outstandingCentavos: 100})]}, [ben]);
  getPersonalSpace().accounts.push(cash);

  await openEditor(LOAN_TO_BEN, getPersonalSpace());

  expect(
    await screen.findByText(/^Ben will owe you ₱500.00 more,/),
  ).toBeOnTheScreen();
});

test('an existing debt is saved with no account', async () => {
  const app = await openEditor({...LOAN_TO_BEN, kind: 'borrow'});

  await app.user.press(screen.getByRole('switch', {name: /Existing debt/}));
  await pressSave(app);

  expect(await waitForLoanRequest()).toMatchObject({
    lenderPersonId: ben.id,
    borrowerPersonId: null,
    accountId: null,
    amountCentavos: 50_000,
  });
});

test('an empty form shows every error at once', async () => {
  const app = await openEditor({});

  await pressSave(app);

  expect(await screen.findByText('Choose who borrows.')).toBeOnTheScreen();
  expect(screen.getByText(/Enter an amount/)).toBeOnTheScreen();
});

test('the Add role cannot record a loan between two other people', async () => {
  const app = await openEditor(
    {...LOAN_TO_BEN, kind: 'between', otherPersonId: liza.id},
    addSpace({role: 'add'}),
  );

  await pressSave(app);

  expect(
    await screen.findByText('You must be the lender or the borrower.'),
  ).toBeOnTheScreen();
});

test('the Add role is not offered an existing debt', async () => {
  await openEditor({}, addSpace({role: 'add'}));

  expect(screen.queryByText('Existing debt')).toBeNull();
});

test('lending more than the account holds opens Fix Funds', async () => {
  const app = await openEditor({...LOAN_TO_BEN, amount: '1200'});

  await pressSave(app);

  expect(await screen.findByText('Cash is ₱200.00 short')).toBeOnTheScreen();
});

test('closing with a typed amount asks before discarding it', async () => {
  const {user} = await openEditor({});
  await user.paste(screen.getByLabelText('Amount'), '500');

  await user.press(screen.getByRole('button', {name: 'Close'}));

  expect(await screen.findByText('Discard this entry?')).toBeOnTheScreen();
});

test('the picker finds an existing name instead of offering to add it', async () => {
  const {user} = await openEditor({});
  await user.press(screen.getByRole('button', {name: /^Borrower/}));

  await user.paste(await screen.findByLabelText('Find or add a name'), ' BEN ');

  expect(screen.getByRole('radio', {name: /Ben/})).toBeOnTheScreen();
  expect(screen.queryByRole('radio', {name: /Liza/})).toBeNull();
  expect(screen.queryByText(/^Add “/)).toBeNull();
});
