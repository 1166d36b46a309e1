import type { CheckInVerdict } from '@fleet/domain/check-in';
import { sampleCheckIn } from '@fleet/domain/check-in-sampling';
import { SECOND } from '@fleet/domain/time';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { within } from '../../services/time-limit';
import { useCrew } from '../../store/crew';
import type { StopRef } from '../../sync/crew-actions';
import type { CrewEngine } from '../../sync/engine';
import { requestLocation } from '../../sync/request-location';
import { useCrewWork } from '../crew-trips/use-crew-work';
import { stopAt } from '../crew-trips/use-schedule';
import { knownReadings } from './own-position';

const LOOK_EVERY_MS = 200;
const NEW_PIN_PATIENCE_MS = 3 * SECOND;

/** `no_access`: location is off or denied. `no_position`: it is on, and says nothing. */
export type CheckInOutcome = CheckInVerdict | { result: 'no_access' } | { result: 'no_position' };

export interface CheckInAttempt {
  begin: () => void;
  cancel: () => void;
  busy: boolean;
  /** How long it has waited for a better reading, or null when it is not waiting. */
  sampledMs: number | null;
  outcome: CheckInOutcome | null;
  /** The outcome rests on an earlier fix. */
  remembered: boolean;
  problem: string | null;
}

export function useCheckIn(ref: StopRef): CheckInAttempt {
  const { run, busy, problem } = useCrewWork();
  const [sampledMs, setSampledMs] = useState<number | null>(null);
  const [outcome, setOutcome] = useState<CheckInOutcome | null>(null);
  const [remembered, setRemembered] = useState(false);
  const cancelled = useRef(false);
  const cancel = useCallback(() => void (cancelled.current = true), []);
  useFocusEffect(useCallback(() => cancel, [cancel]));

  async function sample(engine: CrewEngine): Promise<CheckInOutcome | null> {
    const tappedAt = Date.now();
    while (!cancelled.current) {
      const crew = useCrew.getState();
      const pin = stopAt(crew, ref);
      // Meanwhile the other crew member may have checked in.
      if (pin?.checkInAt !== null) break;
      const next = sampleCheckIn({ pin, tappedAt, readings: knownReadings() }, Date.now());
      if (next.step === 'judge') {
        setRemembered(next.remembered);
        return engine.checkIn(ref, next.fix);
      }
      if (crew.access?.problem) return { result: 'no_access' };
      if (next.step === 'no_position') return { result: 'no_position' };
      setSampledMs(Date.now() - tappedAt);
      await new Promise((resolve) => setTimeout(resolve, LOOK_EVERY_MS));
    }
    return null;
  }

  async function attempt(engine: CrewEngine): Promise<void> {
    cancelled.current = false;
    setRemembered(false);
    // After a refusal, the dispatcher may just have moved the pin.
    if (stopAt(useCrew.getState(), ref)?.checkInRefused) await within(NEW_PIN_PATIENCE_MS, engine.refresh());
    await requestLocation(engine);
    setOutcome(await sample(engine).finally(() => setSampledMs(null)));
  }

  return { begin: () => run(attempt), cancel, busy, sampledMs, outcome, remembered, problem };
}
