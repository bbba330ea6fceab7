import {renderAsync, screen, userEvent} from '@testing-library/react-native';
import {useState, type ReactElement} from 'react';

import '../../i18n/i18n';
import {Button} from '../atoms/Button';
import {Text} from '../atoms/Text';
import {OverlayProvider} from './OverlayProvider';
import {Sheet} from './Sheet';

function TwoSheets({isDirty}: {isDirty?: boolean}): ReactElement {
  const [openSheet, setOpenSheet] = useState<string | null>('first');
  return (
    <OverlayProvider>
      <Sheet
        visible={openSheet === 'first'}
        title="First"
        isDirty={isDirty}
        onClose={() => setOpenSheet(null)}>
        <Button label="Next" onPress={() => setOpenSheet('second')} />
      </Sheet>
      <Sheet
        visible={openSheet === 'second'}
        title="Second"
        onClose={() => setOpenSheet(null)}
      />
      {openSheet === null ? <Text>Closed</Text> : null}
    </OverlayProvider>
  );
}

async function pressButton(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('button', {name}));
}

test('a sheet opens only after the previous one has closed', async () => {
  await renderAsync(<TwoSheets />);

  await pressButton('Next');

  expect(await screen.findByText('Second')).toBeOnTheScreen();
  expect(screen.queryByText('First')).toBeNull();
});

test('a sheet with typed input closes after Discard', async () => {
  await renderAsync(<TwoSheets isDirty />);

  await pressButton('Close');
  await pressButton('Discard');

  expect(await screen.findByText('Closed')).toBeOnTheScreen();
});

test('a sheet with typed input stays open after Keep editing', async () => {
  await renderAsync(<TwoSheets isDirty />);

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByText('First')).toBeOnTheScreen();
  expect(screen.queryByText('Closed')).toBeNull();
});
