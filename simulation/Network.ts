import {ERRORS, SERVER_TIME_HEADER} from '@audit/core';
import type {AxiosAdapter, InternalAxiosRequestConfig} from 'axios';
import type {Call, Transport} from '../server/test/client';
import type {VirtualTime} from './VirtualTime';

export const FAULTS = [
  'drop',
  'hang',
  'lose_reply',
  'duplicate',
  'error_before',
  'error_after',
  'rate_limit',
  'portal',
  'portal_401',
  'redirect',
  'wrong_receipt',
] as const;
/** The last three do not pass by themselves, so schedules leave them out. */
export type Fault = (typeof FAULTS)[number] | 'proxy_413' | 'daily_limit' | 'disk_full';

export interface Sent {
  /** Such as `POST /audits`. */
  route: string;
  /** The id in the body, if it has one. */
  id?: string;
  /** The length of a JSON body. */
  bytes?: number;
  at: number;
  fault?: Fault;
  status?: number;
}

interface Reply {
  status: number;
  headers: Record<string, unknown>;
  data: string;
}

const PORTAL_PAGE = '<!doctype html><title>Guest Wi-Fi</title>';
const BOUNDARY = 'simulated-boundary';
export const DUPLICATE_DELAY_MS = 40_000;
export const RETRY_AFTER_MS = 90_000;

/** Replies that come from something between the device and the server. */
const INTERCEPTED: Partial<Record<Fault, Reply>> = {
  error_before: {status: 502, headers: {}, data: 'Bad Gateway'},
  rate_limit: {status: 429, headers: {'retry-after': String(RETRY_AFTER_MS / 1000)}, data: ''},
  portal: {status: 200, headers: {'content-type': 'text/html'}, data: PORTAL_PAGE},
  portal_401: {status: 401, headers: {}, data: '{"code":"login","message":"Accept the terms"}'},
  proxy_413: {status: 413, headers: {}, data: '<h1>Request Entity Too Large</h1>'},
  redirect: {status: 302, headers: {location: '/login'}, data: ''},
};

async function multipart(form: FormData): Promise<Buffer> {
  const parts: Buffer[] = [];
  for (const [name, value] of form) {
    const isText = typeof value === 'string';
    const head = `--${BOUNDARY}\r\ncontent-disposition: form-data; name="${name}"`;
    parts.push(
      Buffer.from(`${head}${isText ? '' : '; filename="blob"'}\r\n\r\n`),
      isText ? Buffer.from(value) : Buffer.from(await value.arrayBuffer()),
      Buffer.from('\r\n'),
    );
  }
  return Buffer.concat([...parts, Buffer.from(`--${BOUNDARY}--\r\n`)]);
}

async function toCall({
  method,
  url,
  params,
  headers,
  data,
}: InternalAxiosRequestConfig): Promise<Call> {
  const query = Object.entries(params ?? {}).filter(([, value]) => value !== undefined);
  const call = {
    method: String(method).toUpperCase(),
    url: `${url}?${new URLSearchParams(query as string[][])}`,
    headers: headers.toJSON(true) as Record<string, string>,
    payload: data,
  };
  if (!(data instanceof FormData)) return call;
  call.headers['Content-Type'] = `multipart/form-data; boundary=${BOUNDARY}`;
  return {...call, payload: await multipart(data)};
}

function idOf(data: unknown): string | undefined {
  if (data instanceof FormData) return String(data.get('id'));
  return typeof data === 'string' ? /^{"id":"([^"]+)"/.exec(data)?.[1] : undefined;
}

/** One device's link to the real server, on virtual time. */
export class Network {
  online = true;
  readonly sent: Sent[] = [];
  faultFor: (request: Sent) => Fault | undefined = () => undefined;
  latency: () => number = () => 100;
  private cuts = 0;

  constructor(
    private readonly time: VirtualTime,
    private readonly server: Transport,
  ) {}

  /** Requests that are under way never arrive. */
  cut(): void {
    this.cuts += 1;
  }

  count(route: string): number {
    return this.sent.filter(request => request.route === route).length;
  }

  /** A process that is killed sends nothing more and hears nothing, but what it has sent still arrives. */
  adapterFor(process: {alive: boolean}): AxiosAdapter {
    return config =>
      new Promise((resolve, reject) => {
        if (!process.alive) return;
        const route = `${config.method?.toUpperCase()} ${config.url}`;
        const request: Sent = {route, id: idOf(config.data), at: this.time.awake};
        if (typeof config.data === 'string') request.bytes = config.data.length;
        request.fault = this.online ? this.faultFor(request) : 'drop';
        this.sent.push(request);

        const fail = (): unknown => process.alive && reject(new Error('Network Error'));
        // What was sent before an abort may still arrive.
        config.signal?.addEventListener?.('abort', fail);
        if (request.fault === 'hang') return void this.time.after(config.timeout ?? 0, fail);
        const cuts = this.cuts;
        this.time.after(this.latency(), async () => {
          const reply = cuts === this.cuts && (await this.deliver(config, request.fault));
          if (reply) request.status = reply.status;
          this.time.after(this.latency(), () => {
            if (!reply) fail();
            else if (process.alive)
              resolve({...reply, headers: reply.headers as never, statusText: '', config});
          });
        });
      });
  }

  private async deliver(config: InternalAxiosRequestConfig, fault?: Fault): Promise<Reply | null> {
    if (fault === 'drop') return null;
    if (fault && INTERCEPTED[fault]) return INTERCEPTED[fault];
    const ours = {[SERVER_TIME_HEADER]: new Date(this.time.now()).toISOString()};
    if (fault === 'wrong_receipt') return {status: 200, headers: ours, data: '{"ok":true}'};

    if (fault === 'daily_limit' || fault === 'disk_full') {
      const {status, message} = ERRORS[fault];
      return {status, headers: ours, data: JSON.stringify({code: fault, message})};
    }

    const call = await toCall(config);
    const {status, headers, bytes} = await this.server(call);
    const cuts = this.cuts;
    if (fault === 'duplicate')
      this.time.after(DUPLICATE_DELAY_MS, () => cuts === this.cuts && this.server(call));
    if (fault === 'lose_reply') return null;
    if (fault === 'error_after')
      return {status: 500, headers: ours, data: '{"code":"internal","message":"It failed."}'};
    return {status, headers, data: bytes.toString()};
  }
}
