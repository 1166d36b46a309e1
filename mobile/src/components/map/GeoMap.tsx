import type { Point } from '@fleet/domain/geo';
import { lazy, Suspense, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Text, View } from 'react-native';
import { corners, gaps, lettering, sheetByLook, useLook } from '../../theme';
import { canDrawMap } from './map-support';
import type { MapLine, MapMark, MapRing, MapTiles } from './map-model';

const MapStage = lazy(async () => ({ default: (await import('./MapStage')).MapStage }));

export interface GeoMapProps {
  label: string;
  marks: readonly MapMark[];
  rings?: readonly MapRing[];
  lines?: readonly MapLine[];
  /** Absent until it is known. */
  tiles?: MapTiles;
  /** A card of this height in a page. Without it the map fills its parent. */
  height?: number;
  /** The view moves when there is first something to show, and then only when this changes. */
  fitKey?: string | number;
  /** What the view then moves to. The default is all that is drawn. */
  fitTo?: readonly Point[];
  /** Called at street level only. Further out a tap could be miles off, so it zooms in. */
  onTap?: (point: Point) => void;
  onMarkPress?: (id: string) => void;
}

export function GeoMap(props: GeoMapProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { tones } = useLook();
  if (!canDrawMap) return <Text style={[sheet.card, sheet.missing]}>{t('map.noMapKey')}</Text>;
  return (
    <View style={[sheet.ground, props.height === undefined ? sheet.filling : [sheet.card, { height: props.height }]]}>
      <Suspense fallback={<ActivityIndicator aria-label={t('common.loading')} color={tones.violet.ink} />}>
        <MapStage {...props} />
      </Suspense>
    </View>
  );
}

const useSheet = sheetByLook(({ paints }) => ({
  ground: { justifyContent: 'center', overflow: 'hidden', backgroundColor: paints.quiet },
  filling: { flex: 1 },
  card: { borderRadius: corners.panel, borderWidth: 1, borderColor: paints.hairline },
  missing: { ...lettering.note, padding: gaps.gutter, color: paints.softInk },
}));
