import { DAY, HOUR, MINUTE, SECOND } from '../domain/src/time.ts';
import { Caller } from '../testing/caller.ts';
import { DEPOT } from '../testing/company.ts';
import {
  button,
  cancelStop,
  checkIn,
  deliver,
  drawSignature,
  field,
  openFirstStop,
  readerOf,
  startTrip,
  stopTrip,
  waitUntilInstalled,
  words,
} from './support/crew-steps.ts';
import { Device } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';

/** A driver who is checked in at the first stop, on its screen, with no signal. */
async function offlineAtTheDoor(company, openDevice, options = {}) {
  const door = await openFirstStop(company, openDevice, { checkedIn: true, serviceWorkers: 'allow', ...options });
  await waitUntilInstalled(door.phone);
  await door.phone.goOffline();
  return door;
}

async function expectDeliveredOnce(company, stop) {
  await expect.poll(readerOf(company, stop)).toMatchObject({ status: 'delivered', heldProofs: [] });
  const notices = async () => (await company.dispatcher.get(`/notifications?deliveryId=${stop.id}`)).items;
  await expect.poll(async () => (await notices()).filter(({ kind }) => kind === 'delivered')).toHaveLength(1);
}

test('acceptance check 9: a delivery confirmed offline is 1 queued item, outlasts a reload, and uploads once', async ({
  company,
  openDevice,
}) => {
  const { phone, stop } = await offlineAtTheDoor(company, openDevice);
  await deliver(phone);
  await expect(words(phone, '1 item queued')).toBeVisible();
  await phone.page.reload();
  await expect(words(phone, '1 item queued')).toBeVisible();
  await expect(words(phone, 'Delivered at')).toBeVisible();
  expect(await readerOf(company, stop)()).toMatchObject({ status: 'arrived' });

  const uploads = [];
  phone.context.on('response', (answer) => answer.url().endsWith('/proof') && uploads.push(answer.status()));
  await phone.goOnline();
  await expectDeliveredOnce(company, stop);
  await expect(words(phone, 'queued')).toBeHidden();
  expect(uploads).toEqual([200]);
});

test('a whole day offline: cold start, Start, 40 stops and Stop upload in order, with their own times', async ({
  server,
  company,
  openDevice,
  passTime,
}) => {
  test.setTimeout(10 * MINUTE);
  // From 08:00 tomorrow, since a stopped trip leaves the phone's list at midnight.
  await passTime(DAY - (server.now() % DAY) + 8 * HOUR);
  const { driver, trip, stops } = await company.planTrip({ stops: 40 });
  const phone = await openDevice(driver, { at: DEPOT, serviceWorkers: 'allow', clock: true });
  await expect(button(phone, 'Open trip')).toBeVisible();
  await waitUntilInstalled(phone);
  await phone.goOffline();
  await phone.page.reload();
  await startTrip(phone);

  const visits = [];
  for (const stop of stops) {
    await button(phone, `Next stop: ${stop.customerName}`).click();
    await passTime(10 * MINUTE);
    const from = server.now();
    await checkIn(phone, stop);
    await deliver(phone, `Receiver of ${stop.customerName}`);
    visits.push({ from, to: server.now() });
  }
  await button(phone, 'Back to trip').click();
  await stopTrip(phone);
  await expect(words(phone, '82 items queued')).toBeVisible();

  const lastSeen = server.now();
  await passTime(60 * MINUTE);
  await phone.goOnline();
  const read = () => company.dispatcher.get(`/trips/${trip.id}`);
  await expect.poll(read, { timeout: 2 * MINUTE }).toMatchObject({ status: 'stopped' });
  await expect(words(phone, /queued|rejected|review/)).toBeHidden();
  expect(Date.parse((await read()).stoppedAt)).toBeLessThan(lastSeen + 30 * SECOND);
  for (const [index, stop] of stops.entries()) {
    const { deliveredAt, proof } = await readerOf(company, stop)();
    expect(proof).toMatchObject({ receiverName: `Receiver of ${stop.customerName}`, locationVerified: true });
    expect(Date.parse(deliveredAt)).toBeGreaterThan(visits[index].from - MINUTE);
    expect(Date.parse(deliveredAt)).toBeLessThan(visits[index].to + MINUTE);
  }
});

test('two tabs share one queue', async ({ server, company, openDevice }) => {
  const { phone, trip, stop: first, next: second } = await offlineAtTheDoor(company, openDevice);
  const tab = new Device(phone.context, await phone.context.newPage(), server);
  await tab.open(`trips/${trip.id}/stops/${second.id}`);
  await deliver(phone);
  await cancelStop(tab);
  for (const each of [phone, tab]) await expect(words(each, '2 items queued')).toBeVisible();

  await phone.goOnline();
  await expectDeliveredOnce(company, first);
  await expect.poll(readerOf(company, second)).toMatchObject({ status: 'cancelled' });
  for (const each of [phone, tab]) await expect(words(each, /queued|rejected/)).toBeHidden();
});

test('an expired session returns to Sign-in and keeps the queue', async ({ server, company, openDevice, passTime }) => {
  const { phone, driver, stop } = await offlineAtTheDoor(company, openDevice, { clock: true });
  await deliver(phone);
  const signedAt = server.now();
  await passTime(31 * DAY);
  await phone.goOnline();
  await expect(button(phone, /^Sign in$/i)).toBeVisible();

  await phone.signIn(driver);
  const { token } = await new Caller(server).post('/auth/sign-in', {
    email: company.dispatcher.email,
    password: company.dispatcher.password,
  });
  const read = () => new Caller(server, token).get(`/deliveries/${stop.id}`);
  await expect.poll(read).toMatchObject({ status: 'delivered' });
  expect(Math.abs(Date.parse((await read()).deliveredAt) - signedAt)).toBeLessThan(DAY);
});

test('full storage is told before any success, and the signature is still there to confirm', async ({
  company,
  openDevice,
}) => {
  const { phone, stop } = await offlineAtTheDoor(company, openDevice);
  await button(phone, 'Deliver').click();
  await phone.page.evaluate(() => {
    for (let size = 2 ** 22, count = 0; size >= 1;)
      try {
        localStorage.setItem(`filler${count++}`, 'x'.repeat(size));
      } catch {
        size /= 2;
      }
  });
  await drawSignature(phone, 120);
  await field(phone, 'Receiver name').fill('Rosa Vidal');
  await button(phone, 'Confirm').click();
  await expect(words(phone, 'Not saved')).toBeVisible();

  await phone.page.evaluate(() => localStorage.removeItem('filler0'));
  await button(phone, 'Confirm').click();
  await expect(words(phone, 'Delivered at')).toBeVisible();
  await phone.goOnline();
  await expectDeliveredOnce(company, stop);
});
