import type { NoticeKind } from '@fleet/domain/statuses';
import type { Profile } from '@fleet/domain/wire/accounts';
import { useMutation } from '@tanstack/react-query';
import { explainFailure } from '../../api/failure';
import { callServer } from '../../api/http';
import { keepProfile } from '../../store/session';
import { useAccount } from '../account/use-account';

interface PopUpChoices {
  chosen: readonly NoticeKind[];
  choose: (kind: NoticeKind, on: boolean) => void;
  problem: string | null;
}

/** A switch moves at once, and moves back if the save fails. */
export function usePopUpChoices(): PopUpChoices {
  const saved = useAccount().user.popUps;
  const save = useMutation({
    // Quick taps are saved in turn, so that the last one stands.
    scope: { id: 'pop-ups' },
    mutationFn: (popUps: NoticeKind[]) => callServer<Profile>('PATCH', '/me', { body: { popUps } }).then(keepProfile),
  });
  const chosen = save.isPending ? save.variables : saved;
  return {
    chosen,
    choose: (kind, on) => save.mutate([...chosen.filter((other) => other !== kind), ...(on ? [kind] : [])]),
    problem: save.error && explainFailure(save.error),
  };
}
