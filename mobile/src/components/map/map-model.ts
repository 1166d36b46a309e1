import type { Point } from '@fleet/domain/geo';
import type Ionicons from '@expo/vector-icons/Ionicons';
import type { Tone } from '../../theme';

export interface MapMark {
  id: string;
  at: Point;
  /** `group` is the map's own, for marks that have merged. */
  shape: 'square' | 'round' | 'pin' | 'dot' | 'group';
  tone: Tone;
  /** What a screen reader says. */
  label: string;
  /** Inside the shape: an icon, or up to three characters. */
  icon?: keyof typeof Ionicons.glyphMap;
  glyph?: string;
  /** Beside the shape. A caption with no room is dropped, and a badge never is. */
  caption?: string;
  badge?: string;
  /** The default is the mark's own. */
  badgeTone?: Tone;
  /** Marks that share this stand on either side of their points, so that one never hides the other. */
  pair?: string;
  /** On a crowded map it may merge into a counted group, which also counts the badges in it. */
  groupable?: boolean;
  selected?: boolean;
  /** Not a button, even where the map's other marks are. */
  inert?: boolean;
}

export interface MapRing {
  id: string;
  centre: Point;
  radiusM: number;
  tone: Tone;
}

export interface MapLine {
  id: string;
  points: readonly Point[];
  tone: Tone;
  dashed?: boolean;
  /** Wide and pale, so that a thin line on the same road shows on top of it. */
  broad?: boolean;
}

export interface MapBounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface MapWindow extends MapBounds {
  /** As in tile addresses: at zoom z the world is 256 × 2^z points wide. */
  zoom: number;
}

/** Where a mark's 44 point target stands, relative to its point. */
export type Stance = 'centre' | 'above' | 'left' | 'right';

export interface PlacedMark extends MapMark {
  stance: Stance;
  /** The room for its caption and badge, from the top left corner of its target. They hug the side named. */
  wordsLeft: number;
  wordsTop: number;
  wordsWidth: number;
  wordsHug: 'left' | 'right';
}

export interface MapCamera {
  show: (bounds: MapBounds) => void;
  zoomTo: (zoom: number, centre?: Point) => void;
}

/** The browser's streets. With no address it draws a grid. */
export interface MapTiles {
  url: string | null;
  credit: string | null;
}

/** What each platform's map draws and reports. */
export interface MapSurfaceProps {
  label: string;
  marks: readonly PlacedMark[];
  rings: readonly MapRing[];
  lines: readonly MapLine[];
  tiles: MapTiles | undefined;
  /** In a page that scrolls, the wheel zooms only once the map has the focus. */
  inPage: boolean;
  onReady: (camera: MapCamera) => void;
  onMoved: (window: MapWindow) => void;
  onTap: (point: Point) => void;
  onMarkPress: (id: string) => void;
  isPressable: (mark: PlacedMark) => boolean;
}

export const CLOSEST_ZOOM = 19;

/** What the zoom buttons cover, at the top right. */
export const CONTROLS_CORNER = { width: 58, height: 148 };

/** Room around what is fitted, for captions and the controls. */
export const fitInsets = (mapWidth: number): Record<'top' | 'right' | 'bottom' | 'left', number> =>
  mapWidth > 560 ? { top: 84, right: 160, bottom: 56, left: 160 } : { top: 72, right: 104, bottom: 44, left: 52 };

/** The point's place in the target, as shares of its width and height. */
export const STANCE_ANCHORS: Record<Stance, { x: number; y: number }> = {
  centre: { x: 0.5, y: 0.5 },
  above: { x: 0.5, y: 1 },
  left: { x: 1, y: 1 },
  right: { x: 0, y: 1 },
};

export const strokeOf = ({
  broad,
  dashed,
}: Pick<MapLine, 'broad' | 'dashed'>): { width: number; opacity: number; dashes?: number[] } => ({
  width: broad ? (dashed ? 6 : 9) : 3,
  opacity: broad ? 0.45 : 1,
  dashes: dashed ? (broad ? [1, 13] : [4, 8]) : undefined,
});

export function layerOf({ selected, stance, badge, shape }: PlacedMark): number {
  if (selected) return 4;
  if (stance === 'centre' && shape !== 'group') return 0;
  return badge ? 2 : 1;
}
