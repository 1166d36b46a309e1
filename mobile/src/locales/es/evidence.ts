import type { evidenceEn } from '../en/evidence';

export const evidenceEs: typeof evidenceEn = {};
