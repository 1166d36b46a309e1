import type { LiveTrip } from '@fleet/domain/wire/tracking';
import type { Trip } from '@fleet/domain/wire/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton, Row } from '../../components';
import { useSay } from '../../locales';
import { trackingTones } from '../../theme';
import { useCrewmate, useDrives } from '../crew-trips/use-schedule';
import { ROLE_FACES } from '../fleet/role-faces';
import { useFormats } from '../format';

export function CrewmateRow({ trip, live }: { trip: Trip; live: LiveTrip | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const say = useSay();
  const { distance } = useFormats();
  const role = useDrives(trip) ? 'helper' : 'driver';
  const mate = useCrewmate(trip);
  if (!mate) return null;
  const { name, phone } = mate;
  const seen = live?.crew.find(({ userId }) => userId === mate.id);

  const facts = [say({ key: `role.${role}` })];
  if (seen) facts.push(say({ key: `state.${seen.state}` }));
  else if (trip.status === 'active') facts.push(t('tracking.mate.unknown'));
  if (seen && seen.state !== 'online') facts.push(seen.description);
  else if (typeof live?.crewDistanceM === 'number')
    facts.push(t('tracking.mate.distance', { distance: distance(live.crewDistanceM) }));

  return (
    <Row
      icon={ROLE_FACES[role].icon}
      tone={seen ? trackingTones[seen.state] : 'grey'}
      label={name}
      hint={facts.join(' · ')}
      trailing={<CallButton name={name} phone={phone} />}
    />
  );
}
