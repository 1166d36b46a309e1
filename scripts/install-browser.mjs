import { findChromium } from './lib/chromium.mjs';
import { canInstallDebianPackages, installDebianPackage } from './lib/debian.mjs';
import { runTool } from './lib/run.mjs';

if (!findChromium()) {
  if (canInstallDebianPackages()) await installDebianPackage('chromium');
  else await runTool('@playwright/test/cli.js', ['install', 'chromium']);
}
