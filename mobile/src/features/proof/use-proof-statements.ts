import { CLOCK_TOLERANCE_MS } from '@fleet/domain/clock';
import { describeTestimony } from '@fleet/domain/check-in-evidence';
import { distanceM } from '@fleet/domain/geo';
import { fromIso, SECOND } from '@fleet/domain/time';
import type { DeliveryDetail } from '@fleet/domain/wire/deliveries';
import type { Proof } from '@fleet/domain/wire/evidence';
import { useTranslation } from 'react-i18next';
import { useSay } from '../../locales';
import { useFormats } from '../format';
import type { Statement } from './sheet-template';

export type Audience = 'office' | 'customer';

/** What is on record about a signature, in words. The screen and the printed sheet both show these. */
export function useProofStatements(delivery: DeliveryDetail, proof: Proof): Record<Audience, Statement[]> {
  const { t } = useTranslation();
  const say = useSay();
  const { stamp, duration, distance } = useFormats();
  const attempt = delivery.checkIns?.find(({ id }) => id === proof.checkInId);

  function clockCorrection(): string | null {
    const shiftMs = Math.abs(fromIso(proof.signedAt) - fromIso(proof.capturedAt));
    if (shiftMs < CLOCK_TOLERANCE_MS) return null;
    return t('proof.clockCorrected', { time: stamp(proof.capturedAt), amount: duration(shiftMs / SECOND) });
  }

  function checkIn(): string | null {
    if (proof.checkInDistanceM === null) return proof.state === 'applied' ? t('proof.unverified') : null;
    const verdict = say({ key: 'attempt.accepted', values: { distanceM: proof.checkInDistanceM } });
    return delivery.checkInAt === null ? verdict : `${verdict} (${stamp(delivery.checkInAt)})`;
  }

  /** Without a check-in, this is all that tells where the crew stood. */
  function place(): string | null {
    const { lat, lon, locationVerified } = proof;
    if (locationVerified) return null;
    if (lat === null || lon === null) return t('proof.held.noPlace');
    return t('proof.held.distance', { distance: distance(distanceM(delivery, { lat, lon })) });
  }

  const lines: [label: string, value: string | null | undefined, only?: Audience][] = [
    [t('proof.collectedBy'), proof.capturedByName],
    [t('proof.signed'), stamp(proof.signedAt)],
    [t('proof.received'), stamp(proof.receivedAt)],
    [t('proof.clock'), clockCorrection()],
    [t('proof.checkIn'), checkIn()],
    [t('proof.witness'), attempt && say(describeTestimony(attempt.role, attempt)), 'office'],
    [t('proof.flags'), attempt?.flags.map((flag) => say({ key: `flag.${flag}` })).join('. '), 'office'],
    [t('proof.held.place'), place(), 'office'],
    [t('proof.heldBecause'), proof.holdReason && say({ key: `held.${proof.holdReason}` }), 'office'],
    [t('proof.reviewNote'), proof.reviewNote, 'office'],
    [t('proof.digest'), proof.signatureSha256],
  ];
  const shownTo = (audience: Audience): Statement[] =>
    lines.flatMap(([label, value, only = audience]) => (value && only === audience ? [{ label, value }] : []));
  return { office: shownTo('office'), customer: shownTo('customer') };
}
