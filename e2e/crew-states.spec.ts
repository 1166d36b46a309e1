import { travel } from '../domain/src/geo.ts';
import { DAY, MINUTE, SECOND, toIso } from '../domain/src/time.ts';
import { bodyOf } from '../testing/caller.ts';
import { button, drawSignature, forgetDeliveriesOfProofs, stopRow } from './support/crew-steps.ts';
import { expect, test } from './support/fixtures.ts';
import { forEachLook, inspect } from './support/inspection.ts';
import { longNamedDay } from './support/long-named-day.ts';
import { stepsIn } from './support/look-steps.ts';

forEachLook((look) => {
  const { options, t } = look;

  test('nothing is wrong with any state of a driver’s hard day', async ({ server, openDevice }) => {
    const { driver, helper, arrived, ahead } = await longNamedDay(server);
    const phone = await openDevice(null, { ...options, permissions: [] });
    const { tap, type, see, seeErrors } = stepsIn(look, phone);
    await phone.context.route('**/me/trips', (route) => route.abort());
    await phone.signIn(driver);
    await see('home-failed', 'common.retry');
    await phone.context.unrouteAll();
    await phone.open();
    await see('home', 'crew.home.resume');
    await tap('crew.home.resume');
    await see('trip-denied', 'tracking.line.fault');

    await stopRow(phone, ahead).click();
    await tap('checkIn.action');
    await see('stop-denied', 'checkIn.forReview');
    await phone.moveTo(travel(ahead, 200, 640));
    await expect(phone.page.getByText(t('checkIn.range.too_far'))).toBeAttached();
    await button(phone, new RegExp(`^(${t('common.retry')}|${t('checkIn.action')})$`)).click();
    await see('stop-too-far', 'checkIn.wrongPin');
    await tap('checkIn.forReview');
    await tap('crew.signature.confirm');
    await seeErrors('signature-errors', 2);
    await drawSignature(phone);
    await tap('crew.signature.accept');
    await type('crew.signature.receiver', 'María de las Mercedes Fernández-Villaverde y Roca');
    await see('signature-accepted', 'crew.signature.accepted');
    await tap('common.back');
    await see('signature-leaving', 'common.leave.title');
    await tap('common.leave.stay');
    await tap('crew.signature.confirm');
    await see('stop-held', 'queue.held', { count: 1 });

    await tap('common.back');
    await phone.page.getByRole('switch').scrollIntoViewIfNeeded();
    await see('trip', 'tracking.line.good');
    await phone.page.getByRole('switch').click();
    await tap('tracking.pause.confirm');
    await seeErrors('pause-error');
    await type('tracking.pause.field', 'Waiting at the tyre fitter’s on the ring road for about half an hour');
    await tap('tracking.pause.confirm');
    await expect(phone.page.getByRole('switch')).not.toBeChecked();
    await tap('crew.trip.stop');
    await see('stop-trip-question', 'crew.stopWarning.title');
    await tap('crew.stopWarning.keep');

    await stopRow(phone, arrived).click();
    await see('stop-checked-in', 'crew.stop.deliver');
    await phone.goOffline();
    await tap('crew.stop.cancel');
    await tap('crew.cancel.confirm');
    await seeErrors('cancel-errors', 2);
    await phone.page.getByRole('radio').first().click();
    await phone.page.getByRole('textbox').fill('Shutters down, no answer.');
    await tap('crew.cancel.confirm');
    await see('stop-cancelled', 'queue.waiting', { count: 1 });
    await button(phone, new RegExp(t('queue.waiting', { count: 1 }))).click();
    await see('queue-waiting', 'queue.sendNow');
    await bodyOf(helper.sendProof(arrived));
    await phone.goOnline();
    await see('queue-rejected', 'queue.progress.rejected');
    await tap('common.back');
    await see('stop-rejected', 'queue.progress.rejected');

    await tap('crew.stop.backToTrip');
    await tap('crew.trip.stop');
    await expect(phone.page.getByRole('dialog')).toBeVisible();
    await tap('crew.trip.stop');
    await see('trip-stopped', 'crew.trip.home');
    await phone.open('trips/gone');
    await see('trip-gone', 'crew.trip.goneTitle');
  });

  test('nothing is wrong with any state of a helper’s day', async ({ server, openDevice, passTime }) => {
    const { dispatcher, driver, helper, vehicle, trip, ahead } = await longNamedDay(server);
    await bodyOf(driver.stopTrip(trip));
    const crew = { vehicleId: vehicle.id, driverId: driver.id, helperId: helper.id };
    const second = await dispatcher.post('/trips', { ...crew, date: trip.date, deliveryIds: [ahead.id] });
    await dispatcher.post('/trips', { ...crew, date: toIso(server.now() + DAY).slice(0, 10), deliveryIds: [] });
    const phone = await openDevice(helper, { ...options, permissions: [], clock: true });
    const { tap, type, see } = stepsIn(look, phone);
    await see('home-three-trips', 'crew.home.later');
    await tap('crew.home.open');
    await tap('crew.trip.join');
    await see('join-denied', 'crew.trip.joinBlocked');
    await phone.moveTo(ahead, 140);
    await see('trip-planned', 'tracking.ready.permitted');
    await tap('crew.trip.join');
    await see('trip-joined', 'crew.trip.waiting');
    await stopRow(phone, ahead).click();
    await see('stop-not-started', 'crew.stop.notStarted');

    await bodyOf(driver.startTrip(second));
    await passTime(15 * SECOND);
    await tap('checkIn.action');
    await see('stop-sampling', 'checkIn.range.weak_gps');
    await passTime(20 * SECOND);
    await see('stop-weak-gps', 'common.retry');
    await phone.moveTo(ahead);
    await tap('checkIn.action');
    await forgetDeliveriesOfProofs(phone);
    await tap('crew.stop.deliver');
    await see('signature', 'crew.signature.hint');
    await drawSignature(phone);
    await type('crew.signature.receiver', 'Rosa Vidal');
    await tap('crew.signature.confirm');
    await tap('queue.erase');
    await see('erase-question', 'queue.eraseTitle');
    await phone.page
      .getByRole('dialog')
      .getByRole('button', { name: t('queue.erase') })
      .click();
    await expect(button(phone, t('queue.erase'))).toBeHidden();

    await phone.open('queue');
    await see('queue-empty', 'queue.emptyTitle');
    await phone.goOffline();
    await tap('common.back');
    await passTime(MINUTE);
    await see('home-offline', 'common.retry');
    await tap('common.places.Settings');
    await tap('settings.signOut.label');
    await see('sign-out-question', 'settings.signOut.question');
  });

  test('nothing is wrong with an empty day, or with a start that is held up', async ({ company, openDevice }) => {
    const driver = await company.addPerson('driver');
    const phone = await openDevice(driver, options);
    const { tap, type, see } = stepsIn(look, phone);
    await see('home-empty', 'crew.home.emptyTitle');
    const { helper, stops } = await company.planTrip({ driver });
    await phone.moveTo(stops[0]);
    await phone.open();
    await tap('crew.home.open');
    await phone.context.route('**/trips/*/start', (route) => route.abort());
    await tap('crew.trip.start');
    await tap('checkIn.prompt', { name: stops[0].customerName });
    await tap('crew.stop.deliver');
    await drawSignature(phone);
    await type('crew.signature.receiver', 'Rosa Vidal');
    await tap('crew.signature.confirm');
    await expect(button(phone, t('crew.stop.next', { name: stops[1].customerName }))).toBeVisible();
    await inspect(phone, 'stop-delivered');

    await company.activeTrip({ helper });
    await phone.context.unrouteAll();
    await phone.open('queue');
    await see('queue-blocked', 'queue.giveUp');
    await tap('queue.giveUp');
    await see('review-question', 'queue.giveUpTitle');
  });
});
