import {splitEvenly} from './schema';

test('an even split among three totals 100', () => {
  const partners = ['a', 'b', 'c'].map(personId => ({personId, percent: ''}));

  expect(splitEvenly(partners).map(({percent}) => percent)).toEqual([
    '33.34',
    '33.33',
    '33.33',
  ]);
});
