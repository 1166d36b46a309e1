import { trailLegs } from '@fleet/domain/trail-legs';
import type { Delivery } from '@fleet/domain/wire/deliveries';
import type { CrewTrail } from '@fleet/domain/wire/tracking';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapLine, MapMark } from '../../components/map/map-model';
import { useSay } from '../../locales';
import { deliveryTones } from '../../theme';
import { CREW_LOOKS } from './crew-look';

function linesOf({ userId, role, fixes }: CrewTrail): MapLine[] {
  const { tracked, untracked } = trailLegs(fixes);
  const { trail } = CREW_LOOKS[role];
  return [
    ...tracked.map((points, index) => ({ ...trail, id: `${userId}:${index}`, points })),
    ...untracked.map((points, index) => ({ ...trail, id: `${userId}:gap:${index}`, points, dashed: true })),
  ].filter(({ points }) => points.length > 1);
}

/** The broad lines come first, so that the thin ones lie on top. */
export const useTrailLines = (crew: CrewTrail[] | undefined): MapLine[] =>
  useMemo(() => (crew ?? []).flatMap(linesOf).sort((a, b) => Number(b.broad ?? 0) - Number(a.broad ?? 0)), [crew]);

/** A numbered mark for each stop, with the delivery's id. */
export function useStopMarks(stops: Delivery[] | undefined): MapMark[] {
  const { t } = useTranslation();
  const say = useSay();
  return useMemo(
    () =>
      (stops ?? []).map(({ id, lat, lon, status, stopOrder, customerName }, index) => {
        const number = stopOrder ?? index + 1;
        const label = t('map.live.stop', { number, customer: customerName, status: say({ key: `status.${status}` }) });
        return { id, at: { lat, lon }, shape: 'dot', tone: deliveryTones[status], glyph: String(number), label };
      }),
    [stops, say, t],
  );
}
