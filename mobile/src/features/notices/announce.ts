import type { Role } from '@fleet/domain/statuses';
import { SECOND } from '@fleet/domain/time';
import { siftNotices, type SeenNotices } from '@fleet/domain/unseen-notices';
import type { Paged } from '@fleet/domain/wire/fields';
import type { Notice } from '@fleet/domain/wire/overview';
import { say } from '@fleet/domain/wording/say';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { callServer } from '../../api/http';
import { speak, spokenLanguage, translator } from '../../locales';
import type { PopUp } from '../../services/pop-up-types';
import { popUpDevice } from '../../services/pop-ups';
import { wantWakeUps } from '../../services/wake-ups';
import { credentialsOf } from '../../store/session';
import { ownerKeyOf, readAccount, type Account } from '../../store/stored-account';

/** More than this at once, as when a whole trip is planned, become one pop-up. */
const MOST_POP_UPS = 5;

// The timer and the background check can overlap.
const announcing = new Mutex();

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
  const stored = await AsyncStorage.getItem(key);
  const { unseen, seen } = siftNotices(items, stored === null ? null : (JSON.parse(stored) as SeenNotices));
  // Stored before anything shows, so that a full disk cannot repeat a pop-up for ever.
  if (JSON.stringify(seen) !== stored) await AsyncStorage.setItem(key, JSON.stringify(seen));
  return unseen;
}

/** Pops up what is new and wanted, and tells whether anything was new. It needs no screen. */
export const announceNewNotices = (): Promise<boolean> =>
  announcing.runExclusive(async () => {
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
