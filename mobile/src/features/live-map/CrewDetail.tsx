import type { WatchedTrip } from '@fleet/domain/live-view';
import type { Instant } from '@fleet/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { explainFailure } from '../../api/failure';
import { Button, Card, Inline, Notice, Words } from '../../components';
import { gaps } from '../../theme';
import { useFormats } from '../format';
import { useStack, type DispatcherRoutes } from '../routes';
import { DeliveryPill } from '../status';
import { TrailKey } from '../trails/TrailKey';
import type { TripWithTrack } from '../trails/use-trip-track';
import type { CrewWording } from './crew-wording';
import { MemberCard } from './MemberCard';

interface CrewDetailProps {
  trip: WatchedTrip;
  route: TripWithTrack;
  serverNow: Instant;
  cutOff: boolean;
  wording: CrewWording;
}

export function CrewDetail({ trip, route, serverNow, cutOff, wording }: CrewDetailProps): ReactElement {
  const { id, nextStop, crew, crewApart, crewDistanceM } = trip;
  const { t } = useTranslation();
  const formats = useFormats();
  const stack = useStack<DispatcherRoutes>();
  const distance = formats.distance(crewDistanceM ?? 0);
  const counts = route.data?.trip;
  const inTrouble = (member: (typeof crew)[number]): number => Number(member.state !== 'online');
  return (
    <ScrollView
      testID="crew-detail"
      tabIndex={0}
      contentContainerStyle={{ gap: gaps.tight, padding: gaps.snug, paddingTop: gaps.hair }}
    >
      <Notice tone="red" message={crewApart ? t('map.live.apartBy', { distance }) : null} />
      {[...crew]
        .sort((a, b) => inTrouble(b) - inTrouble(a))
        .map((member) => (
          <MemberCard key={member.userId} member={member} serverNow={serverNow} wording={wording} />
        ))}
      <Card
        kind="quiet"
        caption={t('map.live.nextStop')}
        style={{ padding: gaps.snug, gap: gaps.hair }}
        onPress={nextStop ? () => stack.navigate('Delivery', { id: nextStop.id }) : undefined}
      >
        {nextStop ? (
          <>
            <Inline align="flex-start">
              <Words kind="strong" style={{ flex: 1 }}>
                {[nextStop.stopOrder, nextStop.customerName].filter(Boolean).join('. ')}
              </Words>
              <DeliveryPill status={nextStop.status} />
            </Inline>
            <Words kind="note">{nextStop.address}</Words>
          </>
        ) : (
          <Words>{t('map.live.noNextStop')}</Words>
        )}
        <Words kind="label">
          {[
            nextStop?.etaAt &&
              nextStop.status !== 'arrived' &&
              t('map.live.eta', { time: formats.time(nextStop.etaAt) }),
            counts && t('map.live.stopsDone', { done: counts.closedStopCount, total: counts.stopCount }),
          ]
            .filter(Boolean)
            .join(' · ')}
        </Words>
      </Card>
      <Notice
        tone="amber"
        message={route.error && !cutOff ? t('common.notRefreshed', { reason: explainFailure(route.error) }) : null}
        action={{ label: t('common.retry'), onPress: () => void route.refetch(), busy: route.isFetching }}
      />
      <TrailKey roles={crew.map(({ role }) => role)} />
      <Inline>
        <Button
          small
          grow
          kind="tinted"
          label={t('map.live.openTrip')}
          onPress={() => stack.navigate('Trip', { id })}
        />
        <Button
          small
          grow
          kind="tinted"
          label={t('map.live.history')}
          onPress={() => stack.navigate('TripTrack', { id })}
        />
      </Inline>
    </ScrollView>
  );
}
