import { SECOND } from '@fleet/domain/time';
import type { DeviceReading, ReadingListener } from './location-types';

type WatchHealth = 'untried' | 'working' | 'unavailable' | 'refused';

const REPEAT_EVERY_MS = SECOND;
/** A browser may report a passing error just before a new position. */
const PASSING_ERROR_MS = 3 * SECOND;
const PROMPT_PATIENCE_MS = 30 * SECOND;

/** The page's one watch, shared, since asking for a position hangs while a watch runs. */
class BrowserWatch {
  private readonly listeners = new Set<ReadingListener>();
  private readonly healthListeners = new Set<() => void>();
  private state: WatchHealth = 'untried';
  private coords: GeolocationCoordinates | null = null;
  private watchId: number | null = null;
  private repeater?: ReturnType<typeof setInterval>;
  private doubt?: ReturnType<typeof setTimeout>;

  health(): WatchHealth {
    return this.state;
  }

  /** A standing browser sends no updates, so a healthy watch's last position is current. A hidden page gets none. */
  current(): DeviceReading | null {
    if (this.coords === null || document.hidden) return null;
    const { latitude: lat, longitude: lon, accuracy: accuracyM, speed } = this.coords;
    return { lat, lon, accuracyM, speedMps: speed, mocked: false, recordedAt: Date.now() };
  }

  listen(listener: ReadingListener): () => void {
    this.listeners.add(listener);
    this.open();
    queueMicrotask(() => this.announce());
    return () => {
      this.listeners.delete(listener);
      if (this.listeners.size > 0) return;
      this.close();
      // Only a running watch can tell that a position is to be had again.
      if (this.state === 'unavailable') this.state = 'working';
    };
  }

  onHealthChange(listener: () => void): () => void {
    this.healthListeners.add(listener);
    return () => void this.healthListeners.delete(listener);
  }

  /** Resolves once the person or the browser has answered, either way. */
  firstAnswer(): Promise<void> {
    if (this.state === 'refused') this.state = 'untried';
    return new Promise((resolve) => {
      const finish = (): void => {
        clearTimeout(patience);
        stopHearing();
        stopListening();
        resolve();
      };
      const patience = setTimeout(finish, PROMPT_PATIENCE_MS);
      const stopHearing = this.onHealthChange(finish);
      const stopListening = this.listen(finish);
    });
  }

  /** The permission changed, and a watch that was refused stays dead until it is opened again. */
  forgetAnswer(): void {
    this.state = 'untried';
    if (this.listeners.size > 0) this.open();
  }

  private open(): void {
    if (this.watchId !== null) return;
    this.repeater = setInterval(() => this.announce(), REPEAT_EVERY_MS);
    this.watchId = navigator.geolocation.watchPosition(
      ({ coords }) => this.take(coords),
      (failure) => this.fail(failure),
      { enableHighAccuracy: true, maximumAge: 0 },
    );
  }

  private close(): void {
    if (this.watchId !== null) navigator.geolocation.clearWatch(this.watchId);
    clearInterval(this.repeater);
    clearTimeout(this.doubt);
    this.watchId = this.coords = null;
  }

  private take(coords: GeolocationCoordinates): void {
    clearTimeout(this.doubt);
    this.coords = coords;
    this.announce();
    this.become('working');
  }

  private fail({ code, PERMISSION_DENIED }: GeolocationPositionError): void {
    this.coords = null;
    clearTimeout(this.doubt);
    if (code === PERMISSION_DENIED) {
      this.close();
      this.become('refused');
    } else {
      this.doubt = setTimeout(() => this.become('unavailable'), PASSING_ERROR_MS);
    }
  }

  private announce(): void {
    const reading = this.current();
    if (reading) [...this.listeners].forEach((listener) => listener(reading));
  }

  private become(state: WatchHealth): void {
    if (state === this.state) return;
    this.state = state;
    [...this.healthListeners].forEach((listener) => listener());
  }
}

export const browserWatch = new BrowserWatch();
