import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CANCEL_REASONS, refuseCancel } from '../src/cancellation.ts';
import { cancelBody } from '../src/wire/crew-actions.ts';
import { statusReportBody } from '../src/wire/tracking.ts';
import { wordProblems } from '../src/wording/field-problems.ts';

function problemsOf(schema, fields) {
  const { error } = schema.safeParse({ clientId: 'client-id-1', ...fields }, { error: wordProblems('en') });
  return error?.issues.map(({ path, message }) => `${path}: ${message}`) ?? [];
}

test('a cancellation note has 10 to 300 code points once trimmed, and 20 for "other"', () => {
  const lengths = fc.oneof(fc.constantFrom(0, 9, 10, 19, 20, 300, 301), fc.nat(320));
  const [letters, padding] = [fc.constantFrom('a', 'ñ', '📦'), fc.constantFrom('', ' '.repeat(400), '\n\t\u00a0')];
  fc.assert(
    fc.property(fc.constantFrom(...CANCEL_REASONS), lengths, letters, padding, (reasonCode, length, letter, pad) => {
      const min = reasonCode === 'other' ? 20 : 10;
      expect(problemsOf(cancelBody, { reasonCode, note: pad + letter.repeat(length) + pad })).toEqual([
        ...(length < min ? [`note: Use at least ${min} characters`] : []),
        ...(length > 300 ? ['note: Use at most 300 characters'] : []),
      ]);
    }),
  );
});

test('a cancellation with no reason is told of that and of its note at once', () => {
  const unchosen = 'reasonCode: Choose one of the options';
  expect(problemsOf(cancelBody, { note: 'no' })).toEqual([unchosen, 'note: Use at least 10 characters']);
  expect(problemsOf(cancelBody, { note: 7 })).toEqual([unchosen, 'note: This value is not valid']);
  expect(cancelBody.safeParse(null).success).toBe(false);
});

test('a closed delivery cannot be cancelled, nor an open one by someone off its trip', () => {
  expect([refuseCancel('delivered', true), refuseCancel('cancelled', false)]).toEqual([
    'already_final',
    'already_final',
  ]);
  expect([refuseCancel('arrived', false), refuseCancel('pending', true)]).toEqual(['not_on_trip', null]);
});

test.each([
  [{ state: 'paused', description: 'Lunch' }, []],
  [{ state: 'paused', cause: 'signed_out' }, []],
  [{ state: 'gps_off' }, []],
  [{ state: 'paused' }, ['description']],
  [{ state: 'paused', description: ' no ' }, ['description']],
  [{ state: 'paused', description: 'a'.repeat(121) }, ['description']],
  [{ state: 'gps_off', cause: 'weak_gps' }, ['cause']],
  [{ state: 'stale' }, ['state']],
])('status report %# names its faulty fields', (report, fields) => {
  expect(problemsOf(statusReportBody, report).map((problem) => problem.split(':')[0])).toEqual(fields);
});
