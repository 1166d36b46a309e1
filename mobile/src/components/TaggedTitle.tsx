import type { ReactElement, ReactNode } from 'react';
import { gaps } from '../theme';
import { Inline } from './Layout';
import { Words, type WordsProps } from './Words';

/** A title with its pill at the far end. A long title keeps the whole width, and the pill drops under it. */
export function TaggedTitle({ tag, ...title }: WordsProps & { tag: ReactNode }): ReactElement {
  return (
    <Inline spread wrap style={{ rowGap: gaps.hair }}>
      <Words {...title} style={{ flexShrink: 1 }} />
      {tag}
    </Inline>
  );
}
