import { MINUTE } from '@fleet/domain/time';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { onTokenExpired } from '../../api/expiry';
import { dropQuestion } from '../../components/Question';
import { forgetAddress } from '../../services/browser-tab';
import { onCredentialsChangedElsewhere, readCredentials } from '../../services/credentials';
import { onConnectionChange } from '../../services/network';
import { restoreSession, useSession, type SessionStanding } from '../../store/session';
import { ownerKeyOf } from '../../store/stored-account';
import { serverCache } from '../data';
import { expireSession, waitForWorkInHand } from './expire-session';
import { refreshProfile } from './refresh-profile';

async function resume(): Promise<void> {
  // Storage that cannot be read yet leaves the person at Sign-in, with nothing erased, until the next return.
  await restoreSession().catch(() => useSession.setState({ restored: true }));
  await refreshProfile();
}

async function followOtherTab(): Promise<void> {
  // If somebody else has signed in there, this tab's forms must close at once, or they would be saved as theirs.
  if ((await readCredentials()) === null) await waitForWorkInHand();
  await resume();
}

const ownerIn = ({ account }: SessionStanding): string | null => account && ownerKeyOf(account);

function clearBetweenAccounts(now: SessionStanding, before: SessionStanding): void {
  if (ownerIn(now) === ownerIn(before)) return;
  serverCache.clear();
  dropQuestion();
  if (before.account && !now.expired) forgetAddress();
}

/** Keeps the session true to the device and the server, until the returned function is called. */
export function followSession(): () => void {
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') void (useSession.getState().account ? refreshProfile() : resume());
  });
  const languageRetry = setInterval(() => useSession.getState().account?.languageUnsent && refreshProfile(), MINUTE);
  const stops = [
    () => appState.remove(),
    () => clearInterval(languageRetry),
    useSession.subscribe(clearBetweenAccounts),
    onTokenExpired((token) => void expireSession(token)),
    onConnectionChange((connected) => connected && void refreshProfile()),
    onCredentialsChangedElsewhere(() => void followOtherTab()),
  ];
  void resume();
  return () => stops.forEach((stop) => stop());
}
