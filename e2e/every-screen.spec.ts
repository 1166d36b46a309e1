import { createRequire } from 'node:module';
import { Caller } from '../testing/caller.ts';
import { TEST_PASSWORD } from '../testing/person.ts';
import { LAPTOP_SIZE, type Device } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';
import { longNamedDay } from './support/long-named-day.ts';
import { faultsOf } from './support/screen-faults.ts';

// The app's workspace is CommonJS to Node.
const { crewAddresses, customerAddresses, dispatcherAddresses, setupAddresses, signedOutAddresses } = createRequire(
  import.meta.url,
)('../mobile/src/navigation/addresses.ts');

const LOOKS = {
  'a small phone, in Spanish and dark': { viewport: { width: 360, height: 740 }, locale: 'es-ES', colorScheme: 'dark' },
  'a laptop, in English and light': { viewport: LAPTOP_SIZE, locale: 'en-GB', colorScheme: 'light' },
} as const;

const pathsOf = (addresses: Record<string, string>, fill = (path: string) => path) =>
  Object.values(addresses).map(fill);

async function inspect(device: Device, paths: string[]) {
  const { page, context } = device;
  const ownOrigin = new URL(page.url()).origin;
  const asked = new Set<string>();
  context.on('request', (request) => /^https?:/.test(request.url()) && asked.add(new URL(request.url()).origin));
  for (const path of paths) {
    await test.step(`/app/${path}`, async () => {
      await device.open(path);
      await expect(page.getByRole('main')).toBeVisible();
      await page.waitForLoadState('networkidle');
      await expect(page.getByRole('progressbar', { name: /^(Loading|Cargando)/ })).toHaveCount(0);
      expect.soft(new URL(page.url()).pathname).toBe(`/app/${path.split('?')[0]}`);
      expect.soft(await faultsOf(page), `faults of /app/${path}`).toEqual([]);
    });
  }
  expect([...asked]).toEqual([ownOrigin]);
}

for (const [name, look] of Object.entries(LOOKS)) {
  test.describe(`on ${name}, nothing is wrong with any screen`, () => {
    test.slow();

    test('of a dispatcher', async ({ server, openDevice }) => {
      const { dispatcher, trip, delivered, cancelled, driver } = await longNamedDay(server);
      const fill = (path: string) => path.replace(':id', path.startsWith('trips') ? trip.id : delivered.id);
      await inspect(await openDevice(dispatcher, look), [
        ...pathsOf(dispatcherAddresses, fill),
        `deliveries/${cancelled.id}`,
        `map?tripId=${trip.id}`,
        'fleet?tab=people',
        `fleet/person?id=${driver.id}`,
      ]);
    });

    for (const role of ['driver', 'helper'] as const) {
      test(`of a ${role}`, async ({ server, openDevice }) => {
        const day = await longNamedDay(server);
        const fill = (path: string) => path.replace(':tripId', day.trip.id).replace(':deliveryId', day.arrived.id);
        await inspect(await openDevice(day[role], { ...look, at: day.arrived }), [
          ...pathsOf(crewAddresses, fill),
          `trips/${day.trip.id}/stops/${day.ahead.id}`,
        ]);
      });
    }

    test('of a customer', async ({ server, openDevice }) => {
      const { customer, delivered } = await longNamedDay(server);
      const paths = pathsOf(customerAddresses, (path) => path.replace(':id', delivered.id));
      await inspect(await openDevice(customer, look), paths);
    });

    test('of a newcomer', async ({ server, company: _makesSignInTheFirstScreen, openDevice }) => {
      await inspect(await openDevice(null, look), pathsOf(signedOutAddresses));
      const founder = { name: 'Nora Quinn', email: 'nora@example.com', password: TEST_PASSWORD };
      await new Caller(server).post('/auth/sign-up', founder);
      await inspect(await openDevice(founder, look), pathsOf(setupAddresses));
    });
  });
}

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
