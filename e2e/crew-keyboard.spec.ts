import type { Locator } from '@playwright/test';
import { button, drawSignature, field, openFirstStop, readerOf, stopRow, words } from './support/crew-steps.ts';
import type { Device } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';

/** About what a phone's open keyboard leaves of its screen. */
const ABOVE_THE_KEYBOARD = { width: 360, height: 420 };

async function tabTo({ page }: Device, control: Locator): Promise<void> {
  await expect(control).toBeVisible();
  for (let presses = 0; presses < 30; presses++) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await expect(control).toBeInViewport();
}

async function press(phone: Device, control: Locator, key = 'Enter'): Promise<void> {
  await tabTo(phone, control);
  await phone.page.keyboard.press(key);
}

async function typeInto(phone: Device, label: string, text: string): Promise<void> {
  await tabTo(phone, field(phone, label));
  await phone.page.keyboard.type(text);
}

test('a new driver joins, pauses and cancels a stop by keyboard alone, on a short screen', async ({
  company,
  openDevice,
}) => {
  const invited = await company.invite('driver');
  const { stops } = await company.planTrip({ driver: invited });
  const phone = await openDevice(null, { at: stops[0], viewport: ABOVE_THE_KEYBOARD });
  const { page } = phone;
  await press(phone, button(phone, 'I have an invitation code'));
  await typeInto(phone, 'Invitation code', invited.inviteCode);
  await typeInto(phone, 'New password', 'a long password\n');
  await press(phone, button(phone, 'Open trip'));
  await press(phone, button(phone, 'Start Trip'));

  await press(phone, page.getByRole('switch'), 'Space');
  await expect(button(phone, 'Pause')).toBeInViewport({ ratio: 1 });
  await typeInto(phone, 'Why are you pausing?', 'Lunch break\n');
  await expect(page.getByRole('switch')).not.toBeChecked();

  await press(phone, stopRow(phone, stops[0]));
  await press(phone, button(phone, 'Cancel delivery'));
  await button(phone, 'Confirm cancellation').press('Enter');
  await expect(words(phone, 'Use at least 10 characters')).toBeInViewport({ ratio: 1 });
  await press(phone, page.getByRole('radio', { name: 'Damaged' }), 'Space');
  await typeInto(phone, 'Note', 'Two crates are crushed');
  await press(phone, button(phone, 'Confirm cancellation'));
  await expect.poll(readerOf(company, stops[0])).toMatchObject({ cancellation: { reasonCode: 'damaged' } });
});

test('on a short screen, a refused sign-in is told in view', async ({ company, openDevice }) => {
  const phone = await openDevice(null, { viewport: ABOVE_THE_KEYBOARD });
  await typeInto(phone, 'E-mail', company.dispatcher.email);
  await typeInto(phone, 'Password', 'not the password');
  await press(phone, button(phone, 'Sign in'));
  await expect(words(phone, 'The e-mail or password is wrong')).toBeInViewport({ ratio: 1 });
});

test('on a short screen, the receiver’s name and Confirm are in view together', async ({ company, openDevice }) => {
  const { phone, read } = await openFirstStop(company, openDevice, { checkedIn: true });
  await button(phone, 'Deliver').click();
  await drawSignature(phone);
  await phone.page.setViewportSize(ABOVE_THE_KEYBOARD);
  await button(phone, 'Confirm').click();
  await expect(field(phone, 'Receiver name')).toBeFocused();
  await expect(phone.page.getByRole('alert')).toBeInViewport();
  await expect(button(phone, 'Confirm')).toBeInViewport({ ratio: 1 });
  await phone.page.keyboard.type('Rosa Vidal\n');
  await expect.poll(read).toMatchObject({ status: 'delivered' });
});
