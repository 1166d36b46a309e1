import { fromIso } from '@fleet/domain/time';
import { JOIN_LAPSES_MS } from '@fleet/domain/trip';
import type { Trip } from '@fleet/domain/wire/trips';
import { readBatteryPct } from '../../services/battery';
import { readLocationAccess } from '../../services/location-access';
import type { DeviceReading, TrailListener, TrailNotice } from '../../services/location-types';
import { withLock } from '../../services/lock';
import { stopTrail } from '../../services/trail';
import type { CrewState, Sharing } from '../../store/crew';
import type { StatusReport } from '../../store/queue-items';
import { lookAtClock } from '../clock/clock-log';
import type { CrewContext } from '../context';
import { enqueue } from '../queue/enqueue';
import { queueFixes } from '../queue/fix-chunks';
import { toFixRow } from '../queue/fix-rows';
import { withStorageLock } from '../queue/storage-lock';
import { activeTripIn, recountPositions } from '../view/crew-view';
import { memoryFor, recall, remember, trackerKeyOf, type TrackerMemory } from './memory';
import { pickFixes } from './pick-fixes';
import { reportFor, sharingFor, SIGNED_OUT_REPORT } from './sharing';
import { createTrailSwitch, type TrailSwitch } from './trail-switch';

const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

/** Makes tracking match the trip. Each method resolves with whether it queued anything. */
export class Tracker {
  private readonly context: CrewContext;
  private readonly trail: TrailSwitch;
  private ended = false;

  constructor(context: CrewContext, onReadings: TrailListener) {
    this.context = context;
    this.trail = createTrailSwitch(onReadings);
  }

  allowStart(notice: TrailNotice | null): void {
    if (notice) this.ended = false;
    this.trail.allowStart(notice);
  }

  match(readings: readonly DeviceReading[] = []): Promise<boolean> {
    return this.inTurn(() => this.step(readings, {}));
  }

  /** Null resumes. */
  pause(description: string | null): Promise<boolean> {
    return this.inTurn(() => this.step([], { pause: description, weakSince: null }));
  }

  /** Null leaves. */
  join(tripId: string | null): Promise<boolean> {
    const joined = tripId === null ? null : { tripId, until: Date.now() + JOIN_LAPSES_MS };
    return this.inTurn(() => this.step([], { joined }));
  }

  /** Stops until the screens open again. `signingOut` tells the dispatcher why. */
  end({ signingOut }: { signingOut: boolean }): Promise<boolean> {
    this.ended = true;
    return withLock(trackerKeyOf(this.context.owner), async () => {
      await stopTrail();
      this.show({ sharing: { state: 'off' } });
      const memory = await recall(this.context.owner);
      if (!signingOut || memory === null) return false;
      const told = await this.tell(memory, SIGNED_OUT_REPORT);
      await remember(this.context.owner, { ...memory, told, joined: null });
      return told !== memory.told;
    });
  }

  private inTurn(work: () => Promise<boolean>): Promise<boolean> {
    return withLock(trackerKeyOf(this.context.owner), async () => !this.ended && work());
  }

  private async step(readings: readonly DeviceReading[], wish: Partial<TrackerMemory>): Promise<boolean> {
    const { owner, state } = this.context;
    const access = await readLocationAccess();
    const stored = await recall(owner);
    const trips = state.getState().trips ?? [];
    const trip = activeTripIn(trips);
    const before = { ...memoryFor(trip?.id ?? null, stored), ...wish };

    const wanted = trip ? before.pause === null : sharingFor(trips, before, null).state === 'armed';
    const running = await this.trail.set(wanted, access);
    this.show({ access });

    const memory = trip && wanted ? await this.record(trip, before, readings) : before;
    const intended = sharingFor(trips, memory, access.problem);
    const stalled = intended.state === 'on' && !running;
    const sharing: Sharing = stalled ? { state: 'fault', tripId: intended.tripId, problem: 'not_started' } : intended;

    const told = await this.tell(memory, reportFor(sharing));
    if (!isSame(stored, { ...memory, told })) await remember(owner, { ...memory, told });
    this.show({ sharing, lastFix: memory.lastFix });
    return memory.lastFix !== before.lastFix || told !== memory.told;
  }

  private async record(trip: Trip, memory: TrackerMemory, readings: readonly DeviceReading[]): Promise<TrackerMemory> {
    const { owner, state } = this.context;
    const startedAt = (fromIso(trip.startedAt) ?? 0) + state.getState().skewMs;
    const { fixes, ...progress } = pickFixes(memory, readings, startedAt);
    if (fixes.length > 0) {
      const batteryPct = await readBatteryPct();
      const { spell } = await withStorageLock(() => lookAtClock(owner));
      const rows = fixes.map((fix) => toFixRow(fix, batteryPct, spell));
      await queueFixes(owner, trip.id, rows);
      this.show({ storageFailing: false });
      await recountPositions(this.context);
    }
    return { ...memory, ...progress };
  }

  private async tell({ tripId, told }: TrackerMemory, report: StatusReport | null): Promise<StatusReport> {
    if (tripId === null || report === null || isSame(report, told)) return told;
    await withStorageLock(() => enqueue(this.context, { kind: 'status', tripId, report }));
    return report;
  }

  /** Readings come every second or so, and screens should hear only of a change. */
  private show(next: Partial<CrewState>): void {
    const shown = this.context.state.getState();
    const changed = Object.entries(next).filter(([name, value]) => !isSame(value, shown[name as keyof CrewState]));
    if (changed.length > 0) this.context.state.setState(Object.fromEntries(changed));
  }
}
