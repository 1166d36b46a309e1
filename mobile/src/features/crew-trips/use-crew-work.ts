import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { explainFailure } from '../../api/failure';
import { useSay } from '../../locales';
import { RefusedOnPhone } from '../../sync/crew-actions';
import { engineFor } from '../../sync/current-engine';
import type { CrewEngine } from '../../sync/engine';
import { NotSaved } from '../../sync/queue/room';
import { useAccount } from '../account/use-account';

type Work<Result> = (engine: CrewEngine) => Promise<Result>;

export interface CrewWork {
  /** For a button. A second tap while the first is at work does nothing. */
  run: (work: Work<unknown>) => void;
  /** For a form, which must hear of a failure. */
  send: <Result>(work: Work<Result>) => Promise<Result>;
  busy: boolean;
  /** Why the last action was not saved. */
  problem: string | null;
}

export function useCrewWork(): CrewWork {
  const { t } = useTranslation();
  const say = useSay();
  const account = useAccount();
  const working = useRef(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  function explain(failure: unknown): string {
    if (failure instanceof RefusedOnPhone) return say(failure.phrase);
    return failure instanceof NotSaved ? t('queue.notSaved') : explainFailure(failure);
  }

  async function send<Result>(work: Work<Result>): Promise<Result> {
    setProblem(null);
    setBusy((working.current = true));
    try {
      return await work(engineFor(account));
    } catch (failure) {
      setProblem(explain(failure));
      throw failure;
    } finally {
      setBusy((working.current = false));
    }
  }

  const run: CrewWork['run'] = (work) => {
    if (!working.current) send(work).catch(() => undefined);
  };

  return { run, send, busy, problem };
}
