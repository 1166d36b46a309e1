import { DAY, HOUR, SECOND, toIso } from '../domain/src/time.ts';
import { button, words } from './support/crew-steps.ts';
import { openDelivery, printWith } from './support/delivery-steps.ts';
import { expect, test } from './support/fixtures.ts';

test('a customer follows their own delivery from its ETA to its proof', async ({
  server,
  company,
  openDevice,
  passTime,
}) => {
  const { driver, stops } = await company.activeTrip();
  const [own, neighbours] = stops;
  const nextWeek = server.now() + 7 * DAY;
  await company.addDelivery({
    customerName: own.customerName,
    customerEmail: own.customerEmail,
    windowStart: toIso(nextWeek),
    windowEnd: toIso(nextWeek + HOUR),
  });
  const phone = await openDevice(await company.addCustomerOf(own), { clock: true });
  const cards = phone.page.getByRole('button', { name: /Dock Road/ });
  await expect(cards).toHaveText([/ETA .*\d\d:\d\d.*En route/, /Waiting to be scheduled.*Pending/]);
  await expect(words(phone, neighbours.address)).toBeHidden();

  await cards.first().click();
  await expect(words(phone, 'Time window')).toBeVisible();
  await driver.checkIn(own, { fix: { mocked: true } });
  await driver.sendProof(own);
  await passTime(16 * SECOND);
  await expect(phone.page.getByRole('img', { name: 'Signature of Rosa Vidal' })).toBeAttached({ timeout: 40 * SECOND });
  const sheet = await printWith(phone, 'Print proof of delivery');
  expect(sheet.text).toContain("Customer's copy");
  expect(sheet.text).not.toContain('mock');

  await button(phone, 'Back').click();
  await button(phone, 'Notices').click();
  await expect(words(phone, `Your delivery to ${own.address} is on its way`)).toBeVisible();
});

test("a customer gets the reason for a cancellation, but not its note, nor another's delivery", async ({
  company,
  openDevice,
}) => {
  const [own, neighbours] = [await company.addDelivery(), await company.addDelivery()];
  await company.dispatcher.cancel(own, { reasonCode: 'damaged', note: 'Dropped at the depot' });
  const phone = await openDevice(await company.addCustomerOf(own));
  await openDelivery(phone, own);
  await expect(words(phone, 'Damaged')).toBeVisible();
  await expect(words(phone, 'Dropped at the depot')).toBeHidden();

  await phone.open(`deliveries/${neighbours.id}`);
  await expect(words(phone, 'This was not found')).toBeVisible();
});

test('a customer with no deliveries is told what will appear', async ({ company, openDevice }) => {
  const phone = await openDevice(await company.addPerson('customer'));
  await expect(words(phone, 'When Harbour Foods books a delivery for you')).toBeVisible();
});
