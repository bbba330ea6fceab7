import {renderHook} from '@testing-library/react-native';

import {useDoubleTapGuard} from './useDoubleTapGuard';

test.each([
  {key: 'second', delayMs: 250, isAccepted: false},
  {key: 'second', delayMs: 500, isAccepted: true},
  {key: 'first', delayMs: 250, isAccepted: true},
])(
  'a tap on the $key card $delayMs ms after one on the first has isAccepted $isAccepted',
  async ({key, delayMs, isAccepted}) => {
    const {result} = await renderHook(useDoubleTapGuard);
    const clock = jest.spyOn(Date, 'now').mockReturnValue(10_000);
    result.current('first');
    clock.mockReturnValue(10_000 + delayMs);

    const actual = result.current(key);
    clock.mockRestore();

    expect(actual).toBe(isAccepted);
  },
);
