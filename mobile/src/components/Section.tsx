import type { ReactElement, ReactNode } from 'react';
import { gaps } from '../theme';
import { Column, Inline } from './Layout';
import { Words } from './Words';

interface SectionFace {
  title: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, trailing, children }: SectionFace): ReactElement {
  return (
    <Column style={{ marginTop: gaps.tight }}>
      <Inline spread>
        <Words kind="heading" role="heading" aria-level={2} style={{ flexShrink: 1 }}>
          {title}
        </Words>
        {trailing}
      </Inline>
      {children}
    </Column>
  );
}
