import {randomUUID} from 'node:crypto';
import {test as base, expect, type BrowserContext} from '@playwright/test';
import {Inbox} from '../../dev/Inbox';
import {signUp, type SignedInUser} from '../../dev/signUp';
import {Phone} from './Phone';
import {stack} from './stack';

// Chromium logs these itself for an error status or a lost connection.
const NETWORK_ERROR_PATTERN =
  /^(Failed to load resource|WebSocket connection to)/;

// react-native-modal registers for Android's back button, which the preview lacks.
const BACK_HANDLER_NOTICE = 'BackHandler is not supported on web';

interface Fixtures {
  /** Uncaught errors and console errors. A test fails unless this ends empty. */
  consoleErrors: string[];
  inbox: Inbox;
  /** The device that owns `page`. */
  phone: Phone;
  /** Signs up a new user with a unique address, through the public API. */
  createUser: (nickname?: string) => Promise<SignedInUser>;
  /** Opens the app on another device, signed in as `user` if given. */
  openAnotherPhone: (user?: SignedInUser) => Promise<Phone>;
}

export function createEmailAddress(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

function collectErrors(context: BrowserContext, errors: string[]): void {
  context.on('weberror', webError =>
    errors.push(webError.error().stack ?? webError.error().message),
  );
  context.on('console', message => {
    if (
      message.type() === 'error' &&
      !NETWORK_ERROR_PATTERN.test(message.text()) &&
      !message.text().startsWith(BACK_HANDLER_NOTICE)
    ) {
      errors.push(message.text());
    }
  });
}

export const test = base.extend<Fixtures>({
  consoleErrors: [
    async ({context}, provide) => {
      const errors: string[] = [];
      collectErrors(context, errors);
      await provide(errors);
      expect(errors, 'console errors').toEqual([]);
    },
    {auto: true},
  ],

  inbox: ({}, provide) => provide(new Inbox(stack.inboxUrl)),

  phone: ({page}, provide) => provide(new Phone(page)),

  createUser: ({}, provide) =>
    provide((nickname = 'Tess') =>
      signUp(stack, {email: createEmailAddress(), nickname}),
    ),

  async openAnotherPhone({browser, consoleErrors}, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async user => {
      const context = await browser.newContext();
      contexts.push(context);
      collectErrors(context, consoleErrors);
      const phone = new Phone(await context.newPage());
      await phone.openApp(user);
      return phone;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export {expect};
