import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openDialler } from '../services/other-apps';
import { IconButton } from './Button';
import { toast } from './Toast';

export function CallButton({ name, phone }: { name: string; phone: string | null }): ReactElement | null {
  const { t } = useTranslation();
  if (!phone) return null;
  const call = (): void => void openDialler(phone).catch(() => toast(t('common.cannotCall', { phone }), 'red'));
  return <IconButton icon="call-outline" tone="violet" label={t('common.call', { name })} onPress={call} />;
}
