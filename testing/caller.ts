/** Where calls go, and what time it is there. */
export interface Endpoint {
  url: string;
  now(): number;
}

export interface Answer<Body = any> {
  status: number;
  headers: Headers;
  body: Body;
  bytes: Buffer;
}

type HeaderValues = Record<string, string>;

/** Calls the API. `call` gives any answer; the verbs give the body, and throw on a refusal. */
export class Caller {
  constructor(
    readonly server: Endpoint,
    public token: string | null = null,
  ) {}

  async call<Body = any>(
    method: string,
    path: string,
    body?: unknown,
    headers: HeaderValues = {},
  ): Promise<Answer<Body>> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const answer = await fetch(this.server.url + path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const bytes = Buffer.from(await answer.arrayBuffer());
    const parsed = answer.headers.get('content-type')?.includes('json') ? JSON.parse(bytes.toString()) : null;
    return { status: answer.status, headers: answer.headers, body: parsed, bytes };
  }

  get<Body = any>(path: string): Promise<Body> {
    return bodyOf(this.call('GET', path));
  }

  post<Body = any>(path: string, body?: unknown): Promise<Body> {
    return bodyOf(this.call('POST', path, body));
  }

  patch<Body = any>(path: string, body: unknown): Promise<Body> {
    return bodyOf(this.call('PATCH', path, body));
  }

  delete(path: string): Promise<void> {
    return bodyOf(this.call('DELETE', path));
  }
}

/** The body of an answer that must be a success. */
export async function bodyOf<Body>(pending: Promise<Answer<Body>>): Promise<Body> {
  const { status, body } = await pending;
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}
