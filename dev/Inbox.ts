import {waitUntil} from './waitUntil';

const DELIVERY_TIMEOUT_MS = 15_000;
const SIGN_IN_CODE_PATTERN = /\b\d{6}\b/;

export interface Email {
  id: string;
  subject: string;
  text: string;
}

/** Reads the mail that the server sent to maildev. */
export class Inbox {
  private readonly emailsUrl: string;

  constructor(inboxUrl: string) {
    this.emailsUrl = `${inboxUrl}/api/email`;
  }

  /** Newest first. */
  async listEmails(address: string): Promise<Email[]> {
    const query = new URLSearchParams({'to.address': address});
    const response = await fetch(`${this.emailsUrl}?${query}`);
    const emails: Email[] = await response.json();
    return emails.reverse();
  }

  /** Waits for the newest email whose text matches `pattern`. */
  waitForEmail(address: string, pattern: RegExp): Promise<Email> {
    return waitUntil(
      `an email to ${address} that matches ${pattern}`,
      DELIVERY_TIMEOUT_MS,
      async () =>
        (await this.listEmails(address)).find(email =>
          pattern.test(email.text),
        ),
    );
  }

  /** Deletes the email, so that the next call cannot return a used code. */
  async takeSignInCode(address: string): Promise<string> {
    const email = await this.waitForEmail(address, SIGN_IN_CODE_PATTERN);
    await fetch(`${this.emailsUrl}/${email.id}`, {method: 'DELETE'});
    return email.text.match(SIGN_IN_CODE_PATTERN)![0];
  }
}
