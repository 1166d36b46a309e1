import { test as base, expect, type BrowserContextOptions } from '@playwright/test';
import type { Point } from '../../domain/src/geo.ts';
import { foundCompany, type TestCompany } from '../../testing/company.ts';
import { startServer, type TestServer } from '../../testing/server.ts';
import { Device, PHONE_SIZE } from './device.ts';

export interface DeviceOptions extends BrowserContextOptions {
  /** Where the device is. Without it, location is not permitted. */
  at?: Point;
  /** Puts the page under Playwright's clock, which keeps running, so that `passTime` moves it too. */
  clock?: boolean;
}

interface Fixtures {
  serverEnv: Record<string, string>;
  /** Empty, and this test's own. */
  server: TestServer;
  company: TestCompany;
  devices: { device: Device; clock: boolean }[];
  /** Opens the app in a browser context of its own, and signs the person in on the real screen. */
  openDevice: (person?: { email: string; password: string } | null, options?: DeviceOptions) => Promise<Device>;
  /** Moves the server's clock, and that of every device opened with `clock: true`, whose due timers then fire once. */
  passTime: (ms: number) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  serverEnv: [{}, { option: true }],

  server: async ({ serverEnv }, provide, info) => {
    const server = await startServer({ env: serverEnv });
    await provide(server);
    if (info.status !== info.expectedStatus) await info.attach('server log', { body: server.log });
    await server.stop();
  },

  company: async ({ server }, provide) => provide(await foundCompany(server)),

  devices: async ({ server: _outlivesItsDevices }, provide) => {
    const devices: Fixtures['devices'] = [];
    await provide(devices);
    await Promise.all(devices.map(({ device }) => device.context.close()));
  },

  openDevice: async ({ browser, server, devices }, provide) => {
    const crashes: string[] = [];
    await provide(async (person, { at, clock = false, ...options } = {}) => {
      const context = await browser.newContext({ viewport: PHONE_SIZE, serviceWorkers: 'block', ...options });
      context.on('weberror', (crash) => crashes.push(crash.error().stack ?? crash.error().message));
      if (clock) await context.clock.install({ time: server.now() });
      const device = new Device(context, await context.newPage(), server);
      devices.push({ device, clock });
      if (at) await device.moveTo(at);
      await device.open();
      if (person) await device.signIn(person);
      return device;
    });
    expect(crashes, 'uncaught errors in the app').toEqual([]);
  },

  passTime: async ({ server, devices }, provide) =>
    provide(async (ms) => {
      await server.advanceClock(ms);
      await Promise.all(devices.filter(({ clock }) => clock).map(({ device }) => device.context.clock.fastForward(ms)));
    }),
});

export { expect };
