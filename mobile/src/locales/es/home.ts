import type { homeEn } from '../en/home';

export const homeEs: typeof homeEn = {};
