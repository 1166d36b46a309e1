import type { CrewRole } from '@fleet/domain/statuses';
import type { Trip } from '@fleet/domain/wire/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton, Card, Column, Inline, ProgressBar, Row, SideBySide, Words } from '../../components';
import { useSay } from '../../locales';
import { ROLE_FACES } from '../fleet/role-faces';
import { useFormats } from '../format';
import { useStack, type DispatcherRoutes } from '../routes';
import { TripPill } from '../status';

function CrewMemberRow({ role, member }: { role: CrewRole; member: Trip['driver'] }): ReactElement {
  const roleName = useSay()({ key: `role.${role}` });
  const { name, phone } = member;
  return (
    <Row
      {...ROLE_FACES[role]}
      label={name}
      hint={phone ? `${roleName} · ${phone}` : roleName}
      trailing={<CallButton name={name} phone={phone} />}
    />
  );
}

function TripTiming({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { startedAt, stoppedAt, stopCount, closedStopCount } = trip;
  const progress = t('trips.progress', { closed: closedStopCount, total: stopCount });
  const times = [
    startedAt ? t('trips.record.startedAt', { time: formats.dayAndTime(startedAt) }) : t('trips.record.waiting'),
    stoppedAt && t('trips.record.stoppedAt', { time: formats.dayAndTime(stoppedAt) }),
  ];
  return (
    <Card kind="quiet">
      <Inline spread wrap>
        <Words kind="strong">{startedAt ? progress : t('trips.stops', { count: stopCount })}</Words>
        <Words kind="label">{t('trips.planned', { duration: formats.duration(trip.plannedDurationSec) })}</Words>
      </Inline>
      {startedAt && <ProgressBar label={progress} share={closedStopCount / Math.max(1, stopCount)} />}
      <Words kind="note" tone="soft">
        {times.filter(Boolean).join(' · ')}
      </Words>
    </Card>
  );
}

export function TripOverview({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const stack = useStack<DispatcherRoutes>();
  const { id, status, vehicle } = trip;
  return (
    <Column>
      <Inline>
        <Column grow gap="hair">
          <Words kind="capitals" tone="soft">
            {formats.day(trip.date)} · {vehicle.plate}
          </Words>
          <Words kind="headline">{vehicle.label}</Words>
        </Column>
        <TripPill large status={status} />
      </Inline>
      <TripTiming trip={trip} />
      <SideBySide gap="snug">
        <Card kind="rows">
          <CrewMemberRow role="driver" member={trip.driver} />
          {trip.helper && <CrewMemberRow role="helper" member={trip.helper} />}
        </Card>
        {status !== 'planned' && (
          <Card kind="rows">
            {status === 'active' && (
              <Row
                icon="map-outline"
                tone="green"
                label={t('common.places.LiveMap')}
                onPress={() => stack.navigate('LiveMap', { tripId: id })}
              />
            )}
            <Row
              icon="footsteps-outline"
              tone="blue"
              label={t('trips.record.history')}
              onPress={() => stack.navigate('TripTrack', { id })}
            />
          </Card>
        )}
      </SideBySide>
    </Column>
  );
}
