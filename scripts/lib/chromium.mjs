import { findOnPath } from './find-on-path.mjs';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** Undefined leaves the choice to Playwright, which then takes its own browser. */
export const findChromium = () => process.env.CHROMIUM_PATH ?? findOnPath(NAMES);

/** Chromium otherwise calls its maker's hosts at every start. */
export const chromiumLaunchOptions = () => ({
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic', '--disable-background-networking', '--disable-component-update'],
});
