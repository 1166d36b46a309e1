import { Blob } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import type { Point } from '../domain/src/geo.ts';
import { toIso } from '../domain/src/time.ts';
import type { Session } from '../domain/src/wire/accounts.ts';
import type { CancelAnswer, CheckInAnswer, ProofAnswer } from '../domain/src/wire/crew-actions.ts';
import type { FixesAnswer, TrackingStatus } from '../domain/src/wire/tracking.ts';
import type { Trip } from '../domain/src/wire/trips.ts';
import { bodyOf, Caller, type Answer, type Endpoint } from './caller.ts';
import { signaturePng } from './signature-png.ts';

type Fields = Record<string, unknown>;
type Named = { id: string };
type Stop = Named & Point & { tripId: string | null };
/** `at` is an instant, by default now. Every other field goes into the body as it is. */
type Action = Fields & { at?: number };
export type Position = Point & Fields & { at?: number };

export const TEST_PASSWORD = 'correct horse battery';

/** Someone signed in. Crew actions give the whole answer, so that a test can look at a refusal. */
export class Person extends Caller {
  readonly id: string;
  readonly name: string;
  readonly email: string;

  constructor(
    server: Endpoint,
    readonly session: Session,
    readonly password = TEST_PASSWORD,
  ) {
    super(server, session.token);
    this.id = session.user.id;
    this.name = session.user.name;
    this.email = session.user.email;
  }

  private act<Body>(path: string, { at = this.server.now(), ...fields }: Action): Promise<Answer<Body>> {
    return this.call('POST', path, { clientId: randomUUID(), at: toIso(at), ...fields });
  }

  private reading({ lat, lon, at = this.server.now() }: Position): Fields {
    return { lat, lon, accuracyM: 8, recordedAt: toIso(at) };
  }

  /** After a change of role, which ends the session. */
  async signInAgain(): Promise<void> {
    ({ token: this.token } = await this.post<Session>('/auth/sign-in', { email: this.email, password: this.password }));
  }

  startTrip(trip: Named, action: Action = {}): Promise<Answer<Trip>> {
    return this.act(`/trips/${trip.id}/start`, action);
  }

  stopTrip(trip: Named, action: Action = {}): Promise<Answer<Trip>> {
    return this.act(`/trips/${trip.id}/stop`, action);
  }

  sendFixes(trip: Named, positions: Position[]): Promise<Answer<FixesAnswer>> {
    const fixes = positions.map((position) => {
      const { at, ...fields } = position;
      return { clientId: randomUUID(), tripId: trip.id, ...this.reading(position), ...fields };
    });
    return this.call('POST', '/fixes', { fixes });
  }

  reportStatus(trip: Named, action: Action & { state: string }): Promise<Answer<TrackingStatus>> {
    return this.act(`/trips/${trip.id}/tracking-status`, action);
  }

  /** From the pin itself, unless `fix` says otherwise. */
  checkIn(stop: Stop, { fix, ...action }: Action & { fix?: Fields } = {}): Promise<Answer<CheckInAnswer>> {
    const reading = { ...this.reading({ lat: stop.lat, lon: stop.lon, at: action.at }), ...fix };
    return this.act(`/deliveries/${stop.id}/check-in`, { tripId: stop.tripId, fix: reading, ...action });
  }

  /** `png: null` sends no file. */
  sendProof(stop: Stop, proof: Action & { png?: Buffer | null } = {}): Promise<Answer<ProofAnswer>> {
    const { at = this.server.now(), png = signaturePng(), ...given } = proof;
    const usual = { clientId: randomUUID(), tripId: stop.tripId, receiverName: 'Rosa Vidal', pointCount: 40 };
    const form = new FormData();
    for (const [name, value] of Object.entries({
      ...usual,
      capturedAt: toIso(at),
      lat: stop.lat,
      lon: stop.lon,
      ...given,
    })) {
      if (value !== undefined) form.set(name, typeof value === 'string' ? value : JSON.stringify(value));
    }
    if (png) form.set('signature', new Blob([png], { type: 'image/png' }), 'signature.png');
    return this.call('POST', `/deliveries/${stop.id}/proof`, form);
  }

  cancel(stop: Named, action: Action = {}): Promise<Answer<CancelAnswer>> {
    const usual = { reasonCode: 'customer_absent', note: 'Shutters down, no answer' };
    return this.act(`/deliveries/${stop.id}/cancel`, { ...usual, ...action });
  }

  /** Checks in, and signs at `at`. Throws on a refusal. */
  async deliver(stop: Stop, { at = this.server.now(), dwellMs = 0 } = {}): Promise<ProofAnswer> {
    await bodyOf(this.checkIn(stop, { at: at - dwellMs }));
    return bodyOf(this.sendProof(stop, { at }));
  }
}
