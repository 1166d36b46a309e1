import { SECOND } from '@fleet/domain/time';

/** Crews change stops and trips while the dispatcher looks at them. */
export const PLANNING_POLL_MS = 15 * SECOND;
