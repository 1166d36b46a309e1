import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card, Column, Inline, Words } from '../../components';
import { extents, gaps, useIsLaptop } from '../../theme';

interface ReportCardProps {
  title: string;
  hint: string;
  /** The figure for the whole range. */
  figure?: string;
  /** Shown in place of the hint and the children. */
  empty?: string | false;
  children: ReactNode;
}

/** The room inside a card, of which a laptop has two side by side. */
export function useChartWidth(): number {
  const laptop = useIsLaptop();
  const page = Math.min(extents.wideColumn, useWindowDimensions().width - (laptop ? extents.sidebar : 0));
  const cards = page - 2 * gaps.gutter;
  return (laptop ? (cards - gaps.snug) / 2 : cards) - 2 * gaps.gutter;
}

export function ReportCard({ title, hint, figure, empty, children }: ReportCardProps): ReactElement {
  return (
    <Column role="region" aria-label={title} style={{ flexGrow: 1 }}>
      <Card style={{ flexGrow: 1, gap: gaps.snug }}>
        <Column gap="hair">
          <Inline spread>
            <Words kind="heading" role="heading" aria-level={2} style={{ flex: 1 }}>
              {title}
            </Words>
            {figure !== undefined && <Words kind="figure">{figure}</Words>}
          </Inline>
          <Words kind="note" tone="soft">
            {empty || hint}
          </Words>
        </Column>
        {!empty && children}
      </Card>
    </Column>
  );
}
