import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, LoadingBlocks, Notice, Page } from '../../components';
import { Loaded } from '../../features/data';
import { useFormats } from '../../features/format';
import { LiveBoard } from '../../features/live-map/LiveBoard';
import { useLiveTrips } from '../../features/live-map/use-live-trips';
import type { DispatcherProps } from '../../features/routes';
import { gaps } from '../../theme';

export function LiveMapScreen({ route, navigation }: DispatcherProps<'LiveMap'>): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { query, watch } = useLiveTrips();
  const choose = useCallback((tripId: string | undefined) => navigation.setParams({ tripId }), [navigation]);
  const retry = { label: t('common.retry'), onPress: () => void query.refetch(), busy: query.isFetching };
  return (
    <Page title={t('common.places.LiveMap')} fill={watch !== null}>
      {watch === null ? (
        <Loaded query={query}>{() => <LoadingBlocks />}</Loaded>
      ) : (
        <>
          {watch.cutOff && (
            <Column style={{ padding: gaps.tight }}>
              <Notice
                tone="amber"
                icon="cloud-offline-outline"
                message={t('map.live.cutOff', { time: formats.time(watch.answeredAt) })}
                action={retry}
              />
            </Column>
          )}
          <LiveBoard watch={watch} chosenId={route.params?.tripId} onChoose={choose} />
        </>
      )}
    </Page>
  );
}
