import { Caller } from '../../testing/caller.ts';
import { Person } from '../../testing/person.ts';
import { openDepot } from './support/depot';
import { refOf } from './support/phone';

const depot = openDepot();

test('after a 401 the items stay, unseen by the next person, and upload once as their owner', async () => {
  const { stops, driver, helper } = await depot.company.activeTrip();
  const phone = await depot.phoneOf(driver);
  phone.online = false;
  await phone.deliver(stops[0]);
  await phone.engine.cancelDelivery(refOf(stops[1]), { reasonCode: 'damaged', note: 'Crate split open' });
  await driver.post('/auth/sign-out');
  await phone.reconnect();
  expect(phone.shown).toMatchObject({ upload: 'expired', waitingCount: 3 });

  const driversEngine = phone.engine;
  await phone.app.endSession({ expired: true });
  phone.close();
  expect(phone.shown.trips).toBeNull();
  await phone.signIn(helper);
  await driversEngine.uploader.now();
  expect(phone.shown.items).toEqual([]);
  expect(phone.statuses).toEqual(['en_route', 'assigned']);
  expect(await phone.app.countWaitingItems()).toBe(3);

  await phone.app.endSession();
  phone.close();
  const { email, password } = driver;
  await phone.signIn(
    new Person(depot.server, await new Caller(depot.server).post('/auth/sign-in', { email, password })),
  );
  expect(await depot.delivery(stops[0])).toMatchObject({
    proof: { capturedBy: driver.id },
    checkIns: [{}],
    heldProofs: [],
  });
  expect((await depot.delivery(stops[1])).cancellation.createdBy).toBe(driver.id);
  expect(await phone.app.countWaitingItems()).toBe(0);
});

test('signing out says what is left, stops tracking and tells the dispatcher; signing in resumes', async () => {
  const { stops, helper } = await depot.company.activeTrip();
  const phone = await depot.phoneOf(helper);
  phone.online = false;
  await phone.checkIn(stops[0]);
  expect(await phone.app.prepareSignOut()).toEqual({ items: 1, positions: 0, onActiveTrip: true });
  expect(phone.trail).not.toBeNull();

  phone.online = true;
  await phone.app.finishSignOut();
  await phone.engine.refresh();
  expect(phone.trail).toBeNull();
  expect(await depot.liveOf(helper)).toMatchObject({ state: 'paused', description: 'Signed out on helper phone' });

  await phone.app.endSession();
  phone.close();
  await phone.signIn(helper);
  expect((await depot.liveOf(helper)).state).toBe('online');
});

test('a task that outlives the session stops itself, and sends nothing', async () => {
  const { driver } = await depot.company.activeTrip();
  const phone = await depot.phoneOf(driver);
  await phone.app.endSession();
  phone.pocket();
  phone.restartProcess();
  phone.requests = [];
  expect(phone.trail).not.toBeNull();
  await phone.tick();
  expect(phone).toMatchObject({ trail: null, requests: [] });
});

test('the token is in the secure store alone', async () => {
  const { driver } = await depot.company.activeTrip();
  const phone = await depot.phoneOf(driver);
  expect(JSON.stringify([...phone.secrets])).toContain(driver.token);
  expect(JSON.stringify([...phone.storage])).not.toContain(driver.token);
});
