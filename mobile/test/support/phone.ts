import type { Point } from '@fleet/domain/geo';
import { SECOND } from '@fleet/domain/time';
import type { Delivery } from '@fleet/domain/wire/deliveries';
import type { Person } from '../../../testing/person.ts';
import type { TestServer } from '../../../testing/server.ts';
import { signaturePng } from '../../../testing/signature-png.ts';
import { Hardware, Run } from './hardware';
import { launch, type LaunchedApp } from './launch';
import { trailEventOf } from './location-double';
import { installTransport } from './transport-double';

const RealDate = Date;
const TRAIL_NOTICE = { title: 'On a trip', body: 'Your position is being shared' };

let inHand: Phone | null = null;
const hold = (phone: Phone) => void (inHand = phone);

const phoneTime = () => (inHand ? inHand.server.now() + inHand.clockAheadMs : RealDate.now());
globalThis.Date = new Proxy(RealDate, {
  construct: (_, given) => Reflect.construct(RealDate, given.length > 0 ? given : [phoneTime()]),
  get: (_, name) => (name === 'now' ? phoneTime : Reflect.get(RealDate, name)),
});
performance.now = () => (inHand ? inHand.server.now() - inHand.sleptMs - inHand.launchedAt : RealDate.now());
installTransport(() => ({ phone: inHand!, run: inHand!.run }));

export const refOf = (stop: Delivery) => ({ tripId: stop.tripId!, deliveryId: stop.id });

export const scribble = (points = 40) => ({
  width: 300,
  height: 120,
  lines: [Array.from({ length: points }, (_, i): [number, number] => [20 + (260 * i) / points, 60 + 30 * Math.sin(i)])],
});

/** A crew member's phone, running the app's real engine. The clock and the network are those of the one in hand. */
export class Phone extends Hardware {
  run = new Run();
  launchedAt = 0;
  app!: LaunchedApp;
  private closeScreens = () => undefined as void;

  constructor(
    readonly server: TestServer,
    private readonly start = launch,
  ) {
    super();
    this.restartProcess();
  }

  get account() {
    return this.app.useSession.getState().account;
  }

  get engine() {
    return this.app.engineFor(this.account!);
  }

  get shown() {
    return this.app.useCrew.getState();
  }

  get statuses() {
    return this.shown.trips![0].stops.map(({ status }) => status);
  }

  pickUp() {
    hold(this);
  }

  /** Leaves a process with no screens, as the system starts for a background task. */
  restartProcess() {
    this.switchOff();
    this.pickUp();
    this.run = new Run();
    this.launchedAt = this.server.now() - this.sleptMs;
    this.app = this.start(this, this.run);
  }

  switchOff() {
    this.run.kill();
    this.close();
  }

  async signIn(person: Person) {
    await this.app.beginSession(this.server.url, person.session);
    await this.open();
  }

  async open() {
    this.onScreen = true;
    await this.app.restoreSession();
    this.closeScreens = this.app.runCrewSync(this.account!, TRAIL_NOTICE);
    await this.settle();
  }

  close() {
    this.closeScreens();
    this.closeScreens = () => undefined;
  }

  async coldStart() {
    this.restartProcess();
    await this.open();
  }

  pocket() {
    this.onScreen = false;
    this.unlocked = 'earlier';
  }

  async takeOut() {
    this.onScreen = true;
    this.unlocked = 'now';
    this.run.screenListeners.forEach((listener) => listener('active'));
    await this.settle();
  }

  async reconnect() {
    this.online = true;
    this.run.connectionListeners.forEach((listener) => listener({ isConnected: true }));
    await this.settle();
  }

  /** Waits for what the app has begun by itself. A refresh may start the trail, whose first fix then uploads. */
  async settle() {
    await this.engine.refresh();
    await new Promise(setImmediate);
    await this.engine.uploader.now();
  }

  /** The system hands the background task its next event, if it has one. */
  async tick() {
    const event = trailEventOf(this);
    if (event) await this.run.tasks.get(this.trail!.task)!(event);
  }

  /** The system starts the app with no screens, for its periodic tasks. */
  async wakeUp() {
    this.restartProcess();
    for (const task of this.laterTasks) await this.run.tasks.get(task)!({});
  }

  async sleep(ms: number) {
    this.sleptMs += ms;
    await this.server.advanceClock(ms);
  }

  async stand(ms: number) {
    for (let left = ms; left > 0; left -= 5 * SECOND) {
      await this.server.advanceClock(5 * SECOND);
      await this.tick();
    }
  }

  readingAt({ lat, lon }: Point, recordedAt = Date.now()) {
    return { lat, lon, accuracyM: 8, recordedAt, speedMps: null, mocked: false };
  }

  checkIn(stop: Delivery, from: Point = stop) {
    return this.engine.checkIn(refOf(stop), this.readingAt(from));
  }

  sign(
    stop: Delivery,
    { receiverName = 'Rosa Vidal', png = signaturePng() as Buffer | null, strokes = scribble() } = {},
  ) {
    const pngBase64 = png && png.toString('base64');
    return this.engine.confirmDelivery(refOf(stop), { receiverName, strokes, pngBase64, position: stop });
  }

  async deliver(stop: Delivery, proof?: Parameters<Phone['sign']>[1]) {
    await this.checkIn(stop);
    await this.sign(stop, proof);
  }
}
