import { LAPTOP_SIZE } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';

test('Space works a switch, a chip and a tab', async ({ company, openDevice }) => {
  const desk = await openDevice(company.dispatcher);
  for (const [path, role, state] of [
    ['settings', 'switch', 'checked'],
    ['deliveries', 'radio', 'checked'],
    ['fleet', 'tab', 'selected'],
  ] as const) {
    await desk.open(path);
    const control = desk.page.getByRole(role).nth(1);
    const before = await control.getAttribute(`aria-${state}`);
    await control.press('Space');
    await expect(control).toHaveAttribute(`aria-${state}`, String(before !== 'true'));
  }
});

test('every part follows the system into the dark, while the window changes size too', async ({
  company,
  openDevice,
}) => {
  const { page } = await openDevice(company.dispatcher);
  await expect(page.getByRole('heading', { level: 1 })).toHaveCSS('color', 'rgb(17, 24, 39)');
  await Promise.all([page.setViewportSize(LAPTOP_SIZE), page.emulateMedia({ colorScheme: 'dark' })]);
  await expect(page.getByRole('navigation').getByText('Reports')).toHaveCSS('color', 'rgb(242, 243, 248)');
  await expect(page.getByRole('heading', { level: 1 })).toHaveCSS('color', 'rgb(242, 243, 248)');
});
