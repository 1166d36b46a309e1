import { SECOND } from '@fleet/domain/time';

/** As often as the Live Map, so that the two agree. */
export const KEPT_FRESH = { pollMs: 15 * SECOND };
