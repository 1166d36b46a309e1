import type { planningEn } from '../en/planning';

export const planningEs: typeof planningEn = {};
