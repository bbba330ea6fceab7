import type {Page} from '@playwright/test';

/** Taps the last match, which is the one in the topmost sheet. */
export function tapButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', {name}).last().click();
}
