import { missesWindow } from '@fleet/domain/eta';
import { isFinal } from '@fleet/domain/statuses';
import type { Delivery } from '@fleet/domain/wire/deliveries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Inline, Pill, Words } from '../../components';
import { useFormats } from '../format';

type Timed = Pick<Delivery, 'windowStart' | 'windowEnd'>;

export const arrivesLate = (stop: Timed, etaAt: string): boolean =>
  missesWindow(Date.parse(etaAt), Date.parse(stop.windowEnd));

/** Leaves out the day where it is the window's. */
function useTimeBeside(stop: Timed): (at: string) => string {
  const formats = useFormats();
  const windowDate = formats.wall(stop.windowStart).date;
  return (at) => (formats.wall(at).date === windowDate ? formats.time(at) : formats.dayAndTime(at));
}

export function EtaMark({ stop, etaAt }: { stop: Timed; etaAt: string }): ReactElement {
  const { t } = useTranslation();
  const timeOf = useTimeBeside(stop);
  const late = arrivesLate(stop, etaAt);
  return (
    <>
      <Words kind="label" tone={late ? 'red' : 'violet'}>
        {t('deliveries.eta', { time: timeOf(etaAt) })}
      </Words>
      {late && <Pill tone="red" icon="alert-circle-outline" label={t('deliveries.marks.missesWindow')} />}
      {Date.parse(etaAt) < Date.parse(stop.windowStart) && <Pill tone="amber" label={t('deliveries.marks.early')} />}
    </>
  );
}

/** The window, when it happened or will, and whatever needs the dispatcher. */
export function DeliveryMarks({ delivery }: { delivery: Delivery }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const timeOf = useTimeBeside(delivery);
  const { status, deliveredAt, checkInAt, etaAt } = delivery;
  const arrivedAt = status === 'arrived' ? checkInAt : null;
  const troubles = (['needsReplanning', 'proofHeld', 'checkInRefused'] as const).filter(
    (trouble) => delivery[trouble] && !isFinal(status),
  );
  return (
    <Inline wrap>
      <Words kind="note" tone="soft" style={{ flexGrow: 1 }}>
        {formats.window(delivery.windowStart, delivery.windowEnd)}
      </Words>
      {deliveredAt && <Words kind="label">{t('deliveries.deliveredAt', { time: timeOf(deliveredAt) })}</Words>}
      {arrivedAt && <Words kind="label">{t('deliveries.arrivedAt', { time: timeOf(arrivedAt) })}</Words>}
      {etaAt && !arrivedAt && !isFinal(status) && <EtaMark stop={delivery} etaAt={etaAt} />}
      {troubles.map((trouble) => (
        <Pill key={trouble} tone="amber" icon="warning-outline" label={t(`deliveries.marks.${trouble}`)} />
      ))}
    </Inline>
  );
}
