import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';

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
