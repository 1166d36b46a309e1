import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { CHECKOUT, ensureBuilt } from './checkout.ts';
import { scratchPostgres } from './scratch-postgres.ts';

// Taken now, so that a test's fake timers do not move the server's time.
const realNow = Date.now;

export interface ServerOptions {
  /** Settings, over those of `TEST_SETTINGS`. */
  env?: Record<string, string>;
  /** Left out, it is an empty SQLite file, or an empty PostgreSQL database when TEST_DATABASE is `postgres`. */
  databaseUrl?: string;
}

const TEST_SETTINGS = { HOST: '127.0.0.1', PORT: '0', SIGN_UP: 'open', RATE_LIMIT_PER_MINUTE: '100000000' };

/** The bundled `fleet-tracking` command, in a process of its own. */
export class TestServer {
  url = '';
  log = '';
  private child?: ChildProcess;
  private aheadMs = 0;

  constructor(
    readonly dataDir: string,
    private readonly env: Record<string, string | undefined>,
    private readonly dropDatabase?: () => Promise<void>,
  ) {}

  get appUrl(): string {
    return `${this.url}/app/`;
  }

  get pid(): number | undefined {
    return this.child?.pid;
  }

  /** The time by the server's clock. */
  now(): number {
    return realNow() + this.aheadMs;
  }

  /** Timers are not hurried: only what the server reads as the time moves. It stays moved across restarts. */
  async advanceClock(ms: number): Promise<void> {
    this.aheadMs += ms;
    if (!this.child) return;
    this.child.send({ aheadMs: this.aheadMs });
    await once(this.child, 'message');
  }

  /** After `kill`, it comes back on the same port with the same data. */
  async start(): Promise<void> {
    const preload = pathToFileURL(join(CHECKOUT, 'testing/moved-clock.mjs')).href;
    const port = this.url ? { PORT: new URL(this.url).port } : {};
    const child = spawn(process.execPath, ['--import', preload, join(CHECKOUT, 'dist/server/main.js')], {
      env: { ...process.env, ...this.env, ...port, DATA_DIR: this.dataDir, CLOCK_AHEAD_MS: String(this.aheadMs) },
      stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
    });
    this.child = child.on('exit', () => (this.child = undefined));
    this.log = '';
    this.url = await new Promise((resolve, reject) => {
      const hear = (chunk: Buffer): void => {
        this.log = (this.log + chunk.toString()).slice(-200_000);
      };
      const findAddress = (): void => {
        const address = /(http:\/\/\S+:\d+)\/app\//.exec(this.log)?.[1];
        if (address) resolve(address);
        if (address) child.stdout?.off('data', findAddress);
      };
      child.stderr?.on('data', hear);
      child.stdout?.on('data', hear).on('data', findAddress);
      child.on('close', () => reject(new Error(`The server did not start:\n${this.log}`)));
    });
  }

  /** Ends the process and keeps its data. Answers with the exit code, which is null after SIGKILL. */
  async kill(signal: NodeJS.Signals = 'SIGKILL'): Promise<number | null> {
    if (!this.child) return null;
    this.child.kill(signal);
    const [code] = await once(this.child, 'exit');
    return code;
  }

  async restart(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    await this.kill(signal);
    await this.start();
  }

  /** Ends the process and deletes its scratch data. */
  async stop(): Promise<void> {
    await this.kill();
    await this.dropDatabase?.();
    rmSync(this.dataDir, { recursive: true, force: true });
  }
}

export async function startServer({ env, databaseUrl }: ServerOptions = {}): Promise<TestServer> {
  ensureBuilt('server');
  const postgres = !databaseUrl && process.env.TEST_DATABASE === 'postgres' ? await scratchPostgres() : undefined;
  const settings = { ...TEST_SETTINGS, DATABASE_URL: databaseUrl ?? postgres?.url, ...env };
  const server = new TestServer(mkdtempSync(join(tmpdir(), 'fleet-')), settings, postgres?.drop);
  await server.start().catch(async (error: unknown) => {
    await server.stop();
    throw error;
  });
  return server;
}
