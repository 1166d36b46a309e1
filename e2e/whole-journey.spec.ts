import { button, cancelStop, checkIn, deliver, openStop, startTrip, words } from './support/crew-steps.ts';
import { LAPTOP_SIZE } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';
import { addStops, BAKERY, fillIn, pick, saveDelivery, saveTrip, tile } from './support/dispatcher-steps.ts';

test.use({ serverEnv: { SIGN_UP: 'first' } });

const bakery = { customerName: 'Oak Bakery', lat: 53.41, lon: -2.98 };
const cafe = { customerName: 'Blue Café', lat: 53.42, lon: -2.97 };
const CAFE = {
  'Customer name': 'Blue Café',
  'Customer e-mail': 'blue@example.com',
  Address: '220 Pine Road',
  Coordinates: '53.42, -2.97',
};

test('from an empty server to a signed delivery, by the screens alone', async ({ server, openDevice }) => {
  test.slow();
  const desk = await openDevice(null, { viewport: LAPTOP_SIZE });
  const phone = await openDevice(null, { at: { lat: 53.4, lon: -2.99 } });

  await test.step('a dispatcher signs up', async () => {
    await button(desk, 'Create a company').click();
    await fillIn(desk, { 'Your name': 'Nora Quinn', 'E-mail': 'nora@example.com', Password: 'harbour lights' });
    await button(desk, 'Create account').click();
    await fillIn(desk, { 'Company name': 'Harbour Foods' });
    await button(desk, 'Create company').click();
  });

  await test.step('she adds two deliveries', async () => {
    await desk.page.getByRole('navigation').getByText('Deliveries').click();
    for (const values of [BAKERY, CAFE]) {
      await button(desk, 'New delivery').click();
      await saveDelivery(desk, values);
    }
  });

  const code = await test.step('the planner leads her to a vehicle and a driver', async () => {
    await desk.page.getByRole('navigation').getByText('Trips').click();
    await button(desk, 'Plan a trip').click();
    await addStops(desk, [bakery.customerName, cafe.customerName]);
    await button(desk, 'Add a vehicle').click();
    await fillIn(desk, { 'Vehicle name': 'Van 1', Plate: 'HF 101' });
    await button(desk, 'Save').click();
    await button(desk, 'Invite a driver').click();
    await fillIn(desk, { Name: 'Dev Malhotra', 'E-mail': 'dev@example.com' });
    await button(desk, 'Create invitation').click();
    const shown = await desk.page.getByTestId('invitation-code').innerText();
    await button(desk, 'Done').click();
    await pick(desk, 'Vehicle', 'Van 1');
    await pick(desk, 'Driver', 'Dev Malhotra');
    await saveTrip(desk);
    return shown;
  });

  await test.step('the driver joins, delivers one stop and cancels the other', async () => {
    await button(phone, 'I have an invitation code').click();
    await fillIn(phone, { 'Invitation code': code, 'New password': 'open road ahead' });
    await button(phone, 'Join').click();
    await startTrip(phone);
    await openStop(phone, bakery);
    await checkIn(phone, bakery);
    await deliver(phone, 'Rosa Vidal');
    await button(phone, 'Back').click();
    await openStop(phone, cafe);
    await cancelStop(phone);
    await expect(tile(desk, 'Blue Café')).toContainText('Cancelled', { timeout: 60_000 });
  });

  await test.step('after a restart, the dispatcher sees the signature', async () => {
    await server.restart();
    await desk.page.reload();
    await expect(words(desk, '2 of 2 closed')).toBeVisible();
    await expect(tile(desk, 'Oak Bakery')).toContainText('Delivered');
    await tile(desk, 'Oak Bakery').click();
    const signature = desk.page.getByAltText('Signature of Rosa Vidal');
    await expect.poll(() => signature.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0);
  });
});
