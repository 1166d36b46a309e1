import { expect, type Locator } from '@playwright/test';
import { travel } from '../../domain/src/geo.ts';
import type { Delivery } from '../../domain/src/wire/deliveries.ts';
import type { Person } from '../../testing/person.ts';
import type { TestCompany } from '../../testing/company.ts';
import type { Device } from './device.ts';
import type { DeviceOptions } from './fixtures.ts';

type Stop = Pick<Delivery, 'customerName' | 'lat' | 'lon'>;

/** A button of the screen in front. A string is its whole name. */
export const button = ({ page }: Device, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true });

/** Words on the screen in front: the ones behind it stay in the page. */
export const words = ({ page }: Device, text: string | RegExp): Locator =>
  page.getByText(text).filter({ visible: true });

/** A text box or a password box of the screen in front, by its whole label. */
export const field = ({ page }: Device, label: string): Locator =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

/** Reads a delivery as the dispatcher sees it, for `expect.poll`. */
export const readerOf = (company: TestCompany, stop: { id: string }) => () =>
  company.dispatcher.get(`/deliveries/${stop.id}`);

export const stopRow = (phone: Device, stop: Stop): Locator =>
  phone.page.getByRole('button').filter({ has: phone.page.getByText(stop.customerName, { exact: true }) });

/** From Home. */
export async function openTrip(phone: Device): Promise<void> {
  await button(phone, /^(Open|Continue) trip$/).click();
  await expect(phone.page.getByRole('heading', { name: 'Trip', exact: true })).toBeVisible();
}

/** From Home. */
export async function startTrip(phone: Device): Promise<void> {
  await openTrip(phone);
  await button(phone, 'Start Trip').click();
  await expect(button(phone, 'Stop Trip')).toBeVisible();
}

/** From Trip Detail. */
export async function stopTrip(phone: Device): Promise<void> {
  await button(phone, 'Stop Trip').click();
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Stop Trip' }).click();
  await expect(words(phone, 'Trip stopped at')).toBeVisible();
}

/** From Trip Detail. */
export async function openStop(phone: Device, stop: Stop): Promise<void> {
  await stopRow(phone, stop).click();
  await expect(phone.page.getByRole('heading', { name: stop.customerName, exact: true })).toBeVisible();
}

interface Arrival extends DeviceOptions {
  role?: 'driver' | 'helper';
  /** How far south of the pin the phone is. Null gives it no position. */
  metresAway?: number | null;
  accuracyM?: number;
  checkedIn?: boolean;
}

/** Starts a trip of two stops, and opens the first on a crew member's phone. */
export async function openFirstStop(
  company: TestCompany,
  openDevice: (person: Person | null, options: DeviceOptions) => Promise<Device>,
  { role = 'driver', metresAway = 0, accuracyM, checkedIn, ...options }: Arrival = {},
) {
  const crewed = await company.activeTrip();
  const [stop, next] = crewed.stops as [Delivery, Delivery];
  if (checkedIn) await crewed.driver.checkIn(stop);
  const phone = await openDevice(null, options);
  if (metresAway !== null) await phone.moveTo(travel(stop, 180, metresAway), accuracyM);
  await phone.signIn(crewed[role]);
  await openTrip(phone);
  await openStop(phone, stop);
  return { ...crewed, phone, stop, next, read: readerOf(company, stop) };
}

/** On Stop Detail: goes to the pin, and checks in. */
export async function checkIn(phone: Device, stop: Stop): Promise<void> {
  await phone.moveTo(stop);
  await expect(words(phone, /^In range$/)).toBeVisible();
  await button(phone, 'Check In').click();
  await expect(button(phone, 'Deliver')).toBeVisible();
}

/** On the signature pad: a wave of `points` points. */
export async function drawSignature({ page }: Device, points = 14): Promise<void> {
  const pad = page.getByRole('img', { name: /^(Signature pad|.* firma)$/ });
  await pad.hover();
  const { x, y, width, height } = (await pad.boundingBox())!;
  await page.mouse.move(x + width * 0.1, y + height * 0.45);
  await page.mouse.down();
  for (let point = 1; point < points; point++)
    await page.mouse.move(
      x + width * (0.1 + (0.8 * point) / points),
      y + height * (0.45 + 0.25 * Math.sin(point * 1.7)),
    );
  await page.mouse.up();
}

/** On the signature pad: signs and confirms, which leads back to Stop Detail. */
export async function sign(phone: Device, receiver = 'Rosa Vidal'): Promise<void> {
  await drawSignature(phone);
  await field(phone, 'Receiver name').fill(receiver);
  await button(phone, 'Confirm').click();
  await expect(phone.page.getByRole('img', { name: 'Signature pad' })).toBeHidden();
}

/** On Stop Detail, once checked in. */
export async function deliver(phone: Device, receiver?: string): Promise<void> {
  await button(phone, 'Deliver').click();
  await sign(phone, receiver);
  await expect(words(phone, 'Delivered at')).toBeVisible();
}

/** On Stop Detail. */
export async function cancelStop(
  phone: Device,
  note = 'Shutters down, no answer.',
  reason = 'Customer absent',
): Promise<void> {
  await button(phone, 'Cancel delivery').click();
  await phone.page.getByRole('radio', { name: reason }).click();
  await field(phone, 'Note').fill(note);
  await button(phone, 'Confirm cancellation').click();
}

/** From then on the page opens with no network. The device needs `serviceWorkers: 'allow'`. */
export async function waitUntilInstalled({ page }: Device): Promise<void> {
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null)).toBe(true);
}

/** The server answers this phone's signatures as it would after a restore from before their deliveries. */
export async function forgetDeliveriesOfProofs({ context }: Device): Promise<void> {
  await context.route('**/deliveries/*/proof', (route) =>
    route.continue({
      url: route
        .request()
        .url()
        .replace(/[^/]+\/proof$/, 'forgotten/proof'),
    }),
  );
}
