import type { Notice } from './wire/overview.ts';

/** What a device remembers of the newest page of notices. */
export interface SeenNotices {
  ids: string[];
  /** Anything older had already left the page. It can come back when newer notices are deleted. */
  since: string | null;
}

/** Takes a page, newest first. On a device's first look everything counts as seen, so that history never pops up. */
export function siftNotices(
  page: readonly Notice[],
  seen: SeenNotices | null,
): { unseen: Notice[]; seen: SeenNotices } {
  const isUnseen = ({ id, sentAt }: Notice): boolean =>
    seen !== null && !seen.ids.includes(id) && (seen.since === null || sentAt >= seen.since);
  return {
    unseen: page.filter(isUnseen).reverse(),
    seen: { ids: page.map(({ id }) => id), since: page.map(({ sentAt }) => sentAt).sort()[0] ?? seen?.since ?? null },
  };
}
