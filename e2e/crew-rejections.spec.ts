import { DEPOT } from '../testing/company.ts';
import {
  button,
  cancelStop,
  checkIn,
  deliver,
  forgetDeliveriesOfProofs,
  openFirstStop,
  openStop,
  readerOf,
  sign,
  startTrip,
  waitUntilInstalled,
  words,
} from './support/crew-steps.ts';
import { expect, test } from './support/fixtures.ts';

test('a rejected action says why, no longer shows as done, and can be dismissed', async ({ company, openDevice }) => {
  const { phone, helper, stop } = await openFirstStop(company, openDevice, { checkedIn: true });
  await phone.goOffline();
  await cancelStop(phone);
  await expect(words(phone, 'This delivery is cancelled')).toBeVisible();
  await helper.sendProof(stop);
  await phone.goOnline();

  await expect(words(phone, 'Delivered at')).toBeVisible();
  await button(phone, /1 item rejected/).click();
  await expect(words(phone, 'This delivery is already delivered or cancelled')).toBeVisible();
  await button(phone, 'Dismiss').click();
  await expect(words(phone, 'Everything is uploaded')).toBeVisible();
});

test('a Start that another trip blocks names it, and offers to send the signatures for review', async ({
  company,
  openDevice,
}) => {
  const {
    driver,
    helper,
    stops: [stop],
  } = await company.planTrip();
  const phone = await openDevice(driver, { at: DEPOT, serviceWorkers: 'allow' });
  await expect(button(phone, 'Open trip')).toBeVisible();
  await waitUntilInstalled(phone);
  await phone.goOffline();
  await startTrip(phone);
  await openStop(phone, stop);
  await checkIn(phone, stop);
  await deliver(phone);
  await company.activeTrip({ helper });
  await phone.goOnline();

  await button(phone, /waiting on another trip/).click();
  await expect(words(phone, 'Hana Okafor is still on the active trip of Van 2')).toBeVisible();
  await button(phone, 'Send signatures for review').click();
  await button(phone, 'Send').click();
  await expect.poll(readerOf(company, stop)).toMatchObject({ heldProofs: [{ receiverName: 'Rosa Vidal' }] });
});

test('a rejected signature is erased only after a question', async ({ company, openDevice }) => {
  const { phone } = await openFirstStop(company, openDevice, { checkedIn: true });
  const question = phone.page.getByRole('dialog');
  await forgetDeliveriesOfProofs(phone);
  await button(phone, 'Deliver').click();
  await sign(phone);
  await button(phone, /1 item rejected/).click();

  await button(phone, 'Erase signature').click();
  await expect(question).toContainText('this is its only copy');
  await button(phone, 'Keep it').click();
  await phone.page.reload();
  await button(phone, 'Erase signature').click();
  await question.getByRole('button', { name: 'Erase' }).click();
  await expect(words(phone, 'Everything is uploaded')).toBeVisible();
});
