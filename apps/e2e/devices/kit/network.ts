import { API_PREFIX } from '@yvo/contract';
import axios, {
  type AxiosAdapter,
  AxiosError,
  type InternalAxiosRequestConfig,
} from 'axios';
import { NodeWebSocket } from 'engine.io-client';

/** What becomes of one request. `portal` is a Wi-Fi sign-in page that answers 200 with HTML. */
export type Fate =
  'deliver' | 'loseRequest' | 'loseReply' | 'repeat' | 'portal';

export interface Exchange {
  path: string;
  sent: string;
  received: string;
}

const http = axios.getAdapter('http');

const lost = (config: InternalAxiosRequestConfig) =>
  new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

/** One device's link to the servers of a test. */
export class Network {
  connected = true;
  /** Decides each request's fate. It may wait, to hold the request up. */
  fate: (path: string) => Fate | Promise<Fate> = () => 'deliver';
  /** Awaited between the server's answer and the device's receiving it. */
  beforeReply: (path: string) => unknown = () => undefined;
  /** Requests that the server answered, while `record()` is on. */
  private exchanges: Exchange[] | undefined;
  private socketsBlocked = false;
  private readonly sockets = new Set<{ terminate(): void }>();

  /** `pickOrigin` stands for a load balancer: it is asked for each request and each socket. */
  constructor(readonly pickOrigin: () => string) {}

  /** Starts a new list of the requests that the server answers. */
  record(): Exchange[] {
    return (this.exchanges = []);
  }

  /** Gives the next request to this path a fate, and delivers all others. */
  once(path: string, fate: Fate): void {
    this.fate = (asked) => {
      if (asked !== path) return 'deliver';
      this.fate = () => 'deliver';
      return fate;
    };
  }

  dropSockets(): void {
    for (const socket of this.sockets) socket.terminate();
  }

  blockSockets(blocked = true): void {
    this.socketsBlocked = blocked;
    if (blocked) this.dropSockets();
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const path = config.url ?? '';
    const fate = this.connected ? await this.fate(path) : 'loseRequest';
    if (fate === 'loseRequest') throw lost(config);
    if (fate === 'portal') {
      const headers = { 'content-type': 'text/html' };
      const data = '<html><body>Sign in to this Wi-Fi</body></html>';
      return { status: 200, statusText: 'OK', headers, data, config };
    }
    const send = () =>
      http({
        ...config,
        baseURL: this.pickOrigin() + API_PREFIX,
        proxy: false,
      });
    const [reply] = await Promise.all([
      send(),
      fate === 'repeat' && send().catch(() => undefined),
    ]);
    this.exchanges?.push({
      path,
      sent: String(config.data ?? ''),
      received: String(reply.data),
    });
    await this.beforeReply(path);
    if (fate === 'loseReply' || !this.connected) throw lost(config);
    return reply;
  };

  /** A socket.io transport that goes through this network. */
  transport() {
    const open = (create: (origin: string) => WireSocket) => {
      if (!this.connected || this.socketsBlocked) throw new Error('No route');
      const socket = create(this.pickOrigin().replace(/^http/, 'ws'));
      this.sockets.add(socket);
      socket.once('close', () => this.sockets.delete(socket));
      return socket;
    };
    return class extends NodeWebSocket {
      override createSocket(uri: string, _: unknown, options: object) {
        const { pathname, search } = new URL(uri);
        return open((origin) =>
          super.createSocket(origin + pathname + search, undefined, options),
        );
      }
    };
  }
}

interface WireSocket {
  terminate(): void;
  once(event: 'close', handler: () => void): void;
}
