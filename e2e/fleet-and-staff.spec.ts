import type { Page } from '@playwright/test';
import { Caller } from '../testing/caller.ts';
import { expect, test } from './support/fixtures.ts';

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click();
const field = (page: Page, name: string) => page.getByRole('textbox', { name });

async function deactivate(page: Page) {
  await press(page, 'Deactivate');
  await page.getByRole('dialog').getByRole('button', { name: 'Deactivate' }).click();
}

test('a vehicle is added, found, edited, deactivated and reactivated', async ({ company, openDevice }) => {
  await company.addVehicle();
  const { page } = await openDevice(company.dispatcher);
  await press(page, /^Fleet & Staff/);
  await press(page, 'Add vehicle');
  await field(page, 'Vehicle name').fill(' Blue van ');
  await press(page, 'Save');
  await expect(page.getByText('Fill this in')).toBeVisible();
  await field(page, 'Plate').fill('AB 123');
  await press(page, 'Save');

  await page.getByLabel('Search by name or plate').fill('ab 1');
  await expect(page.getByRole('button', { name: /^Van 1/ })).toBeHidden();
  await press(page, /^Blue van/);
  await deactivate(page);
  await expect(page.getByRole('button', { name: 'Reactivate' })).toBeVisible();
  await field(page, 'Vehicle name').fill('Green van');
  await press(page, 'Save');

  await press(page, /^Green van.*Deactivated/);
  await press(page, 'Reactivate');
  await expect(page.getByRole('button', { name: 'Deactivate' })).toBeVisible();
  const { items } = await company.dispatcher.get('/vehicles?q=green');
  expect(items).toMatchObject([{ label: 'Green van', plate: 'AB 123', active: true }]);
});

test('an invitation gives a code to copy, and a new code replaces it', async ({ server, company, openDevice }) => {
  const phone = await openDevice(company.dispatcher, { permissions: ['clipboard-read', 'clipboard-write'] });
  const { page } = phone;
  await phone.open('fleet?tab=people');
  await press(page, 'Invite person');
  await field(page, 'Name').fill('Hana Okafor');
  await field(page, 'E-mail').fill(company.dispatcher.email);
  await page.getByRole('radio', { name: 'Helper' }).click();
  await press(page, 'Create invitation');
  await expect(page.getByText('This e-mail already has an account')).toBeVisible();
  await field(page, 'E-mail').fill(' Hana@Example.com');
  await press(page, 'Create invitation');

  await press(page, 'Copy code');
  await expect(page.getByText('Copied')).toBeVisible();
  const firstCode = await page.evaluate(() => navigator.clipboard.readText());
  await expect(page.getByTestId('invitation-code')).toHaveText(firstCode);
  await press(page, 'Done');

  await press(page, /^Hana Okafor.*Helper.*Invited.*hana@example.com/);
  await press(page, 'Issue a new code');
  const secondCode = await page.getByTestId('invitation-code').innerText();
  const accept = (code: string) =>
    new Caller(server).call('POST', '/auth/accept-invite', { code, password: 'a long password' });
  expect((await accept(firstCode)).body.code).toBe('bad_code');
  expect((await accept(secondCode)).body.user.role).toBe('helper');
});

test('a deactivated person is signed out, and the last dispatcher stays', async ({ company, openDevice }) => {
  const driver = await company.addPerson('driver');
  const phone = await openDevice(company.dispatcher);
  const { page } = phone;
  await phone.open('fleet?tab=people');
  await press(page, /^Dev Malhotra/);
  await deactivate(page);
  await expect(page.getByText('This person is deactivated')).toBeVisible();
  expect((await driver.call('GET', '/me')).status).toBe(401);

  await press(page, 'Back');
  await press(page, /^Nora Quinn/);
  await deactivate(page);
  await expect(page.getByRole('alert')).toContainText('A company needs at least one active dispatcher');
});
