import type { queueEn } from '../en/queue';

export const queueEs: typeof queueEn = {};
