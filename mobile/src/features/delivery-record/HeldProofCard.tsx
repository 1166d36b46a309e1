import { isFinal } from '@fleet/domain/statuses';
import type { DeliveryDetail } from '@fleet/domain/wire/deliveries';
import type { Proof } from '@fleet/domain/wire/evidence';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Inline, Pill } from '../../components';
import { ProofRecord } from '../proof/ProofRecord';
import { ReviewDialog, type ReviewVerdict } from './ReviewDialog';

/** A signature that did not deliver: one that waits for the dispatcher, or one that was dismissed. */
export function HeldProofCard({ delivery, proof }: { delivery: DeliveryDetail; proof: Proof }): ReactElement {
  const { t } = useTranslation();
  const [verdict, setVerdict] = useState<ReviewVerdict | null>(null);
  const waiting = proof.state === 'held';
  return (
    <Card>
      {waiting ? (
        <Pill large tone="amber" icon="hourglass-outline" label={t('proof.held.heading')} />
      ) : (
        <Pill large icon="archive-outline" label={t('proof.held.dismissedHeading')} />
      )}
      <ProofRecord delivery={delivery} proof={proof} audience="office" />
      {waiting && (
        <Inline gap="snug" align="stretch">
          <Button grow kind="outline" label={t('proof.held.dismiss')} onPress={() => setVerdict('dismiss')} />
          {!isFinal(delivery.status) && (
            <Button grow label={t('proof.held.accept')} onPress={() => setVerdict('accept')} />
          )}
        </Inline>
      )}
      <ReviewDialog proof={proof} verdict={verdict} onClose={() => setVerdict(null)} />
    </Card>
  );
}
