import type { settingsEn } from '../en/settings';

export const settingsEs: typeof settingsEn = {};
