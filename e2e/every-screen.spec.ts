import { Caller } from '../testing/caller.ts';
import { TEST_PASSWORD } from '../testing/person.ts';
import type { Device } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';
import { forEachLook, fromApp, inspect } from './support/inspection.ts';
import { longNamedDay } from './support/long-named-day.ts';
import { faultsOf } from './support/screen-faults.ts';

const { crewAddresses, customerAddresses, dispatcherAddresses, setupAddresses, signedOutAddresses } = fromApp(
  './src/navigation/addresses.ts',
);

type Addresses = Record<string, string>;

/** Opens each screen by its address, with the `:names` filled in, and inspects it. */
async function visit(device: Device, role: string, addresses: Addresses, fill = (path: string) => path) {
  const { page, context } = device;
  const ownOrigin = new URL(page.url()).origin;
  const asked = new Set<string>();
  context.on('request', (request) => /^https?:/.test(request.url()) && asked.add(new URL(request.url()).origin));
  for (const [screen, address] of Object.entries(addresses)) {
    const path = fill(address);
    await test.step(`/app/${path}`, async () => {
      await device.open(path);
      await expect(page.getByRole('main')).toBeVisible();
      await page.waitForLoadState('networkidle');
      await inspect(device, `${role}-${screen}`);
      expect.soft(new URL(page.url()).pathname).toBe(`/app/${path.split('?')[0]}`);
    });
  }
  expect([...asked]).toEqual([ownOrigin]);
}

forEachLook(({ options }) => {
  test('nothing is wrong with any screen of a dispatcher', async ({ server, openDevice }) => {
    const { dispatcher, trip, delivered, cancelled, driver } = await longNamedDay(server);
    const addresses = {
      ...dispatcherAddresses,
      CancelledDelivery: `deliveries/${cancelled.id}`,
      ChosenCrew: `map?tripId=${trip.id}`,
      People: 'fleet?tab=people',
      Person: `fleet/person?id=${driver.id}`,
    };
    const fill = (path: string) => path.replace(':id', path.startsWith('trips') ? trip.id : delivered.id);
    await visit(await openDevice(dispatcher, options), 'dispatcher', addresses, fill);
  });

  for (const role of ['driver', 'helper'] as const) {
    test(`nothing is wrong with any screen of a ${role}`, async ({ server, openDevice }) => {
      const day = await longNamedDay(server);
      const addresses = { ...crewAddresses, StopAhead: `trips/:tripId/stops/${day.ahead.id}` };
      const fill = (path: string) => path.replace(':tripId', day.trip.id).replace(':deliveryId', day.arrived.id);
      await visit(await openDevice(day[role], { ...options, at: day.arrived }), role, addresses, fill);
    });
  }

  test('nothing is wrong with any screen of a customer', async ({ server, openDevice }) => {
    const { customer, delivered } = await longNamedDay(server);
    const fill = (path: string) => path.replace(':id', delivered.id);
    await visit(await openDevice(customer, options), 'customer', customerAddresses, fill);
  });

  test('nothing is wrong with any screen of a newcomer', async ({ server, company: _founded, openDevice }) => {
    await visit(await openDevice(null, options), 'newcomer', signedOutAddresses);
    const founder = { name: 'Nora Quinn', email: 'nora@example.com', password: TEST_PASSWORD };
    await new Caller(server).post('/auth/sign-up', founder);
    await visit(await openDevice(founder, options), 'newcomer', setupAddresses);
  });
});

test('the inspection notices a faulty page', async ({ page }) => {
  await page.setContent(`
    <button style="width: 30px; height: 50px"></button>
    <div style="width: 50px"><div dir="auto" style="width: 90px">Too wide</div></div>`);
  expect(await faultsOf(page)).toEqual(
    expect.arrayContaining([
      expect.stringContaining('button-name'),
      '"" is 30 by 50 px',
      '"Too wide" overflows sideways',
    ]),
  );
});
