import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useLook } from '../../theme';
import { Column, Inline } from '../Layout';
import { Words } from '../Words';
import { shareOf, type Bar } from './chart-model';

const THICKNESS = 12;

interface LevelBarProps {
  label: string;
  bar: Bar;
  max: number;
  /** The bars of one chart give their labels the same room, so that they start in line. */
  labelWidth: number;
  valueWidth?: number;
}

/** A label, a bar that lies on its side, and its value. */
export function LevelBar({ label, bar, max, labelWidth, valueWidth = 76 }: LevelBarProps): ReactElement {
  const { paints, tones } = useLook();
  const { fontScale } = useWindowDimensions();
  return (
    <Inline accessible role="img" aria-label={`${label}: ${bar.shown}`}>
      <Words kind="note" tone="soft" style={{ width: labelWidth * fontScale, maxWidth: '45%' }}>
        {label}
      </Words>
      <Column grow>
        <Svg width="100%" height={THICKNESS}>
          <Rect width="100%" height={THICKNESS} rx={4} fill={paints.quiet} />
          <Rect width={`${100 * shareOf(bar, max)}%`} height={THICKNESS} rx={4} fill={tones[bar.tone].ink} />
        </Svg>
      </Column>
      <Words kind="label" style={{ width: valueWidth * fontScale, textAlign: 'right' }}>
        {bar.shown}
      </Words>
    </Inline>
  );
}
