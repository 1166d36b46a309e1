import { SECOND } from '../domain/src/time.ts';
import type { Device } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';

/** Stands in for the browser's notifications, which a page cannot watch. The list outlives a reload. */
async function catchPopUps(device: Device, first: NotificationPermission, answer = first) {
  const bodies: string[] = [];
  await device.context.exposeFunction('recordPopUp', (body: string) => bodies.push(body));
  await device.context.addInitScript(`
    window.Notification = class {
      static permission = '${first}';
      static async requestPermission() { return (this.permission = '${answer}'); }
      constructor(title, { body }) { recordPopUp(body); window.lastPopUp = this; }
      close() {}
    };`);
  await device.open();
  return bodies;
}

const firstLookTaken = ({ page }: Device) =>
  page.waitForFunction(() => Object.keys(localStorage).some((key) => key.startsWith('notices/http')));

test('a notice pops up once, a preference mutes it, and the list keeps them all', async ({
  company,
  openDevice,
  passTime,
}) => {
  const {
    trip,
    driver,
    stops: [stop],
  } = await company.planTrip({ stops: 1 });
  const customer = await company.addCustomerOf(stop);
  const sent = (count: number) =>
    expect.poll(async () => (await customer.get('/notifications')).items.length).toBe(count);
  await sent(1);

  const phone = await openDevice(null, { clock: true });
  const { page } = phone;
  const popUps = await catchPopUps(phone, 'granted');
  await phone.signIn(customer);
  await firstLookTaken(phone);

  await driver.startTrip(trip);
  await sent(2);
  await passTime(15 * SECOND);
  await expect.poll(() => popUps).toEqual(['Your delivery to 1 Dock Road is on its way']);
  await page.evaluate('lastPopUp.onclick()');
  await expect(page).toHaveURL(new RegExp(`/deliveries/${stop.id}$`));

  await phone.open('settings');
  await page.getByRole('switch', { name: /^Arrived/ }).click();
  await expect.poll(async () => (await customer.get('/me')).user.popUps).not.toContain('arrived');
  await phone.open('notices');
  await expect(page.getByRole('button', { name: /is scheduled/ })).toBeVisible();

  await driver.deliver(stop);
  await sent(4);
  await passTime(15 * SECOND);
  await expect(page.getByRole('button', { name: /has arrived/ })).toBeVisible();
  await expect
    .poll(() => popUps)
    .toEqual(['Your delivery to 1 Dock Road is on its way', 'Your delivery to 1 Dock Road was delivered']);
});

for (const role of ['dispatcher', 'driver', 'customer'] as const) {
  test(`Settings shows a ${role} a note when notifications are denied`, async ({ company, openDevice }) => {
    const phone = await openDevice(await company.addPerson(role));
    await catchPopUps(phone, 'default', 'denied');
    await phone.open('settings');
    await phone.page.getByRole('button', { name: 'Allow notifications' }).click();
    await expect(phone.page.getByText('Notifications are denied.')).toBeVisible();
  });
}
