import type { ReactElement } from 'react';
import { corners, useLook, type Tone } from '../theme';
import { Icon, type Glyph } from './Icon';
import { Inline } from './Layout';
import { Words } from './Words';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: Glyph;
  large?: boolean;
}

export function Pill({ label, tone = 'grey', icon, large }: PillProps): ReactElement {
  const backgroundColor = useLook().tones[tone].wash;
  const padding = { paddingHorizontal: large ? 14 : 10, paddingVertical: large ? 7 : 4 };
  return (
    // The outer row keeps the pill at its own width inside a column.
    <Inline>
      <Inline gap="hair" style={[padding, { backgroundColor, borderRadius: corners.round, flexShrink: 1 }]}>
        {icon && <Icon name={icon} size={large ? 16 : 13} tone={tone} />}
        <Words kind={large ? 'strong' : 'tag'} tone={tone} style={{ flexShrink: 1 }}>
          {label}
        </Words>
      </Inline>
    </Inline>
  );
}
