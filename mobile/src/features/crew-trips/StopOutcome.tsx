import type { Delivery } from '@fleet/domain/wire/deliveries';
import type { Trip } from '@fleet/domain/wire/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Icon, Notice, Words, type Glyph } from '../../components';
import { corners, gaps, useLook, type Tone } from '../../theme';
import { useFormats } from '../format';

function Verdict({ tone, icon, children }: { tone: Tone; icon: Glyph; children: string }): ReactElement {
  const backgroundColor = useLook().tones[tone].wash;
  return (
    <Column
      role="status"
      gap="tight"
      style={{ alignItems: 'center', padding: gaps.wide, borderRadius: corners.panel, backgroundColor }}
    >
      <Icon name={icon} size={56} tone={tone} />
      <Words kind="headline" tone={tone} centred>
        {children}
      </Words>
    </Column>
  );
}

/** How the stop ended, large enough to read at a glance, or why nothing can be done at it now. */
export function StopOutcome({ trip, stop }: { trip: Trip; stop: Delivery }): ReactElement | null {
  const { t } = useTranslation();
  const { time } = useFormats();
  if (stop.deliveredAt)
    return (
      <Verdict tone="green" icon="checkmark-circle">
        {t('crew.stop.delivered', { time: time(stop.deliveredAt) })}
      </Verdict>
    );
  if (stop.status === 'cancelled')
    return (
      <Verdict tone="red" icon="close-circle">
        {t('crew.stop.cancelled')}
      </Verdict>
    );
  if (stop.proofHeld)
    return (
      <Verdict tone="amber" icon="hourglass-outline">
        {t('crew.stop.held')}
      </Verdict>
    );
  if (trip.status === 'active') return null;
  return <Notice message={t(trip.status === 'planned' ? 'crew.stop.notStarted' : 'crew.stop.tripOver')} />;
}
