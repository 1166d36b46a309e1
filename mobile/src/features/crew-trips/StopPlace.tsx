import type { Delivery } from '@fleet/domain/wire/deliveries';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Notice, TaggedTitle, Words } from '../../components';
import { openDirections } from '../../services/other-apps';
import { StopTag } from './StopTag';
import { isStillToReach } from './use-schedule';

/** Who, where, and the way there. */
export function StopPlace({ stop }: { stop: Delivery }): ReactElement {
  const { t } = useTranslation();
  const [noMapsApp, setNoMapsApp] = useState(false);
  const navigate = (): void => void openDirections(stop).catch(() => setNoMapsApp(true));
  const pin = { lat: stop.lat.toFixed(6), lon: stop.lon.toFixed(6) };
  return (
    <Card>
      <Column gap="hair">
        <TaggedTitle kind="headline" role="heading" aria-level={2} tag={<StopTag stop={stop} />}>
          {stop.customerName}
        </TaggedTitle>
        <Words kind="typed" selectable>
          {stop.address}
        </Words>
      </Column>
      {isStillToReach(stop) && (
        <Button kind="tinted" icon="navigate" label={t('crew.stop.navigate')} onPress={navigate} />
      )}
      {noMapsApp && <Notice tone="amber" message={t('crew.stop.noMapsApp', pin)} />}
    </Card>
  );
}
