import {screen} from '@testing-library/react-native';

import {renderApp} from '../../../test/renderApp';
import {refuse} from '../../../test/server/endpoint';
import {listRequests, mockEndpoint} from '../../../test/server/server';

async function submitEmail(email: string): Promise<void> {
  const {user} = await renderApp({isSignedIn: false});
  await user.paste(await screen.findByLabelText('Email'), email);
  await user.press(screen.getByRole('button', {name: 'Send me a code'}));
}

test('the address is trimmed and lowercased before the code is requested', async () => {
  await submitEmail(' Ana@Example.COM ');

  expect(await screen.findByText('ana@example.com')).toBeOnTheScreen();
  expect(listRequests('requestCode')).toEqual([
    {codeRequest: {email: 'ana@example.com', language: 'en'}},
  ]);
});

test('an incomplete address gets a message and no request', async () => {
  await submitEmail('ana@');

  expect(
    await screen.findByText(/Enter your full email address/),
  ).toBeOnTheScreen();
  expect(listRequests('requestCode')).toEqual([]);
});

test('a 502 says that the code could not be sent and keeps the address', async () => {
  mockEndpoint('requestCode', () => refuse(502, {code: 'email_not_sent'}));

  await submitEmail('ana@example.com');

  expect(
    await screen.findByText(/The code could not be sent/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ana@example.com');
});

test('a code that was just sent opens the code screen with the remaining delay', async () => {
  mockEndpoint('requestCode', () =>
    refuse(429, {code: 'code_already_sent', retryAfterSeconds: 9}),
  );

  await submitEmail('ana@example.com');

  expect(await screen.findByText(/new code in \d s/)).toBeOnTheScreen();
});

test('the language can be changed before signing in', async () => {
  const {user} = await renderApp({isSignedIn: false});

  await user.press(await screen.findByRole('button', {name: 'Filipino'}));

  expect(
    await screen.findByRole('button', {name: 'Padalhan ako ng code'}),
  ).toBeOnTheScreen();
});
