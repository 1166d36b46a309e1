// The backend and Expo's development server, both reloading on a change.
import { join } from 'node:path';
import concurrently from 'concurrently';
import { context } from 'esbuild';
import { bundleOptions } from './lib/bundle-server.mjs';
import { EXPO_ENV, ROOT } from './lib/run.mjs';

const BUNDLE = '.cache/dev/server';
const expoPort = process.env.EXPO_PORT ?? '8081';

const bundler = await context({ ...bundleOptions(join(ROOT, BUNDLE)), sourcemap: true, logLevel: 'warning' });
await bundler.rebuild();
await bundler.watch();

const { result } = concurrently(
  [
    {
      command: `node --enable-source-maps --watch --watch-preserve-output ${BUNDLE}/main.js`,
      env: { APP_ORIGIN: `http://localhost:${expoPort}` },
    },
    { command: `npx expo start --port ${expoPort}`, cwd: join(ROOT, 'mobile'), env: EXPO_ENV },
  ],
  { cwd: ROOT, raw: true, killOthersOn: ['failure', 'success'] },
);
await result.catch(() => (process.exitCode = 1));
await bundler.dispose();
