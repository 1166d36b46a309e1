import type { RefusalCode } from '@fleet/domain/wording/refusals';
import type { Phrase } from '@fleet/domain/wording/say';

interface RefusalDetails {
  /** For the sentence. */
  values?: Phrase['values'];
  fields?: Record<string, Phrase>;
  /** Further fields of the answer. */
  extra?: Record<string, string | number | boolean>;
}

/** A "no" that the caller can act on. The API gives it a status and words it. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly details: RefusalDetails = {},
  ) {
    super(code);
  }
}

export const invalidField = (field: string, phrase: Phrase): Refusal =>
  new Refusal('invalid', { fields: { [field]: phrase } });

export function found<Row>(row: Row | null | undefined): Row {
  if (row === null || row === undefined) throw new Refusal('not_found');
  return row;
}

export function refuseIf(code: RefusalCode | null): void {
  if (code !== null) throw new Refusal(code);
}
