import {
  acceptInviteBody,
  signInBody,
  signUpBody,
  type AcceptInviteBody,
  type Session,
  type SignInBody,
  type SignUpBody,
} from '@fleet/domain/wire/accounts';
import { callServer } from '../../api/http';
import { beginSession, useSession } from '../../store/session';
import { useCheckedForm, type CheckedForm } from '../forms';
import { serverField } from './server-choice';

type EntryForm<Body> = CheckedForm<Body & { server: string }>;

const enterBy =
  (path: string) =>
  async ({ server, ...body }: { server: string }): Promise<void> =>
    beginSession(server, await callServer<Session>('POST', path, { body, as: { server, token: null } }));

const signInFields = signInBody.extend({ server: serverField });
const signUpFields = signUpBody.extend({ server: serverField });
const invitationFields = acceptInviteBody.extend({ server: serverField });

export const useSignInForm = (): EntryForm<SignInBody> =>
  useCheckedForm({
    schema: signInFields,
    defaults: { server: useSession((session) => session.server), email: '', password: '' },
    send: enterBy('/auth/sign-in'),
    askBeforeLeaving: false,
  });

export const useSignUpForm = (): EntryForm<SignUpBody> =>
  useCheckedForm({
    schema: signUpFields,
    defaults: { server: useSession((session) => session.server), name: '', email: '', password: '' },
    send: enterBy('/auth/sign-up'),
    fieldFor: { email_taken: 'email' },
  });

export const useInvitationForm = (): EntryForm<AcceptInviteBody> =>
  useCheckedForm({
    schema: invitationFields,
    defaults: { server: useSession((session) => session.server), code: '', password: '' },
    send: enterBy('/auth/accept-invite'),
    fieldFor: { bad_code: 'code' },
  });
