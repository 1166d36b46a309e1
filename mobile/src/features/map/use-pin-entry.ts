import type { CoordinateProblem, CoordinateReading } from '@fleet/domain/coordinates';
import type { Point } from '@fleet/domain/geo';
import { useEffect, useRef, useState } from 'react';

const sixPlaces = (degrees: number): number => Number(degrees.toFixed(6));

export const pinText = (pin: Point | null): string => (pin ? `${sixPlaces(pin.lat)}, ${sixPlaces(pin.lon)}` : '');

/** Fetched with the field, which keeps it out of the first screen's script. */
const loadReader = async (): Promise<(typed: string) => CoordinateReading> =>
  (await import('@fleet/domain/coordinates')).readCoordinates;

export interface PinEntry {
  text: string;
  problem: CoordinateProblem | 'readerMissing' | null;
  /** Changes whenever the map should go to the pin. A tap leaves the view alone. */
  fitKey: string;
  type: (typed: string) => void;
  tap: (point: Point) => void;
  place: (point: Point) => void;
}

interface OwnEntry {
  /** The pin that this entry gave the form. Any other value came from outside, and wins. */
  pin: string;
  text: string;
  problem: PinEntry['problem'];
  fitKey: string;
}

/** Keeps the typed text and the form's pin in step. Text that cannot be read leaves no pin, never the earlier one. */
export function usePinEntry(value: Point | null, onChange: (pin: Point | null) => void): PinEntry {
  const pin = pinText(value);
  const [entry, setEntry] = useState<OwnEntry>({ pin, text: pin, problem: null, fitKey: pin });
  const [seenPin, setSeenPin] = useState(pin);
  const turns = useRef(0);
  // A failure shows when something is typed.
  useEffect(() => void loadReader().catch(() => null), []);
  if (pin !== seenPin) {
    setSeenPin(pin);
    if (pin !== entry.pin) setEntry({ pin, text: pin, problem: null, fitKey: pin });
  }

  const settle = (point: Point | null, change: Partial<OwnEntry>): void => {
    const given = pinText(point);
    setEntry((old) => ({ ...old, pin: given, problem: null, fitKey: given || old.fitKey, ...change }));
    onChange(point && { lat: sixPlaces(point.lat), lon: sixPlaces(point.lon) });
  };
  const choose = (point: Point, fitKey: (turn: number) => string): void =>
    settle(point, { text: pinText(point), fitKey: fitKey((turns.current += 1)) });

  const type = (text: string): void => {
    const turn = (turns.current += 1);
    settle(null, { text });
    if (text.trim() === '') return;
    void loadReader()
      .then((read) => read(text))
      .catch(() => ({ problem: 'readerMissing' }) as const)
      .then((reading) => {
        if (turn !== turns.current) return;
        if ('point' in reading) settle(reading.point, {});
        else setEntry((old) => ({ ...old, problem: reading.problem }));
      });
  };

  return { ...entry, type, tap: (point) => choose(point, () => entry.fitKey), place: (point) => choose(point, String) };
}
