import { judgePosition } from '@fleet/domain/check-in';
import type { Point } from '@fleet/domain/geo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Inline, Pill, Words, type Glyph } from '../../components';
import { useCrew } from '../../store/crew';
import type { Tone } from '../../theme';
import { useFormats } from '../format';
import { useOwnPosition, usePositionWatch } from './own-position';
import { RangeRing } from './RangeRing';

const RANGE_FACES = {
  accepted: { tone: 'green', icon: 'checkmark-circle' },
  too_far: { tone: 'violet', icon: 'walk-outline' },
  weak_gps: { tone: 'amber', icon: 'warning-outline' },
  searching: { tone: 'grey', icon: 'locate-outline' },
  blind: { tone: 'red', icon: 'locate-outline' },
} satisfies Record<string, { tone: Tone; icon: Glyph }>;

/** Live distance and accuracy. It needs no map and no network. */
export function RangeCard({ pin }: { pin: Point }): ReactElement {
  const { t } = useTranslation();
  const { distance } = useFormats();
  usePositionWatch(true);
  const fix = useOwnPosition((position) => position.live);
  const blind = useCrew((state) => Boolean(state.access?.problem));
  const verdict = fix && judgePosition(pin, fix);
  const range = (verdict?.result ?? (blind ? 'blind' : 'searching')) as keyof typeof RANGE_FACES;
  return (
    <Card>
      <Inline gap="gutter">
        <RangeRing pin={pin} fix={fix} tone={RANGE_FACES[range].tone} />
        <Column grow gap="tight">
          <Pill label={t(`checkIn.range.${range}`)} {...RANGE_FACES[range]} />
          {verdict && (
            <Column gap="hair">
              <Words kind="hero">{distance(verdict.distanceM)}</Words>
              <Words kind="label" tone="soft">
                {t('checkIn.accuracy', { metres: verdict.accuracyM })}
              </Words>
            </Column>
          )}
        </Column>
      </Inline>
    </Card>
  );
}
