import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Inline, Words } from '../../components';
import { gaps } from '../../theme';

interface ReportCardProps {
  title: string;
  hint: string;
  /** The figure for the whole range. */
  figure?: string;
  /** Shown in place of the hint and the children. */
  empty?: string | false;
  children: ReactNode;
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

const FIRST_FEW = 5;

interface FirstFewProps<Item> {
  items: readonly Item[];
  row: (item: Item) => ReactElement;
}

export function FirstFew<Item>({ items, row }: FirstFewProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [all, setAll] = useState(false);
  const label = all ? t('reports.showFewer') : t('reports.showAll', { count: items.length });
  return (
    <>
      {(all ? items : items.slice(0, FIRST_FEW)).map(row)}
      {items.length > FIRST_FEW && <Button kind="link" label={label} onPress={() => setAll(!all)} />}
    </>
  );
}
