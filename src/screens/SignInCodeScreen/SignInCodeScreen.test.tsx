import {fireEventAsync, screen} from '@testing-library/react-native';

import {NOW} from '../../../test/builders';
import {
  advanceTime,
  renderApp,
  type RenderedApp,
} from '../../../test/renderApp';
import {dropConnection, refuse} from '../../../test/server/endpoint';
import {listRequests, mockEndpoint} from '../../../test/server/server';

function openCodeScreen(): Promise<RenderedApp> {
  return renderApp({
    isSignedIn: false,
    route: {
      name: 'SignInCode',
      params: {email: 'new@example.com', resendAtMs: NOW.getTime() + 30_000},
    },
  });
}

async function submitCode(code: string): Promise<RenderedApp> {
  const app = await openCodeScreen();
  await fireEventAsync.changeText(screen.getByLabelText('6-digit code'), code);
  return app;
}

test('a pasted code signs in without a tap and stores the token', async () => {
  const {services} = await submitCode('012 345');

  expect(await screen.findByText('What should we call you?')).toBeOnTheScreen();
  expect(listRequests('verifyCode')).toEqual([
    {
      signInRequest: {
        email: 'new@example.com',
        code: '012345',
        language: 'en',
        timeZone: 'Asia/Manila',
      },
    },
  ]);
  expect(await services.tokenStore.getToken()).toMatch(/^token-/);
});

test('a wrong code is cleared and the remaining tries are shown', async () => {
  await submitCode('999999');

  expect(
    await screen.findByText('That code isn’t right. 4 tries left.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test.each([
  [422, {code: 'wrong_code', remainingAttemptCount: 0}, /Too many wrong codes/],
  [429, {code: 'too_many_attempts'}, /Too many wrong codes/],
  [422, {code: 'code_expired'}, /That code has expired/],
] as const)(
  'a %i %j offers a new code at once',
  async (status, error, expectedMessage) => {
    mockEndpoint('verifyCode', () => refuse(status, error));

    await submitCode('999999');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(
      await screen.findByRole('button', {name: 'Send a new code'}),
    ).toBeEnabled();
    expect(screen.queryByRole('button', {name: 'Sign in'})).toBeNull();
  },
);

test('a lost connection keeps the code for a retry', async () => {
  mockEndpoint('verifyCode', dropConnection);

  await submitCode('012345');

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('012345');
  expect(screen.getByRole('button', {name: 'Sign in'})).toBeEnabled();
});

test('a new code can be requested once the countdown ends', async () => {
  const {user} = await openCodeScreen();
  await advanceTime(30_000);

  await user.press(screen.getByRole('button', {name: 'Send a new code'}));

  expect(await screen.findByText(/We sent a new code/)).toBeOnTheScreen();
  expect(await screen.findByText(/new code in/)).toBeOnTheScreen();
});
