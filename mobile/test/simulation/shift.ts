import { travel } from '@fleet/domain/geo';
import { isFinal } from '@fleet/domain/statuses';
import { HOUR, MINUTE, SECOND } from '@fleet/domain/time';
import type { Delivery } from '@fleet/domain/wire/deliveries';
import { Caller } from '../../../testing/caller.ts';
import type { CrewedTrip } from '../../../testing/company.ts';
import type { Person } from '../../../testing/person.ts';
import type { TestServer } from '../../../testing/server.ts';
import type { Mishap } from '../support/hardware';
import { Phone, refOf } from '../support/phone';

const MISHAPS: Mishap[] = ['lost_request', 'lost_answer', 'repeat', 'server_error', 'portal'];
const CLOCK_ERRORS = [0, 0, 20 * SECOND, -7 * MINUTE, 3 * HOUR, -26 * HOUR];

/** A seeded source of chance: a linear congruential generator, warmed up so that near seeds part. */
export function diceFor(seed: number) {
  let state = seed;
  const next = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  Array.from({ length: 5 }, next);
  const below = (limit: number) => Math.floor(next() * limit);
  return {
    below,
    chance: (share: number) => next() < share,
    pick: <Item>(items: readonly Item[]) => items[below(items.length)],
  };
}
export type Dice = ReturnType<typeof diceFor>;

/** A signature by its receiver's name, which is unique. `saved` is false if the app died before it said so. */
export interface Signed {
  receiverName: string;
  deliveryId: string;
  saved: boolean;
}

/** One person's day with a phone that everything happens to. */
export class Shift {
  readonly phone: Phone;
  readonly signed: Signed[] = [];
  readonly met: Record<string, number> = {};

  constructor(
    private readonly server: TestServer,
    private readonly person: Person,
    private readonly plan: CrewedTrip,
    private readonly dice: Dice,
  ) {
    this.phone = new Phone(server);
    this.phone.clockAheadMs = dice.pick(CLOCK_ERRORS);
  }

  async begin() {
    await this.phone.app.beginSession(this.server.url, { ...this.person.session, token: this.person.token! });
    await this.phone.engine.refresh();
    const mishapRate = this.dice.pick([0.1, 0.3, 0.5]);
    this.phone.mishap = () => (this.dice.chance(mishapRate) ? this.count(this.dice.pick(MISHAPS)) : null);
  }

  /** Does one thing. The app may be killed before any of its calls to storage or the network, or any answer. */
  async step() {
    const { phone, dice } = this;
    phone.pickUp();
    if (dice.chance(0.15)) phone.online = !phone.online;
    if (dice.chance(0.03)) this.changeClock();
    if (dice.chance(0.015)) await this.loseSession();
    phone.run.stepsLeft = dice.chance(0.3) ? dice.below(70) : Infinity;
    await Promise.race([this.work(), phone.run.death]);
    phone.run.stepsLeft = Infinity;
    if (!phone.run.alive) await this.relaunch();
    if (phone.shown.upload === 'expired' && dice.chance(0.5)) await this.signInAgain();
  }

  /** The signal returns for good. */
  async finish() {
    const { phone } = this;
    phone.pickUp();
    Object.assign(phone, { online: true, mishap: () => null });
    if ((await this.person.call('GET', '/me')).status === 401) await this.signInAgain();
    await phone.engine.uploader.now();
    await phone.engine.refresh();
  }

  private async work() {
    await this.nextAction().catch((failure: Error) => {
      if (failure.name !== 'RefusedOnPhone') throw failure;
    });
    await this.phone.engine.uploader.now();
  }

  private async nextAction(): Promise<unknown> {
    const { phone, dice, plan } = this;
    const { engine } = phone;
    const trip = phone.shown.trips?.find(({ id }) => id === plan.trip.id);
    const drives = this.person === plan.driver;
    if (trip?.status === 'planned' && drives) return engine.startTrip(trip.id);
    if (trip?.status !== 'active' || dice.chance(0.1)) return engine.refresh();
    if (dice.chance(0.15)) return engine.takeReadings([phone.readingAt(phone.position)]);

    const open = trip.stops.filter(({ status, proofHeld }) => !isFinal(status) && !proofHeld);
    if (open.length === 0 || dice.chance(0.03)) return engine.stopTrip(trip.id);
    const stop = dice.chance(0.8) ? open[0] : dice.pick(open);
    if (dice.chance(0.08)) return engine.cancelDelivery(refOf(stop), { reasonCode: 'refused', note: 'Turned us away' });
    if (stop.status === 'arrived' || (stop.checkInRefused && dice.chance(0.5))) return this.takeSignature(stop);
    return phone.checkIn(stop, travel(stop, 0, dice.chance(0.2) ? 500 : 20));
  }

  private async takeSignature(stop: Delivery) {
    const signed = { receiverName: `${this.person.name} ${this.signed.length}`, deliveryId: stop.id, saved: false };
    this.signed.push(signed);
    await this.phone.sign(stop, { receiverName: signed.receiverName, ...(this.dice.chance(0.8) ? {} : { png: null }) });
    signed.saved = true;
  }

  private async relaunch() {
    this.count('kill');
    this.phone.restartProcess();
    await this.phone.app.restoreSession();
    await this.phone.engine.reload();
  }

  private changeClock() {
    this.count('clock');
    this.phone.clockAheadMs = this.dice.pick(CLOCK_ERRORS);
  }

  private async loseSession() {
    this.count('expiry');
    await this.person.call('POST', '/auth/sign-out');
  }

  private async signInAgain() {
    const { email, password } = this.person;
    const session = await new Caller(this.server).post('/auth/sign-in', { email, password });
    await this.phone.app.endSession({ expired: true });
    this.person.token = session.token;
    await this.phone.app.beginSession(this.server.url, session);
    await this.phone.engine.uploader.now();
  }

  private count<Name extends string>(name: Name) {
    this.met[name] = (this.met[name] ?? 0) + 1;
    return name;
  }
}
