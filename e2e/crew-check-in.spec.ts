import { travel } from '../domain/src/geo.ts';
import { SECOND } from '../domain/src/time.ts';
import { button, checkIn, deliver, openFirstStop, openStop, openTrip, sign, words } from './support/crew-steps.ts';
import { expect, test } from './support/fixtures.ts';

const attemptsIn = (read) => async () => (await read()).checkIns.map(({ result }) => result);

test('acceptance check 6: a check-in 500 m from the stop is refused, and the distance is shown', async ({
  company,
  openDevice,
}) => {
  const { phone, read } = await openFirstStop(company, openDevice, { metresAway: 500 });
  await button(phone, 'Check In').click();

  await expect(words(phone, 'You are 500 m away. Get within 200 m')).toBeVisible();
  await expect(button(phone, 'Retry')).toBeVisible();
  await expect(button(phone, 'Deliver')).toBeHidden();
  await expect.poll(attemptsIn(read)).toEqual(['too_far']);
  expect(await read()).toMatchObject({ status: 'en_route', checkInAt: null });
});

test('walking in from 500 m, the distance falls and the button turns ready', async ({ company, openDevice }) => {
  const { phone, stop, read } = await openFirstStop(company, openDevice, { metresAway: 500 });
  for (const [metres, range] of [
    [500, 'Out of range'],
    [201, 'Out of range'],
    [199, 'In range'],
  ]) {
    await phone.moveTo(travel(stop, 180, metres), 12);
    await expect(words(phone, new RegExp(`^${metres} m$`))).toBeVisible();
    await expect(words(phone, range)).toBeVisible();
  }
  await expect(words(phone, 'GPS accuracy ±12 m')).toBeVisible();

  await button(phone, 'Back').click();
  await button(phone, `You are at ${stop.customerName}. Check in`).click();
  await expect(words(phone, 'You checked in at')).toBeVisible();
  await expect.poll(read).toMatchObject({ status: 'arrived', checkIns: [{ result: 'accepted', distanceM: 199 }] });
});

test('weak GPS can be cancelled, is refused after 20 s, and passes as soon as it improves', async ({
  company,
  openDevice,
  passTime,
}) => {
  const { phone, stop, read } = await openFirstStop(company, openDevice, { accuracyM: 140, clock: true });
  const sampling = phone.page.getByRole('progressbar', { name: 'Getting a better position' });

  await button(phone, 'Check In').click();
  await button(phone, 'Cancel').click();
  await button(phone, 'Check In').click();
  await expect(sampling).toBeVisible();
  await passTime(20 * SECOND);
  await expect(words(phone, 'GPS is too weak (140 m). Step outside')).toBeVisible();

  await button(phone, 'Retry').click();
  await expect(sampling).toBeVisible();
  await phone.moveTo(stop, 15);
  await expect(button(phone, 'Deliver')).toBeVisible();
  await expect.poll(attemptsIn(read)).toEqual(['weak_gps', 'accepted']);
});

test('in a basement, check-in waits 20 s for the GPS and then rests on the fix from the door', async ({
  company,
  openDevice,
  passTime,
}) => {
  const { phone, read } = await openFirstStop(company, openDevice, { metresAway: 40, clock: true });
  await expect(words(phone, /^In range$/)).toBeVisible();
  // Downstairs the GPS stays on and says nothing, as a browser's does in a page that is not in front.
  await phone.page.evaluate(() => Object.defineProperty(document, 'hidden', { value: true }));
  await passTime(31 * SECOND);
  await expect(words(phone, 'Looking for GPS')).toBeVisible();

  await button(phone, 'Check In').click();
  await expect(words(phone, 'Getting a better position')).toBeVisible();
  await passTime(20 * SECOND);
  await expect(words(phone, 'this phone’s last position was used')).toBeVisible();
  await expect(button(phone, 'Deliver')).toBeVisible();
  await expect.poll(read).toMatchObject({ status: 'arrived', checkIns: [{ result: 'accepted', distanceM: 40 }] });
});

test('a pin that the dispatcher moves reaches the retry', async ({ company, openDevice }) => {
  const { phone, stop, read } = await openFirstStop(company, openDevice, { metresAway: 600, clock: true });
  await button(phone, 'Check In').click();
  await expect.poll(attemptsIn(read)).toEqual(['too_far']);

  await company.dispatcher.patch(`/deliveries/${stop.id}`, travel(stop, 180, 600));
  // A poll that brings the pin first turns Retry back into Check In.
  await button(phone, /^(Retry|Check In)$/).click();
  await expect(button(phone, 'Deliver')).toBeVisible();
  await expect.poll(attemptsIn(read)).toEqual(['too_far', 'accepted']);
});

test('after a refusal the crew takes a signature for review, and moves on', async ({ company, openDevice }) => {
  const { phone, next, read } = await openFirstStop(company, openDevice, { role: 'helper', metresAway: 600 });
  await expect(button(phone, 'Take signature for review')).toBeHidden();
  await button(phone, 'Check In').click();
  await button(phone, 'Take signature for review').click();
  await expect(words(phone, 'goes to your dispatcher for review')).toBeVisible();
  await sign(phone);

  await expect(words(phone, 'Signed, waiting for dispatcher')).toBeVisible();
  await expect(button(phone, `Next stop: ${next.customerName}`)).toBeVisible();
  await expect.poll(read).toMatchObject({ proof: null, heldProofs: [{ receiverName: 'Rosa Vidal' }] });
  await button(phone, /1 signature sent for review/).click();
  await expect(words(phone, 'Your dispatcher has this signature')).toBeVisible();
});

test("the helper signs on the driver's check-in", async ({ company, openDevice }) => {
  const { phone: drivers, driver, helper, stop, read } = await openFirstStop(company, openDevice);
  const helpers = await openDevice(helper, { at: stop });
  await openTrip(helpers);
  await openStop(helpers, stop);
  await checkIn(drivers, stop);

  await expect(words(helpers, 'Dev Malhotra checked in at')).toBeVisible({ timeout: 40 * SECOND });
  await expect(button(helpers, 'Cancel delivery')).toBeHidden();
  await deliver(helpers);
  await expect.poll(read).toMatchObject({
    status: 'delivered',
    checkIns: [{ userId: driver.id }],
    proof: { capturedBy: helper.id, locationVerified: true },
  });
});
