import { expect, type Locator } from '@playwright/test';
import { button } from './crew-steps.ts';
import type { Device } from './device.ts';

/** A field of the screen in front, by its whole label. */
export const field = ({ page }: Device, label: string): Locator =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const heading = ({ page }: Device, name: string): Locator => page.getByRole('heading', { name, exact: true });

export const chip = ({ page }: Device, name: string | RegExp): Locator =>
  page.getByRole('radio', { name, exact: true });

/** A card that opens a record, by some of its words. */
export const tile = ({ page }: Device, text: string | RegExp): Locator =>
  page.getByRole('button').filter({ hasText: text });

export const plannedStops = ({ page }: Device): Locator => page.getByTestId('planned-stop');

export async function fillIn(desk: Device, values: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(values)) await field(desk, label).fill(value);
}

/** Turns the wheel where the pointer is, until a long list has drawn the target. */
export async function scrollTo({ page }: Device, target: Locator): Promise<void> {
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(target).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100] });
}

export const BAKERY = {
  'Customer name': 'Oak Bakery',
  'Customer e-mail': 'oak@example.com',
  Address: '7 Oak Road',
  Coordinates: '53.41, -2.98',
};

/** On the delivery form. */
export async function saveDelivery(desk: Device, values: Record<string, string> = {}): Promise<void> {
  await fillIn(desk, values);
  await button(desk, 'Save delivery').click();
  await expect(field(desk, 'Customer name')).toBeHidden();
}

/** On the planner. */
export async function pick(desk: Device, picker: 'Vehicle' | 'Driver' | 'Helper', name: string): Promise<void> {
  await button(desk, new RegExp(`^${picker}`)).click();
  await desk.page.getByRole('dialog').getByRole('radio', { name }).click();
}

/** On the planner: the named customers' deliveries in that order, or else all that can be planned. */
export async function addStops(desk: Device, customers?: string[]): Promise<void> {
  await button(desk, 'Add deliveries').click();
  if (!customers) await button(desk, 'Select all').click();
  for (const name of customers ?? []) await desk.page.getByRole('checkbox', { name }).click();
  await button(desk, /^Add \d+ stops?$/).click();
}

/** On the planner, which leads to the trip. Answers with its id. */
export async function saveTrip(desk: Device): Promise<string> {
  await button(desk, 'Save trip').click();
  await expect(heading(desk, 'Trip')).toBeVisible();
  await expect(desk.page).toHaveURL(/\/trips\/(?!plan)[\w-]+$/);
  return desk.page.url().split('/').pop()!;
}

/** The next POST reaches the server, and its answer is lost on the way back. */
export async function loseNextAnswer({ page }: Device, url: string): Promise<void> {
  await page.route(
    url,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}
