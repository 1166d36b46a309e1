import { fixBody, type FixesAnswer } from '@fleet/domain/wire/tracking';
import { compile } from 'zod';
import { activeTripIdOf } from '../../repositories/trails.ts';
import type { Call } from '../common/call.ts';
import { emptyAnswer, type FixStore, type Upload } from './fix-store.ts';

const wholeFix = compile(fixBody);
const namedFix = fixBody.pick({ clientId: true });

export async function takeFixes(call: Call, fixStore: FixStore, sent: readonly unknown[]): Promise<FixesAnswer> {
  const upload: Upload = { userId: call.userId, arrival: call.arrival, fixes: [] };
  const unreadable: FixesAnswer['dropped'] = [];
  for (const each of sent) {
    const { data } = wholeFix.safeParse(each);
    if (data) upload.fixes.push(data);
    else unreadable.push({ clientId: namedFix.safeParse(each).data?.clientId ?? null, reason: 'invalid' });
  }
  const answer = upload.fixes.length > 0 ? await fixStore(upload) : emptyAnswer();
  answer.dropped.unshift(...unreadable);
  answer.activeTripId ??= (await activeTripIdOf(call, call.userId)) ?? null;
  return answer;
}
