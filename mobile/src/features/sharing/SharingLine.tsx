import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, SwitchRow, type Glyph } from '../../components';
import { TRAIL_RUNS_IN_BACKGROUND } from '../../services/trail';
import { useCrew } from '../../store/crew';
import type { Tone } from '../../theme';
import type { CrewWork } from '../crew-trips/use-crew-work';
import { PauseDialog } from './PauseDialog';

const SHARING_FACES = {
  good: { tone: 'green', icon: 'radio-outline' },
  searching: { tone: 'blue', icon: 'locate-outline' },
  weak: { tone: 'amber', icon: 'warning-outline' },
  paused: { tone: 'grey', icon: 'pause-outline' },
  fault: { tone: 'red', icon: 'locate-outline' },
} satisfies Record<string, { tone: Tone; icon: Glyph }>;

/** Whether this phone is sharing. Switching it off asks why, and the dispatcher sees the answer. */
export function SharingLine({ work }: { work: CrewWork }): ReactElement | null {
  const { t } = useTranslation();
  const sharing = useCrew((state) => state.sharing);
  const [pausing, setPausing] = useState(false);
  if (sharing.state === 'off' || sharing.state === 'armed') return null;

  const face = sharing.state === 'on' ? sharing.gps : sharing.state;
  const usual = t(TRAIL_RUNS_IN_BACKGROUND ? 'tracking.goodHint' : 'tracking.browser');
  const hints = {
    good: usual,
    searching: usual,
    weak: t('tracking.weakHint'),
    fault: t('tracking.faultHint'),
    paused: null,
  };
  const hint = sharing.state === 'paused' ? sharing.description : hints[face];
  const line = { ...SHARING_FACES[face], label: t(`tracking.line.${face}`), hint };
  const toggle = (on: boolean): void => (on ? work.run((engine) => engine.pauseSharing(null)) : setPausing(true));
  // No switch can mend a fault, and one that stood at "on" would belie it.
  return (
    <>
      {face === 'fault' ? <Row {...line} /> : <SwitchRow {...line} on={face !== 'paused'} onChange={toggle} />}
      <PauseDialog open={pausing} onClose={() => setPausing(false)} />
    </>
  );
}
