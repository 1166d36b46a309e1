import { button, field, waitUntilInstalled } from './support/crew-steps.ts';
import { LAPTOP_SIZE } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';

test.describe('an empty server', () => {
  test.use({ serverEnv: { SIGN_UP: 'first' } });

  test('acceptance check 1: company setup leads to a Home with zero counts', async ({ openDevice }) => {
    const phone = await openDevice(undefined, { timezoneId: 'Europe/Madrid' });
    const { page } = phone;
    await button(phone, 'Create a company').click();
    await field(phone, 'Your name').fill('Mara Lind');
    await field(phone, 'E-mail').fill('mara@example.test');
    await field(phone, 'Password').fill('a long password');
    await page.keyboard.press('Enter');

    await field(phone, 'Company name').fill('Harbour Foods');
    await button(phone, 'Time zone: Europe/Madrid').click();
    await field(phone, 'Search').fill('new york');
    await page.getByRole('radio', { name: 'America/New York' }).click();
    await button(phone, 'Create company').click();

    for (const count of ['Active trips', 'Open deliveries', 'Exceptions today']) {
      await expect(button(phone, new RegExp(`^${count}: 0$`, 'i'))).toBeVisible();
    }
  });
});

test('sign-in shows each error where it belongs, and keeps what was typed', async ({ company, openDevice }) => {
  const phone = await openDevice();
  const { page } = phone;
  await button(phone, 'Sign in').click();
  await expect(page.getByText('Enter an e-mail address')).toBeVisible();
  await expect(page.getByText('Fill this in')).toBeVisible();

  await field(phone, 'E-mail').fill(` ${company.dispatcher.email.toUpperCase()} `);
  await field(phone, 'Password').fill('not the password');
  await button(phone, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('The e-mail or password is wrong');

  await field(phone, 'Password').fill(company.dispatcher.password);
  await phone.goOffline();
  await button(phone, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached');
  await phone.goOnline();
  await button(phone, 'Sign in').click();
  await expect(field(phone, 'Password')).toBeHidden();
});

test('an invited driver joins with the code, however it is typed', async ({ company, openDevice }) => {
  const { inviteCode } = await company.dispatcher.post('/users', {
    name: 'Noa Ruiz',
    email: 'noa@example.test',
    role: 'driver',
  });
  const phone = await openDevice();
  const { page } = phone;
  await button(phone, 'I have an invitation code').click();
  await field(phone, 'Invitation code').fill('WRONG-CODE');
  await field(phone, 'New password').fill('a long password');
  await button(phone, 'Join').click();
  await expect(page.getByText('This code is wrong, used or expired')).toBeVisible();

  await field(phone, 'Invitation code').fill(inviteCode.toLowerCase().replaceAll('-', ''));
  await button(phone, 'Join').click();
  await expect(field(phone, 'Invitation code')).toBeHidden();
  await phone.open('settings');
  await expect(page.getByText('noa@example.test')).toBeVisible();
});

test('the language follows the device until one is chosen, and the choice lasts', async ({ company, openDevice }) => {
  const phone = await openDevice(company.dispatcher, { locale: 'es-ES' });
  const { page } = phone;
  await phone.open('settings');
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'English' })).toBeChecked();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a language chosen with no signal applies at once, outlasts a reload, and reaches the server later', async ({
  company,
  openDevice,
}) => {
  const driver = await company.addPerson('driver');
  const phone = await openDevice(driver, { serviceWorkers: 'allow' });
  const heading = phone.page.getByRole('heading', { name: 'Ajustes' });
  const stored = async () => (await driver.get('/me')).user.language;
  await button(phone, 'Settings').click();
  await waitUntilInstalled(phone);
  await phone.goOffline();
  await phone.page.getByRole('radio', { name: 'Español' }).click();
  await expect(heading).toBeVisible();
  await phone.page.reload();
  await expect(heading).toBeVisible();
  expect(await stored()).toBeNull();

  await phone.goOnline();
  await expect.poll(stored).toBe('es');
  // Once it is sent, a choice made on another device counts again.
  await expect(async () => {
    await driver.patch('/me', { language: 'en' });
    await phone.page.reload();
    await expect(phone.page.getByRole('radio', { name: 'English' })).toBeChecked({ timeout: 5000 });
  }).toPass();
});

test('a changed password is the one that signs in next', async ({ company, openDevice }) => {
  const { email, password } = company.dispatcher;
  const desk = await openDevice(company.dispatcher, { viewport: LAPTOP_SIZE });
  const { page } = desk;
  await page.getByRole('navigation').getByRole('button', { name: 'Settings' }).click();
  await button(desk, 'Change password').click();
  await field(desk, 'Current password').fill('not the password');
  await field(desk, 'New password').fill('a brand new password');
  await button(desk, 'Save').click();
  await expect(page.getByText('This is not your current password')).toBeVisible();

  await button(desk, 'Back').click();
  await button(desk, 'Keep editing').click();
  await field(desk, 'Current password').fill(password);
  await button(desk, 'Save').click();
  await expect(page.getByText('Your password was changed')).toBeVisible();

  await button(desk, 'Sign out').click();
  await field(desk, 'E-mail').fill(email);
  await field(desk, 'Password').fill('a brand new password');
  await button(desk, 'Sign in').click();
  await expect(page.getByRole('navigation')).toContainText(email);
});

test('an ended session returns to Sign-in, and then to the same screen', async ({ company, openDevice }) => {
  const driver = await company.addPerson('driver');
  const phone = await openDevice(driver);
  const { page } = phone;
  await company.dispatcher.patch(`/users/${driver.id}`, { role: 'helper' });
  await phone.open('settings/password');
  await expect(page.getByText('Your session has ended')).toBeVisible();

  await field(phone, 'E-mail').fill(driver.email);
  await field(phone, 'Password').fill(driver.password);
  await button(phone, 'Sign in').click();
  await expect(field(phone, 'Current password')).toBeVisible();
});
