import {
  createPayment,
  findPaymentError,
  listPaymentLines,
  moveFunds,
  type Payment,
} from './payment';

function buildSplit(...lines: [accountId: string, amount: string][]): Payment {
  return {
    accountId: 'cash',
    splitLines: lines.map(([accountId, amount]) => ({accountId, amount})),
  };
}

test.each([
  ['150', '₱50.00 still to assign'],
  ['250', '₱50.00 more than the amount'],
  ['-200', 'The amount can’t be negative.'],
  ['200', undefined],
])('splitting ₱500 as 300 and %s gives the error %s', (amount, expected) => {
  expect(
    findPaymentError(buildSplit(['cash', '300'], ['bank', amount]), 50_000),
  ).toBe(expected);
});

test('a payment needs an account', () => {
  expect(findPaymentError(createPayment(null), 50_000)).toBe(
    'Choose an account.',
  );
});

test('a blank split line is left out', () => {
  expect(
    listPaymentLines(buildSplit(['cash', ''], ['bank', '5']), 500, 'out'),
  ).toEqual([{accountId: 'bank', direction: 'out', amountCentavos: 500}]);
});

describe('moveFunds', () => {
  const move = {fromAccountId: 'cash', toAccountId: 'bank'};

  test('splits the payment when part of it moves', () => {
    expect(
      moveFunds(createPayment('cash'), 30_000, {
        ...move,
        amountCentavos: 20_000,
      }),
    ).toEqual(buildSplit(['cash', '100.00'], ['bank', '200.00']));
  });

  test('changes the account when all of it moves', () => {
    expect(
      moveFunds(createPayment('cash'), 30_000, {
        ...move,
        amountCentavos: 30_000,
      }),
    ).toEqual(createPayment('bank'));
  });

  test('takes from several lines and adds to an existing one', () => {
    const payment = buildSplit(
      ['cash', '100'],
      ['cash', '100'],
      ['bank', '100'],
    );
    expect(
      moveFunds(payment, 30_000, {...move, amountCentavos: 15_000}),
    ).toEqual(buildSplit(['cash', '50.00'], ['bank', '250.00']));
  });
});
