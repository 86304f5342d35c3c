import { API_PREFIX } from '@yvo/contract';
import { randomUUID } from 'node:crypto';
import { createClient } from '@/api/createClient';
import { createStores } from '@/stores/core/createStores';
import type { MirrorName } from '@/stores/core/held';
import { overlaySwipes } from '@/stores/core/overlaySwipes';
import { createDevice, type Device } from '@/sync/core/createDevice';
import type { Draft } from '@/sync/core/draft';
import { TIMING, type Timing } from '@/sync/core/timing';
import { SOURCES } from '@/sync/sources';
import { Disk } from './disk';
import { Network } from './network';
import { until } from './until';

const QUICK: Timing = {
  ...TIMING,
  firstRetryMs: 20,
  longestRetryMs: 200,
  hintMs: 5,
  echoMs: 40,
  socketGraceMs: 100,
};

export interface PhoneOptions {
  /** Give two phones one disk to make two tabs of one browser. */
  disk?: Disk;
  deviceTime?: () => number;
  timing?: Partial<Timing>;
}

interface Account {
  id: string;
  token: string;
}

const running = new Set<Phone>();

/** The app's real offline core, on storage and a network that a test controls. */
export class Phone {
  readonly disk: Disk;
  readonly network: Network;
  /** The current run of the app. A restart replaces it. */
  device: Device;
  private cutDisk: () => void = () => undefined;
  private tellConnectivity?: (connected: boolean) => void;

  constructor(
    server: string | (() => string),
    private readonly options: PhoneOptions = {},
  ) {
    this.disk = options.disk ?? new Disk();
    this.network = new Network(
      typeof server === 'string' ? () => server : server,
    );
    this.device = this.install();
  }

  rows<Name extends MirrorName>(name: Name) {
    return this.device.stores.mirror.rows(name);
  }

  get outbox() {
    return this.device.stores.outbox.store.getState().items;
  }

  get session() {
    return this.device.stores.session.getState();
  }

  get connection() {
    return this.device.stores.connection.getState();
  }

  /** As screens see them: the mirror with unsynced swipes laid over it. */
  opportunities() {
    return overlaySwipes(this.rows('opportunities'), this.outbox);
  }

  resultOf(id: string) {
    return this.device.stores.outbox.store.getState().results.get(id);
  }

  enqueue(draft: Draft): Promise<string> {
    return this.device.enqueue(draft);
  }

  async start(): Promise<void> {
    running.add(this);
    await this.device.start();
  }

  signIn({ id, token }: Account): Promise<void> {
    return this.device.signIn({ userId: id, token });
  }

  goOffline(): void {
    this.network.connected = false;
    this.network.dropSockets();
    this.tellConnectivity?.(false);
  }

  goOnline(): void {
    this.network.connected = true;
    this.tellConnectivity?.(true);
  }

  /** Ends the app with no warning: what was not yet in storage is lost. */
  async kill(): Promise<void> {
    this.cutDisk();
    running.delete(this);
    await this.device.stop();
  }

  async restart(): Promise<void> {
    await this.kill();
    this.device = this.install();
    await this.start();
  }

  /** Waits until it has nothing left to send or pull by its own account. */
  idle(): Promise<void> {
    return until(() => this.device.isIdle());
  }

  /** Sends the outbox and refreshes everything, again until that succeeds. */
  async sync(): Promise<void> {
    await until(() => this.device.refresh());
    await this.idle();
  }

  /** Writes the mirror now, as the app does when it goes to the background. */
  flush(): Promise<void> {
    return this.device.stores.mirror.flush();
  }

  private install(): Device {
    const { deviceTime = Date.now, timing } = this.options;
    const { storage, keychain, watchOtherTabs, cut } = this.disk.mount();
    const origin = this.network.pickOrigin();
    const client = createClient(origin + API_PREFIX);
    client.api.defaults.adapter = this.network.adapter;
    this.cutDisk = cut;
    return createDevice({
      stores: createStores({ storage, deviceTime, newId: randomUUID }),
      client,
      origin,
      transports: [this.network.transport()],
      keychain,
      watchOtherTabs,
      watchConnectivity: (onChange) => {
        this.tellConnectivity = onChange;
        onChange(this.network.connected);
        return () => (this.tellConnectivity = undefined);
      },
      watchForeground: () => () => undefined,
      sources: SOURCES,
      timing: { ...QUICK, ...timing },
    });
  }
}

/** A phone that is signed in, with its socket open and everything pulled. */
export async function startPhone(
  server: string | (() => string),
  account: Account,
  options?: PhoneOptions,
): Promise<Phone> {
  const phone = new Phone(server, options);
  await phone.start();
  await phone.signIn(account);
  await until(() => phone.connection.socketOpen);
  await phone.sync();
  return phone;
}

/** For `afterEach`. */
export async function killPhones(): Promise<void> {
  await Promise.all([...running].map((phone) => phone.kill()));
}
