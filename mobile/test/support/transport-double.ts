import PhoneFormData from 'react-native/Libraries/Network/FormData';
import type { Hardware, Run, SentRequest } from './hardware';

const NodeFormData = globalThis.FormData;

/** `append` is React Native's, for the app. `set` stays Node's, for the people that a test plays. */
class TwoWayFormData extends NodeFormData {
  private readonly onPhone = new PhoneFormData();

  override append(name: string, value: any) {
    this.onPhone.append(name, value);
  }

  getParts() {
    return this.onPhone.getParts();
  }
}

/** As the native side does: a file is `{uri, name, type}` and nothing else, and a missing one fails the request. */
function encode(form: TwoWayFormData, phone: Hardware) {
  const encoded = new NodeFormData();
  for (const part of form.getParts()) {
    const file = phone.files.get(part.uri);
    if (typeof part.string === 'string') encoded.append(part.fieldName, part.string);
    else if (file && part.type) encoded.append(part.fieldName, new Blob([file], { type: part.type }), part.name);
    else throw new Error('Unrecognized FormData part');
  }
  return encoded;
}

const MADE_UP_ANSWERS = {
  portal: () => ({ status: 200, headers: { 'content-type': 'text/html' }, text: '<h1>Welcome to Depot Wi-Fi</h1>' }),
  server_error: () => ({
    status: 503,
    headers: { 'x-fleet-api': '1' },
    text: JSON.stringify({ code: 'unavailable', message: 'Try again shortly' }),
  }),
};

/** React Native's XMLHttpRequest, as far as axios uses it, in front of the real server. */
export function installTransport(inHand: () => { phone: Hardware; run: Run }) {
  class PhoneRequest {
    status = 0;
    responseType = '';
    responseText = '';
    response: ArrayBuffer | undefined;
    onloadend = () => undefined;
    onerror = () => undefined;
    private method = '';
    private url = '';
    private headers: Record<string, string> = {};
    private answerHeaders: Record<string, string> = {};

    abort() {
      this.onloadend = this.onerror = () => undefined;
    }

    open(method: string, url: string) {
      Object.assign(this, { method, url });
    }

    setRequestHeader(name: string, value: string) {
      this.headers[name.toLowerCase()] = value;
    }

    getAllResponseHeaders() {
      return Object.entries(this.answerHeaders)
        .map(([name, value]) => `${name}: ${value}`)
        .join('\r\n');
    }

    send(body: string | TwoWayFormData | null) {
      const { phone, run } = inHand();
      this.travel(phone, body).then(
        run.step(({ status, headers, text, bytes }: any) => {
          Object.assign(this, { status, answerHeaders: headers, responseText: text, response: bytes });
          this.onloadend();
        }),
        run.step(() => this.onerror()),
      );
    }

    private async travel(phone: Hardware, given: string | TwoWayFormData | null) {
      const { method, url, headers } = this;
      const body = given instanceof TwoWayFormData ? encode(given, phone) : given;
      if (body instanceof NodeFormData && headers['content-type']) throw new Error('multipart != the type given');
      const request: SentRequest = {
        method,
        path: new URL(url).pathname,
        body: typeof body === 'string' ? JSON.parse(body) : body,
      };
      if (!phone.online) throw new Error('Network request failed');
      phone.requests.push(request);

      const mishap = await phone.mishap(request);
      if (mishap === 'lost_request') throw new Error('Network request failed');
      if (mishap === 'portal' || mishap === 'server_error') return MADE_UP_ANSWERS[mishap]();
      const deliver = async () => {
        const answer = await fetch(url, { method, headers, body });
        const bytes = await answer.arrayBuffer();
        const text = new TextDecoder().decode(bytes);
        return { status: answer.status, headers: Object.fromEntries(answer.headers), text, bytes };
      };
      const [answer] = await Promise.all(mishap === 'repeat' ? [deliver(), deliver()] : [deliver()]);
      await phone.beforeAnswer(request);
      if (mishap === 'lost_answer') throw new Error('Network request failed');
      return answer;
    }
  }
  Object.assign(globalThis, { XMLHttpRequest: PhoneRequest, FormData: TwoWayFormData });
}
