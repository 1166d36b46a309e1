import { buildWhatChanged } from './lib/build.mjs';
import { installWhatIsMissing } from './lib/install.mjs';

await installWhatIsMissing();
await buildWhatChanged();
// In this same process, so that signals and arguments reach the server.
await import('../dist/server/main.js');
