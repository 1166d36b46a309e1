import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../store/session';
import { runCrewSync } from '../../sync/foreground';

/** Uploads, polls and shares for as long as the crew's screens are open. */
export function useCrewSync(): void {
  const { t } = useTranslation();
  const [title, body] = [t('tracking.notice.title'), t('tracking.notice.body')];
  useEffect(() => {
    // Read here, since a refreshed profile is no reason to start again.
    const { account } = useSession.getState();
    return account ? runCrewSync(account, { title, body }) : undefined;
  }, [title, body]);
}
