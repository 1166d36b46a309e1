import { travel } from '../domain/src/geo.ts';
import { HOUR, MINUTE, SECOND } from '../domain/src/time.ts';
import { DEPOT } from '../testing/company.ts';
import { LAPTOP_SIZE } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';
import { crewRows, crewsMap, largeFleet, mark, openLiveMap } from './support/map-steps.ts';

const DESK = { viewport: LAPTOP_SIZE, clock: true };

async function vanAt(company, point, plan = {}) {
  const van = await company.activeTrip(plan);
  await Promise.all([van.driver, van.helper].map((person) => person.sendFixes(van.trip, [point])));
  return van;
}

test('a dispatcher who loses their own connection sees stale markers, and is told whose fault it is', async ({
  company,
  openDevice,
  passTime,
}) => {
  const { trip, helper } = await vanAt(company, DEPOT);
  const desk = await openDevice(company.dispatcher, DESK);
  await openLiveMap(desk);
  await expect(mark(desk, 'Helper')).toHaveAccessibleName(/Live from/);

  await desk.goOffline();
  await passTime(3 * MINUTE);
  await expect(desk.page.getByText('This screen has lost its connection')).toBeVisible();
  await expect(mark(desk, 'Helper')).toContainText('Stale');
  await expect(crewRows(desk)).toContainText('because this screen has no connection');

  await helper.sendFixes(trip, [DEPOT]);
  await desk.goOnline();
  await expect(desk.page.getByText('This screen has lost its connection')).toBeHidden();
  await expect(mark(desk, 'Helper')).not.toContainText('Stale');
  await expect(crewRows(desk)).toContainText('No signal from driver phone');
});

test('a wrong clock on the dispatcher’s device makes nobody stale', async ({ company, openDevice }) => {
  await vanAt(company, DEPOT);
  const desk = await openDevice(company.dispatcher, DESK);
  await desk.context.clock.fastForward(2 * HOUR);
  await openLiveMap(desk);
  await expect(mark(desk, 'Driver')).toHaveAccessibleName(/: Live from driver phone$/);
});

test('a refresh never moves the view', async ({ company, openDevice, passTime }) => {
  await vanAt(company, DEPOT);
  const desk = await openDevice(company.dispatcher, DESK);
  await openLiveMap(desk);
  const parked = mark(desk, 'Driver Dev Malhotra, Van 1');
  await parked.click();
  await desk.page.getByRole('button', { name: 'Zoom out' }).click();
  await expect(mark(desk, 'Stop 1')).toBeAttached();
  const [before, stopBefore] = [await parked.boundingBox(), await mark(desk, 'Stop 1').boundingBox()];

  await vanAt(company, travel(DEPOT, 0, 20_000));
  await passTime(15 * SECOND);
  const far = mark(desk, 'Driver Dev Malhotra, Van 2');
  await expect(far).toBeAttached();
  expect([await parked.boundingBox(), await mark(desk, 'Stop 1').boundingBox()]).toEqual([before, stopBefore]);
  await expect(far).not.toBeInViewport();

  await desk.page.getByRole('button', { name: 'Show everything' }).click();
  await expect(far).toBeInViewport();
  await expect(parked).toBeInViewport();
});

test('on a phone, problems come first, and a crew is found, shown and explained', async ({
  server,
  company,
  openDevice,
}) => {
  await vanAt(company, DEPOT);
  const helper = await company.addPerson('helper', { name: 'José <b>Núñez</b>', phone: '+44 151 555 0100' });
  const vehicle = await company.addVehicle({ label: '<img src=x onerror=alert(1)>' });
  const left = await company.activeTrip({ helper, vehicle, at: server.now() - 5 * MINUTE });
  const times = [180, 120, 60, 0].map((ago) => server.now() - ago * SECOND);
  await left.driver.sendFixes(
    left.trip,
    times.map((at) => ({ ...travel(DEPOT, 0, 5000), at })),
  );
  await helper.sendFixes(
    left.trip,
    times.map((at) => ({ ...travel(DEPOT, 0, 3500), at, batteryPct: 9 })),
  );
  const off = await vanAt(company, travel(DEPOT, 180, 3000));
  await off.helper.reportStatus(off.trip, { state: 'gps_off', at: server.now() + 1 });

  const desk = await openDevice(company.dispatcher);
  await openLiveMap(desk);
  await expect(crewRows(desk)).toHaveText([/Van 3.*GPS off on helper phone/, /Apart/, /Van 1/]);
  await desk.page.getByLabel('Search crews').fill('nunez');
  await expect(crewRows(desk)).toHaveCount(1);
  await crewRows(desk).click();

  const detail = desk.page.getByTestId('crew-detail');
  await expect(detail).toContainText('Driver and helper are 1.5 km apart');
  await expect(detail.getByTestId('member-helper')).toContainText(/Battery 9%.*Last position \d\d:\d\d/);
  await expect(detail.getByRole('button', { name: 'Call José <b>Núñez</b>' })).toBeAttached();
  await expect(detail).toContainText(`1. ${left.stops[0].customerName}`);
  await expect(mark(desk, 'Driver Dev Malhotra, <img')).toContainText('<img src=x');
  await expect(mark(desk, 'Stop 1')).toBeInViewport();
  await expect(crewsMap(desk).locator('img, b')).toHaveCount(0);
});

test('markers are thumb-sized and open from the keyboard', async ({ company, openDevice }) => {
  await vanAt(company, DEPOT);
  const desk = await openDevice(company.dispatcher, DESK);
  await openLiveMap(desk);
  expect(await mark(desk, 'Helper').boundingBox()).toMatchObject({ width: 44, height: 44 });
  await crewsMap(desk).focus();
  await desk.page.keyboard.press('Tab');
  await expect(mark(desk, 'Driver')).toBeFocused();
  await desk.page.keyboard.press('Enter');
  await expect(desk.page.getByTestId('crew-detail')).toBeVisible();
});

test('500 trips are drawn as groups, and any one of them can be reached', async ({ company, openDevice }) => {
  await vanAt(company, DEPOT);
  const json = largeFleet(await company.dispatcher.get('/map/live'), 500);
  const desk = await openDevice(company.dispatcher, { viewport: LAPTOP_SIZE });
  await desk.page.route('**/map/live', (route) => route.fulfill({ json, headers: { 'x-fleet-api': '1' } }));
  await openLiveMap(desk);
  await expect(mark(desk, 'Group of').first()).toBeVisible();
  expect(await crewsMap(desk).getByRole('button').count()).toBeLessThan(150);
  expect(await crewRows(desk).count()).toBeLessThan(40);

  await desk.page.getByLabel('Search crews').fill('van 437');
  await expect(crewRows(desk)).toHaveCount(1);
  await crewRows(desk).click();
  await expect(mark(desk, 'Helper Hana Okafor, Van 437')).toBeInViewport();
});
