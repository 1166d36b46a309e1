import { SECOND } from '@fleet/domain/time';
import { AppState } from 'react-native';
import { callServer } from '../../api/http';
import { readValue, writeValue } from '../../services/key-value';
import { popUpDevice } from '../../services/pop-ups';
import { wantWakeUps } from '../../services/wake-ups';
import { credentialsOf } from '../../store/session';
import { readAccount } from '../../store/stored-account';
import { announceNewNotices } from './announce';

const NOTICE_POLL_MS = 15 * SECOND;

const ASKED_KEY = 'notices/asked';

export async function registerPushToken(): Promise<void> {
  const account = await readAccount();
  // Taken first, so that a token that comes late is never filed under the next person to sign in.
  const as = account && (await credentialsOf(account));
  const pushToken = await popUpDevice.readPushToken();
  if (as && pushToken !== null && pushToken !== account.user.pushToken)
    await callServer('PATCH', '/me', { as, body: { pushToken } });
}

/** A phone asks by itself, but only once. After that, asking is left to Settings. */
export async function isTimeToAsk(): Promise<boolean> {
  if (!popUpDevice.asksWithoutTap || (await readValue<boolean>(ASKED_KEY))) return false;
  await writeValue(ASKED_KEY, true);
  return (await popUpDevice.readPermission()) === 'unasked';
}

/** Looks for notices until the returned function is called. Whatever fails here is tried again at the next look or launch. */
export function watchNotices(onNews: () => void): () => void {
  const look = (): void =>
    void announceNewNotices().then(
      (news) => news && onNews(),
      () => null,
    );
  const timer = setInterval(look, NOTICE_POLL_MS);
  const returns = AppState.addEventListener('change', (state) => state === 'active' && look());
  look();
  void Promise.allSettled([wantWakeUps('notices', true), registerPushToken()]);
  return () => {
    clearInterval(timer);
    returns.remove();
  };
}
