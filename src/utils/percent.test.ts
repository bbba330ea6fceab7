import {formatPercent, percentSchema} from './percent';

test.each([
  ['5', 500],
  ['33.33', 3333],
  ['12,5 %', 1250],
  ['100', 10_000],
])('"%s" is %d basis points', (text, basisPoints) => {
  expect(percentSchema.parse(text)).toBe(basisPoints);
});

test.each(['', '0', '-5', '100.01', '1.005', 'half'])(
  '"%s" is refused',
  text => {
    expect(percentSchema.safeParse(text).success).toBe(false);
  },
);

test.each([
  [500, '5%'],
  [1250, '12.5%'],
  [1, '0.01%'],
])('%d basis points format as "%s"', (basisPoints, text) => {
  expect(formatPercent(basisPoints)).toBe(text);
});
