import type { ExceptionKind } from '@fleet/domain/statuses';
import type { FleetException } from '@fleet/domain/wire/overview';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, IconSquare, Inline, Tap, Words, type Glyph } from '../../components';
import { corners, gaps, type Tone } from '../../theme';
import { useFormats } from '../format';
import { useStack, type DispatcherRoutes } from '../routes';

const EXCEPTION_FACES: Record<ExceptionKind, { icon: Glyph; tone: Tone }> = {
  tracking_lost: { icon: 'cloud-offline-outline', tone: 'red' },
  crew_apart: { icon: 'git-compare-outline', tone: 'red' },
  proof_held: { icon: 'create-outline', tone: 'violet' },
  check_in_refused: { icon: 'hand-left-outline', tone: 'red' },
  check_in_flagged: { icon: 'flag-outline', tone: 'amber' },
  late: { icon: 'alarm-outline', tone: 'amber' },
  needs_replanning: { icon: 'calendar-outline', tone: 'cyan' },
  cancelled: { icon: 'close-circle-outline', tone: 'grey' },
  notice_failed: { icon: 'notifications-off-outline', tone: 'grey' },
};

export const exceptionKey = ({ kind, deliveryId, userId }: FleetException): string => `${kind} ${deliveryId ?? userId}`;

/** Opens the delivery or, when it is about a crew, their trip on the Live Map. */
export function ExceptionRow({ exception }: { exception: FleetException }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const stack = useStack<DispatcherRoutes>();
  const { kind, description, at, deliveryId, tripId } = exception;
  const { date, time } = formats.wall(at);
  const { icon, tone } = EXCEPTION_FACES[kind];
  const open = (): void =>
    deliveryId === null
      ? stack.navigate('LiveMap', { tripId: tripId ?? undefined })
      : stack.navigate('Delivery', { id: deliveryId });
  // The time shares the title's line, so that the description has the row's whole width.
  return (
    <Tap
      onPress={open}
      style={{ paddingHorizontal: gaps.gutter, paddingVertical: gaps.snug, borderRadius: corners.panel }}
    >
      <Inline gap="snug" align="flex-start">
        <IconSquare name={icon} tone={tone} />
        <Column grow style={{ gap: 0 }}>
          <Inline>
            <Words kind="strong" style={{ flex: 1 }}>
              {t(`home.kind.${kind}`)}
            </Words>
            <Words kind="label" tone="soft">
              {date === formats.today() ? time : formats.day(date)}
            </Words>
          </Inline>
          <Words kind="note" tone="soft">
            {description}
          </Words>
        </Column>
      </Inline>
    </Tap>
  );
}
