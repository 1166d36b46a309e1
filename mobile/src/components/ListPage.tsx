import type { ReactElement, ReactNode } from 'react';
import { useIsLaptop } from '../theme';
import { Button, type ButtonFace } from './Button';
import { Page } from './Page';

interface ListPageProps {
  title: string;
  add: Pick<ButtonFace, 'icon' | 'label' | 'onPress'>;
  children: ReactNode;
}

/** A list and the button that adds to it: under the thumb on a phone, and out of the rows' way on a laptop. */
export function ListPage({ title, add, children }: ListPageProps): ReactElement {
  const laptop = useIsLaptop();
  const button = <Button {...add} small={laptop} />;
  return (
    <Page fill width="wide" title={title} actions={laptop && button} footer={!laptop && button}>
      {children}
    </Page>
  );
}
