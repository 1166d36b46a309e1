import { DAY, MINUTE, SECOND, toIso } from '../domain/src/time.ts';
import type { TestCompany } from '../testing/company.ts';
import { button, words } from './support/crew-steps.ts';
import { expect, test } from './support/fixtures.ts';
import {
  addStops,
  chip,
  field,
  loseNextAnswer,
  pick,
  plannedStops,
  saveTrip,
  scrollTo,
  tile,
} from './support/dispatcher-steps.ts';

async function stopNames({ dispatcher }: TestCompany, tripId: string): Promise<string[]> {
  const { stops } = await dispatcher.get(`/trips/${tripId}`);
  return stops.map(({ customerName }) => customerName);
}

test('acceptance check 2: trip with ETAs', async ({ company, openDevice }) => {
  await Promise.all([company.addVehicle(), company.addPerson('driver'), company.addDelivery(), company.addDelivery()]);
  const desk = await openDevice(company.dispatcher);
  await button(desk, /^Trips/).click();
  await button(desk, 'Plan a trip').click();
  await button(desk, 'Save trip').click();
  await expect(words(desk, 'Choose a vehicle')).toBeVisible();
  await pick(desk, 'Vehicle', 'Van 1');
  await pick(desk, 'Driver', 'Dev Malhotra');
  await addStops(desk);
  await expect(plannedStops(desk)).toHaveText([/ETA \d\d:\d\d|ETA Today/, /ETA .*2 min drive/]);
  await saveTrip(desk);
  await expect(tile(desk, 'Dock Road')).toHaveText([/Assigned.*ETA .*\d\d:\d\d/, /Assigned.*ETA .*\d\d:\d\d/]);
});

test('a reorder changes the ETAs, and a missed window is marked', async ({ server, company, openDevice }) => {
  const far = await company.addDelivery({ lon: -2 });
  const urgent = await company.addDelivery({ windowEnd: toIso(server.now() + 30 * MINUTE) });
  const { trip } = await company.planTrip({ stops: [far, urgent, await company.addDelivery()] });
  const desk = await openDevice(company.dispatcher);
  await desk.open(`trips/${trip.id}`);
  await button(desk, 'Edit trip').click();
  await expect(plannedStops(desk).nth(1)).toContainText('Misses window');
  await button(desk, 'Move Shop 2 up').click();
  await expect(plannedStops(desk)).toHaveText([/Shop 2/, /Shop 1/, /Shop 3/]);
  await expect(plannedStops(desk).first()).not.toContainText('Misses window');
  await button(desk, 'Move Shop 3 to another position').click();
  await desk.page.getByRole('radio', { name: 'Position 1' }).click();
  await saveTrip(desk);
  expect(await stopNames(company, trip.id)).toEqual(['Shop 3', 'Shop 2', 'Shop 1']);
});

test('editing an active trip keeps its closed stops', async ({ company, openDevice }) => {
  const { trip, stops, driver } = await company.activeTrip({ stops: 4 });
  await driver.deliver(stops[0]);
  const mine = await company.addDelivery();
  const newHelper = await company.addPerson('helper', { name: 'Ivo Marin' });
  const desk = await openDevice(company.dispatcher);
  await desk.open(`trips/plan?id=${trip.id}`);
  await expect(button(desk, /^Driver/)).toBeDisabled();
  await expect(words(desk, '1 closed stop stays on this trip')).toBeVisible();

  await button(desk, 'Remove Shop 3').click();
  await button(desk, 'Move Shop 2 down').click();
  await addStops(desk, [mine.customerName]);
  await pick(desk, 'Helper', 'Ivo Marin');
  await saveTrip(desk);
  await expect(tile(desk, 'Shop 4')).toContainText('En route');
  expect(await stopNames(company, trip.id)).toEqual(['Shop 1', 'Shop 4', 'Shop 2', 'Shop 5']);
  expect(await company.dispatcher.get(`/trips/${trip.id}`)).toMatchObject({ helperId: newHelper.id });
  expect(await company.dispatcher.get(`/deliveries/${stops[2].id}`)).toMatchObject({ status: 'pending' });
});

test('saving neither puts back a stop that a colleague removed, nor drops one they added', async ({
  company,
  openDevice,
}) => {
  const { trip, stops } = await company.planTrip({ stops: 3 });
  const theirs = await company.addDelivery();
  const desk = await openDevice(company.dispatcher);
  await desk.open(`trips/plan?id=${trip.id}`);
  await button(desk, 'Move Shop 1 down').click();
  await company.dispatcher.patch(`/trips/${trip.id}`, { deliveryIds: [stops[0].id, stops[1].id, theirs.id] });
  await saveTrip(desk);
  expect(await stopNames(company, trip.id)).toEqual(['Shop 2', 'Shop 1', 'Shop 4']);
});

test("a colleague's changes show in the plan, where they can be overruled", async ({
  company,
  openDevice,
  passTime,
}) => {
  const { trip, stops } = await company.planTrip({ stops: 3 });
  const theirs = await company.addDelivery();
  const desk = await openDevice(company.dispatcher, { clock: true });
  await desk.open(`trips/plan?id=${trip.id}`);
  await button(desk, 'Move Shop 1 down').click();
  await company.dispatcher.patch(`/trips/${trip.id}`, { deliveryIds: [stops[0].id, stops[1].id, theirs.id] });
  await passTime(15 * SECOND);
  await expect(plannedStops(desk)).toHaveText([/Shop 2/, /Shop 1/, /Shop 4/]);

  await button(desk, 'Remove Shop 4').click();
  await addStops(desk, ['Shop 3']);
  await saveTrip(desk);
  expect(await stopNames(company, trip.id)).toEqual(['Shop 2', 'Shop 1', 'Shop 3']);
});

