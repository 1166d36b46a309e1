export const trackingEn = {};
