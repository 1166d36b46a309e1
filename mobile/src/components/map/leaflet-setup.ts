import type { Point } from '@fleet/domain/geo';
import { control, gridLayer, map as leafletMap, tileLayer, type LatLngTuple, type Map as LeafletMap } from 'leaflet';
import { CLOSEST_ZOOM, fitInsets, type MapCamera, type MapWindow } from './map-model';

export const toLeaflet = ({ lat, lon }: Point): LatLngTuple => [lat, lon];

export function openLeaflet(host: HTMLElement, inPage: boolean): LeafletMap {
  const map = leafletMap(host, {
    center: [20, 0],
    zoom: inPage ? 1 : 2,
    minZoom: 1,
    maxZoom: CLOSEST_ZOOM,
    zoomSnap: 0.5,
    zoomControl: false,
    attributionControl: false,
    worldCopyJump: true,
    scrollWheelZoom: !inPage,
    trackResize: false,
    // Leaflet ends a zoom animation on a timer, which throws if the screen has closed by then.
    zoomAnimation: false,
  });
  control.scale({ imperial: false, maxWidth: 90 }).addTo(map);
  if (inPage) map.on('focus', () => map.scrollWheelZoom.enable()).on('blur', () => map.scrollWheelZoom.disable());
  // A screen that another covers has no size, and must keep its view.
  const resizes = new ResizeObserver(() => host.clientWidth > 0 && map.invalidateSize());
  resizes.observe(host);
  return map.on('unload', () => resizes.disconnect());
}

export function windowOf(map: LeafletMap): MapWindow {
  const bounds = map.getBounds();
  const [south, west, north, east] = [bounds.getSouth(), bounds.getWest(), bounds.getNorth(), bounds.getEast()];
  return { south, west, north, east, zoom: map.getZoom() };
}

export function cameraOf(map: LeafletMap): MapCamera {
  return {
    show: ({ south, west, north, east }) => {
      const { top, right, bottom, left } = fitInsets(map.invalidateSize().getSize().x);
      map.fitBounds([toLeaflet({ lat: south, lon: west }), toLeaflet({ lat: north, lon: east })], {
        paddingTopLeft: [left, top],
        paddingBottomRight: [right, bottom],
        animate: false,
      });
    },
    zoomTo: (zoom, centre) => void map.setView(centre ? toLeaflet(centre) : map.getCenter(), zoom),
  };
}

/** The grid always lies underneath, so that a missing tile leaves no hole. Returns the way to take both off. */
export function addGround(
  map: LeafletMap,
  tileUrl: string | null | undefined,
  onFailed: (failed: boolean) => void,
): () => void {
  const grid = gridLayer({ className: 'geo-map-grid', zIndex: 0 }).addTo(map);
  const streets = tileUrl
    ? tileLayer(tileUrl, { className: 'geo-map-streets', maxZoom: CLOSEST_ZOOM, referrerPolicy: 'strict-origin' })
    : null;
  let loaded = 0;
  streets
    ?.on({ loading: () => (loaded = 0), tileload: () => (loaded += 1), load: () => onFailed(loaded === 0) })
    .addTo(map);
  return () => {
    grid.remove();
    streets?.remove();
  };
}
