import { travel } from '../domain/src/geo.ts';
import { DAY, HOUR, MINUTE, toIso } from '../domain/src/time.ts';
import { bodyOf } from '../testing/caller.ts';
import { TestCompany } from '../testing/company.ts';
import type { TestServer } from '../testing/server.ts';
import { button, words } from './support/crew-steps.ts';
import type { Device } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';
import { forEachLook, inspect } from './support/inspection.ts';
import { longNamedDay } from './support/long-named-day.ts';
import { chip, field, tile } from './support/dispatcher-steps.ts';

/** The long-named day, with trouble at its last stop, a stopped trip and a planned one. */
async function troubledDay(server: TestServer) {
  const day = await longNamedDay(server);
  const { dispatcher, driver, helper, vehicle, ahead } = day;
  const company = new TestCompany(dispatcher, dispatcher.session.company);
  await driver.checkIn(ahead, { fix: travel(ahead, 0, 450) });
  await helper.sendProof(ahead);
  const now = server.now();
  const missed = { windowStart: toIso(now - DAY), windowEnd: toIso(now - HOUR) };
  const named = (customerName: string) => company.addDelivery({ customerName, address: ahead.address, ...missed });
  const stops = [await named('Panadería y Confitería La Espiga Dorada'), await named('Featherstonehaugh & Daughters')];
  const stopped = await company.activeTrip({ stops, helper: null, at: now - 3 * HOUR });
  await stopped.driver.deliver(stopped.stops[0], { at: now - 2 * HOUR, dwellMs: 25 * MINUTE });
  await bodyOf(stopped.driver.stopTrip(stopped.trip));
  const { trip: planned } = await company.planTrip({ driver, helper, vehicle, stops: 3 });
  await dispatcher.patch(`/users/${driver.id}`, { phone: '+44 151 496 0000' });
  return { ...day, stopped: stopped.trip, planned, pending: await named('Restaurante Asador El Rincón de Cervantes') };
}

async function inspectDialog(desk: Device, name: string): Promise<void> {
  await expect(desk.page.getByRole('dialog')).toBeVisible();
  await inspect(desk, name);
  await desk.page.keyboard.press('Escape');
  await expect(desk.page.getByRole('dialog')).toBeHidden();
}

/** Sends the form or the dialog in front as it is, and waits for its errors. */
async function beRefused(desk: Device, label: string): Promise<void> {
  await button(desk, label).last().click();
  await expect(desk.page.getByRole('alert').first()).toBeVisible();
}

/** Opens an address, and waits for words that show it has loaded. */
async function openUntil(desk: Device, path: string, text: string): Promise<void> {
  await desk.open(path);
  await expect(words(desk, text).first()).toBeVisible();
}

