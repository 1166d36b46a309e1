import { ensureBuilt } from '../../testing/checkout.ts';

export default function buildFirst(): void {
  ensureBuilt('server');
  ensureBuilt('web');
}
