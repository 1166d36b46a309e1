import Supercluster from 'supercluster';
import { widen } from './map-bounds';
import { CLOSEST_ZOOM, type MapMark, type MapWindow } from './map-model';

const CROWDED_ABOVE = 60;

export interface MarkGroup {
  id: string;
  at: MapMark['at'];
  size: number;
  badges: number;
  /** The zoom at which it comes apart. Past the closest zoom it never does. */
  opensAt: number;
  firstId: string;
}

export interface Arrangement {
  singles: MapMark[];
  groups: MarkGroup[];
}

function groupCrowd(crowd: MapMark[], window: MapWindow): Arrangement {
  const zoom = Math.min(CLOSEST_ZOOM, Math.floor(window.zoom));
  const index = new Supercluster<{ mark: MapMark }, { badges: number }>({
    extent: 256,
    radius: 72,
    minPoints: 3,
    minZoom: zoom,
    maxZoom: Math.min(CLOSEST_ZOOM, zoom + 3),
    map: ({ mark }) => ({ badges: mark.badge ? 1 : 0 }),
    reduce: (sum, { badges }) => void (sum.badges += badges),
  }).load(
    crowd.map((mark) => ({
      type: 'Feature',
      properties: { mark },
      geometry: { type: 'Point', coordinates: [mark.at.lon, mark.at.lat] },
    })),
  );
  const { west, south, east, north } = widen(window);
  const [singles, groups]: [MapMark[], MarkGroup[]] = [[], []];
  for (const { properties, geometry } of index.getClusters([west, south, east, north], zoom)) {
    if ('mark' in properties) singles.push(properties.mark);
    else {
      const [lon = 0, lat = 0] = geometry.coordinates;
      const firstId = index.getLeaves(properties.cluster_id, 1)[0]?.properties.mark.id ?? '';
      const opensAt = index.getClusterExpansionZoom(properties.cluster_id);
      const { point_count: size, badges } = properties;
      groups.push({ id: `group:${firstId}`, at: { lat, lon }, size, badges, opensAt, firstId });
    }
  }
  return { singles, groups };
}

/** Decides what a window shows, so that a thousand marks cost no more to draw than a hundred. */
export function arrangeMarks(all: readonly MapMark[], window: MapWindow): Arrangement {
  const merges = ({ groupable, selected }: MapMark): boolean => Boolean(groupable) && !selected;
  // In a fixed order, since groups form around whichever mark comes first.
  const crowd = all.filter(merges).sort((a, b) => (a.id < b.id ? -1 : 1));
  const { singles, groups } = crowd.length > CROWDED_ABOVE ? groupCrowd(crowd, window) : { singles: crowd, groups: [] };
  return { singles: [...all.filter((mark) => !merges(mark)), ...singles], groups };
}
