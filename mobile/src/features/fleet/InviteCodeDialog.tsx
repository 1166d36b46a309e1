import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Dialog, Notice, Words } from '../../components';
import { shareText } from '../../services/share-text';
import { useAccount } from '../account/use-account';

interface InviteCodeDialogProps {
  name: string;
  code: string;
  onClose: () => void;
}

export function InviteCodeDialog({ name, code, onClose }: InviteCodeDialogProps): ReactElement {
  const { t } = useTranslation();
  const { server, company } = useAccount();
  const [copied, setCopied] = useState<boolean | null>(null);
  const message = t('fleet.code.message', { company: company?.name, server, code });
  const copy = (text: string): void => void setStringAsync(text).then(setCopied, () => setCopied(false));
  return (
    <Dialog
      open
      title={t('fleet.code.title', { name })}
      onClose={onClose}
      footer={<Button grow label={t('common.done')} onPress={onClose} />}
    >
      <Card kind="quiet" caption={t('fleet.code.label')}>
        <Words kind="figure" tone="violet" selectable testID="invitation-code">
          {code}
        </Words>
      </Card>
      <Words tone="soft">{t('fleet.code.hint')}</Words>
      <Button small kind="tinted" icon="copy-outline" label={t('fleet.code.copy')} onPress={() => copy(code)} />
      <Button
        small
        kind="tinted"
        icon={shareText ? 'share-outline' : 'chatbubble-outline'}
        label={t(shareText ? 'fleet.code.share' : 'fleet.code.copyMessage')}
        onPress={() => (shareText ?? copy)(message)}
      />
      {copied !== null && (
        <Notice tone={copied ? 'green' : 'red'} message={t(copied ? 'fleet.code.copied' : 'fleet.code.copyFailed')} />
      )}
    </Dialog>
  );
}
