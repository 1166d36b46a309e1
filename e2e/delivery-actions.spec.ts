import { Caller } from '../testing/caller.ts';
import { TEST_PASSWORD } from '../testing/person.ts';
import { button, words } from './support/crew-steps.ts';
import { confirmWithNote, openDelivery } from './support/delivery-steps.ts';
import { expect, test } from './support/fixtures.ts';

test('a dispatcher cancels with a reason and a note, and loses nothing while offline', async ({
  company,
  openDevice,
}) => {
  const [stop] = (await company.planTrip()).stops;
  const desk = await openDevice(company.dispatcher);
  await openDelivery(desk, stop);
  await expect(button(desk, 'Delete')).toBeHidden();
  await button(desk, 'Cancel delivery').click();
  await desk.page.getByRole('radio', { name: 'Other' }).click();
  await confirmWithNote(desk, 'Cancel delivery', 'Ordered twice');
  await expect(words(desk, 'Use at least 20 characters')).toBeVisible();

  const dialog = desk.page.getByRole('dialog');
  await desk.goOffline();
  await confirmWithNote(desk, 'Cancel delivery', 'Ordered twice by mistake');
  await expect(dialog.getByText('The server cannot be reached')).toBeVisible();
  await desk.goOnline();
  await dialog.getByRole('button', { name: 'Cancel delivery' }).click();

  await expect(words(desk, 'Cancelled (Other): Ordered twice by mistake')).toBeVisible();
  await expect(button(desk, 'Cancel delivery')).toBeHidden();
  await expect(button(desk, 'Edit')).toBeHidden();
  await button(desk, 'Copy as new delivery').click();
  await expect(desk.page.getByRole('textbox', { name: /^Address/ })).toHaveValue(stop.address);
});

test('a pending delivery is deleted after a question', async ({ company, openDevice }) => {
  const delivery = await company.addDelivery();
  const status = async () => (await company.dispatcher.call('GET', `/deliveries/${delivery.id}`)).status;
  const desk = await openDevice(company.dispatcher);
  await openDelivery(desk, delivery);
  await button(desk, 'Delete').click();
  await button(desk, 'Keep it').click();
  expect(await status()).toBe(200);
  await button(desk, 'Delete').click();
  await desk.page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(desk.page).not.toHaveURL(new RegExp(delivery.id));
  expect(await status()).toBe(404);
});

test('a customer with no account is invited from the delivery', async ({ server, company, openDevice }) => {
  const delivery = await company.addDelivery();
  const desk = await openDevice(company.dispatcher);
  await openDelivery(desk, delivery);
  await expect(words(desk, 'Shop 1 has no account')).toBeVisible();
  await button(desk, 'Invite customer').click();
  await button(desk, 'Done').click();
  await expect(words(desk, 'has not used the code yet')).toBeVisible();
  await button(desk, 'Issue a new code').click();
  const code = await desk.page.getByTestId('invitation-code').innerText();

  await new Caller(server).post('/auth/accept-invite', { code, password: TEST_PASSWORD });
  const phone = await openDevice({ email: delivery.customerEmail, password: TEST_PASSWORD });
  await expect(words(phone, delivery.address)).toBeVisible();
});
