import type { mapEn } from '../en/map';

export const mapEs: typeof mapEn = {};
