import { createHash } from 'node:crypto';
import { travel } from '../domain/src/geo.ts';
import { MINUTE } from '../domain/src/time.ts';
import { signaturePng } from '../testing/signature-png.ts';
import { openDelivery, printWith } from './support/delivery-steps.ts';
import { expect, test } from './support/fixtures.ts';

const MARKUP = '<img src=x onerror="alert(1)"><b>Rosa</b> & Co';

test("the sheet holds the whole record on one page, markup stays text, and the customer's copy has no doubts", async ({
  company,
  openDevice,
}) => {
  const { trip, driver, helper, stops } = await company.activeTrip();
  const [stop] = stops;
  await helper.sendFixes(trip, [travel(stop, 0, 41)]);
  await driver.checkIn(stop, { fix: { ...travel(stop, 0, 29.5), mocked: true } });
  await driver.sendProof(stop, { receiverName: MARKUP });
  const desk = await openDevice(company.dispatcher);
  await openDelivery(desk, stop);

  const office = await printWith(desk, 'Print proof of delivery');
  const customer = await printWith(desk, "Print customer's copy");
  const digest = createHash('sha256').update(signaturePng()).digest('hex');
  const record = ['Harbour Foods', stop.customerName, stop.address, '3 crates', 'Time window', MARKUP, digest];
  for (const sheet of [office, customer]) {
    expect(sheet).toMatchObject({ pageCount: 1, styled: true, imageWidths: [signaturePng().readUInt32BE(16)] });
    for (const line of [...record, 'Checked in 30 m from the pin', 'Signed', 'Reached the server'])
      expect(sheet.text).toContain(line);
  }
  for (const staffOnly of ["Confirmed by helper's phone, 12 m away", 'Phone reported a mock location']) {
    expect(office.text).toContain(staffOnly);
    expect(customer.text).not.toContain(staffOnly);
  }
});

test('the longest texts, a review note and a clock correction still fit one page', async ({
  server,
  company,
  openDevice,
}) => {
  const wide = (length: number) => 'W'.repeat(length);
  const delivery = await company.addDelivery({
    customerName: wide(100),
    address: wide(300),
    itemsNote: 'WWWW\n'.repeat(200),
  });
  const { driver, stops } = await company.activeTrip({
    stops: [delivery],
    driver: await company.addPerson('driver', { name: wide(100) }),
  });
  const phoneTime = server.now() + 45 * MINUTE;
  await driver.sendProof(stops[0], {
    at: phoneTime,
    receiverName: wide(60),
  });
  const [held] = (await company.dispatcher.get(`/deliveries/${delivery.id}`)).heldProofs;
  await company.dispatcher.post(`/deliveries/${delivery.id}/held-proofs/${held.id}/accept`, { note: 'M'.repeat(300) });
  const desk = await openDevice(company.dispatcher);
  await openDelivery(desk, delivery);

  const office = await printWith(desk, 'Print proof of delivery');
  expect(office.pageCount).toBe(1);
  for (const line of ['corrected by 45 min', 'Location not verified', 'M'.repeat(300)])
    expect(office.text).toContain(line);
  expect((await printWith(desk, "Print customer's copy")).text).not.toContain('MMM');
});
