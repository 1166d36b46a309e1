import { expect, test } from 'vitest';
import { siftNotices } from '../src/unseen-notices.ts';
import type { Notice } from '../src/wire/overview.ts';

const sentAt = (id: string, minute: number) => ({ id, sentAt: `2027-03-01T09:0${minute}:00.000Z` }) as Notice;
const [first, second, third] = [sentAt('a', 1), sentAt('b', 2), sentAt('c', 3)];
const after = (earlier: Notice[], now: Notice[]) => siftNotices(now, siftNotices(earlier, null).seen).unseen;

test('history is not news on a first look', () => {
  expect(siftNotices([second, first], null).unseen).toEqual([]);
});

test('new notices come oldest first, also after an empty first look', () => {
  expect(after([], [second, first])).toEqual([first, second]);
  expect(after([first], [third, second, first])).toEqual([second, third]);
});

test('a retried notice is news, though it is listed below one already seen', () => {
  const retried = sentAt('a', 5);
  expect(after([second], [second, retried])).toEqual([retried]);
});

test('an old notice that comes back onto the page is not news', () => {
  expect(after([third, second], [second, first])).toEqual([]);
});
