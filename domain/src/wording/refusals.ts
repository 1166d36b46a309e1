import type { PhraseKey } from './say.ts';

type CodeOf<Key> = Key extends `refusal.${infer Code}` ? Code : never;

/** Every `code` that the API answers an error with. Each has its sentence under `refusal.`. */
export type RefusalCode = CodeOf<PhraseKey>;
