import { divIcon, marker as leafletMarker, type Map as LeafletMap } from 'leaflet';
import { useEffectEvent, useLayoutEffect, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { extents } from '../../theme';
import { toLeaflet } from './leaflet-setup';
import { layerOf, STANCE_ANCHORS, type PlacedMark } from './map-model';
import { faceOf, MarkFace } from './MarkFace';

interface BrowserMarkProps {
  map: LeafletMap;
  mark: PlacedMark;
  pressable: boolean;
  onPress: (id: string) => void;
}

/** React draws the face, so no text ever reaches Leaflet as HTML. */
export function BrowserMark({ map, mark, pressable, onPress }: BrowserMarkProps): ReactNode {
  const [{ host, marker }] = useState(() => {
    const html = document.createElement('div');
    const icon = divIcon({ html, className: 'geo-map-mark', iconSize: [0, 0] });
    return { host: html, marker: leafletMarker(toLeaflet(mark.at), { icon, keyboard: false, interactive: pressable }) };
  });
  const press = useEffectEvent(() => onPress(mark.id));

  useLayoutEffect(() => {
    // Leaflet's click, since it leaves out the one that ends a drag.
    marker.on('click', () => press()).addTo(map);
    return () => void marker.remove().off('click');
  }, [map, marker]);

  const [{ lat, lon }, layer] = [mark.at, layerOf(mark)];
  useLayoutEffect(() => void marker.setLatLng([lat, lon]).setZIndexOffset(layer * 10_000), [marker, lat, lon, layer]);

  const { x, y } = STANCE_ANCHORS[mark.stance];
  const Target = pressable ? 'button' : 'div';
  return createPortal(
    <Target
      {...(pressable ? { type: 'button', 'aria-current': mark.selected } : { role: 'img' })}
      aria-label={mark.label}
      title={mark.label}
      style={{ left: -x * extents.target, top: -y * extents.target }}
    >
      <MarkFace {...faceOf(mark)} />
    </Target>,
    host,
  );
}
