import type {
  Credentials,
  KeyValueStorage,
  Keychain,
  Watch,
} from '@/device/ports';

const MB = 1024 * 1024;
const SESSION_KEY = 'yvo.session';

const sizeOf = (entries: Iterable<[string, string]>) =>
  [...entries].reduce((sum, pair) => sum + Buffer.byteLength(pair.join('')), 0);

/** A phone's storage, with Android's limits. It outlives the app, and two tabs can share it. */
export class Disk {
  readonly values = new Map<string, string>();
  credentials: Credentials | null = null;
  capacityBytes = 6 * MB;
  /** Every key written so far, in order. */
  readonly writes: string[] = [];
  private readonly watchers = new Map<object, (key: string) => void>();

  get usedBytes(): number {
    return sizeOf(this.values);
  }

  keys(part: string): string[] {
    return [...this.values.keys()].filter((key) => key.includes(part));
  }

  /** One run of the app's access to it. After `cut()` its writes go nowhere. */
  mount() {
    const self = {};
    let alive = true;
    const change = async (keys: readonly string[], apply: () => void) => {
      if (!alive) return;
      apply();
      for (const [owner, tell] of this.watchers) {
        if (owner !== self) keys.forEach(tell);
      }
    };

    const storage: KeyValueStorage = {
      getAllKeys: async () => [...this.values.keys()],
      multiGet: async (keys) => keys.map((key) => [key, this.read(key)]),
      multiSet: (pairs) =>
        change(
          pairs.map(([key]) => key),
          () => this.write(pairs),
        ),
      multiRemove: (keys) =>
        change(keys, () => keys.forEach((key) => this.values.delete(key))),
    };
    const keychain: Keychain = {
      read: async () => this.credentials,
      write: (next) => change([SESSION_KEY], () => (this.credentials = next)),
      clear: () => change([SESSION_KEY], () => (this.credentials = null)),
    };
    const watchOtherTabs: Watch<string> = (onChange) => {
      this.watchers.set(self, onChange);
      return () => void this.watchers.delete(self);
    };
    return { storage, keychain, watchOtherTabs, cut: () => (alive = false) };
  }

  private read(key: string): string | null {
    const value = this.values.get(key) ?? null;
    if (value && Buffer.byteLength(value) > 2 * MB) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  private write(pairs: [string, string][]): void {
    if (sizeOf(new Map([...this.values, ...pairs])) > this.capacityBytes) {
      throw new Error('database or disk is full');
    }
    for (const [key, value] of pairs) {
      this.values.set(key, value);
      this.writes.push(key);
    }
  }
}
