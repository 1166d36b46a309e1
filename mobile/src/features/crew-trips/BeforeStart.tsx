import { SECOND } from '@fleet/domain/time';
import type { Trip } from '@fleet/domain/wire/trips';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Words } from '../../components';
import { takeFreshReading } from '../../services/readings';
import { within } from '../../services/time-limit';
import { useCrew } from '../../store/crew';
import type { CrewEngine } from '../../sync/engine';
import { requestLocation } from '../../sync/request-location';
import { barsTheStart, LocationTrouble } from '../sharing/LocationTrouble';
import type { CrewWork } from './use-crew-work';
import { useDrives } from './use-schedule';

/** The starting point only refines the planned duration, so Start does not wait long for it. */
const START_POINT_PATIENCE_MS = 2 * SECOND;

/** The driver's Start Trip, or the helper's Join trip. Both need location permission. */
export function BeforeStart({ trip, work }: { trip: Trip; work: CrewWork }): ReactElement {
  const { t } = useTranslation();
  const drives = useDrives(trip);
  const access = useCrew((state) => state.access);
  const joined = useCrew(({ sharing }) => sharing.state === 'armed' && sharing.tripId === trip.id);
  const [refused, setRefused] = useState(false);

  async function begin(engine: CrewEngine): Promise<void> {
    const { permitted } = await requestLocation(engine);
    setRefused(!permitted);
    if (!permitted) return;
    if (drives) await engine.startTrip(trip.id, await within(START_POINT_PATIENCE_MS, takeFreshReading()));
    else await engine.joinTrip(trip.id);
  }

  if (joined) {
    return (
      <>
        <Notice icon="hourglass-outline" title={t('crew.trip.waiting')} message={t('crew.trip.waitingBody')} />
        <Button kind="link" label={t('crew.trip.leave')} onPress={() => work.run((engine) => engine.joinTrip(null))} />
      </>
    );
  }
  const blocker = access?.permitted === false && (refused || barsTheStart(access)) ? access.problem : null;
  return (
    <>
      {blocker && (
        <LocationTrouble
          aboveRetry
          problem={blocker}
          title={t(drives ? 'crew.trip.startBlocked' : 'crew.trip.joinBlocked')}
        />
      )}
      {!drives && !blocker && (
        <Words kind="note" tone="soft" centred>
          {t('crew.trip.joinHint')}
        </Words>
      )}
      <Button
        label={t(drives ? 'crew.trip.start' : 'crew.trip.join')}
        icon={drives ? 'play' : 'people'}
        kind={blocker ? 'outline' : 'main'}
        busy={work.busy}
        onPress={() => work.run(begin)}
      />
    </>
  );
}
