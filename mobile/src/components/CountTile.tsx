import type { ReactElement } from 'react';
import { gaps, type Tone } from '../theme';
import { Card } from './Card';
import { IconSquare, type Glyph } from './Icon';
import { Words } from './Words';

interface CountTileProps {
  label: string;
  count: number | string;
  icon: Glyph;
  tone?: Tone;
  onPress?: () => void;
}

/** Tiles share an `<Inline align="stretch">` equally. */
export function CountTile({ label, count, icon, tone, onPress }: CountTileProps): ReactElement {
  return (
    <Card onPress={onPress} spokenLabel={`${label}: ${count}`} style={{ flex: 1, gap: gaps.hair, padding: gaps.snug }}>
      <IconSquare name={icon} tone={tone} size={36} />
      <Words kind="figure">{count}</Words>
      <Words kind="label" tone="soft">
        {label}
      </Words>
    </Card>
  );
}
