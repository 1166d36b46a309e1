import { travel } from '../domain/src/geo.ts';
import { SECOND } from '../domain/src/time.ts';
import { button, deliver, openFirstStop, openStop, openTrip, sign, words } from './support/crew-steps.ts';
import { confirmWithNote, openDelivery } from './support/delivery-steps.ts';
import { LAPTOP_SIZE } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';

test('a wrong pin is mended in one tap, and the retry passes', async ({ company, openDevice }) => {
  const { driver, stops } = await company.activeTrip();
  const [stop] = stops;
  const read = () => company.dispatcher.get(`/deliveries/${stop.id}`);
  const phone = await openDevice(driver, { at: travel(stop, 0, 449.5) });
  await openTrip(phone);
  await openStop(phone, stop);
  await button(phone, 'Check In').click();
  await expect.poll(read).toMatchObject({ checkInRefused: true });

  const desk = await openDevice(company.dispatcher, { viewport: LAPTOP_SIZE });
  await openDelivery(desk, stop);
  await expect(desk.page.getByRole('img', { name: 'Attempt 1. Check-in refused: 450 m from the pin' })).toBeVisible();
  await button(desk, 'Move pin here').click();
  await expect(words(desk, 'Changed the pin by 450 m')).toBeVisible();
  await expect(button(desk, 'Move pin here')).toBeHidden();

  await button(phone, /^(Retry|Check In)$/).click();
  await deliver(phone);
  await expect.poll(read).toMatchObject({ status: 'delivered' });
  await desk.page.reload();
  await expect(words(desk, 'Signed for by Rosa Vidal')).toBeVisible();
  await expect(words(desk, 'Pin was moved during the visit').first()).toBeVisible();
});

test('a moved pin can be put back, and a weak reading cannot move it', async ({ company, openDevice }) => {
  const { driver, stops } = await company.activeTrip();
  const [stop] = stops;
  await driver.checkIn(stop, { fix: { ...travel(stop, 90, 900), accuracyM: 140 } });
  await driver.checkIn(stop, { fix: travel(stop, 0, 500) });
  const desk = await openDevice(company.dispatcher);
  await openDelivery(desk, stop);
  await expect(button(desk, 'Move pin here')).toHaveCount(1);
  await button(desk, 'Move pin here').click();
  await expect(button(desk, 'Move pin here')).toBeHidden();
  await button(desk, 'Undo').click();
  await expect(button(desk, 'Move pin here')).toBeVisible();
  expect(await company.dispatcher.get(`/deliveries/${stop.id}`)).toMatchObject({ lat: stop.lat, lon: stop.lon });
});

test('both sides are told when a moved pin costs a check-in', async ({ company, openDevice, passTime }) => {
  const { phone, stop } = await openFirstStop(company, openDevice, { checkedIn: true, clock: true });
  await company.dispatcher.patch(`/deliveries/${stop.id}`, travel(stop, 0, 1100));
  await passTime(31 * SECOND);
  await expect(words(phone, 'Your dispatcher moved the pin')).toBeVisible();
  const desk = await openDevice(company.dispatcher);
  await openDelivery(desk, stop);
  await expect(words(desk, 'this check-in no longer counts')).toBeVisible();
});

test('the customer and the crew learn where a held signature stands', async ({ company, openDevice, passTime }) => {
  const { phone, stop, read } = await openFirstStop(company, openDevice, { metresAway: 600, clock: true });
  await button(phone, 'Check In').click();
  await button(phone, 'Take signature for review').click();
  await sign(phone);
  await expect.poll(read).toMatchObject({ proofHeld: true });
  const shop = await openDevice(await company.addCustomerOf(stop));
  await expect(words(shop, 'Delivery being confirmed')).toBeVisible();

  const desk = await openDevice(company.dispatcher);
  await openDelivery(desk, stop);
  await button(desk, 'Move pin here').click();
  await expect(words(desk, 'already taken a signature')).toBeVisible();
  await button(desk, 'Reject').click();
  await confirmWithNote(desk, 'Reject', 'Signed at the wrong shop');
  await expect.poll(read).toMatchObject({ proofHeld: false });
  await passTime(31 * SECOND);
  await expect(words(phone, 'Your dispatcher did not accept this signature')).toBeVisible();
  await expect(words(phone, 'sent for review')).toBeHidden();
});

test('a held proof is viewed, and accepted with a note', async ({ company, openDevice }) => {
  const { helper, stops } = await company.activeTrip();
  const [stop] = stops;
  const read = () => company.dispatcher.get(`/deliveries/${stop.id}`);
  const phone = await openDevice(helper, { at: travel(stop, 0, 600) });
  await openTrip(phone);
  await openStop(phone, stop);
  await button(phone, 'Check In').click();
  await button(phone, 'Take signature for review').click();
  await sign(phone);
  await expect.poll(read).toMatchObject({ proofHeld: true });

  const desk = await openDevice(company.dispatcher, { viewport: LAPTOP_SIZE });
  await openDelivery(desk, stop);
  await expect(desk.page.getByRole('img', { name: 'Signature of Rosa Vidal' })).toBeAttached();
  await expect(words(desk, /^there was no valid check-in$/i)).toBeVisible();
  await button(desk, 'Accept').click();
  await confirmWithNote(desk, 'Accept', ' ');
  await expect(words(desk, 'Use at least 3 characters')).toBeVisible();
  await confirmWithNote(desk, 'Accept', 'Rang Rosa, who has the crates');

  await expect(words(desk, 'Location not verified')).toBeVisible();
  await expect(words(desk, 'Held signature accepted: Rang Rosa, who has the crates')).toBeVisible();
  expect(await read()).toMatchObject({ status: 'delivered', proof: { locationVerified: false } });
});

test('a signature for a cancelled delivery can only be rejected, and stays as evidence', async ({
  company,
  openDevice,
}) => {
  const { driver, stops } = await company.activeTrip();
  const [stop] = stops;
  await company.dispatcher.cancel(stop);
  await driver.sendProof(stop);
  const desk = await openDevice(company.dispatcher);
  await openDelivery(desk, stop);
  await expect(button(desk, 'Accept')).toBeHidden();
  await button(desk, 'Reject').click();
  await confirmWithNote(desk, 'Reject', 'Goods were collected again');

  await expect(words(desk, 'Rejected signature')).toBeVisible();
  await expect(desk.page.getByRole('img', { name: 'Signature of Rosa Vidal' })).toBeAttached();
  await expect(button(desk, 'Reject')).toBeHidden();
});

test('flags and the second witness are told in words', async ({ company, openDevice }) => {
  const { trip, driver, helper, stops } = await company.activeTrip();
  const [near, far] = stops;
  await helper.sendFixes(trip, [travel(near, 0, 11.5)]);
  await driver.checkIn(near, { fix: { mocked: true } });
  await driver.checkIn(far);
  const desk = await openDevice(company.dispatcher);

  await openDelivery(desk, near);
  await expect(words(desk, "Confirmed by helper's phone, 12 m away")).toBeVisible();
  await expect(words(desk, 'Phone reported a mock location')).toBeVisible();
  await expect(words(desk, 'hints, not accusations')).toBeVisible();
  await openDelivery(desk, far);
  await expect(words(desk, "Far from helper's phone, which was 1 km away")).toBeVisible();
});
