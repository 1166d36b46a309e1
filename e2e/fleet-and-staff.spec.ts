import { Caller } from '../testing/caller.ts';
import { button, words } from './support/crew-steps.ts';
import type { Device } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';
import { chip, field, tile } from './support/dispatcher-steps.ts';

async function deactivate(desk: Device) {
  await button(desk, 'Deactivate').click();
  await desk.page.getByRole('dialog').getByRole('button', { name: 'Deactivate' }).click();
}

test('a vehicle is added, found, edited, deactivated and reactivated', async ({ company, openDevice }) => {
  await company.addVehicle();
  const desk = await openDevice(company.dispatcher);
  await button(desk, /^Fleet & Staff/).click();
  await button(desk, 'Add vehicle').click();
  await field(desk, 'Vehicle name').fill(' Blue van ');
  await button(desk, 'Save').click();
  await expect(words(desk, 'Fill this in')).toBeVisible();
  await field(desk, 'Plate').fill('AB 123');
  await button(desk, 'Save').click();

  await desk.page.getByLabel('Search by name or plate').fill('ab 1');
  await expect(desk.page.getByRole('button', { name: /^Van 1/ })).toBeHidden();
  await button(desk, /^Blue van/).click();
  await deactivate(desk);
  await expect(desk.page.getByRole('button', { name: 'Reactivate' })).toBeVisible();
  await field(desk, 'Vehicle name').fill('Green van');
  await button(desk, 'Save').click();

  await button(desk, /^Green van.*Deactivated/).click();
  await button(desk, 'Reactivate').click();
  await expect(desk.page.getByRole('button', { name: 'Deactivate' })).toBeVisible();
  const { items } = await company.dispatcher.get('/vehicles?q=green');
  expect(items).toMatchObject([{ label: 'Green van', plate: 'AB 123', active: true }]);
});

test('an invitation gives a code to copy, and a new code replaces it', async ({ server, company, openDevice }) => {
  const desk = await openDevice(company.dispatcher, { permissions: ['clipboard-read', 'clipboard-write'] });
  await desk.open('fleet?tab=people');
  await button(desk, 'Invite person').click();
  await field(desk, 'Name').fill('Hana Okafor');
  await field(desk, 'E-mail').fill(company.dispatcher.email);
  await desk.page.getByRole('radio', { name: 'Helper' }).click();
  await button(desk, 'Create invitation').click();
  await expect(words(desk, 'This e-mail already has an account')).toBeVisible();
  await field(desk, 'E-mail').fill(' Hana@Example.com');
  await button(desk, 'Create invitation').click();

  await button(desk, 'Copy code').click();
  await expect(words(desk, 'Copied')).toBeVisible();
  const firstCode = await desk.page.evaluate(() => navigator.clipboard.readText());
  await expect(desk.page.getByTestId('invitation-code')).toHaveText(firstCode);
  await button(desk, 'Done').click();

  await button(desk, /^Hana Okafor.*Helper.*Invited.*hana@example.com/).click();
  await button(desk, 'Issue a new code').click();
  const secondCode = await desk.page.getByTestId('invitation-code').innerText();
  const accept = (code: string) =>
    new Caller(server).call('POST', '/auth/accept-invite', { code, password: 'a long password' });
  expect((await accept(firstCode)).body.code).toBe('bad_code');
  expect((await accept(secondCode)).body.user.role).toBe('helper');
});

test('a deactivated person is signed out, and the last dispatcher stays', async ({ company, openDevice }) => {
  const driver = await company.addPerson('driver');
  const desk = await openDevice(company.dispatcher);
  await desk.open('fleet?tab=people');
  await button(desk, /^Dev Malhotra/).click();
  await deactivate(desk);
  await expect(words(desk, 'This person is deactivated')).toBeVisible();
  expect((await driver.call('GET', '/me')).status).toBe(401);

  await button(desk, 'Back').click();
  await button(desk, /^Nora Quinn/).click();
  await deactivate(desk);
  await expect(desk.page.getByRole('alert')).toContainText('A company needs at least one active dispatcher');
});

test('the search and the role survive a reload, and end with their tab', async ({ company, openDevice }) => {
  await Promise.all([company.addPerson('driver'), company.invite('driver', { name: 'Ivo Marin' })]);
  const desk = await openDevice(company.dispatcher);
  await desk.open('fleet?tab=people');
  await chip(desk, 'Drivers').click();
  await field(desk, 'Search by name or e-mail').fill('ivo');
  await expect(tile(desk, '@example.com')).toHaveText([/Ivo Marin/]);
  await desk.page.reload();
  await expect(chip(desk, 'Drivers')).toBeChecked();
  await expect(tile(desk, '@example.com')).toHaveText([/Ivo Marin/]);
  await desk.page.getByRole('tab', { name: 'Vehicles' }).click();
  await expect(words(desk, 'No vehicles yet')).toBeVisible();
});

test("a new phone number does not undo a colleague's change of role", async ({ company, openDevice }) => {
  const { id } = await company.addPerson('helper');
  const desk = await openDevice(company.dispatcher);
  await desk.open(`fleet/person?id=${id}`);
  await field(desk, 'Phone (optional)').fill('0151 496 0000');
  await company.dispatcher.patch(`/users/${id}`, { role: 'driver' });
  await button(desk, 'Save').click();
  await expect
    .poll(() => company.dispatcher.get(`/users/${id}`))
    .toMatchObject({ role: 'driver', phone: '0151 496 0000' });
});
