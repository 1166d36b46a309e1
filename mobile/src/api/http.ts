import { SECOND, toIso, type Instant } from '@fleet/domain/time';
import type { ErrorAnswer } from '@fleet/domain/wire/fields';
import { say } from '@fleet/domain/wording/say';
import { create, type AxiosResponse } from 'axios';
import { spokenLanguage } from '../locales';
import { readCredentials } from '../services/credentials';
import { readServerAddress } from '../services/server-address';
import { announceExpiry } from './expiry';
import { CallFailure } from './failure';
import { measureSkew, type Measurement } from './server-time';

type Verb = 'GET' | 'POST' | 'PATCH' | 'DELETE';

export interface Caller {
  server: string;
  token: string | null;
}

export interface CallOptions {
  /** JSON, or a FormData. */
  body?: unknown;
  /** Empty values are left out. */
  query?: Record<string, string | number | boolean | null | undefined>;
  /** Defaults to whoever is signed in. */
  as?: Caller;
  timeoutMs?: number;
  signal?: AbortSignal;
  /** For a file. The default is JSON. */
  responseType?: 'arraybuffer';
  /** Reads the clock that the body's times are on, by which the server corrects them. Defaults to the present one. */
  bodyClock?: () => Instant;
}

export interface Answer<Body> {
  body: Body;
  measured: Measurement | null;
}

// Pinned, because XMLHttpRequest and Expo's fetch want a form's file in opposite shapes.
const transport = create({ adapter: 'xhr', validateStatus: null });

const usualCaller = async (): Promise<Caller> =>
  (await readCredentials()) ?? { server: await readServerAddress(), token: null };

function refusalIn({ data, status }: AxiosResponse): ErrorAnswer {
  if (typeof data?.code === 'string') return data as ErrorAnswer;
  // A file's refusal arrives as bytes.
  const code = status === 401 ? 'no_session' : status === 404 ? 'not_found' : 'server_fault';
  return { code, message: say(spokenLanguage(), { key: `refusal.${code}` }) };
}

/** Rejects with a CallFailure unless our server accepted the request. */
export async function exchange<Body>(verb: Verb, path: string, options: CallOptions = {}): Promise<Answer<Body>> {
  const { server, token } = options.as ?? (await usualCaller());
  const askedAt = Date.now();
  const response = await transport
    .request({
      method: verb,
      url: server + path,
      params: Object.fromEntries(Object.entries(options.query ?? {}).filter(([, value]) => value !== '')),
      data: options.body,
      timeout: options.timeoutMs ?? 20 * SECOND,
      signal: options.signal,
      responseType: options.responseType,
      headers: {
        'Accept-Language': spokenLanguage(),
        ...(token !== null && { Authorization: `Bearer ${token}` }),
        ...(verb !== 'GET' && { 'X-Device-Time': toIso(options.bodyClock?.() ?? askedAt) }),
        ...(options.body === undefined && { 'Content-Type': false }),
      },
    })
    .catch(() => {
      throw new CallFailure('offline');
    });

  const { status } = response;
  const headers = { ...response.headers } as Record<string, string>;
  if (headers['x-fleet-api'] === undefined) throw new CallFailure('not_ours', { status, headers });
  const measured = measureSkew(askedAt, headers['x-server-time']);
  if (status < 400) return { measured, body: response.data as Body };
  if (status === 401 && token !== null) announceExpiry(token);
  throw new CallFailure('refused', { status, headers, body: refusalIn(response) });
}

/** The answer's body. */
export const callServer = async <Body = void>(verb: Verb, path: string, options?: CallOptions): Promise<Body> =>
  (await exchange<Body>(verb, path, options)).body;
