import { fireEvent, screen, waitFor } from '@testing-library/react-native/pure';
import { Linking, Modal, Platform } from 'react-native';
import { openDepot } from './support/depot';
import { CAPTURED_PNG, nativeDialog, nativePrint } from './support/native-views';
import { button, openApp, openLink, see, tap, type } from './support/screens';

const isAndroid = Platform.OS === 'android';
const depot = openDepot();
const app = openApp(depot);

async function drawSignature() {
  const { GestureDetector } = require('react-native-gesture-handler');
  const { fireGestureHandler } = require('react-native-gesture-handler/jest-utils');
  await screen.findByLabelText('Signature pad');
  const wave = Array.from({ length: 14 }, (_, step) => ({ x: 20 * step, y: 100 + 40 * Math.sin(step) }));
  fireGestureHandler(screen.UNSAFE_getByType(GestureDetector).props.gesture, wave);
}

test('a driver mends location in settings, starts, checks in, takes a signature and stops', async () => {
  const { trip, driver, stops } = await depot.company.planTrip({ stops: 1, helper: null });
  Object.assign(app.phone, { permission: 'denied', position: { ...stops[0], accuracyM: 8 } });
  await app.signIn(driver);
  await tap('Open trip');
  await tap('Start Trip');
  await see(/location permission/i);
  fireEvent.press((await screen.findAllByRole('button', { name: 'Open settings', busy: false }))[0]);
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalledTimes(1));

  app.phone.permission = 'precise';
  await app.phone.takeOut();
  await tap('Start Trip');
  await button('Stop Trip');
  fireEvent.press(screen.getByText(stops[0].customerName));
  await tap(/^Navigate/);
  expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringMatching(isAndroid ? /^geo:53/ : /maps.apple.com/));
  await see('In range');
  await tap('Check In');
  await tap('Deliver');
  await drawSignature();
  await type('Receiver name', 'Rosa Vidal');
  await see('Confirm');
  await tap('Confirm');
  await see(/Delivered at/);

  await tap('Back');
  await tap('Stop Trip');
  await see(/Stop this trip/);
  fireEvent.press(screen.getAllByRole('button', { name: 'Stop Trip' }).at(-1)!);
  await see(/Trip stopped at/);
  expect(app.phone.trail).toBeNull();

  await app.phone.settle();
  const { status, proof } = await depot.delivery(stops[0]);
  expect([status, proof.receiverName]).toEqual(['delivered', 'Rosa Vidal']);
  expect((await driver.call('GET', `/files/${proof.signatureFileId}`)).bytes.equals(CAPTURED_PNG)).toBe(true);
  expect(await depot.trailOf(trip, driver)).not.toEqual([]);
});

test("a helper joins, shares from the driver's Start, and is led to the GPS switch", async () => {
  const { trip, driver, helper } = await depot.company.planTrip({ stops: 1 });
  await app.signIn(helper);
  await tap('Open trip');
  await tap('Join trip');
  await see(/Waiting for/);
  await driver.startTrip(trip);
  await app.phone.settle();
  await app.phone.tick();
  expect((await depot.liveOf(helper)).state).toBe('online');

  app.phone.gpsOn = false;
  await app.phone.takeOut();
  const opensSettings = jest.mocked(isAndroid ? Linking.sendIntent : Linking.openSettings).mockClear();
  await tap('Open settings');
  await waitFor(() => expect(opensSettings).toHaveBeenCalledTimes(1));
  app.phone.gpsOn = true;
});

