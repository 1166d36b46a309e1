export const customerEn = {};
