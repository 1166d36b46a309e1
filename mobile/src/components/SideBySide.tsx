import { Children, type ReactElement, type ReactNode } from 'react';
import { useIsLaptop, type gaps } from '../theme';
import { Column, Inline } from './Layout';

/** Equal columns on a laptop, and one under the other on a phone. A resize keeps what is typed in them. */
export function SideBySide({ gap, children }: { gap: keyof typeof gaps; children: ReactNode }): ReactElement {
  const laptop = useIsLaptop();
  return (
    <Inline gap={laptop ? gap : 'snug'} align="stretch" style={!laptop && { flexDirection: 'column' }}>
      {Children.map(children, (child) => child && <Column grow={laptop}>{child}</Column>)}
    </Inline>
  );
}
