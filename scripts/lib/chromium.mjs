import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

export const findOnPath = (names) =>
  names.flatMap((name) => process.env.PATH.split(delimiter).map((folder) => join(folder, name))).find(existsSync);

/** Undefined leaves the choice to Playwright, which then takes its own browser. */
export const findChromium = () => process.env.CHROMIUM_PATH ?? findOnPath(NAMES);

/** Chromium otherwise calls its maker's hosts at every start. */
export const chromiumLaunchOptions = () => ({
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic', '--disable-background-networking', '--disable-component-update'],
});
