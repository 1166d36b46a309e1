import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { popUpDevice } from '../../services/pop-ups';
import { askForPopUps, usePopUpPermission } from './use-pop-up-permission';

/** Says why nothing can pop up, and what to do about it. With `onlyToAsk`, a refusal is left in peace. */
export function PopUpPermissionNote({ onlyToAsk = false }: { onlyToAsk?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const permission = usePopUpPermission();
  const { openSettings } = popUpDevice;
  if (permission === 'unasked') {
    const action = { label: t('notices.allow'), onPress: () => void askForPopUps() };
    return <Notice icon="notifications-outline" message={t('notices.unasked')} action={action} />;
  }
  if (permission === undefined || permission === 'granted' || onlyToAsk) return null;
  const reason = permission === 'unsupported' ? permission : openSettings ? 'deniedPhone' : 'deniedBrowser';
  const action = openSettings ? { label: t('notices.openSettings'), onPress: () => void openSettings() } : undefined;
  return <Notice tone="amber" icon="notifications-off-outline" message={t(`notices.${reason}`)} action={action} />;
}
