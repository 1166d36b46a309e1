import { installWhatIsMissing } from './lib/install.mjs';

await installWhatIsMissing();
