import { DAY, HOUR, MINUTE } from '../domain/src/time.ts';
import { deliver, openStop, openTrip, words } from './support/crew-steps.ts';
import { expect, test } from './support/fixtures.ts';

test("a wrong clock does not change a dispatcher's today", async ({ server, company, openDevice }) => {
  const desk = await openDevice(null, { clock: true });
  await desk.context.clock.setSystemTime(server.now() + 400 * DAY);
  await desk.signIn(company.dispatcher);
  const parts = { weekday: 'long', month: 'short', day: 'numeric', timeZone: 'UTC' } as const;
  const today = new Date(company.dateAt()).toLocaleDateString('en-US', parts);
  await expect(words(desk, new RegExp(`${today}$`))).toBeVisible();
});

test('a slow clock that is mended with no signal misdates no delivery', async ({ server, company, openDevice }) => {
  const { driver, stops } = await company.activeTrip();
  await driver.checkIn(stops[0]);
  const phone = await openDevice(null, { at: stops[0], clock: true });
  await server.advanceClock(HOUR);
  await phone.signIn(driver);
  await openTrip(phone);
  await openStop(phone, stops[0]);
  await phone.goOffline();
  await deliver(phone);
  const signedAt = server.now();

  await phone.context.clock.setSystemTime(server.now());
  await phone.goOnline();
  const read = () => company.dispatcher.get(`/deliveries/${stops[0].id}`);
  await expect.poll(read).toMatchObject({ status: 'delivered', proof: { clockCheck: 'skewed' } });
  expect(Math.abs(Date.parse((await read()).deliveredAt) - signedAt)).toBeLessThan(5 * MINUTE);
});
