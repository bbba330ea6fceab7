import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
} from '@testing-library/react-native';

import type {CreateEntryRequest} from '../src/api/generated';
import type {EntryEditorParams} from '../src/navigation/entryScreens';
import {renderApp, type RenderedApp} from './renderApp';
import type {SpaceRecords} from './server/database';
import {listRequests} from './server/server';

/** Opens the editor, by default on an empty expense. */
export async function openEditor(
  space: SpaceRecords,
  params: EntryEditorParams = {},
): Promise<RenderedApp> {
  const app = await renderApp({
    space,
    route: {name: 'EntryEditor', params: {type: 'expense', ...params}},
  });
  await screen.findByLabelText('Amount');
  return app;
}

/** Replaces the field's text in one change, as a paste does. */
export async function fillField(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function pressControl(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  const control = await screen.findByRole(role, {name});
  // fireEventAsync would wait for the handler, which can itself wait for an answer in a sheet.
  await act(async () => {
    fireEvent.press(control);
  });
}

export async function saveExpense(amount: string, note = 'LPG'): Promise<void> {
  await fillField('Amount', amount);
  await fillField('Note', note);
  await pressControl('Save expense');
}

/** The bodies that the server has received, once the Undo snackbar shows. */
export async function listSavedRequests(): Promise<CreateEntryRequest[]> {
  await screen.findByText(/^Saved ₱/);
  return listRequests('createEntry').map(args => args.createEntryRequest);
}
