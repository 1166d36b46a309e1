import { SECOND } from '../domain/src/time.ts';
import { Caller } from '../testing/caller.ts';
import { button, drawSignature, openStop, openTrip, words } from './support/crew-steps.ts';
import { Device } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';

const refusal = ({ page }: Device) => page.waitForResponse((answer) => answer.status() === 401);

async function endSessionsOf(company, person) {
  for (const active of [false, true]) await company.dispatcher.patch(`/users/${person.id}`, { active });
}

test('a signature that is being drawn is finished into the queue before Sign-in', async ({
  server,
  company,
  openDevice,
}) => {
  const { driver, stops } = await company.activeTrip();
  await driver.checkIn(stops[0]);
  const phone = await openDevice(driver, { at: stops[0] });
  await openTrip(phone);
  await openStop(phone, stops[0]);
  await button(phone, 'Deliver').click();
  await drawSignature(phone);

  const { token } = JSON.parse((await phone.page.evaluate(() => localStorage.getItem('fleet.credentials')))!);
  const refused = refusal(phone);
  await new Caller(server, token).post('/auth/sign-out');
  await refused;
  await phone.page.getByRole('textbox', { name: 'Receiver name' }).fill('Rosa Vidal');
  await button(phone, 'Confirm').click();
  await expect(words(phone, 'Your session has ended')).toBeVisible();

  await phone.signIn(driver);
  await expect
    .poll(() => company.dispatcher.get(`/deliveries/${stops[0].id}`))
    .toMatchObject({ status: 'delivered', proof: { receiverName: 'Rosa Vidal' } });
});

async function halfTypedForm(company, openDevice) {
  const colleague = await company.addPerson('dispatcher');
  const desk: Device = await openDevice(colleague, { clock: true });
  await desk.open('fleet/vehicle');
  const name = desk.page.getByRole('textbox', { name: 'Vehicle name' });
  await name.fill('Cold van');
  return { desk, name, colleague };
}

test('a dispatcher is told, once, and may stay with what they typed', async ({ company, openDevice, passTime }) => {
  const { desk, name, colleague } = await halfTypedForm(company, openDevice);
  await endSessionsOf(company, colleague);
  await passTime(15 * SECOND);
  await button(desk, 'Stay').click();
  await Promise.all([refusal(desk), passTime(15 * SECOND)]);
  await expect(name).toHaveValue('Cold van');

  await button(desk, 'Back').click();
  await button(desk, 'Discard').click();
  await expect(button(desk, 'Sign in')).toBeVisible();
});

test('signing out in another tab closes no form without a word', async ({ server, company, openDevice }) => {
  const { desk, name } = await halfTypedForm(company, openDevice);
  const tab = new Device(desk.context, await desk.context.newPage(), server);
  await tab.open('settings');
  await button(tab, 'Sign out').click();
  await expect(words(desk, 'signing in will clear it')).toBeVisible();
  await expect(name).toHaveValue('Cold van');
  await button(desk, 'Sign in again').click();
  await expect(button(desk, 'Sign in')).toBeVisible();
});
