import type {Locator, Page} from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', {name, exact: true});
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}

/** Presses the last button whose name contains `name`, which is the one in the topmost sheet. */
export function pressLastButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', {name}).last().click();
}
