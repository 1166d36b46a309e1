import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { explainFailure } from '../../api/failure';
import { callServer } from '../../api/http';
import { ask, Button, Notice } from '../../components';

interface ActiveControlProps {
  kind: 'Vehicle' | 'Person';
  path: string;
  name: string;
  active: boolean;
}

export function ActiveControl({ kind, path, name, active }: ActiveControlProps): ReactElement {
  const { t } = useTranslation();
  const change = useMutation({ mutationFn: (to: boolean) => callServer('PATCH', path, { body: { active: to } }) });

  async function deactivate(): Promise<void> {
    const question = { title: t('fleet.deactivateTitle', { name }), message: t(`fleet.deactivate${kind}`) };
    if (await ask({ ...question, yes: t('fleet.deactivate'), alarm: true })) change.mutate(false);
  }

  return (
    <>
      {!active && <Notice tone="amber" message={t(`fleet.inactive${kind}`)} />}
      <Notice tone="red" message={change.error && explainFailure(change.error)} />
      <Button
        kind={active ? 'caution' : 'tinted'}
        icon={active ? 'remove-circle-outline' : 'refresh-outline'}
        label={t(active ? 'fleet.deactivate' : 'fleet.reactivate')}
        busy={change.isPending}
        onPress={() => (active ? void deactivate() : change.mutate(true))}
      />
    </>
  );
}
