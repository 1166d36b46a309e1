import { travel } from '../domain/src/geo.ts';
import { SECOND } from '../domain/src/time.ts';
import { button, checkIn, deliver, openStop, openTrip, sign, words } from './support/crew-steps.ts';
import { expect, test } from './support/fixtures.ts';

const readerOf = (company, stop) => () => company.dispatcher.get(`/deliveries/${stop.id}`);
const attemptsOf = (company, stop) => async () =>
  (await readerOf(company, stop)()).checkIns.map(({ result }) => result);

test('acceptance check 6: a check-in 500 m from the stop is refused, and the distance is shown', async ({
  company,
  openDevice,
}) => {
  const {
    driver,
    stops: [stop],
  } = await company.activeTrip();
  const phone = await openDevice(driver, { at: travel(stop, 180, 500) });
  await openTrip(phone);
  await openStop(phone, stop);
  await button(phone, 'Check In').click();

  await expect(words(phone, 'You are 500 m away. Get within 200 m')).toBeVisible();
  await expect(button(phone, 'Retry')).toBeVisible();
  await expect(button(phone, 'Deliver')).toBeHidden();
  await expect.poll(attemptsOf(company, stop)).toEqual(['too_far']);
  expect(await readerOf(company, stop)()).toMatchObject({ status: 'en_route', checkInAt: null });
});

test('walking in from 500 m, the distance falls and the button turns ready', async ({ company, openDevice }) => {
  const {
    driver,
    stops: [stop],
  } = await company.activeTrip();
  const phone = await openDevice(driver, { at: travel(stop, 180, 500) });
  await openTrip(phone);
  await button(phone, `Next stop: ${stop.customerName}`).click();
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
  await expect
    .poll(readerOf(company, stop))
    .toMatchObject({ status: 'arrived', checkIns: [{ result: 'accepted', distanceM: 199 }] });
});

test('weak GPS can be cancelled, is refused after 20 s, and passes as soon as it improves', async ({
  company,
  openDevice,
  passTime,
}) => {
  const {
    driver,
    stops: [stop],
  } = await company.activeTrip();
  const phone = await openDevice(null, { clock: true });
  await phone.moveTo(stop, 140);
  await phone.signIn(driver);
  await openTrip(phone);
  await openStop(phone, stop);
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
  await expect.poll(attemptsOf(company, stop)).toEqual(['weak_gps', 'accepted']);
});

test('a pin that the dispatcher moves reaches the retry', async ({ company, openDevice }) => {
  const {
    driver,
    stops: [stop],
  } = await company.activeTrip();
  const door = travel(stop, 0, 600);
  const phone = await openDevice(driver, { at: door, clock: true });
  await openTrip(phone);
  await openStop(phone, stop);
  await button(phone, 'Check In').click();
  await expect.poll(attemptsOf(company, stop)).toEqual(['too_far']);

  await company.dispatcher.patch(`/deliveries/${stop.id}`, door);
  // A poll that brings the pin first turns Retry back into Check In.
  await button(phone, /^(Retry|Check In)$/).click();
  await expect(button(phone, 'Deliver')).toBeVisible();
  await expect.poll(attemptsOf(company, stop)).toEqual(['too_far', 'accepted']);
});

test('after a refusal the crew takes a signature for review, and moves on', async ({ company, openDevice }) => {
  const {
    helper,
    stops: [stop, next],
  } = await company.activeTrip();
  const phone = await openDevice(helper, { at: travel(stop, 0, 600) });
  await openTrip(phone);
  await openStop(phone, stop);
  await expect(button(phone, 'Take signature for review')).toBeHidden();
  await button(phone, 'Check In').click();
  await button(phone, 'Take signature for review').click();
  await expect(words(phone, 'goes to your dispatcher for review')).toBeVisible();
  await sign(phone);

  await expect(words(phone, 'Signed, waiting for dispatcher')).toBeVisible();
  await expect(button(phone, `Next stop: ${next.customerName}`)).toBeVisible();
  await expect
    .poll(readerOf(company, stop))
    .toMatchObject({ proof: null, heldProofs: [{ receiverName: 'Rosa Vidal' }] });
  await button(phone, /1 signature sent for review/).click();
  await expect(words(phone, 'Your dispatcher has this signature')).toBeVisible();
});

test("the helper signs on the driver's check-in", async ({ company, openDevice }) => {
  const {
    driver,
    helper,
    stops: [stop],
  } = await company.activeTrip();
  const [drivers, helpers] = [await openDevice(driver, { at: stop }), await openDevice(helper, { at: stop })];
  for (const phone of [helpers, drivers]) {
    await openTrip(phone);
    await openStop(phone, stop);
  }
  await checkIn(drivers, stop);

  await expect(words(helpers, 'Dev Malhotra checked in at')).toBeVisible({ timeout: 40 * SECOND });
  await expect(button(helpers, 'Cancel delivery')).toBeHidden();
  await deliver(helpers);
  await expect.poll(readerOf(company, stop)).toMatchObject({
    status: 'delivered',
    checkIns: [{ userId: driver.id }],
    proof: { capturedBy: helper.id, locationVerified: true },
  });
});
