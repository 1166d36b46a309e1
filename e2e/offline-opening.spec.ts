import { expect, test } from './support/fixtures.ts';

test('after one visit the app opens with no network at any address, and no API answer is kept', async ({
  openDevice,
}) => {
  const device = await openDevice(null, { serviceWorkers: 'allow' });
  const { page } = device;
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.evaluate(() => fetch('/health'));

  await device.goOffline();
  await device.open('some/deep/address');
  await expect(page.locator('#root > *').first()).toBeAttached();
  expect(await page.evaluate(() => fetch('/health').catch(() => 'unreachable'))).toBe('unreachable');
});
