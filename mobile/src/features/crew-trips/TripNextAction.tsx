import { stopInReach } from '@fleet/domain/check-in-sampling';
import { isStillToVisit } from '@fleet/domain/stop-order';
import type { Trip } from '@fleet/domain/wire/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../components';
import type { CrewEngine } from '../../sync/engine';
import { useOwnPosition, usePositionWatch } from '../check-in/own-position';
import { useFormats } from '../format';
import { useStack, type CrewRoutes } from '../routes';
import { BeforeStart } from './BeforeStart';
import { shortName } from './short-name';
import { StopTripButton } from './StopTripButton';
import type { CrewWork } from './use-crew-work';
import { refOf, useDrives } from './use-schedule';

interface TripNextActionProps {
  trip: Trip;
  work: CrewWork;
}

function OnTheRoad({ trip, work }: TripNextActionProps): ReactElement {
  const { t } = useTranslation();
  const stack = useStack<CrewRoutes>();
  const drives = useDrives(trip);
  const toVisit = trip.stops.filter(isStillToVisit);
  usePositionWatch(toVisit.length > 0);
  const inReach = useOwnPosition(({ live }) => stopInReach(toVisit, live));
  const stop = inReach ?? toVisit[0];

  if (!stop) {
    if (drives) return <StopTripButton trip={trip} work={work} />;
    return <Notice tone="green" message={t('crew.trip.allDone', { name: trip.driver.name })} />;
  }

  const [ref, name] = [refOf(trip, stop), shortName(stop.customerName)];
  const openStop = (): void => stack.navigate('Stop', ref);
  async function checkInHere(engine: CrewEngine): Promise<void> {
    const { live } = useOwnPosition.getState();
    if (live) await engine.checkIn(ref, live);
    openStop();
  }

  if (stop.checkInAt !== null) {
    const sign = (): void => stack.navigate('Signature', ref);
    return <Button icon="create-outline" label={t('crew.stop.resume', { name })} onPress={sign} />;
  }
  if (!inReach) return <Button icon="arrow-forward" label={t('crew.stop.next', { name })} onPress={openStop} />;
  return (
    <Button
      icon="location"
      label={t('checkIn.prompt', { name: name.replace(/\.$/, '') })}
      busy={work.busy}
      onPress={() => work.run(checkInHere)}
    />
  );
}

/** Trip Detail's one big button. */
export function TripNextAction({ trip, work }: TripNextActionProps): ReactElement {
  const { t } = useTranslation();
  const { time } = useFormats();
  const stack = useStack<CrewRoutes>();
  if (trip.status === 'planned') return <BeforeStart trip={trip} work={work} />;
  if (trip.status === 'active') return <OnTheRoad trip={trip} work={work} />;
  return (
    <>
      <Notice tone="green" message={trip.stoppedAt && t('crew.trip.stopped', { time: time(trip.stoppedAt) })} />
      <Button kind="tinted" label={t('crew.trip.home')} onPress={() => stack.popTo('Home')} />
    </>
  );
}
