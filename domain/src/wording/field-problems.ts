import type * as z from 'zod';
import type { Language } from '../statuses.ts';
import { say, type Phrase } from './say.ts';

type Issue = z.core.$ZodRawIssue;

/** The issue that a schema's own test raises. */
export const problem = (phrase: Phrase, field?: string): { params: { phrase: Phrase }; path: string[] } => ({
  params: { phrase },
  path: field === undefined ? [] : [field],
});

const FORMATS: Record<string, Phrase> = {
  email: { key: 'field.email' },
  datetime: { key: 'field.time' },
  date: { key: 'field.date' },
};

function phraseFor(issue: Issue): Phrase {
  if (issue.code === 'custom') return (issue.params?.phrase as Phrase | undefined) ?? { key: 'field.invalid' };
  if (issue.input === undefined || issue.input === null || issue.input === '')
    return { key: issue.code === 'invalid_value' ? 'field.unchosen' : 'field.required' };
  switch (issue.code) {
    case 'invalid_type':
      return { key: issue.expected === 'number' ? 'field.number' : 'field.invalid' };
    case 'invalid_format':
      return FORMATS[issue.format] ?? { key: 'field.invalid' };
    case 'invalid_value':
      return { key: 'field.one_of', values: { options: issue.values.join(', ') } };
    case 'too_small':
      return {
        key: issue.origin === 'string' ? 'field.too_short' : 'field.too_small',
        values: { min: Number(issue.minimum) },
      };
    case 'too_big': {
      const values = { max: Number(issue.maximum) };
      if (issue.origin === 'array') return { key: 'field.too_many', values };
      return { key: issue.origin === 'string' ? 'field.too_long' : 'field.too_big', values };
    }
    default:
      return { key: 'field.invalid' };
  }
}

/** Zod's `error` option, so that a form and the server word a refused value alike. */
export const wordProblems =
  (language: Language) =>
  (issue: Issue): string =>
    say(language, phraseFor(issue));
