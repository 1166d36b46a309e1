import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useLook } from '../../theme';
import { Column, Inline } from '../Layout';
import { Words } from '../Words';
import { shareOf, tallest, type Bar } from './chart-model';
import { LevelBar } from './LevelBar';

export interface SeriesBar extends Bar {
  label: string;
}

const PLOT_HEIGHT = 120;
const COLUMN_WIDTH = 26;
/** What a value such as "12 min" needs above its column. */
const NARROWEST_SLOT = 42;

function Upright({ bar, max }: { bar: SeriesBar; max: number }): ReactElement {
  const { paints, tones } = useLook();
  const height = PLOT_HEIGHT * shareOf(bar, max);
  return (
    <Column
      grow
      gap="hair"
      accessible
      role="img"
      aria-label={`${bar.label}: ${bar.shown}`}
      style={{ alignItems: 'center' }}
    >
      <Words kind="tag" numberOfLines={1} tone={bar.value === null ? 'soft' : undefined}>
        {bar.shown}
      </Words>
      <Svg width={COLUMN_WIDTH} height={PLOT_HEIGHT}>
        <Rect width={COLUMN_WIDTH} height={PLOT_HEIGHT} rx={6} fill={paints.quiet} />
        <Rect y={PLOT_HEIGHT - height} width={COLUMN_WIDTH} height={height} rx={6} fill={tones[bar.tone].ink} />
      </Svg>
      <Words kind="note" tone="soft" centred>
        {bar.label.replace(' ', '\n')}
      </Words>
    </Column>
  );
}

interface SeriesBarsProps {
  bars: readonly SeriesBar[];
  max?: number;
  /** The room that it has. Measuring that here would show the wrong form for a frame. */
  width: number;
}

/** Columns while every value has room, and otherwise one line for each bar, so that no value is ever hidden. */
export function SeriesBars({ bars, max = tallest(bars), width }: SeriesBarsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const upright =
    bars.length > 1 &&
    width / bars.length >= NARROWEST_SLOT * fontScale &&
    bars.every(({ shown }) => shown.length <= 6);
  return upright ? (
    <Inline align="flex-start" style={{ gap: 0 }}>
      {bars.map((bar, index) => (
        <Upright key={index} bar={bar} max={max} />
      ))}
    </Inline>
  ) : (
    <Column gap="tight">
      {bars.map((bar, index) => (
        <LevelBar key={index} label={bar.label} bar={bar} max={max} labelWidth={64} valueWidth={48} />
      ))}
    </Column>
  );
}
