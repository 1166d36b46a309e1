import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { BrowserContextOptions, Page } from '@playwright/test';
import { LAPTOP_SIZE, type Device } from './device.ts';
import { expect, test } from './fixtures.ts';
import { faultsOf } from './screen-faults.ts';

/** Loads a module of the app's workspace, which is CommonJS to Node. */
export const fromApp = createRequire(new URL('../../mobile/', import.meta.url));

const SENTENCES = {
  en: fromApp('./src/locales/en/index.ts').englishAreas,
  es: fromApp('./src/locales/es/index.ts').spanishAreas,
};
const LOCALES = { en: 'en-GB', es: 'es-ES' };
const SIZES = { 360: { width: 360, height: 740 }, 1280: LAPTOP_SIZE };

const PICTURE_FOLDER = process.env.SCREENSHOT_DIR;
const TALLEST_PICTURE_PX = 2400;
const OPPOSITE_LOOKS = ['360-dark-es', '1280-light-en'];

export interface Look {
  name: string;
  /** For `openDevice`. */
  options: BrowserContextOptions;
  language: keyof typeof LOCALES;
  /** The app's own sentence, in this look's language. */
  t: (key: string, values?: Record<string, unknown>) => string;
}

function lookOf(width: keyof typeof SIZES, colorScheme: 'light' | 'dark', language: Look['language']): Look {
  const translator = fromApp('i18next').createInstance({
    lng: language,
    resources: { [language]: { translation: SENTENCES[language] } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  void translator.init();
  const options = { viewport: SIZES[width], colorScheme, locale: LOCALES[language] };
  return { name: `${width}-${colorScheme}-${language}`, options, language, t: translator.t };
}

const LOOKS = ([360, 1280] as const).flatMap((width) =>
  (['light', 'dark'] as const).flatMap((scheme) =>
    (['en', 'es'] as const).map((tongue) => lookOf(width, scheme, tongue)),
  ),
);

/** Declares the tests in two opposite looks, or in all eight when pictures are wanted. */
export function forEachLook(declare: (look: Look) => void): void {
  for (const look of LOOKS.filter(({ name }) => PICTURE_FOLDER || OPPOSITE_LOOKS.includes(name))) {
    test.describe(look.name, { tag: '@looks' }, () => {
      test.slow();
      declare(look);
    });
  }
}

/** Saves what is in view and, of a page that scrolls, the whole. */
async function savePictures(page: Page, folder: string, name: string): Promise<void> {
  const look = test.info().titlePath.find((title) => LOOKS.some((known) => known.name === title));
  const save = (title: string) =>
    page.screenshot({ path: join(folder, `${title}-${look}.png`), animations: 'disabled' });
  await save(name);
  const unseenPx = await page.evaluate(() => {
    const scrollers = [...document.querySelectorAll('div')].filter((div) => getComputedStyle(div).overflowY === 'auto');
    return Math.max(0, ...scrollers.map((div) => div.scrollHeight - div.clientHeight));
  });
  if (unseenPx < 40) return;
  const size = page.viewportSize()!;
  await page.setViewportSize({ ...size, height: Math.min(TALLEST_PICTURE_PX, size.height + unseenPx) });
  await save(`${name}-whole`);
  await page.setViewportSize(size);
}

/** Fails the test, at its end, for each fault of what is on screen. Saves a picture too if SCREENSHOT_DIR is set. */
export async function inspect({ page }: Device, name: string): Promise<void> {
  await expect(page.getByRole('progressbar', { name: /^(Loading|Cargando)/ })).toHaveCount(0);
  // Text that is still fading in would be judged too faint.
  await page.waitForFunction(() =>
    document.getAnimations().every((move) => move.playState !== 'running' || move.effect?.getTiming().iterations !== 1),
  );
  expect.soft(await faultsOf(page), `faults of ${name}`).toEqual([]);
  if (PICTURE_FOLDER) await savePictures(page, PICTURE_FOLDER, name);
}
