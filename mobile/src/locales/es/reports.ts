import type { reportsEn } from '../en/reports';

export const reportsEs: typeof reportsEn = {};
