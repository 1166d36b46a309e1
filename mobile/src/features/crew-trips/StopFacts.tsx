import { isStillToVisit } from '@fleet/domain/stop-order';
import type { Delivery } from '@fleet/domain/wire/deliveries';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Fact, Hairline, Inline, Notice, Words } from '../../components';
import { openDirections } from '../../services/other-apps';
import { useFormats } from '../format';
import { StopTag } from './StopTag';

export function StopFacts({ stop }: { stop: Delivery }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const [noMapsApp, setNoMapsApp] = useState(false);
  const navigate = (): void => void openDirections(stop).catch(() => setNoMapsApp(true));
  return (
    <Card>
      <Column gap="hair">
        <Inline spread wrap>
          <Words kind="headline" role="heading" aria-level={2} style={{ flexShrink: 1 }}>
            {stop.customerName}
          </Words>
          <StopTag stop={stop} />
        </Inline>
        <Words kind="action" selectable>
          {stop.address}
        </Words>
      </Column>
      {isStillToVisit(stop) && stop.checkInAt === null && (
        <Button kind="tinted" icon="navigate" label={t('crew.stop.navigate')} onPress={navigate} />
      )}
      {noMapsApp && (
        <Notice
          tone="amber"
          message={t('crew.stop.noMapsApp', { lat: stop.lat.toFixed(6), lon: stop.lon.toFixed(6) })}
        />
      )}
      <Hairline />
      <Fact
        icon="time-outline"
        label={t('crew.stop.window')}
        value={formats.window(stop.windowStart, stop.windowEnd)}
      />
      <Fact icon="cube-outline" label={t('crew.stop.items')} value={stop.itemsNote} />
    </Card>
  );
}
