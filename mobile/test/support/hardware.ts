import type { Point } from '@fleet/domain/geo';
import { DEPOT } from '../../../testing/company.ts';

export type Mishap = 'lost_request' | 'lost_answer' | 'repeat' | 'server_error' | 'portal';

export interface SentRequest {
  method: string;
  path: string;
  body: any;
}

/** All of a phone that outlives the app's process. */
export class Hardware {
  storage = new Map<string, string>();
  storageLimit = 6 * 1024 * 1024;
  storageReadable = true;
  secrets = new Map<string, { value: string; accessible: unknown }>();
  /** `never`: restarted, and not unlocked since. */
  unlocked: 'now' | 'earlier' | 'never' = 'now';
  files = new Map<string, Buffer>();
  filesWritable = true;
  documents = 'file:///containers/first/Documents';

  clockAheadMs = 0;
  /** Time that `performance.now` has not counted. */
  sleptMs = 0;
  onScreen = true;
  batteryLevel = 0.8;

  position: Point & { accuracyM: number } = { ...DEPOT, accuracyM: 8 };
  gpsOn = true;
  permission: 'precise' | 'approximate' | 'unasked' | 'denied' = 'precise';
  /** The registered location task. `live` is whether the system really feeds it. */
  trail: { task: string; options: any; live: boolean } | null = null;
  laterTasks = new Set<string>();

  popUps = { granted: true, canAskAgain: true, channels: new Set<string>(), shown: [] as string[] };
  pushToken: string | null = null;

  online = true;
  /** Decides each request's fate. It may also hold one back, or hold back its answer. */
  mishap: (request: SentRequest) => Mishap | null | Promise<Mishap | null> = () => null;
  beforeAnswer: (request: SentRequest) => unknown = () => undefined;
  requests: SentRequest[] = [];

  get storageUsed() {
    return [...this.storage].reduce((sum, [key, value]) => sum + key.length + value.length, 0);
  }
}

/** One run of the app's process. Once it is killed, nothing that it awaits ever returns. */
export class Run {
  alive = true;
  /** The process is killed just before this many more calls to the device. */
  stepsLeft = Infinity;
  tasks = new Map<string, (event: unknown) => Promise<unknown>>();
  screenListeners = new Set<(state: string) => void>();
  connectionListeners = new Set<(state: { isConnected: boolean }) => void>();
  private announceDeath!: () => void;
  death = new Promise<void>((resolve) => (this.announceDeath = resolve));

  kill() {
    this.alive = false;
    this.announceDeath();
  }

  /** Wraps a call to the device. */
  step<Args extends unknown[], Result>(call: (...args: Args) => Result) {
    return async (...args: Args): Promise<Awaited<Result>> => {
      if (this.stepsLeft-- <= 0) this.kill();
      return this.alive ? await call(...args) : new Promise(() => undefined);
    };
  }
}
