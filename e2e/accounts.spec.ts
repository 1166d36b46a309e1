import { LAPTOP_SIZE } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByLabel(name, { exact: true }).filter({ visible: true });

test.describe('an empty server', () => {
  test.use({ serverEnv: { SIGN_UP: 'first' } });

  test('acceptance check 1: company setup leads to a Home with zero counts', async ({ openDevice }) => {
    const { page } = await openDevice(undefined, { timezoneId: 'Europe/Madrid' });
    await button(page, 'Create a company').click();
    await field(page, 'Your name').fill('Mara Lind');
    await field(page, 'E-mail').fill('mara@example.test');
    await field(page, 'Password').fill('a long password');
    await page.keyboard.press('Enter');

    await field(page, 'Company name').fill('Harbour Foods');
    await button(page, 'Time zone: Europe/Madrid').click();
    await field(page, 'Search').fill('new york');
    await page.getByRole('radio', { name: 'America/New York' }).click();
    await button(page, 'Create company').click();

    for (const count of ['Active trips', 'Open deliveries', 'Exceptions today']) {
      await expect(button(page, new RegExp(`^${count}: 0$`, 'i'))).toBeVisible();
    }
  });
});

test('sign-in shows each error where it belongs, and keeps what was typed', async ({ company, openDevice }) => {
  const phone = await openDevice();
  const { page } = phone;
  await button(page, 'Sign in').click();
  await expect(page.getByText('Enter an e-mail address')).toBeVisible();
  await expect(page.getByText('Fill this in')).toBeVisible();

  await field(page, 'E-mail').fill(` ${company.dispatcher.email.toUpperCase()} `);
  await field(page, 'Password').fill('not the password');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('The e-mail or password is wrong');

  await field(page, 'Password').fill(company.dispatcher.password);
  await phone.goOffline();
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached');
  await phone.goOnline();
  await button(page, 'Sign in').click();
  await expect(field(page, 'Password')).toBeHidden();
});

test('an invited driver joins with the code, however it is typed', async ({ company, openDevice }) => {
  const { inviteCode } = await company.dispatcher.post('/users', {
    name: 'Noa Ruiz',
    email: 'noa@example.test',
    role: 'driver',
  });
  const phone = await openDevice();
  const { page } = phone;
  await button(page, 'I have an invitation code').click();
  await field(page, 'Invitation code').fill('WRONG-CODE');
  await field(page, 'New password').fill('a long password');
  await button(page, 'Join').click();
  await expect(page.getByText('This code is wrong, used or expired')).toBeVisible();

  await field(page, 'Invitation code').fill(inviteCode.toLowerCase().replaceAll('-', ''));
  await button(page, 'Join').click();
  await expect(field(page, 'Invitation code')).toBeHidden();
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

test('a changed password is the one that signs in next', async ({ company, openDevice }) => {
  const { email, password } = company.dispatcher;
  const desk = await openDevice(company.dispatcher, { viewport: LAPTOP_SIZE });
  const { page } = desk;
  await page.getByRole('navigation').getByRole('button', { name: 'Settings' }).click();
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('not the password');
  await field(page, 'New password').fill('a brand new password');
  await button(page, 'Save').click();
  await expect(page.getByText('This is not your current password')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await field(page, 'Current password').fill(password);
  await button(page, 'Save').click();
  await expect(page.getByText('Your password was changed')).toBeVisible();

  await button(page, 'Sign out').click();
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill('a brand new password');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('navigation')).toContainText(email);
});

test('an ended session returns to Sign-in, and then to the same screen', async ({ company, openDevice }) => {
  const driver = await company.addPerson('driver');
  const phone = await openDevice(driver);
  const { page } = phone;
  await company.dispatcher.patch(`/users/${driver.id}`, { role: 'helper' });
  await phone.open('settings/password');
  await expect(page.getByText('Your session has ended')).toBeVisible();

  await field(page, 'E-mail').fill(driver.email);
  await field(page, 'Password').fill(driver.password);
  await button(page, 'Sign in').click();
  await expect(field(page, 'Current password')).toBeVisible();
});
