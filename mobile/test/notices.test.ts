import { openDepot } from './support/depot';
import { noticesOf } from './support/notices';
import type { Phone } from './support/phone';

const CHECK_TASK = 'fleet-notice-check';
const depot = openDepot();

/** The system starts the app with no screen, and runs the background check. */
function wake(phone: Phone) {
  phone.restartProcess();
  jest.requireActual('../src/features/notices/background-check');
  return phone.run.tasks.get(CHECK_TASK)!({});
}

async function customerWithPhone() {
  const planned = await depot.company.planTrip({ stops: 1 });
  const [stop] = planned.stops;
  const customer = await depot.company.addCustomerOf(stop);
  const sent = (kind: string) => noticesOf(depot.company.dispatcher, stop, kind);
  await sent('assigned');
  const phone = await depot.phoneOf(planned.driver);
  phone.close();
  await phone.app.beginSession(depot.server.url, customer.session);
  return { ...planned, stop, customer, phone, sent };
}

test('a closed app pops each new notice up once, and none from before its first look', async () => {
  const { phone, driver, trip, stop, sent } = await customerWithPhone();
  phone.pocket();
  await wake(phone);
  expect(phone.popUps.shown).toEqual([]);

  await driver.startTrip(trip);
  await sent('en_route');
  phone.online = false;
  await wake(phone);
  expect(phone.popUps.shown).toEqual([]);

  phone.online = true;
  await wake(phone);
  await wake(phone);
  expect(phone.popUps.shown).toEqual([`Your delivery to ${stop.address} is on its way`]);
});

test('after sign-out the background check ends itself and asks the server nothing', async () => {
  const { phone } = await customerWithPhone();
  phone.laterTasks.add(CHECK_TASK);
  await phone.app.endSession();
  phone.requests = [];
  await wake(phone);
  expect([phone.laterTasks.has(CHECK_TASK), phone.requests]).toEqual([false, []]);
});

test('permission is asked for once, and the push token is registered where the phone gives one', async () => {
  const { customer, phone } = await customerWithPhone();
  const { isTimeToAsk, registerPushToken } = jest.requireActual('../src/features/notices/watch-notices');
  const { popUpDevice } = jest.requireActual('../src/services/pop-ups');
  phone.popUps.granted = false;
  expect([await isTimeToAsk(), await isTimeToAsk()]).toEqual([true, false]);
  expect(await popUpDevice.askPermission()).toBe('granted');

  await registerPushToken();
  expect((await customer.get('/me')).user.pushToken).toBeNull();
  phone.pushToken = 'device-token';
  await registerPushToken();
  expect((await customer.get('/me')).user.pushToken).toBe('device-token');
});
