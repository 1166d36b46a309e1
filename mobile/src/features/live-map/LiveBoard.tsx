import { searchTrips } from '@fleet/domain/live-view';
import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Blank, Column, Notice, SearchBox } from '../../components';
import { gaps } from '../../theme';
import { useStack, type DispatcherRoutes } from '../routes';
import { useTripWithTrack } from '../trails/use-trip-track';
import { useCrewWording } from './crew-wording';
import { CrewDetail } from './CrewDetail';
import { CrewList } from './CrewList';
import { CrewsMap } from './CrewsMap';
import { MapWithPanel } from './MapWithPanel';
import { CrewHeading, FleetHeading } from './PanelHeadings';
import type { LiveWatch } from './use-live-trips';

interface LiveBoardProps {
  watch: LiveWatch;
  chosenId: string | undefined;
  /** Must keep its identity, or every row is drawn again. */
  onChoose: (tripId: string | undefined) => void;
}

export function LiveBoard({ watch, chosenId, onChoose }: LiveBoardProps): ReactElement {
  const { trips, serverNow, cutOff } = watch;
  const { t } = useTranslation();
  const stack = useStack<DispatcherRoutes>();
  const wording = useCrewWording(cutOff);
  const [search, setSearch] = useState('');
  const lateSearch = useDeferredValue(search);
  const found = useMemo(() => searchTrips(trips, lateSearch), [trips, lateSearch]);

  const lateId = useDeferredValue(chosenId);
  const chosen = trips.find(({ id }) => id === lateId);
  const route = useTripWithTrack(chosen?.id);

  // A mark that was tapped is in view already. A trip chosen any other way, from the list or by a link, is not.
  const [tappedId, setTappedId] = useState<string>();
  const [fit, setFit] = useState<{ id?: string; key: number }>({ key: 0 });
  const routeAwaited = chosen !== undefined && !route.data && !route.error;
  if (fit.id !== lateId && !routeAwaited)
    setFit({ id: lateId, key: fit.key + Number(lateId !== undefined && lateId !== tappedId) });
  const choose = useCallback(
    (id: string | undefined, onMap = false) => {
      setTappedId(onMap ? id : undefined);
      onChoose(id);
    },
    [onChoose],
  );

  const map = (
    <CrewsMap
      trips={trips}
      chosen={chosen}
      route={route.data}
      wording={wording}
      fitKey={fit.key}
      onChoose={(id) => choose(id, true)}
      onOpenStop={(id) => stack.navigate('Delivery', { id })}
    />
  );
  if (chosen) {
    return (
      <MapWithPanel map={map} raised={false} heading={<CrewHeading trip={chosen} onBack={() => choose(undefined)} />}>
        <CrewDetail
          key={chosen.id}
          trip={chosen}
          route={route}
          serverNow={serverNow}
          cutOff={cutOff}
          wording={wording}
        />
      </MapWithPanel>
    );
  }
  return (
    <MapWithPanel map={map} raised={search !== ''} heading={<FleetHeading watch={watch} />}>
      <Column gap="tight" style={{ paddingHorizontal: gaps.gutter, paddingBottom: gaps.hair }}>
        {lateId !== undefined && (
          <Notice
            message={t('map.live.ended')}
            action={{ label: t('map.live.history'), onPress: () => stack.navigate('TripTrack', { id: lateId }) }}
          />
        )}
        {(trips.length > 2 || search !== '') && (
          <SearchBox label={t('map.live.search')} value={search} onChange={setSearch} />
        )}
      </Column>
      {trips.length > 0 ? (
        <CrewList trips={found} wording={wording} onChoose={choose} />
      ) : (
        <ScrollView contentContainerStyle={{ padding: gaps.gutter, paddingTop: 0 }}>
          <Blank
            icon="map-outline"
            title={t('map.live.emptyTitle')}
            message={t('map.live.emptyBody')}
            action={{ label: t('map.live.seeTrips'), onPress: () => stack.navigate('Trips') }}
          />
        </ScrollView>
      )}
    </MapWithPanel>
  );
}
