import type { checkInEn } from '../en/check-in';

export const checkInEs: typeof checkInEn = {};
