import {
  act,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {showSnackbar, SnackbarHost} from './Snackbar';

async function showUndoSnackbar(): Promise<jest.Mock> {
  const onPress = jest.fn();
  await renderAsync(<SnackbarHost />);
  await act(async () =>
    showSnackbar({message: 'Saved', action: {label: 'Undo', onPress}}),
  );
  return onPress;
}

test('a double tap runs the action once', async () => {
  const onPress = await showUndoSnackbar();
  const button = screen.getByText('Undo');

  await fireEventAsync.press(button);
  await fireEventAsync.press(button);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([
  [true, 1],
  [false, 0],
])(
  'with VoiceOver %s, pressing the message runs the action %d times',
  async (isEnabled, expected) => {
    jest
      .mocked(AccessibilityInfo.isScreenReaderEnabled)
      .mockResolvedValue(isEnabled);
    const onPress = await showUndoSnackbar();

    await fireEventAsync.press(screen.getByText('Saved'));

    expect(onPress).toHaveBeenCalledTimes(expected);
  },
);
