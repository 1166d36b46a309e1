import { MINUTE } from '@fleet/domain/time';
import { expect, test, vi } from 'vitest';
import { foundCompany } from '../../testing/company.ts';
import { connect } from '../src/database/connect.ts';
import { sendDueNotices } from '../src/services/notices/notice-sending.ts';
import { exceptionKinds } from './support/fleet.ts';
import { emptyDatabase, serveInProcess } from './support/in-process.ts';

async function oneNotice() {
  const address = await emptyDatabase();
  const company = await foundCompany(await serveInProcess(address));
  const [stop] = (await company.planTrip({ stops: 1, helper: null })).stops;
  // Each round opens the database anew, as a restarted server does.
  const round = async (send, at) => {
    const db = connect(address);
    await sendDueNotices(db, { send }, at).finally(() => db.destroy());
  };
  return { company, stop, round, listed: async () => (await company.dispatcher.get('/notifications')).items };
}

test('a failing notifier gets four attempts across restarts, then the notice has failed and the delivery is as it was', async () => {
  const { company, stop, round, listed } = await oneNotice();
  const send = vi.fn().mockRejectedValue(new Error('no gateway'));
  const began = Date.now();
  for (const minutes of [0, 0, 1, 2, 5, 60, 600]) await round(send, began + minutes * MINUTE);
  expect(send.mock.calls).toEqual(Array(4).fill([stop.customerId, 'assigned', stop.id]));
  const [notice] = await listed();
  expect(notice.result).toBe('failed');
  expect((await company.dispatcher.get(`/deliveries/${stop.id}`)).status).toBe('assigned');
  vi.spyOn(Date, 'now').mockReturnValue(Date.parse(notice.sentAt));
  expect(await exceptionKinds(company, stop.id).finally(() => vi.restoreAllMocks())).toEqual(['notice_failed']);
});

test('a retry that works ends the attempts, and senders that race send once', async () => {
  const { round, listed } = await oneNotice();
  const send = vi.fn().mockRejectedValueOnce(new Error('busy')).mockResolvedValue(undefined);
  await round(send, Date.now());
  expect(await listed()).toEqual([]);
  const later = Date.now() + MINUTE;
  await Promise.all([round(send, later), round(send, later)]);
  expect([send.mock.calls.length, (await listed())[0].result]).toEqual([2, 'sent']);
});
