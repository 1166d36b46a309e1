export const checkInEn = {};
