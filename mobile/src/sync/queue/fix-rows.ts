import { toIso, type Instant } from '@fleet/domain/time';
import type { FixBody } from '@fleet/domain/wire/tracking';
import { newClientId } from '../../services/ids';
import type { DeviceReading } from '../../services/location-types';
import { movedSince, type ClockSpell } from '../clock/spells';

/** A stored fix: about 90 bytes, since a day with no signal holds thousands. */
export type FixRow = [
  clientId: string,
  lat: number,
  lon: number,
  accuracyM: number,
  recordedAt: Instant,
  speedMps: number | null,
  mocked: 0 | 1,
  batteryPct: number | null,
  /** Which spell of the phone's clock. */
  spell: number,
];

export const rounded = (value: number, decimals: number): number => Number(value.toFixed(decimals));

export function toFixRow(reading: DeviceReading, batteryPct: number | null, spell: number): FixRow {
  const { lat, lon, accuracyM, recordedAt, speedMps, mocked } = reading;
  const place = [rounded(lat, 7), rounded(lon, 7), rounded(accuracyM, 1)] as const;
  return [newClientId(), ...place, recordedAt, speedMps && rounded(speedMps, 1), mocked ? 1 : 0, batteryPct, spell];
}

/** Its time is put on the present clock, so that one request can carry fixes of any spell. */
export function toFixBody(tripId: string, row: FixRow, spells: readonly ClockSpell[]): FixBody {
  const [clientId, lat, lon, accuracyM, at, speedMps, mocked, batteryPct, spell] = row;
  const recordedAt = toIso(at + movedSince(spells, spell));
  return { clientId, tripId, lat, lon, accuracyM, recordedAt, speedMps, mocked: mocked === 1, batteryPct };
}
