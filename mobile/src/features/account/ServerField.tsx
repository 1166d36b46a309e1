import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components';
import { SERVER_IS_CHOSEN } from '../../services/server-address';
import { useSession } from '../../store/session';
import type { CheckedForm } from '../forms';

/** On phones only. What is typed carries over to the other ways of signing in. */
export function ServerField<Values extends { server: string }>({
  form,
}: {
  form: CheckedForm<Values>;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!SERVER_IS_CHOSEN) return null;
  return (
    <TextField
      form={form}
      name={'server' as Path<Values>}
      label={t('account.server')}
      hint={t('account.serverHint')}
      icon="server-outline"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      onChange={({ nativeEvent }) => useSession.setState({ server: nativeEvent.text })}
    />
  );
}
