import { expect, test } from 'vitest';
import { CHECK_IN_FLAGS } from '../src/check-in-evidence.ts';
import { CHECK_IN_RESULTS } from '../src/check-in.ts';
import { HOLD_REASONS } from '../src/proof.ts';
import { REPORT_CAUSES, REPORTED_STATES } from '../src/tracking-status.ts';
import { signUpBody } from '../src/wire/accounts.ts';
import { english } from '../src/wording/english.ts';
import { wordProblems } from '../src/wording/field-problems.ts';
import { say } from '../src/wording/say.ts';
import { spanish } from '../src/wording/spanish.ts';

const placeholdersOf = (sentences) =>
  Object.fromEntries(Object.entries(sentences).map(([key, sentence]) => [key, new Set(sentence.match(/\{\w+\}/g))]));

test('both languages have the same sentences, with the same placeholders', () => {
  expect(placeholdersOf(spanish)).toEqual(placeholdersOf(english));
});

test('every refusal, flag and reported state has its sentence', () => {
  const keys = [
    ...[...CHECK_IN_RESULTS.filter((result) => result !== 'accepted'), ...HOLD_REASONS].map(
      (code) => `refusal.${code}`,
    ),
    ...CHECK_IN_FLAGS.map((flag) => `flag.${flag}`),
    ...[...REPORTED_STATES, ...REPORT_CAUSES].map((state) => `tracking.${state}`),
  ];
  expect(keys.filter((key) => !english[key] || !spanish[key])).toEqual([]);
});

test('a date in a sentence is written out', () => {
  const phrase = { key: 'event.assigned', values: { vehicle: 'Van 1', date: '2027-01-01' } };
  expect([say('en', phrase), say('es', phrase)]).toEqual([
    'Added to the trip of Van 1 (Jan 1, 2027)',
    'Añadida al viaje de Van 1 (1 ene 2027)',
  ]);
});

test.each([
  ['en', 999, 'Driver and helper are 999 m apart'],
  ['en', 48_213, 'Driver and helper are 48 km apart'],
  ['es', 1512, 'Conductor y ayudante están a 1,5 km'],
])('in %s, a sentence gives %i m in the unit that suits it', (language, distanceM, sentence) => {
  expect(say(language, { key: 'exception.crew_apart', values: { distanceM } })).toBe(sentence);
});

test('refused fields are worded in the language asked for', () => {
  const { error } = signUpBody.safeParse(
    { name: '  ', email: 'ana@shop', password: 'short' },
    { error: wordProblems('es') },
  );
  expect(error.issues.map(({ message }) => message)).toEqual([
    'Completa este campo',
    'Escribe un correo, como nombre@ejemplo.com',
    'Usa al menos 8 caracteres',
  ]);
});
