import type { CrewRole } from '@fleet/domain/statuses';
import type { Glyph } from '../../components';
import type { MapLine, MapMark } from '../../components/map/map-model';

interface CrewLook {
  shape: MapMark['shape'];
  icon: Glyph;
  trail: Pick<MapLine, 'tone' | 'broad'>;
}

/** The two roles differ by shape, icon and line width, so that colour is free to tell the status. */
export const CREW_LOOKS: Record<CrewRole, CrewLook> = {
  driver: { shape: 'square', icon: 'car', trail: { tone: 'violet', broad: true } },
  helper: { shape: 'round', icon: 'person', trail: { tone: 'cyan' } },
};
