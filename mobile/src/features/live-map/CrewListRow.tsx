import type { WatchedTrip } from '@fleet/domain/live-view';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Inline, Pill, Tap, Words } from '../../components';
import { gaps, trackingTones } from '../../theme';
import { TrackingPill } from '../status';
import { CrewToken } from '../trails/CrewToken';
import type { CrewWording } from './crew-wording';

interface CrewListRowProps {
  trip: WatchedTrip;
  wording: CrewWording;
  onChoose: (tripId: string) => void;
}

/** All that a row shows. A van that only moved needs no new row. */
const shownOf = ({ trip, wording }: CrewListRowProps): string =>
  JSON.stringify([
    trip.id,
    trip.vehicle,
    trip.crewApart,
    trip.crew.map((member) => [member.state, wording.spoken(member, trip)]),
  ]);

export const CrewListRow = memo(
  function CrewListRow({ trip, wording, onChoose }: CrewListRowProps): ReactElement {
    const { t } = useTranslation();
    return (
      <Tap
        onPress={() => onChoose(trip.id)}
        style={{ gap: gaps.tight, paddingHorizontal: gaps.gutter, paddingVertical: gaps.snug }}
      >
        <Inline>
          <Words kind="heading" numberOfLines={1} style={{ flexShrink: 1 }}>
            {trip.vehicle.label}
          </Words>
          <Words
            kind="note"
            tone="soft"
            numberOfLines={1}
            style={{ flexShrink: 0, maxWidth: '40%', marginRight: 'auto' }}
          >
            {trip.vehicle.plate}
          </Words>
          {trip.crewApart && <Pill tone="red" icon="git-compare-outline" label={t('map.live.apart')} />}
        </Inline>
        {trip.crew.map((member) => (
          <Inline key={member.userId} align="flex-start">
            <CrewToken role={member.role} tone={trackingTones[member.state]} size={24} />
            <Column grow style={{ gap: 0, paddingTop: 3 }}>
              <Words kind="label" numberOfLines={1}>
                <Words kind="note" tone="soft">{`${wording.role(member)} · `}</Words>
                {member.name}
              </Words>
              {member.state !== 'online' && (
                <Words kind="note" tone={trackingTones[member.state]}>
                  {wording.description(member)}
                </Words>
              )}
            </Column>
            <TrackingPill state={member.state} />
          </Inline>
        ))}
      </Tap>
    );
  },
  (before, after) => before.onChoose === after.onChoose && shownOf(before) === shownOf(after),
);
