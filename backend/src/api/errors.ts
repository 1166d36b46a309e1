import type { ErrorAnswer } from '@fleet/domain/wire/fields';
import { wordProblems } from '@fleet/domain/wording/field-problems';
import type { RefusalCode } from '@fleet/domain/wording/refusals';
import { say } from '@fleet/domain/wording/say';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type * as z from 'zod';
import { isStorageAway } from '../services/common/call.ts';
import { Refusal } from '../services/common/refusal.ts';
import { languageOf } from './guards.ts';

/** Every other refusal is of a wrong state: 409. */
const STATUSES: Partial<Record<RefusalCode, number>> = {
  unreadable: 400,
  no_session: 401,
  bad_credentials: 401,
  wrong_role: 403,
  no_company: 403,
  has_company: 403,
  sign_up_closed: 403,
  not_found: 404,
  too_large: 413,
  invalid: 422,
  bad_code: 422,
  weak_gps: 422,
  too_far: 422,
  blank_signature: 422,
  rate_limited: 429,
  server_fault: 500,
  unavailable: 503,
};
const MOST_FIELDS = 20;

/** Input that failed its schema. It is read again for the answer, when the language is known. */
class BadInput extends Error {
  constructor(
    readonly schema: z.ZodType,
    readonly input: unknown,
  ) {
    super('invalid');
  }
}

/** Fastify's validator, from a zod schema. */
export const validatorOf =
  ({ schema }: { schema: z.ZodType }) =>
  (input: unknown): { value: unknown } | { error: Error } => {
    const parsed = schema.safeParse(input);
    return parsed.success ? { value: parsed.data } : { error: new BadInput(schema, input) };
  };

function refusalFor(error: Error & Partial<FastifyError>): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validationContext === 'params') return new Refusal('not_found');
  if (error instanceof BadInput) return new Refusal('invalid');
  if (error.statusCode === 413) return new Refusal('too_large');
  if (error.statusCode === 403 || error.statusCode === 404) return new Refusal('not_found');
  if (error.statusCode !== undefined && error.statusCode < 500) return new Refusal('unreadable');
  return new Refusal(isStorageAway(error) ? 'unavailable' : 'server_fault');
}

export function answerError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const language = languageOf(request);
  const { code, details } = refusalFor(error);
  const status = STATUSES[code] ?? 409;
  // Drivers attach the failed query's values to an error, so only its stack is logged.
  if (status >= 500) request.log.error({ route: request.routeOptions.url, stack: error.stack }, code);
  const problems = Object.entries(details.fields ?? {}).map(([field, phrase]) => [field, say(language, phrase)]);
  if (error instanceof BadInput && code === 'invalid') {
    const issues = error.schema.safeParse(error.input, { error: wordProblems(language) }).error?.issues ?? [];
    problems.push(
      ...issues
        .slice(0, MOST_FIELDS)
        .reverse()
        .map(({ path, message }) => [path.join('.') || 'body', message]),
    );
  }
  const answer: ErrorAnswer = {
    code,
    message: say(language, { key: `refusal.${code}`, values: details.values }),
    ...details.extra,
  };
  if (problems.length > 0) answer.fields = Object.fromEntries(problems) as Record<string, string>;
  if (code === 'rate_limited') void reply.header('retry-after', details.extra?.retryAfterSec);
  void reply.status(status).send(answer);
}
