import { CHECK_IN_RADIUS_M } from '@fleet/domain/check-in';
import type { Reading } from '@fleet/domain/fixes';
import { bearingDeg, distanceM, type Point } from '@fleet/domain/geo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';
import { lettering, useLook, type Tone } from '../../theme';

const SIDE = 132;
const CENTRE = SIDE / 2;
const RING = 40;
const RIM = CENTRE - 9;
const PIXELS_A_METRE = RING / CHECK_IN_RADIUS_M;

interface RangeRingProps {
  pin: Point;
  fix: Reading | null;
  tone: Tone;
}

/** The check-in ring from above, north up. Someone too far away to fit is drawn on the rim, in their direction. */
export function RangeRing({ pin, fix, tone }: RangeRingProps): ReactElement {
  const { t } = useTranslation();
  const { paints, tones } = useLook();
  const { ink, wash } = tones[tone];
  const reach = fix ? distanceM(pin, fix) * PIXELS_A_METRE : 0;
  const y = CENTRE - Math.min(reach, RIM);
  return (
    <View accessible role="img" aria-label={t('checkIn.ring')}>
      <Svg width={SIDE} height={SIDE}>
        <Circle cx={CENTRE} cy={CENTRE} r={CENTRE} fill={paints.quiet} />
        <Circle cx={CENTRE} cy={CENTRE} r={RING} fill={wash} stroke={ink} strokeWidth={2} />
        <SvgText
          x={CENTRE}
          y={CENTRE + RING - 13}
          fill={ink}
          fontSize={11}
          fontFamily={lettering.tag.fontFamily}
          textAnchor="middle"
        >
          {t('checkIn.metres', { metres: CHECK_IN_RADIUS_M })}
        </SvgText>
        <Path d={`M${CENTRE} ${CENTRE}l-6.5 -10.5a7.5 7.5 0 1 1 13 0z`} fill={paints.ink} />
        <Circle cx={CENTRE} cy={CENTRE - 14} r={2.5} fill={wash} />
        {fix && (
          <G transform={`rotate(${bearingDeg(pin, fix)} ${CENTRE} ${CENTRE})`}>
            {reach > RING && (
              <Line
                x1={CENTRE}
                y1={y}
                x2={CENTRE}
                y2={CENTRE - RING}
                stroke={ink}
                strokeWidth={2}
                strokeDasharray="2 3"
              />
            )}
            <Circle
              cx={CENTRE}
              cy={y}
              r={Math.min(fix.accuracyM * PIXELS_A_METRE, y, SIDE - y)}
              fill={tones.blue.ink}
              opacity={0.2}
            />
            <Circle cx={CENTRE} cy={y} r={6} fill={tones.blue.ink} stroke={paints.onFill} strokeWidth={2} />
          </G>
        )}
      </Svg>
    </View>
  );
}
