import { passwordBody, type PasswordBody } from '@fleet/domain/wire/accounts';
import { callServer } from '../../api/http';
import { useCheckedForm, type CheckedForm } from '../forms';

export const usePasswordForm = (onSaved: () => void): CheckedForm<PasswordBody> =>
  useCheckedForm({
    schema: passwordBody,
    defaults: { currentPassword: '', newPassword: '' },
    send: (body) => callServer('POST', '/me/password', { body }),
    onSaved,
  });
