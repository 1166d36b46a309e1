import type { Locator } from '@playwright/test';
import { button } from './support/crew-steps.ts';
import { LAPTOP_SIZE, type Device } from './support/device.ts';
import { BAKERY, chip, field, heading, plannedStops, tile } from './support/dispatcher-steps.ts';
import { expect, test } from './support/fixtures.ts';

const MOST_TABS = 80;

/** Tabs to a control, and presses a key on it. */
async function reach({ page }: Device, control: Locator, key?: string): Promise<void> {
  await expect(control).toBeVisible();
  for (let tabs = 0; tabs < MOST_TABS; tabs++) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  if (key) await page.keyboard.press(key);
}

async function typeIn(desk: Device, values: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(values)) {
    await reach(desk, field(desk, label));
    await desk.page.keyboard.type(value);
  }
}

test('a first trip is set up and planned by the keyboard alone', async ({ company, openDevice }) => {
  await company.addDelivery();
  const desk = await openDevice(company.dispatcher, { viewport: LAPTOP_SIZE });
  const press = (name: string | RegExp) => reach(desk, button(desk, name), 'Enter');

  await press(/^Add a vehicle/);
  await typeIn(desk, { 'Vehicle name': 'Van 1', Plate: 'HF 101\n' });
  await press(/^Invite a driver/);
  await typeIn(desk, { Name: 'Dev Malhotra', 'E-mail': 'dev@example.com\n' });
  await press('Done');
  await press(/^Deliveries Add/);
  await press('New delivery');
  await typeIn(desk, BAKERY);
  await press('Save delivery');
  await reach(desk, tile(desk, 'Oak Bakery'), 'Enter');

  await press('Plan a trip');
  await press('Vehicle');
  await reach(desk, chip(desk, /^Van 1/), 'Space');
  await press('Driver');
  await reach(desk, chip(desk, /^Dev/), 'Enter');
  await press('Add deliveries');
  await reach(desk, desk.page.getByRole('checkbox', { name: 'Shop 1' }), 'Space');
  await press('Add 1 stop');
  await press('Move Shop 1 up');
  await expect(plannedStops(desk)).toHaveText([/Shop 1/, /Oak Bakery/]);
  await press('Save trip');
  await expect(heading(desk, 'Trip')).toBeVisible();
  expect((await company.dispatcher.get('/trips')).items).toMatchObject([{ stopCount: 2 }]);
});
