import {fireEvent, render, screen} from '@testing-library/react-native';

import {Amount} from './Amount';

test.each([
  [325_000, '+₱3,250.00', '#17713A'],
  [-100_000, '−₱1,000.00', '#14133A'],
  [0, '₱0.00', '#14133A'],
])('signed %d centavos reads %s in %s', (centavos, text, color) => {
  render(<Amount signed centavos={centavos} />);

  expect(screen.getByText(text)).toHaveStyle({color});
});

test('an amount that is wider than its container shrinks to fit', () => {
  render(<Amount size="hero" centavos={99_999_999_999} />);

  fireEvent(screen.getByText('₱999,999,999.99'), 'layout', {
    nativeEvent: {layout: {width: 161.412}},
  });

  expect(screen.getByText('₱999,999,999.99')).toHaveStyle({
    fontSize: expect.closeTo(20, 1),
  });
});
