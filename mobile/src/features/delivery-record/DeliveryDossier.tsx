import { isFinal } from '@fleet/domain/statuses';
import type { DeliveryDetail } from '@fleet/domain/wire/deliveries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact, Notice, SideBySide } from '../../components';
import { useIsLaptop } from '../../theme';
import { CancellationCard } from '../cancellation/CancellationCard';
import { DeliveryFacts } from '../delivery-summary/DeliveryFacts';
import { DeliveryHeadline } from '../delivery-summary/DeliveryHeadline';
import { DeliveryProgress } from '../delivery-summary/DeliveryProgress';
import { useFormats } from '../format';
import { ProofCard } from '../proof/ProofCard';
import { CheckInSection } from './CheckInSection';
import { DeliveryActions } from './DeliveryActions';
import { HeldProofCard } from './HeldProofCard';
import { SentNotices } from './SentNotices';
import { TimelineSection } from './TimelineSection';

/** All that is known of one delivery: what was agreed and signed, then how it went. A laptop shows the two side by side. */
export function DeliveryDossier({ delivery }: { delivery: DeliveryDetail }): ReactElement {
  const { t } = useTranslation();
  const { dayAndTime } = useFormats();
  const laptop = useIsLaptop();
  const { status, proof, cancellation, etaAt } = delivery;
  // A crew may be waiting at the door for the pin to be moved.
  const checkInsFirst = !laptop && delivery.checkInRefused && !isFinal(status);
  const heldProofs = (state: 'held' | 'dismissed'): ReactElement[] | undefined =>
    delivery.heldProofs
      ?.filter((held) => held.state === state)
      .map((held) => <HeldProofCard key={held.id} delivery={delivery} proof={held} />);
  return (
    <>
      <DeliveryHeadline caption={t('deliveryRecord.facts.customer')} title={delivery.customerName} status={status} />
      <DeliveryActions delivery={delivery} />
      {delivery.needsReplanning && <Notice tone="amber" message={t('deliveryRecord.facts.needsReplanning')} />}
      <SideBySide gap="wide">
        <>
          {heldProofs('held')}
          {checkInsFirst && <CheckInSection delivery={delivery} />}
          <DeliveryProgress status={status} />
          {cancellation && <CancellationCard cancellation={cancellation} />}
          <DeliveryFacts delivery={delivery}>
            <Fact icon="navigate-outline" label={t('deliveryRecord.facts.eta')} value={etaAt && dayAndTime(etaAt)} />
            <Fact icon="mail-outline" label={t('deliveryRecord.facts.email')} value={delivery.customerEmail} />
          </DeliveryFacts>
          {proof && <ProofCard delivery={delivery} proof={proof} audience="office" />}
          {heldProofs('dismissed')}
          {laptop && <SentNotices delivery={delivery} />}
        </>
        <>
          {!checkInsFirst && <CheckInSection delivery={delivery} />}
          <TimelineSection events={delivery.timeline ?? []} />
          {!laptop && <SentNotices delivery={delivery} />}
        </>
      </SideBySide>
    </>
  );
}
