import type { trackingEn } from '../en/tracking';

export const trackingEs: typeof trackingEn = {};
