import { SECOND } from '@fleet/domain/time';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { explainFailure } from '../../api/failure';
import { callServer } from '../../api/http';
import { ask, Button, toast } from '../../components';
import { translator } from '../../locales';
import { endSession } from '../../store/session';
import { finishSignOut, prepareSignOut, type LeftBehind } from '../../sync/sign-out';

async function acceptsLeaving({ items, positions, onActiveTrip }: LeftBehind): Promise<boolean> {
  const { t } = translator;
  const warnings = [
    items > 0 && t('settings.signOut.items', { count: items }),
    positions > 0 && t('settings.signOut.positions'),
    items + positions > 0 && t('settings.signOut.kept'),
    onActiveTrip && t('settings.signOut.onTrip'),
  ].filter(Boolean);
  if (warnings.length === 0) return true;
  return ask({
    title: t('settings.signOut.question'),
    message: warnings.join(' '),
    yes: t('settings.signOut.anyway'),
    no: t('settings.signOut.stay'),
    alarm: true,
  });
}

async function leaveAccount(): Promise<void> {
  if (!(await acceptsLeaving(await prepareSignOut()))) return;
  await finishSignOut();
  // Without a signal the device still forgets the token, which then lapses on the server.
  await callServer('POST', '/auth/sign-out', { timeoutMs: 4 * SECOND }).catch(() => undefined);
  await endSession();
}

export function SignOutButton({ kind = 'caution' }: { kind?: 'caution' | 'link' }): ReactElement {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const onPress = (): void => {
    setBusy(true);
    void leaveAccount()
      .catch((failure: unknown) => toast(explainFailure(failure), 'red'))
      .finally(() => setBusy(false));
  };
  return (
    <Button kind={kind} icon="log-out-outline" label={t('settings.signOut.label')} busy={busy} onPress={onPress} />
  );
}
