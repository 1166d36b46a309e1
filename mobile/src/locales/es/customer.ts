import type { customerEn } from '../en/customer';

export const customerEs: typeof customerEn = {};
