import type { ReactElement } from 'react';
import { Column, IconSquare, Words, type Glyph } from '../../components';
import { gaps } from '../../theme';

interface StepIntroProps {
  icon: Glyph;
  step?: string;
  headline: string;
  lead: string;
}

export function StepIntro({ icon, step, headline, lead }: StepIntroProps): ReactElement {
  return (
    <Column gap="tight" style={{ alignItems: 'center', paddingVertical: gaps.snug }}>
      <IconSquare name={icon} size={64} />
      {step !== undefined && (
        <Words kind="capitals" tone="violet">
          {step}
        </Words>
      )}
      <Words kind="figure" centred>
        {headline}
      </Words>
      <Words tone="soft" centred>
        {lead}
      </Words>
    </Column>
  );
}
