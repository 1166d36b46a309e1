import { MINUTE, SECOND } from '../domain/src/time.ts';
import { DEPOT } from '../testing/company.ts';
import { startTrip } from './support/crew-steps.ts';
import { LAPTOP_SIZE } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';
import { mark, openLiveMap } from './support/map-steps.ts';

const POLL = 15 * SECOND;

/** What the server knows, so that a test moves the clock only once the phones have been heard. */
const statesOf = (company) => async () =>
  (await company.dispatcher.get('/map/live')).trips.flatMap(({ crew }) => crew.map(({ state }) => state));

test('check 3, Start trip: the driver’s marker appears on the Live Map within 30 s', async ({
  company,
  openDevice,
  passTime,
}) => {
  const { trip, driver } = await company.planTrip({ helper: null });
  const desk = await openDevice(company.dispatcher, { viewport: LAPTOP_SIZE, clock: true });
  await openLiveMap(desk);
  await expect(desk.page.getByText('No trip is active')).toBeVisible();

  await startTrip(await openDevice(driver, { at: DEPOT, clock: true }));
  await expect.poll(statesOf(company)).toEqual(['online']);
  expect((await company.dispatcher.get(`/trips/${trip.id}`)).status).toBe('active');

  await passTime(POLL);
  await expect(mark(desk, 'Driver Dev Malhotra, Van 1')).toBeInViewport();
});

test('check 4, Helper tracking: both markers appear, and the helper’s is labelled', async ({
  company,
  openDevice,
  passTime,
}) => {
  const { driver, helper } = await company.planTrip();
  await openDevice(helper, { at: DEPOT, clock: true });
  await startTrip(await openDevice(driver, { at: DEPOT, clock: true }));
  await expect.poll(statesOf(company)).toContain('online');
  await passTime(POLL);
  await expect.poll(statesOf(company)).toEqual(['online', 'online']);

  const desk = await openDevice(company.dispatcher, { viewport: LAPTOP_SIZE });
  await openLiveMap(desk);
  await expect(mark(desk, 'Driver Dev Malhotra')).toContainText('Driver');
  await expect(mark(desk, 'Helper Hana Okafor')).toContainText('Helper');

  // In one van, at one spot: a click fails if the other marker covers this one.
  for (const role of ['Driver', 'Helper']) {
    await mark(desk, role).click();
    await expect(desk.page.getByTestId('crew-detail')).toContainText(`Live from ${role.toLowerCase()} phone`);
    await desk.page.getByRole('button', { name: 'All crews' }).click();
  }
});

test('check 5, Stale status: after 3 min in airplane mode the helper shows stale, with a description', async ({
  company,
  openDevice,
  passTime,
}) => {
  const { driver, helper } = await company.activeTrip();
  await openDevice(driver, { at: DEPOT, clock: true });
  const helperPhone = await openDevice(helper, { at: DEPOT, clock: true });
  await expect.poll(statesOf(company)).toEqual(['online', 'online']);
  const desk = await openDevice(company.dispatcher, { viewport: LAPTOP_SIZE, clock: true });
  await openLiveMap(desk);
  await expect(mark(desk, 'Helper')).toHaveAccessibleName(/Live from helper phone/);

  await helperPhone.goOffline();
  await passTime(3 * MINUTE);
  await expect.poll(statesOf(company)).toEqual(['online', 'stale']);
  await passTime(POLL);
  await expect(mark(desk, 'Helper')).toContainText('Stale');
  await expect(mark(desk, 'Driver')).not.toContainText('Stale');
  await mark(desk, 'Helper').click();
  await expect(desk.page.getByTestId('member-helper')).toContainText(/No signal from helper phone for [34] min/);

  await helperPhone.goOnline();
  await expect.poll(statesOf(company)).toEqual(['online', 'online']);
  await passTime(POLL);
  await expect(mark(desk, 'Helper')).not.toContainText('Stale');
});
