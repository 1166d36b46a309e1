import { FIX_EVERY_MS, MAX_FIXES_A_BATCH } from '../../domain/src/fixes.ts';
import { travel } from '../../domain/src/geo.ts';
import { countPoints } from '../../domain/src/proof.ts';
import { MINUTE, SECOND, type Instant } from '../../domain/src/time.ts';
import type { Delivery } from '../../domain/src/wire/deliveries.ts';
import type { Vehicle } from '../../domain/src/wire/fleet.ts';
import type { Trip } from '../../domain/src/wire/trips.ts';
import { bodyOf } from '../../testing/caller.ts';
import type { TestCompany } from '../../testing/company.ts';
import type { Person, Position } from '../../testing/person.ts';
import { CANCELLATIONS, YARD } from './cast.ts';
import type { Chance } from './chance.ts';
import { signatureOf } from './handwriting.ts';
import { vanPositionAt, type Call, type Itinerary } from './itinerary.ts';
import { placeOrder } from './orders.ts';

export interface Van {
  vehicle: Vehicle;
  driver: Person;
  helper: Person | null;
}

/** What befalls the helper as the van leaves its second stop. */
export type HelperFate = 'gps_off' | 'left_behind';

export interface RoundPlan {
  van: Van;
  itinerary: Itinerary;
  chance: Chance;
  helperFate?: HelperFate;
  fixEveryMs?: number;
}

/** Plays the phones of one van's crew through one trip. A refusal is let pass, since a visitor may have edited the trip. */
export class Round {
  finished = false;
  private nextFixAt: Instant;
  private readonly steps: { at: Instant; take: () => Promise<unknown> }[];
  private readonly secondCall: Call;

  private constructor(
    private readonly plan: RoundPlan,
    private readonly trip: Trip,
  ) {
    const { van, itinerary, helperFate } = plan;
    this.nextFixAt = itinerary.startAt;
    this.secondCall = itinerary.calls[1]!;
    this.steps = itinerary.calls.flatMap((call, index) => {
      const stop = trip.stops[index]!;
      const [checkInAt, closeAt] = [call.arriveAt + 20 * SECOND, call.leaveAt - 20 * SECOND];
      const steps = [
        { at: checkInAt, take: () => this.checkIn(stop, call, checkInAt) },
        { at: closeAt, take: () => this.close(stop, call, closeAt) },
      ];
      const loseGps = {
        at: call.leaveAt,
        take: () => van.helper!.reportStatus(trip, { state: 'gps_off', at: call.leaveAt }),
      };
      return helperFate === 'gps_off' && call === this.secondCall ? [...steps, loseGps] : steps;
    });
  }

  static async begin(company: TestCompany, plan: RoundPlan): Promise<Round> {
    const { van, itinerary, chance } = plan;
    const dueAt = ({ arriveAt, mishap }: Call): Instant => arriveAt - (mishap === 'late' ? 100 * MINUTE : 0);
    const stops = await Promise.all(itinerary.calls.map((call) => placeOrder(company, call.shop, dueAt(call), chance)));
    const { trip } = await company.planTrip({ ...van, stops, date: company.dateAt(itinerary.startAt) });
    return new Round(plan, await bodyOf(van.driver.startTrip(trip, { at: itinerary.startAt, from: YARD })));
  }

  /** Sends all that the crew has done up to `now` and not yet sent. */
  async catchUp(now: Instant): Promise<void> {
    const { van, itinerary } = this.plan;
    await this.sendFixesUpTo(Math.min(now, itinerary.endAt));
    while (this.steps[0] && this.steps[0].at <= now) await this.steps.shift()!.take();
    if (now < itinerary.endAt) return;
    await van.driver.stopTrip(this.trip, { at: itinerary.endAt });
    this.finished = true;
  }

  private async sendFixesUpTo(until: Instant): Promise<void> {
    const { van, helperFate, fixEveryMs = FIX_EVERY_MS } = this.plan;
    const times: Instant[] = [];
    for (; this.nextFixAt <= until && times.length < MAX_FIXES_A_BATCH; this.nextFixAt += fixEveryMs)
      times.push(this.nextFixAt);
    if (times.length === 0) return;

    const driverFixes = times.map((at) => this.fixAt(at, at));
    const { activeTripId } = await bodyOf(van.driver.sendFixes(this.trip, driverFixes));
    if (activeTripId === null) this.finished = true;

    const { leaveAt } = this.secondCall;
    const helperFixes = times
      .filter((at) => helperFate !== 'gps_off' || at < leaveAt)
      .map((at) => this.fixAt(at, helperFate === 'left_behind' ? Math.min(at, leaveAt) : at));
    await van.helper?.sendFixes(this.trip, helperFixes);
  }

  /** A fix taken at `at`, in the place where the van was at `placeAt`. */
  private fixAt(at: Instant, placeAt: Instant): Position {
    const { itinerary, chance } = this.plan;
    const place = travel(vanPositionAt(itinerary, placeAt), chance.between(0, 360), chance.between(0, 6));
    const batteryPct = Math.round(92 - (at - itinerary.startAt) / (5 * MINUTE));
    return { ...place, at, accuracyM: Math.round(chance.between(5, 18)), batteryPct };
  }

  private checkIn(stop: Delivery, { door, mishap }: Call, at: Instant): Promise<unknown> {
    return this.plan.van.driver.checkIn(stop, { at, fix: { ...door, mocked: mishap === 'mocked' } });
  }

  /** At a wrong pin the check-in was refused, so this signature is held for the dispatcher. */
  private close(stop: Delivery, { shop, door, mishap }: Call, at: Instant): Promise<unknown> {
    const { van, chance } = this.plan;
    if (mishap === 'cancelled') return van.driver.cancel(stop, { at, ...chance.oneOf(CANCELLATIONS) });
    const strokes = signatureOf(shop.receiver);
    const signature = { receiverName: shop.receiver, strokes, pointCount: countPoints(strokes), png: null };
    return van.driver.sendProof(stop, { at, ...door, ...signature });
  }
}