test('a picker scrolls and loads its next page, also after that has failed', async ({ company, openDevice }) => {
  for (let count = 0; count < 60; count++) await company.addVehicle({ label: `Van ${100 + count}` });
  const desk = await openDevice(company.dispatcher);
  await desk.open('trips/plan');
  await desk.page.route(/\/vehicles\?.*cursor=/, (route) => route.abort(), { times: 1 });
  await button(desk, 'Vehicle').click();
  await chip(desk, /^Van 100/).hover();
  await scrollTo(desk, button(desk, 'Retry'));
  await button(desk, 'Retry').click();
  await scrollTo(desk, chip(desk, /^Van 159/));
  await chip(desk, /^Van 159/).click();
  await expect(button(desk, 'Vehicle: Van 159')).toBeVisible();
});

test('a double booking is a warning, and Retry plans the trip once', async ({ server, company, openDevice }) => {
  await company.planTrip({ stops: 1 });
  const desk = await openDevice(company.dispatcher);
  await desk.open('trips/plan');
  await pick(desk, 'Vehicle', 'Van 1');
  await pick(desk, 'Driver', 'Dev Malhotra');
  await expect(words(desk, 'Already booked that day: the vehicle, the driver.')).toBeVisible();
  await loseNextAnswer(desk, `${server.url}/trips`);
  await button(desk, 'Save trip').click();
  await expect(words(desk, 'The server cannot be reached')).toBeVisible();
  await button(desk, 'Retry').click();
  await expect(button(desk, 'Edit trip')).toBeVisible();
  expect((await company.dispatcher.get('/trips')).items).toHaveLength(2);
});

test('a trip stopped with a note offers its open stops for a new one', async ({ company, openDevice }) => {
  const { trip, stops, driver } = await company.activeTrip();
  await driver.deliver(stops[0]);
  const desk = await openDevice(company.dispatcher);
  await desk.open(`trips/${trip.id}`);
  await button(desk, 'Stop trip').click();
  const confirm = desk.page.getByRole('dialog').getByRole('button', { name: 'Stop trip' });
  await expect(words(desk, '1 stop is still open')).toBeVisible();
  await confirm.click();
  await expect(words(desk, 'Use at least 3 characters')).toBeVisible();
  await field(desk, 'Why are you stopping it?').fill('The phone is dead');
  await confirm.click();
  await expect(tile(desk, 'Shop 2')).toContainText('Needs replanning');

  await button(desk, 'Plan the open stops').click();
  await expect(plannedStops(desk)).toHaveText([/Shop 2/]);
  await pick(desk, 'Vehicle', 'Van 1');
  await pick(desk, 'Driver', 'Dev Malhotra');
  const secondTripId = await saveTrip(desk);
  expect(secondTripId).not.toBe(trip.id);
  expect(await stopNames(company, secondTripId)).toEqual(['Shop 2']);
});

test('deleting a planned trip frees its deliveries', async ({ company, openDevice }) => {
  await company.planTrip();
  const desk = await openDevice(company.dispatcher);
  await desk.open('trips');
  await tile(desk, 'Van 1').click();
  await button(desk, 'Delete trip').click();
  await desk.page.getByRole('dialog').getByRole('button', { name: 'Delete trip' }).click();
  await expect(words(desk, 'No trips yet')).toBeVisible();
  expect((await company.dispatcher.get('/deliveries?status=pending')).items).toHaveLength(2);
});

test('200 stops are planned at once, with 500 vehicles to pick from', async ({ company, openDevice }) => {
  await company.addPerson('driver');
  for (let count = 0; count < 500; count++) await company.addVehicle();
  for (let count = 0; count < 205; count++) await company.addDelivery();
  const desk = await openDevice(company.dispatcher);
  await desk.open('trips/plan');
  await button(desk, 'Vehicle').click();
  await field(desk, 'Search').fill('van 499');
  await desk.page.getByRole('radio', { name: 'Van 499' }).click();
  await pick(desk, 'Driver', 'Dev Malhotra');
  await addStops(desk);
  await expect(words(desk, /^200 stops/)).toBeVisible();
  await button(desk, 'Move Shop 1 down').click();
  expect(await plannedStops(desk).count()).toBeLessThan(60);
  const names = await stopNames(company, await saveTrip(desk));
  expect(names).toHaveLength(200);
  expect(names.slice(0, 3)).toEqual(['Shop 2', 'Shop 1', 'Shop 3']);
});

test('a trip begun from a delivery takes its day, and warns of any other', async ({ server, company, openDevice }) => {
  const day = company.dateAt(server.now() + 3 * DAY);
  const { id } = await company.addDelivery({ windowStart: `${day}T09:00:00Z`, windowEnd: `${day}T11:00:00Z` });
  const desk = await openDevice(company.dispatcher);
  await desk.open(`trips/plan?deliveryId=${id}`);
  await expect(plannedStops(desk)).toHaveText([/Shop 1.*ETA 09:00/]);
  await expect(field(desk, 'Date')).toHaveValue(day);
  await field(desk, 'Date').fill(company.dateAt());
  await expect(words(desk, '1 stop has its window on another day')).toBeVisible();
});
