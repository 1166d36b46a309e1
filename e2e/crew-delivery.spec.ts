import {
  button,
  cancelStop,
  checkIn,
  drawSignature,
  field,
  openFirstStop,
  openTrip,
  stopRow,
  words,
} from './support/crew-steps.ts';
import { expect, test } from './support/fixtures.ts';

test('acceptance check 7: a blank signature is blocked, and a drawn one delivers and tells the customer', async ({
  server,
  company,
  openDevice,
}) => {
  const { phone, stop, next, read } = await openFirstStop(company, openDevice);
  const customer = await company.addCustomerOf(stop);
  const name = field(phone, 'Receiver name');
  const blank = words(phone, 'The signature is blank or too short');
  await checkIn(phone, stop);
  await button(phone, 'Deliver').click();

  await name.fill('R');
  await button(phone, 'Confirm').click();
  await expect(blank).toBeVisible();
  await expect(words(phone, 'Use at least 2 characters')).toBeVisible();
  await name.fill('  Rosa Vidal ');
  await drawSignature(phone);
  await expect(blank).toBeHidden();
  await button(phone, 'Clear').click();
  await drawSignature(phone, 9);
  await button(phone, 'Confirm').click();
  await expect(blank).toBeVisible();
  await expect.poll(read).toMatchObject({ status: 'arrived', proof: null });

  await drawSignature(phone);
  await button(phone, 'Accept').click();
  await expect(words(phone, 'Signature accepted')).toBeVisible();
  const before = server.now();
  await button(phone, 'Confirm').click();
  await expect(button(phone, `Next stop: ${next.customerName}`)).toBeInViewport();
  await expect.poll(read).toMatchObject({ status: 'delivered', proof: { receiverName: 'Rosa Vidal' } });

  const { deliveredAt, proof } = await read();
  expect(Date.parse(deliveredAt)).toBeGreaterThanOrEqual(before);
  expect(Date.parse(deliveredAt)).toBeLessThanOrEqual(server.now());
  const { bytes } = await customer.call('GET', `/files/${proof.signatureFileId}`);
  const png = Buffer.from(bytes);
  expect(png.toString('ascii', 1, 4)).toBe('PNG');
  // As wide as the pad on this screen, so it is the phone's capture and not the server's drawing of the strokes.
  expect(png.readUInt32BE(16)).toBeLessThan(390);

  const home = await openDevice(customer);
  await home.open('notices');
  await expect(words(home, `Your delivery to ${stop.address} was delivered`).first()).toBeVisible();
});

test('acceptance check 8: the note "no" is refused, and a 25-character note cancels', async ({
  company,
  openDevice,
}) => {
  const { phone, read } = await openFirstStop(company, openDevice);
  await cancelStop(phone, 'no');
  await expect(phone.page.getByRole('alert').filter({ hasText: 'Use at least 10 characters' })).toBeVisible();
  expect(await read()).toMatchObject({ status: 'en_route', cancellation: null });

  const note = 'Shutters down, no answer.';
  expect(note).toHaveLength(25);
  await field(phone, 'Note').fill(note);
  await button(phone, 'Confirm cancellation').click();
  await expect(words(phone, 'This delivery is cancelled')).toBeVisible();
  await expect.poll(read).toMatchObject({ status: 'cancelled', cancellation: { reasonCode: 'customer_absent', note } });
});

test('the cancel form tells of a missing reason and a short note together', async ({ company, openDevice }) => {
  const { phone } = await openFirstStop(company, openDevice);
  await button(phone, 'Cancel delivery').click();
  await button(phone, 'Confirm cancellation').click();
  await expect(phone.page.getByRole('alert')).toHaveText(['Choose one of the options', 'Use at least 10 characters']);
  await phone.page.getByRole('radio', { name: 'Other' }).click();
  await expect(phone.page.getByRole('alert')).toHaveText(['Use at least 20 characters']);
});

test('acceptance check 10: stopping with an open stop warns, and the stop returns to assigned', async ({
  company,
  openDevice,
}) => {
  const {
    driver,
    trip,
    stops: [done, open],
  } = await company.activeTrip();
  const read = () => company.dispatcher.get(`/trips/${trip.id}`);
  await driver.deliver(done);
  const phone = await openDevice(driver, { at: done });
  const warning = phone.page.getByRole('dialog');
  await openTrip(phone);
  await expect(stopRow(phone, open)).toContainText('En route');

  await button(phone, 'Stop Trip').click();
  await expect(warning).toContainText('1 stop is still open');
  await button(phone, 'Keep going').click();
  expect(await read()).toMatchObject({ status: 'active' });

  await button(phone, 'Stop Trip').click();
  await warning.getByRole('button', { name: 'Stop Trip' }).click();
  await expect(stopRow(phone, open)).toContainText('Assigned');
  await expect
    .poll(read)
    .toMatchObject({ status: 'stopped', stops: [{ status: 'delivered' }, { status: 'assigned' }] });
});

test('a stop whose signature waits for review is not counted as open', async ({ company, openDevice }) => {
  const { driver, stops } = await company.activeTrip();
  await driver.sendProof(stops[0]);
  const phone = await openDevice(driver, { at: stops[0] });
  await openTrip(phone);

  await button(phone, 'Stop Trip').click();
  await expect(phone.page.getByRole('dialog')).toContainText(
    /1 stop is still open.*The signature that waits for review is kept/,
  );
});

test('a finger draws without scrolling a small screen, and leaving asks first', async ({ company, openDevice }) => {
  const {
    driver,
    stops: [stop],
  } = await company.activeTrip();
  await driver.checkIn(stop);
  const phone = await openDevice(driver, {
    at: stop,
    hasTouch: true,
    isMobile: true,
    viewport: { width: 320, height: 480 },
  });
  await openTrip(phone);
  await button(phone, `Deliver to ${stop.customerName}`).click();
  const pad = phone.page.getByRole('img', { name: 'Signature pad' });
  await expect(button(phone, 'Confirm')).toBeInViewport();
  const box = await pad.boundingBox();

  const screen = await phone.context.newCDPSession(phone.page);
  const touch = (type, step) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{ x: box.x + 60 + step * 3, y: box.y + 180 - step * 8 }],
    });
  await touch('touchStart', 0);
  for (let step = 1; step <= 20; step++) await touch('touchMove', step);
  await touch('touchEnd', 20);
  expect(await pad.boundingBox()).toEqual(box);
  await button(phone, 'Accept').click();
  await expect(words(phone, 'Signature accepted')).toBeVisible();

  await button(phone, 'Back').click();
  await button(phone, 'Keep editing').click();
  await expect(words(phone, 'Signature accepted')).toBeVisible();
});

test('a trip of 200 stops draws only the rows near the screen, and reaches the last', async ({
  company,
  openDevice,
}) => {
  const { driver, stops } = await company.activeTrip({ stops: 200 });
  const phone = await openDevice(driver, { at: stops[0] });
  await openTrip(phone);
  await expect(button(phone, `You are at ${stops[0].customerName}. Check in`)).toBeInViewport();
  expect(await words(phone, 'Dock Road').count()).toBeLessThan(60);
  await stopRow(phone, stops[0]).hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 5000);
    await expect(stopRow(phone, stops[199])).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });
});
