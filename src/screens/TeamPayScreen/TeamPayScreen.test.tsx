import {screen, waitFor} from '@testing-library/react-native';

import {buildAccount, TODAY} from '../../../test/builders';
import {buildDuePayDay, buildPayRule} from '../../../test/payBuilders';
import {renderApp, type RenderedApp} from '../../../test/renderApp';
import {addSpace} from '../../../test/server/database';
import {refuse} from '../../../test/server/endpoint';
import {listRequests, mockEndpoint} from '../../../test/server/server';
import type {ConfirmPayDayRequest, DuePayDay, Role} from '../../api/generated';

interface Options {
  role?: Role;
  cashCentavos?: number;
}

async function openTeamPay(
  overrides: Partial<DuePayDay> = {},
  {role = 'manage', cashCentavos = 1_000_000}: Options = {},
): Promise<RenderedApp> {
  const payDay = buildDuePayDay(overrides);
  const space = addSpace({
    role,
    accounts: [buildAccount({balanceCentavos: cashCentavos})],
  });
  mockEndpoint('getPayroll', () => ({
    today: TODAY,
    duePayDays: [payDay],
    rules: [buildPayRule()],
  }));
  mockEndpoint('listPayHistory', () => ({items: [], nextCursor: null}));
  mockEndpoint('confirmPayDay', ({confirmPayDayRequest: {id}}) => ({
    id,
    isUndone: false,
    entries: [],
  }));
  const app = await renderApp({space, route: {name: 'TeamPay'}});
  await screen.findByText(/pay day$/);
  return app;
}

async function confirmPay({user}: RenderedApp): Promise<void> {
  await user.press(screen.getByRole('button', {name: 'Confirm pay'}));
}

async function findConfirmation(): Promise<ConfirmPayDayRequest> {
  await waitFor(() => expect(listRequests('confirmPayDay')).toHaveLength(1));
  return listRequests('confirmPayDay')[0].confirmPayDayRequest;
}

test('the whole debt is deducted by default', async () => {
  const app = await openTeamPay();

  expect(screen.getByTestId('take-home-pay')).toHaveTextContent('₱2,500.00');
  await confirmPay(app);

  expect(await findConfirmation()).toMatchObject({
    payDate: '2027-03-15',
    grossCentavos: 400_000,
    deductionCentavos: 150_000,
    note: 'Pay for Mar 1–15',
  });
});

test('Half shows the pay and the debt that remain', async () => {
  const {user} = await openTeamPay();

  await user.press(screen.getByRole('radio', {name: 'Half'}));

  expect(screen.getByTestId('take-home-pay')).toHaveTextContent('₱3,250.00');
  expect(screen.getByText('Ana will still owe ₱750.00')).toBeOnTheScreen();
});

test('a deduction above the debt is blocked with the limit', async () => {
  const app = await openTeamPay();

  await app.user.paste(screen.getByLabelText('Deduct from loan'), '1500.01');
  await confirmPay(app);

  expect(
    await screen.findByText('You can deduct up to ₱1,500.00.'),
  ).toBeOnTheScreen();
  expect(listRequests('confirmPayDay')).toEqual([]);
});

test('a deduction of the whole pay needs no funds', async () => {
  const app = await openTeamPay({debtCentavos: 900_000}, {cashCentavos: 0});

  await confirmPay(app);

  expect(await findConfirmation()).toMatchObject({deductionCentavos: 400_000});
});

test('pay above the balance opens Fix Funds', async () => {
  const app = await openTeamPay({}, {cashCentavos: 10_000});

  await confirmPay(app);

  expect(await screen.findByText('Pay from another account')).toBeOnTheScreen();
  expect(listRequests('confirmPayDay')).toEqual([]);
});

test('a refusal shows on the card', async () => {
  const app = await openTeamPay();
  mockEndpoint('confirmPayDay', () =>
    refuse(422, {code: 'pay_changed', grossCentavos: 450_000}),
  );

  await confirmPay(app);

  expect(
    await screen.findByText(/^The pay is now ₱4,500.00/),
  ).toBeOnTheScreen();
});

test('a pay day confirmed offline is pending until Undo brings its card back', async () => {
  const app = await openTeamPay();
  await app.setOnline(false);

  await confirmPay(app);
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Confirm pay'})).toBeNull();
  await app.user.press(await screen.findByLabelText('Undo'));

  expect(
    await screen.findByRole('button', {name: 'Confirm pay'}),
  ).toBeOnTheScreen();
});

test('a sales share shows late sales on their own line and sends the base that it showed', async () => {
  const app = await openTeamPay({
    terms: {...buildPayRule().terms, payType: 'sales_share', value: 500},
    salesBase: {
      periodCentavos: 200_000,
      carriedCentavos: 800_000,
      totalCentavos: 1_000_000,
    },
    grossCentavos: 50_000,
    debtCentavos: 0,
  });

  expect(screen.getByText('Earlier sales not yet counted')).toBeOnTheScreen();
  await confirmPay(app);

  expect(await findConfirmation()).toMatchObject({
    salesBaseCentavos: 1_000_000,
    deductionCentavos: 0,
  });
});

test('a late pay day can be dated on its own day', async () => {
  const app = await openTeamPay({
    periodStartDate: '2027-02-16',
    payDate: '2027-02-28',
  });

  await app.user.press(screen.getByRole('button', {name: 'Date paid: Today'}));
  await app.user.press(await screen.findByRole('radio', {name: 'Sun, Feb 28'}));
  await confirmPay(app);

  expect(await findConfirmation()).toMatchObject({date: '2027-02-28'});
});

test('Skip names its consequence before it is sent', async () => {
  const {user} = await openTeamPay();
  mockEndpoint('skipPayDay', () => undefined);

  await user.press(screen.getByRole('button', {name: 'Skip'}));
  expect(
    await screen.findByText(/^Ana gets no pay for Mar 1–15/),
  ).toBeOnTheScreen();
  await user.press(screen.getByRole('button', {name: 'Skip pay day'}));

  expect(await screen.findByText('Pay day skipped')).toBeOnTheScreen();
});

test('a member sees their pay day with no controls', async () => {
  await openTeamPay({}, {role: 'add'});

  expect(screen.getByText('Your pay day')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', {name: /Confirm pay|Skip|Add a pay rule|Ana/}),
  ).toBeNull();
});
