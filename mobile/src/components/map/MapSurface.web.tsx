import 'leaflet/dist/leaflet.css';
import './leaflet-look.css';
import { circle, layerGroup, polyline, type Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState, type CSSProperties, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { gaps, lettering, sheetByLook, useLook } from '../../theme';
import { BrowserMark } from './BrowserMark';
import { addGround, cameraOf, openLeaflet, toLeaflet, windowOf } from './leaflet-setup';
import { strokeOf, type MapSurfaceProps } from './map-model';

export function MapSurface(props: MapSurfaceProps): ReactElement {
  const { rings, lines, tiles, inPage, onReady, onMoved } = props;
  const tileUrl = tiles?.url;
  const { t } = useTranslation();
  const { night, paints, tones } = useLook();
  const sheet = useSheet();
  const host = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LeafletMap | null>(null);
  const [tilesFailed, setTilesFailed] = useState(false);
  const tap = useEffectEvent(props.onTap);

  useEffect(() => {
    if (!host.current) return;
    const opened = openLeaflet(host.current, inPage);
    opened.on('moveend', () => onMoved(windowOf(opened)));
    opened.on('click', ({ latlng }) => tap({ lat: latlng.lat, lon: latlng.wrap().lng }));
    setMap(opened);
    onReady(cameraOf(opened));
    onMoved(windowOf(opened));
    return () => void opened.remove();
  }, [inPage, onMoved, onReady]);

  useEffect(() => (map ? addGround(map, tileUrl, setTilesFailed) : undefined), [map, tileUrl]);

  useEffect(() => {
    if (!map) return;
    const drawn = layerGroup([
      ...rings.map(({ centre, radiusM, tone }) =>
        circle(toLeaflet(centre), {
          radius: radiusM,
          color: tones[tone].ink,
          weight: 2,
          fillOpacity: 0.1,
          interactive: false,
        }),
      ),
      ...lines.map((line) => {
        const { width: weight, opacity, dashes: dashArray } = strokeOf(line);
        const color = tones[line.tone].ink;
        return polyline(line.points.map(toLeaflet), { color, weight, opacity, dashArray, interactive: false });
      }),
    ]).addTo(map);
    return () => void drawn.remove();
  }, [map, rings, lines, tones]);

  const variables = {
    '--map-ground': paints.quiet,
    '--map-rule': paints.fieldEdge,
    '--map-ink': paints.ink,
    '--map-focus': tones.violet.ink,
    '--map-font': lettering.tag.fontFamily,
    '--map-tile-filter': night ? 'invert(1) hue-rotate(180deg) brightness(0.9) saturate(0.6)' : 'none',
  } as CSSProperties;

  const footnote = tilesFailed ? t('map.tilesFailed') : tileUrl === null ? t('map.noTiles') : tiles?.credit;
  return (
    <>
      <div className="geo-map" style={variables}>
        <div ref={host} role="region" aria-label={props.label} />
      </div>
      {map &&
        props.marks.map((mark) => (
          <BrowserMark
            key={mark.id}
            map={map}
            mark={mark}
            pressable={props.isPressable(mark)}
            onPress={props.onMarkPress}
          />
        ))}
      {footnote ? <Text style={sheet.hint}>{footnote}</Text> : null}
    </>
  );
}

const useSheet = sheetByLook(({ paints }) => ({
  hint: {
    ...lettering.note,
    fontSize: 11,
    lineHeight: 14,
    position: 'absolute',
    right: gaps.tight,
    bottom: gaps.tight,
    maxWidth: '66%',
    paddingHorizontal: gaps.hair,
    borderRadius: gaps.hair,
    textAlign: 'right',
    color: paints.softInk,
    backgroundColor: paints.quiet,
    pointerEvents: 'none',
  },
}));
