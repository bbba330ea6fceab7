import type {Page} from '@playwright/test';
import {createInstance, type TFunction} from 'i18next';
import {createApiClient} from '../../dev/apiClient';
import type {DemoContext} from '../../dev/demo/DemoContext';
import {resources} from '../../src/i18n/resources';
import {expect, test as base} from './fixtures';
import {stack} from './stack';

const NOTCHED_PHONE_INSETS = {top: 47, bottom: 34};
const SMALL_PHONE_INSETS = {top: 20, bottom: 0};
const MAX_CAPTURE_ATTEMPTS = 6;

interface ScreenshotFixtures {
  /** The demo users and spaces. Every test shares them, so do not change their records. */
  demo: DemoContext;
  /** Translates `namespace:key` into the language of the current project. */
  t: TFunction;
  /** Saves build/screenshots/<project>/<name>.png once the screen stops changing. */
  capture: (name: string) => Promise<void>;
}

/** Two equal consecutive frames mean that fonts have loaded and animations have ended. */
async function takeStableScreenshot(page: Page, path: string): Promise<void> {
  let previousImage = await page.screenshot();
  // A spinner or a countdown never settles, so the attempts are bounded.
  for (let attempt = 0; attempt < MAX_CAPTURE_ATTEMPTS; attempt += 1) {
    const image = await page.screenshot({path});
    if (image.equals(previousImage)) {
      return;
    }
    previousImage = image;
  }
}

export const test = base.extend<ScreenshotFixtures>({
  async page({page, viewport}, provide) {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets:
        viewport?.width === 320 ? SMALL_PHONE_INSETS : NOTCHED_PHONE_INSETS,
    });
    await provide(page);
  },

  async demo({}, provide) {
    const demo: DemoContext = JSON.parse(process.env.DEMO_CONTEXT_JSON!);
    for (const user of Object.values(demo.users)) {
      user.api = createApiClient(stack.apiUrl, user.token);
    }
    await provide(demo);
  },

  async t({locale}, provide) {
    await provide(
      await createInstance().init({
        lng: locale,
        resources,
        interpolation: {escapeValue: false},
      }),
    );
  },

  async capture({page}, provide, {project}) {
    await provide(async name => {
      await page.waitForLoadState('networkidle');
      await takeStableScreenshot(
        page,
        `build/screenshots/${project.name}/${name}.png`,
      );
    });
  },
});

export {expect};
