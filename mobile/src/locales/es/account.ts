import type { accountEn } from '../en/account';

export const accountEs: typeof accountEn = {};
