import type { DeliveryDetail } from '@fleet/domain/wire/deliveries';
import type { ReactElement } from 'react';
import { useAccount } from '../account/use-account';
import { CancellationCard } from '../cancellation/CancellationCard';
import { DeliveryFacts } from '../delivery-summary/DeliveryFacts';
import { DeliveryHeadline } from '../delivery-summary/DeliveryHeadline';
import { DeliveryProgress } from '../delivery-summary/DeliveryProgress';
import { ProofCard } from '../proof/ProofCard';
import { useOutlook } from './use-outlook';

export function OwnDeliveryView({ delivery }: { delivery: DeliveryDetail }): ReactElement {
  const { status, proof, cancellation } = delivery;
  const sender = useAccount().company?.name ?? '';
  return (
    <>
      <DeliveryHeadline caption={sender} title={useOutlook(delivery)} status={status} />
      <DeliveryProgress status={status} />
      {proof && <ProofCard delivery={delivery} proof={proof} audience="customer" />}
      {cancellation && <CancellationCard cancellation={cancellation} />}
      <DeliveryFacts delivery={delivery} />
    </>
  );
}
