import { isCrewRole } from '@fleet/domain/statuses';
import { ask } from '../../components/Question';
import { translator } from '../../locales';
import { readCredentials } from '../../services/credentials';
import { endSession, useSession } from '../../store/session';
import { hasWorkInHand, untilWorkIsPutDown } from '../../store/work-in-hand';

/** A crew can finish into the queue, so nothing interrupts them. Other forms need the server, and their user is told. */
async function letWorkFinish(): Promise<void> {
  const { t } = translator;
  const putDown = untilWorkIsPutDown();
  const role = useSession.getState().account?.user.role;
  if (role && isCrewRole(role)) return putDown;
  const answer = ask({
    title: t('common.sessionEnded.title'),
    message: t('common.sessionEnded.body'),
    yes: t('common.sessionEnded.leave'),
    no: t('common.sessionEnded.stay'),
  });
  await Promise.race([putDown, answer.then((leave) => (leave ? undefined : putDown))]);
}

let finishing: Promise<void> | null = null;

/** Resolves once the screens may close. Every poll meets the ended session, and they all share one question. */
export async function waitForWorkInHand(): Promise<void> {
  if (hasWorkInHand()) await (finishing ??= letWorkFinish().finally(() => (finishing = null)));
}

const isCurrent = async (token: string): Promise<boolean> => (await readCredentials())?.token === token;

/** A late refusal of an older token must not end a newer session. */
export async function expireSession(token: string): Promise<void> {
  if (await isCurrent(token)) await waitForWorkInHand();
  if (await isCurrent(token)) await endSession({ expired: true });
}