forEachLook(({ options, t }) => {
  test('nothing is wrong with an empty company, its forms or their errors', async ({ company, openDevice }) => {
    const desk = await openDevice(company.dispatcher, options);
    await expect(words(desk, t('home.firstSteps'))).toBeVisible();
    await inspect(desk, 'empty-home');
    for (const [path, sentence] of Object.entries({
      exceptions: 'home.allClear',
      deliveries: 'deliveries.emptyTitle',
      trips: 'trips.emptyTitle',
      fleet: 'fleet.noVehicles',
      reports: 'reports.noDeliveries',
    })) {
      await openUntil(desk, path, t(sentence));
      await inspect(desk, `empty-${path}`);
    }
    await openUntil(desk, 'deliveries?date=2020-01-01', t('filters.noMatch.title'));
    await inspect(desk, 'no-match');
    await openUntil(desk, 'reports?from=2020-02-01&to=2020-01-01', t('reports.from'));
    await inspect(desk, 'refused-range');

    await desk.open('trips/plan');
    await beRefused(desk, t('tripPlanner.save'));
    await inspect(desk, 'refused-trip');
    await button(desk, t('tripPlanner.vehicle')).click();
    await inspectDialog(desk, 'empty-picker');
    await button(desk, t('tripPlanner.addDeliveries')).click();
    await inspectDialog(desk, 'empty-chooser');

    await desk.open('deliveries/form');
    await beRefused(desk, t('deliveryForm.save'));
    await inspect(desk, 'refused-delivery');
    await desk.open('fleet/vehicle');
    await beRefused(desk, t('common.save'));
    await inspect(desk, 'refused-vehicle');
    await desk.open('fleet/person');
    await field(desk, t('fleet.name')).fill('Oluwadamilola Featherstonehaugh-Cholmondeley');
    await beRefused(desk, t('fleet.invite'));
    await inspect(desk, 'refused-person');
    await button(desk, t('common.back')).click();
    await inspectDialog(desk, 'leave-question');
    await field(desk, t('fleet.email')).fill('dami@example.com');
    await button(desk, t('fleet.invite')).click();
    await inspectDialog(desk, 'invitation');
  });

  test('nothing is wrong with the records and dialogs of a troubled day', async ({ server, openDevice }) => {
    const { dispatcher, trip, planned, stopped, pending, ahead, delivered, driver } = await troubledDay(server);
    const desk = await openDevice(dispatcher, options);
    await expect(words(desk, t('home.seeAll'))).toBeVisible();
    await inspect(desk, 'troubled-home');
    for (const path of ['deliveries', 'trips', 'reports']) {
      await openUntil(desk, path, t('common.today'));
      await inspect(desk, `troubled-${path}`);
    }

    await openUntil(desk, `deliveries/${ahead.id}`, t('proof.held.heading'));
    await inspect(desk, 'held-proof');
    await button(desk, t('proof.held.accept')).click();
    await beRefused(desk, t('proof.held.accept'));
    await inspectDialog(desk, 'refused-review');
    await openUntil(desk, `deliveries/${pending.id}`, pending.customerName);
    await inspect(desk, 'pending-delivery');
    await button(desk, t('deliveryRecord.actions.cancel')).click();
    await beRefused(desk, t('deliveryRecord.actions.cancel'));
    await inspectDialog(desk, 'refused-cancel');
    await button(desk, t('common.delete')).click();
    await inspectDialog(desk, 'delete-delivery');
    await openUntil(desk, `deliveries/form?id=${delivered.id}`, t('deliveryForm.closedTitle'));
    await inspect(desk, 'closed-delivery');
    await desk.open('deliveries/form');
    await field(desk, t('deliveryForm.customerName')).fill('an');
    await expect(tile(desk, ahead.address).first()).toBeVisible();
    await inspect(desk, 'known-customers');

    await openUntil(desk, `trips/${stopped.id}`, t('trips.record.replan'));
    await inspect(desk, 'stopped-trip');
    await openUntil(desk, `trips/${trip.id}`, driver.name);
    await inspect(desk, 'active-trip');
    await button(desk, t('trips.record.stop')).click();
    await beRefused(desk, t('trips.record.stop'));
    await inspectDialog(desk, 'refused-stop');
    await openUntil(desk, `trips/${planned.id}`, driver.name);
    await button(desk, t('trips.record.delete')).click();
    await inspectDialog(desk, 'delete-trip');

    await button(desk, t('trips.record.edit')).click();
    await button(desk, new RegExp(`^${t('tripPlanner.driver')}`)).click();
    await expect(chip(desk, /^Dev/)).toBeVisible();
    await inspectDialog(desk, 'driver-picker');
    await button(desk, t('tripPlanner.addDeliveries')).click();
    await button(desk, t('tripPlanner.chooser.selectAll')).click();
    await inspect(desk, 'chooser');
    await button(desk, t('tripPlanner.chooser.add', { count: 3 })).click();
    await expect(words(desk, t('tripPlanner.late', { count: 2 }))).toBeVisible();
    await inspect(desk, 'planner');
    await button(desk, t('tripPlanner.moveTo', { customer: pending.customerName })).click();
    await inspectDialog(desk, 'positions');

    await openUntil(desk, 'fleet?tab=people', driver.name);
    await inspect(desk, 'people');
    await tile(desk, driver.name).click();
    await button(desk, t('fleet.deactivate')).click();
    await inspectDialog(desk, 'deactivate');
  });

  test('nothing is wrong with a failed load or a failed save', async ({ company, openDevice }) => {
    const delivery = await company.addDelivery();
    const desk = await openDevice(company.dispatcher, options);
    await desk.page.route('**/trips/preview', (route) => route.abort());
    await openUntil(desk, `trips/plan?deliveryId=${delivery.id}`, t('common.retry'));
    await inspect(desk, 'failed-etas');
    await openUntil(desk, `deliveries/${delivery.id}`, t('deliveryRecord.notices.none'));
    await desk.page.route(/:\d+\/(?!app\/)/, (route) => route.abort());
    await button(desk, t('deliveryRecord.notices.invite')).click();
    await expect(desk.page.getByRole('alert')).toBeVisible();
    await inspect(desk, 'failed-invitation');

    for (const path of ['', 'deliveries', 'reports', 'trips/any', 'fleet/vehicle?id=any']) {
      await openUntil(desk, path, t('common.loadFailed'));
      await inspect(desk, `failed-load-${path.split('/')[0] || 'home'}`);
    }
    await desk.open('trips/plan');
    await button(desk, new RegExp(`^${t('tripPlanner.helper')}`)).click();
    await expect(words(desk, t('common.loadFailed'))).toBeVisible();
    await inspectDialog(desk, 'failed-picker');
    await desk.open('fleet/vehicle');
    await field(desk, t('fleet.label')).fill('Blue van');
    await field(desk, t('fleet.plate')).fill('AB 123');
    await beRefused(desk, t('common.save'));
    await inspect(desk, 'failed-save');
  });
});
