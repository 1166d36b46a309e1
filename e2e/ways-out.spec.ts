import { button, cancelStop, openFirstStop, words } from './support/crew-steps.ts';
import { expect, test } from './support/fixtures.ts';

test('signing out warns of waiting work, which uploads at the next sign-in', async ({ company, openDevice }) => {
  const { phone, driver, read } = await openFirstStop(company, openDevice);
  await phone.context.route('**/deliveries/*/cancel', (route) => route.abort());
  await cancelStop(phone);
  await expect(button(phone, 'Confirm cancellation')).toBeHidden();

  await phone.open('settings');
  await button(phone, 'Sign out').click();
  await expect(phone.page.getByRole('dialog')).toContainText('1 item has not been uploaded.');
  await expect(phone.page.getByRole('dialog')).toContainText('Your trip is active');
  await button(phone, 'Stay signed in').click();
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await button(phone, 'Sign out').click();
  await button(phone, 'Sign out anyway').click();
  await expect(words(phone, '1 item is waiting on this device.')).toBeVisible();

  await phone.context.unrouteAll();
  await phone.signIn(driver);
  await expect.poll(read).toMatchObject({ status: 'cancelled' });
});

test('a screen that crashes offers to try again, and a way back', async ({ server, company, openDevice }) => {
  const phone = await openDevice(company.dispatcher);
  // A report with none of its figures cannot be drawn.
  await phone.context.route(`${server.url}/reports?*`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: {} }),
  );
  await phone.open('reports');
  await expect(words(phone, 'This screen stopped working')).toBeVisible();
  await expect(button(phone, 'Retry')).toBeVisible();

  await button(phone, 'Back').click();
  await expect(words(phone, 'This screen stopped working')).toBeHidden();
  await expect(button(phone, 'Settings')).toBeVisible();
});
