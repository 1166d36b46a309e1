import type { fleetEn } from '../en/fleet';

export const fleetEs: typeof fleetEn = {};
