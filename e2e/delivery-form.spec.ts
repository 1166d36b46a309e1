import { DAY, toIso } from '../domain/src/time.ts';
import { foundCompany } from '../testing/company.ts';
import { button, words } from './support/crew-steps.ts';
import { expect, test } from './support/fixtures.ts';
import { BAKERY, field, fillIn, loseNextAnswer, saveDelivery, tile } from './support/dispatcher-steps.ts';

const nextYear = new Date().getUTCFullYear() + 1;

test('each refused value gets its message, and nothing typed is lost', async ({ company, openDevice }) => {
  const desk = await openDevice(company.dispatcher);
  await desk.open('deliveries/form');
  await fillIn(desk, {
    'Customer e-mail': 'oak@',
    'Start date': `${nextYear}-05-04`,
    'Items note (optional)': 'Flour',
  });
  await fillIn(desk, { 'End date': `${nextYear}-05-04`, 'Start time': '12:00', 'End time': '09:00' });
  await button(desk, 'Save delivery').click();
  await expect(words(desk, 'Fill this in')).toHaveCount(2);
  await expect(words(desk, 'Enter an e-mail address')).toBeVisible();
  await expect(words(desk, 'Place the pin')).toBeVisible();
  await expect(words(desk, 'The window must not end before it starts')).toBeVisible();

  await field(desk, 'Start time').fill('08:00');
  await expect(words(desk, 'The window must not end before it starts')).toBeHidden();
  await button(desk, 'Back').click();
  await button(desk, 'Keep editing').click();
  await saveDelivery(desk, { ...BAKERY, 'Customer e-mail': ' Oak@Example.com ' });
  expect((await company.dispatcher.get('/deliveries')).items).toMatchObject([
    { customerEmail: 'oak@example.com', itemsNote: 'Flour', windowStart: `${nextYear}-05-04T08:00:00.000Z` },
  ]);
});

test('coordinates are read as people paste them', async ({ company, openDevice }) => {
  const desk = await openDevice(company.dispatcher);
  await desk.open('deliveries');
  for (const Coordinates of ['52.52, 13.40', '52,52; 13,40', `52°31'12"N 13°24'E`]) {
    await button(desk, 'New delivery').click();
    await saveDelivery(desk, { ...BAKERY, Coordinates });
  }
  await expect(tile(desk, 'Oak Bakery')).toHaveCount(3);
  const pin = { lat: expect.closeTo(52.52, 5), lon: expect.closeTo(13.4, 5) };
  expect((await company.dispatcher.get('/deliveries')).items).toMatchObject([pin, pin, pin]);
});

test("windows are typed and shown in the company's zone, not the browser's", async ({ server, openDevice }) => {
  const company = await foundCompany(server, { timeZone: 'America/New_York' });
  const desk = await openDevice(company.dispatcher, { timezoneId: 'Asia/Tokyo' });
  const secondSunday = 8 + ((7 - new Date(Date.UTC(nextYear, 2, 8)).getUTCDay()) % 7);
  const springForward = `${nextYear}-03-${String(secondSunday).padStart(2, '0')}`;
  await desk.open('deliveries/form');
  await fillIn(desk, { ...BAKERY, 'Start date': springForward, 'End date': springForward, 'Start time': '02:30' });
  await button(desk, 'Save delivery').click();
  await expect(words(desk, 'The clocks skip this time')).toBeVisible();

  await field(desk, 'Start date').fill(`${nextYear}-01-15`);
  await expect(field(desk, 'End date')).toHaveValue(`${nextYear}-01-15`);
  await saveDelivery(desk, { 'Start time': '21:00', 'End time': '23:30' });
  expect((await company.dispatcher.get('/deliveries')).items).toMatchObject([
    { windowStart: `${nextYear}-01-16T02:00:00.000Z`, windowEnd: `${nextYear}-01-16T04:30:00.000Z` },
  ]);
  await desk.open(`deliveries?date=${nextYear}-01-15`);
  await expect(tile(desk, 'Oak Bakery')).toContainText(`Jan 15, ${nextYear}, 21:00–23:30`);
});

test('choosing a known customer fills in the address and the pin', async ({ company, openDevice }) => {
  const known = {
    customerName: 'Blue Café',
    customerEmail: 'blue@example.com',
    address: '220 Pine Ave',
    lat: 53.4,
    lon: -2.9,
  };
  await company.addDelivery(known);
  const desk = await openDevice(company.dispatcher);
  await desk.open('deliveries/form');
  await field(desk, 'Customer name').fill('blue');
  await tile(desk, '220 Pine Ave').click();
  await expect(field(desk, 'Address')).toHaveValue('220 Pine Ave');
  await saveDelivery(desk);
  expect((await company.dispatcher.get('/deliveries')).items).toMatchObject([known, known]);
});

test('Retry after a lost answer makes one delivery, with the latest values', async ({
  server,
  company,
  openDevice,
}) => {
  const desk = await openDevice(company.dispatcher);
  await desk.open('deliveries/form');
  await fillIn(desk, BAKERY);
  await loseNextAnswer(desk, `${server.url}/deliveries`);
  await button(desk, 'Save delivery').click();
  await expect(words(desk, 'The server cannot be reached')).toBeVisible();
  await field(desk, 'Address').fill('9 Oak Road');
  await button(desk, 'Retry').click();
  await expect(field(desk, 'Address')).toBeHidden();
  expect((await company.dispatcher.get('/deliveries')).items).toMatchObject([{ address: '9 Oak Road' }]);
});

test("an edit keeps a colleague's change to another field", async ({ company, openDevice }) => {
  const { id, windowStart } = await company.addDelivery();
  const desk = await openDevice(company.dispatcher);
  await desk.open(`deliveries/form?id=${id}`);
  await expect(field(desk, 'Address')).toHaveValue('1 Dock Road');
  await company.dispatcher.patch(`/deliveries/${id}`, { lat: 50, lon: 1 });
  await saveDelivery(desk, { Address: '1 Dock Road, rear gate' });
  await expect(words(desk, /^1 Dock Road, rear gate$/)).toBeVisible();
  expect(await company.dispatcher.get(`/deliveries/${id}`)).toMatchObject({ lat: 50, lon: 1, windowStart });
});

test('a closed delivery is copied for a second attempt, with a window ahead', async ({
  server,
  company,
  openDevice,
}) => {
  const lastWeek = company.dateAt(server.now() - 7 * DAY);
  const failed = await company.addDelivery({
    windowStart: `${lastWeek}T09:00:00Z`,
    windowEnd: `${lastWeek}T11:00:00Z`,
  });
  await company.dispatcher.cancel(failed);
  const desk = await openDevice(company.dispatcher);
  await desk.open(`deliveries/form?id=${failed.id}`);
  const copiedAt = toIso(server.now());
  await button(desk, 'Copy as new delivery').click();
  await expect(field(desk, 'Start time')).toHaveValue('09:00');
  await saveDelivery(desk);
  const [copy] = (await company.dispatcher.get('/deliveries?status=pending')).items;
  expect(copy).toMatchObject({ customerId: failed.customerId, address: failed.address, itemsNote: failed.itemsNote });
  expect(copy.windowEnd > copiedAt).toBe(true);
});
