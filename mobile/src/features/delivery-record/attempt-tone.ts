import { doubtsOf } from '@fleet/domain/check-in-evidence';
import type { CheckIn } from '@fleet/domain/wire/evidence';
import type { Tone } from '../../theme';

export function attemptTone(attempt: CheckIn): Tone {
  if (attempt.result !== 'accepted') return 'red';
  return doubtsOf(attempt).length > 0 ? 'amber' : 'green';
}
