import { useCrew } from '../store/crew';
import { ownerKeyOf, type Account } from '../store/stored-account';
import { CrewEngine } from './engine';

let current: { engine: CrewEngine; stopShowing: () => void } | null = null;

/** The screens and the background task share one engine. Another person gets a new one, and `useCrew` follows it. */
export function engineFor(owner: Account): CrewEngine {
  if (current && ownerKeyOf(current.engine.owner) === ownerKeyOf(owner)) return current.engine;
  current?.stopShowing();
  const engine = new CrewEngine(owner);
  current = { engine, stopShowing: engine.state.subscribe((state) => useCrew.setState(state, true)) };
  useCrew.setState(engine.state.getState(), true);
  return engine;
}

/** Once someone has signed out, nothing of theirs is left to show. */
export function releaseEngine(engine: CrewEngine): void {
  if (current?.engine !== engine) return;
  current.stopShowing();
  current = null;
  useCrew.setState(useCrew.getInitialState(), true);
}
