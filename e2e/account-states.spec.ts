import { TEST_PASSWORD } from '../testing/person.ts';
import { button } from './support/crew-steps.ts';
import { printWith } from './support/delivery-steps.ts';
import { expect, test } from './support/fixtures.ts';
import { forEachLook, inspect } from './support/inspection.ts';
import { longNamedDay } from './support/long-named-day.ts';
import { stepsIn } from './support/look-steps.ts';

const A4_SIZE = { width: 794, height: 1123 };

forEachLook((look) => {
  const { options, t } = look;

  test('nothing is wrong with any state of the ways in', async ({ openDevice }) => {
    const phone = await openDevice(null, options);
    const { tap, type, see, seeErrors } = stepsIn(look, phone);
    await tap('account.signIn.title');
    await seeErrors('sign-in-errors', 2);
    await type('account.email', 'nobody.at.all@a-rather-long-company-name.example.com');
    await type('account.password', TEST_PASSWORD);
    await tap('account.signIn.title');
    await seeErrors('sign-in-refused');

    await phone.open('invitation');
    await tap('account.invitation.submit');
    await seeErrors('invitation-errors', 2);
    await tap('common.back');
    await tap('account.signIn.createCompany');
    await tap('account.signUp.submit');
    await seeErrors('sign-up-errors', 3);
    await type('account.name', 'María de los Ángeles Etxeberria-Goikoetxea');
    await type('account.email', 'maria@example.com');
    await type('account.password', TEST_PASSWORD);
    await phone.goOffline();
    await tap('account.signUp.submit');
    await see('sign-up-offline', 'common.failure.offline');
    await phone.goOnline();
    await tap('account.signUp.submit');

    await tap('account.company.submit');
    await seeErrors('company-errors');
    await button(phone, new RegExp(`^${t('account.company.zone')}`)).click();
    await expect(phone.page.getByRole('radio').first()).toBeVisible();
    await inspect(phone, 'company-zones');
  });

  test('nothing is wrong with any state of a customer’s screens', async ({ server, openDevice }) => {
    const { dispatcher, customer, delivered } = await longNamedDay(server);
    const { customerName, customerEmail, address, lat, lon, windowStart, windowEnd, itemsNote } = delivered;
    const again = { customerName, customerEmail, address, lat, lon, windowStart, windowEnd, itemsNote };
    const [coming, cancelled] = [
      await dispatcher.post('/deliveries', again),
      await dispatcher.post('/deliveries', again),
    ];
    await dispatcher.cancel(cancelled);
    await dispatcher.patch(`/trips/${delivered.tripId}`, { deliveryIds: [coming.id], knownDeliveryIds: [] });

    const phone = await openDevice(customer, options);
    const { tap, see, seeErrors } = stepsIn(look, phone);
    await see('customer-home', 'customer.outlook.cancelled');
    for (const [name, { id }] of Object.entries({ coming, cancelled, delivered })) {
      await phone.open(`deliveries/${id}`);
      await see(`customer-${name}`, 'deliveryRecord.facts.window');
    }
    await button(phone, t('proof.print')).scrollIntoViewIfNeeded();
    await inspect(phone, 'customer-proof');
    const paper = await openDevice(null, { viewport: A4_SIZE });
    await paper.page.goto('about:blank');
    await paper.page.setContent((await printWith(phone, t('proof.print'))).html);
    await inspect(paper, 'proof-sheet');
    await tap('common.back');
    await phone.goOffline();
    await tap('notices.title');
    await see('notices-failed', 'common.retry');
    await phone.goOnline();
    await phone.open('notices');
    await expect(button(phone, new RegExp(address)).first()).toBeVisible();
    await inspect(phone, 'notices');

    await phone.open('settings');
    await see('settings', 'notices.kindHint.assigned');
    await phone.goOffline();
    await phone.page.getByRole('switch').first().click();
    await seeErrors('settings-offline');
    await tap('settings.password.title');
    await tap('common.save');
    await seeErrors('password-errors', 2);
  });

  test('nothing is wrong with the screens of a customer who has nothing yet', async ({ company, openDevice }) => {
    const phone = await openDevice(await company.addPerson('customer'), options);
    const { tap, see } = stepsIn(look, phone);
    await see('customer-empty', 'customer.emptyTitle');
    await tap('notices.title');
    await see('notices-empty', 'notices.none');
  });
});
