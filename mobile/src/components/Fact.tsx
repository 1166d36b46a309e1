import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Inline } from './Layout';
import { Words } from './Words';

interface FactProps {
  /** Nothing is drawn without a value. */
  value: ReactNode;
  /** Without a label, the fact is one quiet line, as on a list's card. */
  label?: string;
  icon?: Glyph;
}

export function Fact({ value, label, icon }: FactProps): ReactElement | null {
  if (value === null || value === undefined || value === '') return null;
  const quiet = label === undefined;
  return (
    <Inline align="flex-start" gap={quiet ? 'tight' : 'snug'}>
      {icon && <Icon name={icon} size={quiet ? 17 : 20} tone="soft" />}
      <View style={{ flexShrink: 1, flexGrow: 1, minWidth: 0 }}>
        <Words kind="note" tone="soft">
          {quiet ? value : label}
        </Words>
        {!quiet && (typeof value === 'object' ? value : <Words selectable>{value}</Words>)}
      </View>
    </Inline>
  );
}
