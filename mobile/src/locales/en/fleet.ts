export const fleetEn = {};