test("each of a dispatcher's screens draws its data", async () => {
  const { trip, stops, driver, vehicle } = await depot.company.activeTrip();
  await driver.sendFixes(trip, [stops[0]]);
  await driver.deliver(stops[0]);
  await depot.company.dispatcher.cancel(stops[1]);
  await app.signIn(depot.company.dispatcher);
  await see(/Harbour Foods/);
  const screens = {
    exceptions: new RegExp(stops[1].customerName),
    map: new RegExp(vehicle.label),
    deliveries: stops[0].customerName,
    [`deliveries/${stops[0].id}`]: 'Print proof of delivery',
    'deliveries/form': 'Time window',
    trips: new RegExp(vehicle.label),
    'trips/plan': /Driver/,
    [`trips/${trip.id}`]: stops[0].customerName,
    [`trips/${trip.id}/track`]: new RegExp(driver.name),
    fleet: new RegExp(vehicle.plate),
    'fleet/vehicle': 'Vehicle name',
    'fleet/person': 'E-mail',
    reports: '100%',
    settings: 'Sign out',
    'settings/password': 'Current password',
  };
  for (const [path, text] of Object.entries(screens)) {
    openLink(path);
    await see(text);
    await tap('Back');
    await see(/Harbour Foods ·/);
  }
});

test("a language that the server missed is still sent after a change of one's own name", async () => {
  const dispatcher = await depot.company.addPerson('dispatcher');
  await app.signIn(dispatcher);
  await see(/Harbour Foods/);
  app.phone.mishap = ({ method }) => (method === 'PATCH' ? 'lost_request' : null);
  openLink('settings');
  fireEvent.press(await screen.findByRole('radio', { name: 'English' }));
  await waitFor(() =>
    expect(app.phone.requests).toContainEqual({ method: 'PATCH', path: '/me', body: { language: 'en' } }),
  );
  app.phone.mishap = () => null;

  openLink(`fleet/person?id=${dispatcher.id}`);
  await type('Name', 'Marisol Reyes');
  await tap('Save');
  await waitFor(async () =>
    expect((await dispatcher.get('/me')).user).toMatchObject({ name: 'Marisol Reyes', language: 'en' }),
  );
});

async function pick(label: RegExp, chosen: Date) {
  const timestamp = chosen.getTime();
  const action = /date/.test(label.source) ? 'dateSetAction' : 'timeSetAction';
  nativeDialog.mockResolvedValue({ action, timestamp, utcOffset: 0 });
  await tap(label);
  if (isAndroid) return;
  fireEvent(screen.UNSAFE_getByType('RNDateTimePicker' as any), 'change', { nativeEvent: { timestamp, utcOffset: 0 } });
  await tap('Done');
}

test("the system's pickers change a delivery's window", async () => {
  const delivery = await depot.company.addDelivery();
  await app.signIn(depot.company.dispatcher);
  await see(/Harbour Foods/);
  openLink(`deliveries/form?id=${delivery.id}`);
  await pick(/^Start date/, new Date('2031-03-09T12:00'));
  await pick(/^Start time/, new Date('2001-01-15T00:05'));
  await pick(/^End time/, new Date('2001-01-15T23:45'));
  await button('End time: 23:45');
  await tap(/^Save/);
  await waitFor(async () => expect((await depot.delivery(delivery)).windowStart).toBe('2031-03-09T00:05:00.000Z'));
});

test('on iOS, which shows one modal at a time, the question of an ended session waits for an open sheet', async () => {
  const dispatcher = await depot.company.addPerson('dispatcher');
  await app.signIn(dispatcher);
  await see(/Harbour Foods/);
  openLink('deliveries/form');
  await type('Customer name', 'Oak Bakery');
  if (!isAndroid) await tap(/^Start date/);
  void require('../src/features/account/expire-session').waitForWorkInHand();
  if (!isAndroid) {
    await new Promise(setImmediate);
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
    await tap('Done');
  }
  await see(/session has ended/i);
});

test('a customer prints their proof, and is led to settings when notifications are denied', async () => {
  const { stops, driver } = await depot.company.activeTrip({ stops: 1 });
  await driver.deliver(stops[0]);
  Object.assign(app.phone.popUps, { granted: false, canAskAgain: false });
  await app.signIn(await depot.company.addCustomerOf(stops[0]));
  await tap(new RegExp(stops[0].address));
  await see('Print proof of delivery');
  await tap('Print proof of delivery');
  await waitFor(() => expect(nativePrint).toHaveBeenCalledTimes(1));
  expect(nativePrint.mock.lastCall![0].html).toContain('data:image/png;base64,iVBOR');

  await tap('Back');
  await tap('Settings');
  jest.mocked(Linking.openSettings).mockClear();
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
