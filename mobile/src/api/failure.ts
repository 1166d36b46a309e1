import type { ErrorAnswer } from '@fleet/domain/wire/fields';
import { translator } from '../locales';

/** `offline`: no answer in time. `not_ours`: a portal or a proxy answered. `refused`: our server said no. */
export type FailureKind = 'offline' | 'not_ours' | 'refused';

export class CallFailure extends Error {
  override readonly name = 'CallFailure';
  readonly kind: FailureKind;
  readonly status: number | null;
  readonly code: string | null;
  readonly fields: Record<string, string>;
  readonly body: ErrorAnswer | null;
  readonly headers: Record<string, string>;

  constructor(kind: FailureKind, answer?: { status: number; body?: ErrorAnswer; headers: Record<string, string> }) {
    super(answer?.body?.message ?? kind);
    this.kind = kind;
    this.status = answer?.status ?? null;
    this.body = answer?.body ?? null;
    this.code = this.body?.code ?? null;
    this.fields = this.body?.fields ?? {};
    this.headers = answer?.headers ?? {};
  }
}

export const isRefusal = (failure: unknown): failure is CallFailure & { kind: 'refused' } =>
  failure instanceof CallFailure && failure.kind === 'refused';

/** Any failure as one plain sentence in the current language. */
export function explainFailure(failure: unknown): string {
  if (!(failure instanceof CallFailure)) return translator.t('common.failure.unexpected');
  if (failure.kind === 'refused') return failure.message;
  // A proxy answers 5xx for a server that is down.
  const unreachable = failure.kind === 'offline' || (failure.status ?? 0) >= 500;
  return translator.t(unreachable ? 'common.failure.offline' : 'common.failure.notOurs');
}
