import type { Role } from '@fleet/domain/statuses';
import { SECOND } from '@fleet/domain/time';
import { siftNotices, type SeenNotices } from '@fleet/domain/unseen-notices';
import type { Paged } from '@fleet/domain/wire/fields';
import type { Notice } from '@fleet/domain/wire/overview';
import { say } from '@fleet/domain/wording/say';
import { callServer } from '../../api/http';
import { speak, spokenLanguage, translator } from '../../locales';
import { readValue, writeValue } from '../../services/key-value';
import { withLock } from '../../services/lock';
import type { PopUp } from '../../services/pop-up-types';
import { popUpDevice } from '../../services/pop-ups';
import { wantWakeUps } from '../../services/wake-ups';
import { credentialsOf } from '../../store/session';
import { ownerKeyOf, readAccount, type Account } from '../../store/stored-account';

/** More than this at once, as when a whole trip is planned, become one pop-up. */
const MOST_POP_UPS = 5;

const hearsNotices = (role: Role): boolean => role === 'customer' || role === 'dispatcher';

function popUpsFor(notices: Notice[], role: Role): PopUp[] {
  if (notices.length > MOST_POP_UPS) {
    const title = translator.t('notices.many', { count: notices.length });
    return [{ id: 'many', title, body: translator.t('notices.manyHint'), deliveryId: null }];
  }
  return notices.map(({ id, kind, description, customerName, deliveryId }) => ({
    id,
    deliveryId,
    title: say(spokenLanguage(), { key: `status.${kind}` }),
    // The description speaks to the customer.
    body: role === 'customer' ? description : translator.t('notices.deliveryFor', { customerName }),
  }));
}

async function takeUnseen(account: Account): Promise<Notice[]> {
  const as = await credentialsOf(account);
  if (as === null) return [];
  const { items } = await callServer<Paged<Notice>>('GET', '/notifications', { as, timeoutMs: 8 * SECOND });
  const key = `notices/${ownerKeyOf(account)}`;
  const stored = await readValue<SeenNotices>(key);
  const { unseen, seen } = siftNotices(items, stored);
  // Stored before anything shows, so that a full disk cannot repeat a pop-up for ever.
  if (JSON.stringify(seen) !== JSON.stringify(stored)) await writeValue(key, seen);
  return unseen;
}

/** Pops up what is new and wanted, and tells whether anything was new. It needs no screen. */
export const announceNewNotices = (): Promise<boolean> =>
  // The timer, the background check and another tab can overlap.
  withLock('notices', async () => {
    const account = await readAccount();
    if (account === null || !hearsNotices(account.user.role)) {
      await wantWakeUps('notices', false);
      return false;
    }
    speak(account.user.language);
    const unseen = await takeUnseen(account);
    // The person may have signed out, or changed a preference, while the server answered.
    const user = (await readAccount())?.user;
    if (user?.id !== account.user.id) return false;
    const wanted = unseen.filter(({ kind, result }) => result === 'sent' && user.popUps.includes(kind));
    if (wanted.length > 0 && (await popUpDevice.readPermission()) === 'granted')
      for (const popUp of popUpsFor(wanted, user.role)) await popUpDevice.show(popUp);
    return unseen.length > 0;
  });
