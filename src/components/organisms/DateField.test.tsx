import {renderAsync, screen, userEvent} from '@testing-library/react-native';

import {DateField} from './DateField';
import {OverlayProvider} from './OverlayProvider';

async function openCalendar(onChange = jest.fn()): Promise<void> {
  await renderAsync(
    <OverlayProvider>
      <DateField
        label="Date"
        value="2027-03-15"
        today="2027-03-15"
        maxDate="2027-03-16"
        onChange={onChange}
      />
    </OverlayProvider>,
  );
  await userEvent.press(
    screen.getByRole('button', {name: 'Date, Today, Mar 15'}),
  );
}

test('a day of the previous month is chosen as a calendar date', async () => {
  const onChange = jest.fn();
  await openCalendar(onChange);

  await userEvent.press(screen.getByRole('button', {name: 'Previous month'}));
  await userEvent.press(screen.getByRole('button', {name: 'Feb 2, 2027'}));

  expect(onChange.mock.calls).toEqual([['2027-02-02']]);
});

test('days and months after maxDate are disabled', async () => {
  await openCalendar();

  expect(screen.getByRole('button', {name: 'Mar 16, 2027'})).toBeEnabled();
  expect(screen.getByRole('button', {name: 'Mar 17, 2027'})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Next month'})).toBeDisabled();
});
