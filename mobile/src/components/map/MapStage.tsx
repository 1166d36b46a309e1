import type { Point } from '@fleet/domain/geo';
import { useDeferredValue, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { arrangeMarks } from './arrange-marks';
import type { GeoMapProps } from './GeoMap';
import { boundsOf, drawnPoints } from './map-bounds';
import { CLOSEST_ZOOM, type MapCamera, type MapMark, type MapWindow } from './map-model';
import { MapControls } from './MapControls';
import { MapSurface } from './MapSurface';
import { placeMarks } from './place-marks';

const NOTHING = [] as const;
const STREET_ZOOM = 12;

/** What the map does on every platform: arranging marks, fitting, and the controls. */
export function MapStage(props: GeoMapProps): ReactElement {
  const { marks, rings = NOTHING, lines = NOTHING, fitKey = '', fitTo, onTap, onMarkPress } = props;
  const { t } = useTranslation();
  const [camera, setCamera] = useState<MapCamera | null>(null);
  const [window, setWindow] = useState<MapWindow | null>(null);

  const everything = useMemo(() => boundsOf(drawnPoints(marks, rings, lines)), [marks, rings, lines]);
  const fittedFor = useRef<string | number | null>(null);
  useEffect(() => {
    if (!camera || fittedFor.current === fitKey) return;
    const bounds = boundsOf(fitTo ?? NOTHING) ?? everything;
    if (!bounds) return;
    fittedFor.current = fitKey;
    camera.show(bounds);
  }, [camera, everything, fitKey, fitTo]);

  // Deferred, so that drawing many marks gives way to typing and dragging.
  const [lateMarks, lateWindow] = [useDeferredValue(marks), useDeferredValue(window)];
  const { placed, groups } = useMemo(() => {
    if (!lateWindow) return { placed: NOTHING, groups: NOTHING };
    const arranged = arrangeMarks(lateMarks, lateWindow);
    const bubbles = arranged.groups.map(({ id, at, size, badges }): MapMark => ({
      id,
      at,
      shape: 'group',
      tone: 'violet',
      glyph: String(size),
      badge: badges > 0 ? `${badges} !` : undefined,
      badgeTone: 'red',
      label: t('map.group', { size, badges }),
    }));
    return { placed: placeMarks([...arranged.singles, ...bubbles], lateWindow), groups: arranged.groups };
  }, [lateMarks, lateWindow, t]);

  const zoom = window?.zoom ?? 0;
  const tap = (point: Point): void => {
    if (onTap && zoom < STREET_ZOOM) camera?.zoomTo(zoom + 4, point);
    else onTap?.(point);
  };
  const pressMark = (id: string): void => {
    const group = groups.find((candidate) => candidate.id === id);
    if (group && zoom < CLOSEST_ZOOM) camera?.zoomTo(Math.min(CLOSEST_ZOOM, group.opensAt), group.at);
    else onMarkPress?.(group?.firstId ?? id);
  };

  return (
    <>
      <MapSurface
        label={props.label}
        marks={placed}
        rings={rings}
        lines={lines}
        tiles={props.tiles}
        inPage={props.height !== undefined}
        onReady={setCamera}
        onMoved={setWindow}
        onTap={tap}
        onMarkPress={pressMark}
        isPressable={({ shape, inert }) => shape === 'group' || (onMarkPress !== undefined && !inert)}
      />
      <MapControls
        onZoom={(steps) => camera?.zoomTo(zoom + steps)}
        onFit={everything ? () => camera?.show(everything) : undefined}
      />
    </>
  );
}
