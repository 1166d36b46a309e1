import type { WatchedMember, WatchedTrip } from '@fleet/domain/live-view';
import type { Language } from '@fleet/domain/statuses';
import { say } from '@fleet/domain/wording/say';
import { useMemo } from 'react';
import { translator, useSpokenLanguage } from '../../locales';

export interface CrewWording {
  role: (member: WatchedMember) => string;
  /** Why the person is in their state. */
  description: (member: WatchedMember) => string;
  /** What is wrong, in a word or two, or nothing. */
  badge: (member: WatchedMember, trip: WatchedTrip) => string;
  /** All of it, for a screen reader. */
  spoken: (member: WatchedMember, trip: WatchedTrip) => string;
}

function crewWording(language: Language, cutOff: boolean): CrewWording {
  const t = translator.getFixedT(language);
  // Looked up once, since a large fleet asks a thousand times a refresh.
  const [apart, unconfirmed] = [t('map.live.apart'), t(cutOff ? 'map.live.cutOffMember' : 'map.live.awaited')];
  const role: CrewWording['role'] = (member) => say(language, { key: `role.${member.role}` });
  const description: CrewWording['description'] = (member) => (member.unconfirmed ? unconfirmed : member.description);
  const badge: CrewWording['badge'] = (member, trip) =>
    [
      member.state !== 'online' && member.state !== 'stale' && say(language, { key: `state.${member.state}` }),
      (member.stale || member.state === 'stale') && say(language, { key: 'state.stale' }),
      trip.crewApart && member.role === 'helper' && !member.stale && apart,
    ]
      .filter(Boolean)
      .join(' · ');
  const spoken: CrewWording['spoken'] = (member, trip) =>
    `${role(member)} ${member.name}, ${trip.vehicle.label}: ${[badge(member, trip), description(member)].filter(Boolean).join('. ')}`;
  return { role, description, badge, spoken };
}

export function useCrewWording(cutOff: boolean): CrewWording {
  const language = useSpokenLanguage();
  return useMemo(() => crewWording(language, cutOff), [language, cutOff]);
}
