import type { Role } from '@fleet/domain/statuses';
import type { Glyph } from '../../components';
import type { Tone } from '../../theme';

/** The crew's icons are the outlines of their marks on the map. */
export const ROLE_FACES: Record<Role, { icon: Glyph; tone: Tone }> = {
  dispatcher: { icon: 'headset-outline', tone: 'violet' },
  driver: { icon: 'car-outline', tone: 'blue' },
  helper: { icon: 'person-outline', tone: 'cyan' },
  customer: { icon: 'storefront-outline', tone: 'green' },
};
