import type { Reading } from '@fleet/domain/fixes';

/** `recordedAt` is on the phone's clock, right or wrong, so that the server corrects it once. */
export interface DeviceReading extends Reading {
  speedMps: number | null;
  mocked: boolean;
}

/** `not_asked`: a prompt can still be shown. `denied`: only settings can mend it. `insecure`: a page on plain HTTP. */
export type LocationProblem = 'gps_off' | 'not_asked' | 'denied' | 'approximate' | 'insecure';

export interface LocationAccess {
  /** Start needs this. */
  permitted: boolean;
  problem: LocationProblem | null;
}

export type ReadingListener = (reading: DeviceReading) => void;
export type TrailListener = (readings: DeviceReading[]) => Promise<void>;

/** What Android shows for as long as the trail runs. */
export interface TrailNotice {
  title: string;
  body: string;
}
