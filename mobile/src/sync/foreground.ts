import { SECOND } from '@fleet/domain/time';
import { onLocationAccessChange } from '../services/location-access';
import type { TrailNotice } from '../services/location-types';
import { onConnectionChange } from '../services/network';
import { onValueChangedElsewhere } from '../services/other-tabs';
import { isOnScreen, onReturnToScreen } from '../services/screen-presence';
import { useSession } from '../store/session';
import { ownerKeyOf, type Account } from '../store/stored-account';
import { coalesced } from './coalesce';
import { engineFor, releaseEngine } from './current-engine';
import { rootOf } from './queue/keys';
import { promptWhenNeeded } from './request-location';
import { attendSignOut } from './sign-out';
import { reloadView } from './view/crew-view';

const POLL_EVERY_MS = 15 * SECOND;
const RETRY_CHECK_MS = SECOND;

function every(intervalMs: number, work: () => unknown): () => void {
  const timer = setInterval(work, intervalMs);
  return () => clearInterval(timer);
}

/** Keeps the engine going while a crew member's screens are open. The notice is what Android shows while sharing. */
export function runCrewSync(owner: Account, notice: TrailNotice): () => void {
  const engine = engineFor(owner);
  const reload = coalesced(() => engine.reload());
  const reread = coalesced(() => reloadView(engine).catch(() => engine.reload()));
  const catchUp = (): unknown => Promise.all([engine.uploader.now(), engine.refresh()]);
  const resume = (): unknown => {
    engine.tracker.allowStart(notice);
    return reload().then(catchUp);
  };

  const stops = [
    attendSignOut(engine),
    promptWhenNeeded(engine),
    onReturnToScreen(resume),
    onLocationAccessChange(reload),
    onConnectionChange(catchUp),
    // The view alone, or two tabs that disagree about GPS would answer each other's reports for ever.
    onValueChangedElsewhere((key) => key.startsWith(rootOf(owner)) && void reread()),
    every(POLL_EVERY_MS, () => isOnScreen() && Promise.all([engine.uploader.whenDue(), engine.refresh()])),
    every(RETRY_CHECK_MS, () => engine.uploader.isRetryDue() && engine.uploader.now()),
  ];
  resume();

  return () => {
    stops.forEach((stop) => stop());
    engine.tracker.allowStart(null);
    // Android closes the screens of an app that is swiped away, and the trail must outlive that.
    const { account } = useSession.getState();
    if (account && ownerKeyOf(account) === ownerKeyOf(owner)) return;
    void engine.tracker.end({ signingOut: false });
    releaseEngine(engine);
  };
}
