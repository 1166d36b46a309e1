import type { WatchedTrip } from '@fleet/domain/live-view';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Hairline, Words } from '../../components';
import { gaps } from '../../theme';
import type { CrewWording } from './crew-wording';
import { CrewListRow } from './CrewListRow';

interface CrewListProps {
  trips: WatchedTrip[];
  wording: CrewWording;
  onChoose: (tripId: string) => void;
}

export function CrewList({ trips, wording, onChoose }: CrewListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FlatList
      testID="crew-list"
      data={trips}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <CrewListRow trip={item} wording={wording} onChoose={onChoose} />}
      ItemSeparatorComponent={Hairline}
      ListEmptyComponent={
        <Words tone="soft" centred style={{ padding: gaps.wide }}>
          {t('common.noMatches')}
        </Words>
      }
      initialNumToRender={6}
      maxToRenderPerBatch={3}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
    />
  );
}
