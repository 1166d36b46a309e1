import type { crewEn } from '../en/crew';

export const crewEs: typeof crewEn = {};
