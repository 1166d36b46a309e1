import type { DeliveryStatus } from '@fleet/domain/statuses';
import type { ReactElement } from 'react';
import { Column, Inline, Words } from '../../components';
import { DeliveryPill } from '../status';

interface DeliveryHeadlineProps {
  caption: string;
  title: string;
  status: DeliveryStatus;
}

export function DeliveryHeadline({ caption, title, status }: DeliveryHeadlineProps): ReactElement {
  return (
    <Column gap="hair">
      <Inline>
        <Words kind="capitals" tone="soft" style={{ flex: 1 }}>
          {caption}
        </Words>
        <DeliveryPill status={status} large />
      </Inline>
      <Words kind="headline" role="heading" aria-level={2} selectable>
        {title}
      </Words>
    </Column>
  );
}
