import { travel } from '../domain/src/geo.ts';
import { HOUR, MINUTE, SECOND } from '../domain/src/time.ts';
import { DEPOT } from '../testing/company.ts';
import { button, checkIn, field, openFirstStop, openStop, openTrip, words } from './support/crew-steps.ts';
import { expect, test } from './support/fixtures.ts';

const seenBy = (company, person) => async () =>
  (await company.dispatcher.get('/map/live')).trips[0]?.crew.find(({ userId }) => userId === person.id);

test('denied permission blocks Start Trip, and says how to allow it', async ({ company, openDevice }) => {
  const { driver, trip } = await company.planTrip();
  const read = () => company.dispatcher.get(`/trips/${trip.id}`);
  const phone = await openDevice(driver, { permissions: [] });
  await openTrip(phone);
  await button(phone, 'Start Trip').click();
  const blocked = phone.page.getByRole('alert').filter({ hasText: 'Start Trip needs your location' });
  await expect(blocked).toContainText('open the site’s settings');
  await expect(blocked).toBeInViewport();
  expect(await read()).toMatchObject({ status: 'planned' });

  await phone.moveTo(DEPOT);
  await expect(words(phone, 'Location allowed')).toBeVisible();
  await button(phone, 'Start Trip').click();
  await expect(words(phone, 'Sharing your location')).toBeVisible();
  await expect.poll(read).toMatchObject({ status: 'active' });
});

test('denied permission at a stop has its own way out', async ({ company, openDevice }) => {
  const { phone, stop } = await openFirstStop(company, openDevice, {
    role: 'helper',
    metresAway: null,
    permissions: [],
  });
  await button(phone, 'Back').click();
  await expect(words(phone, 'Not sharing')).toBeVisible();
  await openStop(phone, stop);
  await button(phone, 'Check In').click();
  await expect(words(phone, 'Location permission is denied')).toBeVisible();
  await expect(button(phone, 'Take signature for review')).toBeVisible();
  await checkIn(phone, stop);
});

test('a helper joins, waits for the driver, and then shares without a tap', async ({
  company,
  openDevice,
  passTime,
}) => {
  const { driver, helper, trip } = await company.planTrip();
  const phone = await openDevice(helper, { at: DEPOT, clock: true });
  await openTrip(phone);
  await expect(button(phone, 'Start Trip')).toBeHidden();
  await button(phone, 'Join trip').click();
  await expect(words(phone, 'Waiting for the driver')).toBeVisible();

  await driver.startTrip(trip);
  await passTime(15 * SECOND);
  await expect(words(phone, 'Sharing your location')).toBeVisible();
  await expect(button(phone, 'Stop Trip')).toBeHidden();
  await expect.poll(seenBy(company, helper)).toMatchObject({ state: 'online' });
});

test('pausing needs a description, which the dispatcher sees, and check-in still works', async ({
  company,
  openDevice,
}) => {
  const {
    driver,
    stops: [stop],
  } = await company.activeTrip();
  const phone = await openDevice(driver, { at: DEPOT });
  const toggle = phone.page.getByRole('switch');
  await openTrip(phone);
  await toggle.click();
  await button(phone, 'Pause').click();
  await expect(words(phone, 'Use at least 3 characters')).toBeVisible();
  await field(phone, 'Why are you pausing?').fill('Lunch break');
  await button(phone, 'Pause').click();
  await expect(toggle).not.toBeChecked();
  await expect
    .poll(seenBy(company, driver))
    .toMatchObject({ state: 'paused', description: 'Sharing paused on driver phone: Lunch break' });

  await openStop(phone, stop);
  await checkIn(phone, stop);
  await button(phone, 'Back').click();
  await toggle.click();
  await expect.poll(seenBy(company, driver)).toMatchObject({ state: 'online' });
});

test('what is typed for a pause outlasts a tap outside and Escape, but not the pause', async ({
  company,
  openDevice,
}) => {
  const { driver } = await company.activeTrip();
  const phone = await openDevice(driver, { at: DEPOT });
  const [toggle, why] = [phone.page.getByRole('switch'), field(phone, 'Why are you pausing?')];
  await openTrip(phone);
  await toggle.click();
  await why.fill('Lunch break');
  await phone.page.mouse.click(5, 5);
  await expect(why).not.toBeFocused();
  await expect(why).toHaveValue('Lunch break');

  await phone.page.keyboard.press('Escape');
  await toggle.click();
  await expect(why).toHaveValue('Lunch break');
  await button(phone, 'Pause').click();
  await expect(toggle).not.toBeChecked();
  await toggle.click();
  await expect(toggle).toBeChecked();
  await toggle.click();
  await expect(why).toBeEmpty();
});

test('a crew that is apart is warned, with the distance and a call button', async ({ server, company, openDevice }) => {
  const helper = await company.addPerson('helper', { phone: '+44 151 496 0000' });
  const { driver, trip } = await company.activeTrip({ helper, at: server.now() - HOUR });
  const standing = (place) => [4, 3, 2, 1, 0].map((minutes) => ({ ...place, at: server.now() - minutes * MINUTE }));
  await driver.sendFixes(trip, standing(DEPOT));
  await helper.sendFixes(trip, standing(travel(DEPOT, 0, 900)));
  const phone = await openDevice(driver, { at: DEPOT });
  await openTrip(phone);
  await expect(words(phone, 'You and Hana Okafor are 900 m apart')).toBeVisible();
  await expect(words(phone, 'Helper · Online · 900 m from you')).toBeVisible();
  await expect(button(phone, 'Call Hana Okafor')).toBeVisible();
});

test('GPS off at a stop says so, and check-in passes once it is back', async ({ company, openDevice }) => {
  const { phone, stop } = await openFirstStop(company, openDevice, { metresAway: null, permissions: ['geolocation'] });
  await phone.context.setGeolocation(null);
  await button(phone, 'Check In').click();
  await expect(words(phone, 'GPS is off. Turn on location')).toBeVisible();
  await checkIn(phone, stop);
});

test('the readiness card tells of a wrong clock', async ({ server, company, openDevice }) => {
  const { driver } = await company.planTrip();
  const phone = await openDevice(null, { at: DEPOT, clock: true });
  await phone.context.clock.setSystemTime(server.now() + 10 * MINUTE);
  await phone.signIn(driver);
  await openTrip(phone);
  await expect(words(phone, 'clock is 10 min ahead. Turn on automatic time')).toBeVisible();
  await expect(words(phone, 'Clock is right')).toBeHidden();
});
