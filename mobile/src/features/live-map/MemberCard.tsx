import type { WatchedMember } from '@fleet/domain/live-view';
import { fromIso, SECOND, type Instant } from '@fleet/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton, Card, Column, Icon, Inline, Words } from '../../components';
import { gaps, trackingTones } from '../../theme';
import { useFormats } from '../format';
import { TrackingPill } from '../status';
import { CrewToken } from '../trails/CrewToken';
import type { CrewWording } from './crew-wording';

const LOW_BATTERY_PCT = 15;

interface MemberCardProps {
  member: WatchedMember;
  serverNow: Instant;
  wording: CrewWording;
}

export function MemberCard({ member, serverNow, wording }: MemberCardProps): ReactElement {
  const { name, role, phone, state, stale, fix, batteryPct } = member;
  const { t } = useTranslation();
  const formats = useFormats();
  const ageOf = (recordedAt: string): string => {
    const seconds = (serverNow - fromIso(recordedAt)) / SECOND;
    return seconds < 5 ? t('map.live.justNow') : t('map.live.ago', { duration: formats.duration(seconds) });
  };
  const batteryLow = batteryPct !== null && batteryPct <= LOW_BATTERY_PCT;
  return (
    <Card testID={`member-${role}`} style={{ padding: gaps.snug }}>
      <Inline gap="snug">
        <CrewToken role={role} tone={trackingTones[state]} />
        <Column grow style={{ gap: 0 }}>
          <Words kind="strong">{name}</Words>
          <Words kind="note" tone="soft" selectable>
            {[wording.role(member), phone].filter(Boolean).join(' · ')}
          </Words>
        </Column>
        <CallButton name={name} phone={phone} />
      </Inline>
      <Inline wrap>
        <TrackingPill state={state} />
        {stale && state !== 'stale' && <TrackingPill state="stale" />}
        {batteryPct !== null && (
          <Inline gap="hair">
            <Icon
              name={batteryLow ? 'battery-dead-outline' : 'battery-half-outline'}
              size={18}
              tone={batteryLow ? 'red' : 'soft'}
            />
            <Words kind="note" tone={batteryLow ? 'red' : 'soft'}>
              {t('map.live.battery', { percent: Math.round(batteryPct) })}
            </Words>
          </Inline>
        )}
      </Inline>
      <Column style={{ gap: 2 }}>
        <Words kind="label">{wording.description(member)}</Words>
        {fix && (
          <Words kind="note" tone="soft">
            {t('map.live.lastFix', {
              time: formats.time(fix.recordedAt),
              age: ageOf(fix.recordedAt),
              metres: Math.round(fix.accuracyM),
            })}
          </Words>
        )}
      </Column>
    </Card>
  );
}
