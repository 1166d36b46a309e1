import { CHECK_IN_RADIUS_M, describeAttempt } from '@fleet/domain/check-in';
import type { DeliveryDetail } from '@fleet/domain/wire/deliveries';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapMark, MapRing } from '../../components/map/map-model';
import { useSay } from '../../locales';
import { FleetMap } from '../map/FleetMap';
import { attemptTone } from './attempt-tone';

export function AttemptMap({ delivery }: { delivery: DeliveryDetail }): ReactElement {
  const { t } = useTranslation();
  const say = useSay();
  const { lat, lon, checkIns } = delivery;
  const drawing = useMemo(() => {
    const pin = { lat, lon };
    const attempts = (checkIns ?? []).map((attempt, index, all): MapMark => ({
      id: attempt.id,
      at: { lat: attempt.lat, lon: attempt.lon },
      shape: 'dot',
      tone: attemptTone(attempt),
      glyph: String(index + 1),
      // The pin would hide a check-in made at the door.
      selected: index === all.length - 1,
      label: `${t('deliveryRecord.attempts.numbered', { number: index + 1 })}. ${say(describeAttempt(attempt))}`,
    }));
    const marks: MapMark[] = [
      { id: 'pin', at: pin, shape: 'pin', tone: 'violet', label: t('deliveryRecord.facts.pin') },
      ...attempts,
    ];
    const rings: MapRing[] = [{ id: 'ring', centre: pin, radiusM: CHECK_IN_RADIUS_M, tone: 'violet' }];
    return { marks, rings, fitKey: [lat, lon, attempts.length].join() };
  }, [lat, lon, checkIns, t, say]);
  return <FleetMap label={t('deliveryRecord.attempts.map')} height={300} {...drawing} />;
}
