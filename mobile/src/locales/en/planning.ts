export const planningEn = {};
