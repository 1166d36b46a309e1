import fc from 'fast-check';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import '../../domain/test/support/seed.ts';
import { grouped } from '../src/services/common/grouped.ts';

async function turns(count) {
  for (let left = count; left > 0; left--) await nextTurn();
}

test('however jobs arrive, each is served once, in order, within both limits, and gets its own answer', async () => {
  const [limit, delay] = [fc.integer({ min: 1, max: 5 }), fc.constantFrom(0, 0, 0, 1, 2, 5)];
  const timings = fc.array(fc.record({ after: delay, takes: delay }), { maxLength: 40, size: 'max' });
  await fc.assert(
    fc.asyncProperty(limit, limit, timings, async (most, groupsAtOnce, jobs) => {
      const groups = [];
      let [running, mostRunning] = [0, 0];
      const double = grouped(
        most,
        async (group: number[]) => {
          groups.push(group);
          mostRunning = Math.max(mostRunning, ++running);
          await turns(jobs[group[0]].takes);
          running--;
          return group.map((job) => 2 * job);
        },
        groupsAtOnce,
      );
      const answers = [];
      for (const [job, { after }] of jobs.entries()) {
        await turns(after);
        answers.push(double(job));
      }
      expect(await Promise.all(answers)).toEqual(jobs.map((_, job) => 2 * job));
      expect(groups.flat()).toEqual([...jobs.keys()]);
      expect(groups.filter(({ length }) => length === 0 || length > most)).toEqual([]);
      expect(mostRunning).toBeLessThanOrEqual(groupsAtOnce);
    }),
  );
});
