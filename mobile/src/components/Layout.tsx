import type { ReactElement, Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { gaps, useLook } from '../theme';

interface FlowProps extends ViewProps {
  gap?: keyof typeof gaps;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  ref?: Ref<View>;
}

const GROWING = { flex: 1, minWidth: 0 };

export function Column({ gap = 'snug', grow, style, ...view }: FlowProps): ReactElement {
  return <View {...view} style={[{ gap: gaps[gap] }, grow && GROWING, style]} />;
}

interface InlineProps extends FlowProps {
  wrap?: boolean;
  spread?: boolean;
  align?: 'center' | 'flex-start' | 'stretch';
}

export function Inline({ gap = 'tight', wrap, spread, align = 'center', style, ...flow }: InlineProps): ReactElement {
  return (
    <Column
      {...flow}
      gap={gap}
      style={[
        { flexDirection: 'row', alignItems: align },
        wrap && { flexWrap: 'wrap' },
        spread && { justifyContent: 'space-between' },
        style,
      ]}
    />
  );
}

export function Hairline(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useLook().paints.hairline }} />;
}
