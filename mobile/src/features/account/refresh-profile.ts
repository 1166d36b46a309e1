import type { Profile } from '@fleet/domain/wire/accounts';
import { callServer } from '../../api/http';
import { keepProfile, useSession } from '../../store/session';
import { coalesced } from '../../sync/coalesce';

/** Fetches the profile, and sends a language that is still unsent. Without a signal the stored profile serves. */
export const refreshProfile = coalesced(async () => {
  const { account } = useSession.getState();
  if (!account) return;
  const answer = account.languageUnsent
    ? callServer<Profile>('PATCH', '/me', { body: { language: account.user.language } })
    : callServer<Profile>('GET', '/me');
  const profile = await answer.catch(() => null);
  if (profile) await keepProfile(profile);
});
