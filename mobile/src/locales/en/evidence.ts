export const evidenceEn = {};
