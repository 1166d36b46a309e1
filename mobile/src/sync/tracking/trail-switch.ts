import type { LocationAccess, TrailListener, TrailNotice } from '../../services/location-types';
import { takeFreshReading } from '../../services/readings';
import { isOnScreen } from '../../services/screen-presence';
import { isTrailRunning, startTrail, stopTrail } from '../../services/trail';
import { wantWakeUps } from '../../services/wake-ups';

export interface TrailSwitch {
  /** Whether the trail runs afterwards. */
  set(wanted: boolean, access: LocationAccess): Promise<boolean>;
  /** The screens are open, so the trail may be started, and is started afresh. Null when they close. */
  allowStart(notice: TrailNotice | null): void;
}

export function createTrailSwitch(listener: TrailListener): TrailSwitch {
  let notice: TrailNotice | null = null;
  // Started with GPS off, Android's trail says that it runs and never will. So only our own good start is believed.
  let trusted = false;

  async function set(wanted: boolean, { permitted, problem }: LocationAccess): Promise<boolean> {
    // With GPS off it stays registered, so that it resumes from a pocket when GPS is back.
    if (problem === 'gps_off') trusted = false;
    if (!wanted || (!permitted && problem !== 'gps_off')) {
      await stopTrail();
      return false;
    }
    const running = await isTrailRunning();
    // Android starts a foreground service only while the app is on screen.
    if ((running && trusted) || problem === 'gps_off' || notice === null || !isOnScreen()) return running;
    trusted = await startTrail(notice, listener).then(
      () => true,
      () => false,
    );
    if (!trusted) return false;
    void wantWakeUps('crew', true);
    // The first fix should not wait for the trail's first reading.
    void takeFreshReading().then((reading) => reading && listener([reading]));
    return true;
  }

  function allowStart(shown: TrailNotice | null): void {
    notice = shown;
    trusted = false;
  }

  return { set, allowStart };
}
