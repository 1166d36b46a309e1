import { SECOND } from '../domain/src/time.ts';
import { waitUntilInstalled } from './support/crew-steps.ts';
import { expect, test } from './support/fixtures.ts';

// As in a phone's browser, where only the service worker may show a pop-up, and only it hears of a tap.
const PHONE_POP_UPS = `
  window.Notification = class {
    static permission = 'granted';
    constructor() { throw new TypeError('Illegal constructor'); }
  };
  window.popUps = [];
  ServiceWorkerRegistration.prototype.showNotification = async (_, shown) => popUps.push(shown);
  ServiceWorkerRegistration.prototype.getNotifications = async () => popUps.map(() => ({ close: () => popUps.pop() }));`;

test("in a phone's browser a tap opens the delivery, and signing out clears the pop-ups", async ({
  company,
  openDevice,
  passTime,
}) => {
  const { trip, driver, stops } = await company.planTrip({ stops: 1 });
  const customer = await company.addCustomerOf(stops[0]);
  const phone = await openDevice(null, { clock: true, serviceWorkers: 'allow' });
  const { page, context } = phone;
  await waitUntilInstalled(phone);
  await context.addInitScript(PHONE_POP_UPS);
  await phone.open();
  await phone.signIn(customer);
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.startsWith('notices/http')));

  await driver.startTrip(trip);
  await expect.poll(() => passTime(15 * SECOND).then(() => page.evaluate('popUps.length'))).toBeGreaterThan(0);
  await context.serviceWorkers()[0].evaluate(
    (data) => {
      const tap = { notification: { data, close: () => undefined }, waitUntil: (work) => work.catch(() => undefined) };
      self.dispatchEvent(Object.assign(new Event('notificationclick'), tap));
    },
    await page.evaluate('popUps[0].data'),
  );
  await expect(page).toHaveURL(new RegExp(`/deliveries/${stops[0].id}$`));

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => page.evaluate('popUps.length')).toBe(0);
});
