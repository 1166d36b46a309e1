import type { CheckInVerdict } from '@fleet/domain/check-in';
import { FIX_EVERY_MS } from '@fleet/domain/fixes';
import type { Point } from '@fleet/domain/geo';
import type { CancelFields } from '@fleet/domain/wire/crew-actions';
import { createStore, type StoreApi } from 'zustand';
import type { DeviceReading } from '../services/location-types';
import { BLANK_CREW_STATE, type CrewState } from '../store/crew';
import type { Account } from '../store/stored-account';
import { lookAtClock } from './clock/clock-log';
import { coalesced } from './coalesce';
import type { CrewContext } from './context';
import * as actions from './crew-actions';
import { dismissItem, giveUpStart } from './queue/decisions';
import { NotSaved } from './queue/room';
import { withStorageLock } from './queue/storage-lock';
import { Tracker } from './tracking/tracker';
import { postFixes } from './upload/drain';
import { createUploader, type Uploader } from './upload/uploader';
import { reloadView, showStored } from './view/crew-view';
import { refreshSchedule } from './view/refresh';

/**
 * One crew member's queue, view and tracker. An action resolves once it is stored and shown, never waiting for the
 * network, and rejects with `RefusedOnPhone` or `NotSaved`.
 */
export class CrewEngine implements CrewContext {
  readonly owner: Account;
  readonly state: StoreApi<CrewState> = createStore(() => BLANK_CREW_STATE);
  readonly tracker: Tracker;
  readonly uploader: Uploader;
  private loaded = false;
  private lastAskedAt = 0;

  /** Asks the server for the schedule. It never rejects. */
  readonly refresh = coalesced(async () => {
    await refreshSchedule(this);
    if (await this.matchTracking()) void this.uploader.whenDue();
  });

  constructor(owner: Account) {
    this.owner = owner;
    this.tracker = new Tracker(this, (readings) => this.takeReadings(readings));
    this.uploader = createUploader(this, this.refresh);
  }

  /** Shows what is stored, and makes tracking match it. It needs no network. */
  async reload(): Promise<void> {
    this.loaded = false;
    if (await this.matchTracking()) void this.uploader.whenDue();
  }

  startTrip(tripId: string, from: Point | null = null): Promise<void> {
    return this.act(() => actions.queueStart(this, tripId, from));
  }

  stopTrip(tripId: string): Promise<void> {
    return this.act(() => actions.queueStop(this, tripId));
  }

  /** A refusal is a verdict, not a failure. The attempt uploads either way. */
  checkIn(stop: actions.StopRef, fix: DeviceReading): Promise<CheckInVerdict> {
    return this.act(() => actions.queueCheckIn(this, stop, fix));
  }

  confirmDelivery(stop: actions.StopRef, proof: actions.SignedProof): Promise<void> {
    return this.act(() => actions.queueProof(this, stop, proof));
  }

  cancelDelivery(stop: actions.StopRef, fields: CancelFields): Promise<void> {
    return this.act(() => actions.queueCancel(this, stop, fields));
  }

  /** Takes a rejected or held item off the list. */
  dismiss(clientId: string): Promise<void> {
    return this.act(() => dismissItem(this.owner, clientId));
  }

  sendForReviewInstead(blockedStartId: string): Promise<void> {
    return this.act(() => giveUpStart(this.owner, blockedStartId));
  }

  /** With a description, or null to resume. */
  async pauseSharing(description: string | null): Promise<void> {
    if (await this.tracker.pause(description)) void this.uploader.now();
  }

  /** Arms a helper's phone for a planned trip, or with null disarms it. */
  async joinTrip(tripId: string | null): Promise<void> {
    await this.tracker.join(tripId);
  }

  /** Stores what is due of the trail's readings, and only then turns to the network. It never rejects. */
  async takeReadings(readings: readonly DeviceReading[]): Promise<void> {
    let queued = await this.matchTracking(readings);
    if (!queued && (await this.hearsOfChange())) {
      await this.refresh();
      queued = await this.matchTracking(readings);
    }
    if (queued || this.uploader.isRetryDue()) await this.uploader.whenDue();
  }

  /** A phone with no fixes to send asks with an empty batch, which carries no position. */
  private async hearsOfChange(): Promise<boolean> {
    const { sharing, refreshedAt, lastFix } = this.state.getState();
    const lastContactAt = Math.max(this.lastAskedAt, refreshedAt ?? 0, lastFix?.recordedAt ?? 0);
    if (sharing.state === 'off' || Math.abs(Date.now() - lastContactAt) < FIX_EVERY_MS) return false;
    this.lastAskedAt = Date.now();
    return postFixes(this, []).then(
      ({ hasNews }) => hasNews,
      () => false,
    );
  }

  private async matchTracking(readings?: readonly DeviceReading[]): Promise<boolean> {
    try {
      // A failed read is not an empty schedule, so it must not end the trail.
      if (!this.loaded) await reloadView(this);
      this.loaded = true;
      return await this.tracker.match(readings);
    } catch {
      this.state.setState({ storageFailing: true });
      return false;
    }
  }

  private async act<Result>(change: () => Promise<Result>): Promise<Result> {
    const result = await withStorageLock(async () => {
      await lookAtClock(this.owner);
      await showStored(this);
      return change();
    }).catch((failure: unknown) => {
      if (failure instanceof actions.RefusedOnPhone) throw failure;
      this.state.setState({ storageFailing: true });
      throw failure instanceof NotSaved ? failure : new NotSaved(failure);
    });
    // It is saved, so nothing that fails from here on may read as a failure to save.
    this.loaded = false;
    await this.matchTracking();
    void this.uploader.now();
    return result;
  }
}
