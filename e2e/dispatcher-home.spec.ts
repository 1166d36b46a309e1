import { MINUTE, SECOND } from '../domain/src/time.ts';
import { expect, test } from './support/fixtures.ts';

test('each count opens its list, and each exception opens what it is about', async ({
  server,
  company,
  openDevice,
}) => {
  const { trip, driver, stops } = await company.activeTrip({ stops: 3, helper: null, at: server.now() - 20 * MINUTE });
  await driver.cancel(stops[0]);
  const { page } = await openDevice(company.dispatcher);

  for (const [name, address] of [
    ['Active trips: 1', '/trips?status=active'],
    ['Open deliveries: 2', '/deliveries?status=open'],
    [/^Cancelled.*Shop \d: Customer absent/, `/deliveries/${stops[0].id}`],
    [/^Tracking lost.*Dev Malhotra/, `/map?tripId=${trip.id}`],
  ] as const) {
    await page.getByRole('button', { name }).click();
    await expect(page).toHaveURL(`${server.url}/app${address}`);
    await page.getByRole('button', { name: 'Back' }).click();
  }

  await page.getByRole('button', { name: 'Exceptions today: 2' }).click();
  await expect(page.getByRole('heading', { name: 'Exceptions' })).toBeVisible();
  await page.getByRole('button', { name: /^Cancelled/ }).click();
  await expect(page.getByText('Shutters down, no answer').first()).toBeVisible();
});

test("an exception's description has most of a small phone's width", async ({ company, openDevice }) => {
  await company.dispatcher.cancel(await company.addDelivery());
  const { page } = await openDevice(company.dispatcher, { viewport: { width: 360, height: 740 } });
  const { width } = await page.getByText(/^Shop 1\b/).boundingBox();
  expect(width).toBeGreaterThan(230);
});

test('Home keeps itself fresh', async ({ company, openDevice, passTime }) => {
  const { page } = await openDevice(company.dispatcher, { clock: true });
  await expect(page.getByRole('button', { name: 'Exceptions today: 0' })).toBeVisible();
  await expect(page.getByText('All clear')).toBeVisible();

  await company.dispatcher.cancel(await company.addDelivery());
  await passTime(15 * SECOND);
  await expect(page.getByRole('button', { name: 'Exceptions today: 1' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Cancelled/ })).toBeVisible();
});

test('an empty company is led through its first steps, until it has a trip', async ({ company, openDevice }) => {
  const { page } = await openDevice(company.dispatcher);
  await expect(page.getByText('0 of 4 done')).toBeVisible();
  await page.getByRole('button', { name: /^Add a vehicle/ }).click();
  await page.getByRole('textbox', { name: 'Vehicle name' }).fill('Blue van');
  await page.getByRole('textbox', { name: 'Plate' }).fill('AB 123');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('1 of 4 done')).toBeVisible();

  await company.planTrip();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Open deliveries: 2' })).toBeVisible();
  await expect(page.getByText('First steps')).toBeHidden();
});
