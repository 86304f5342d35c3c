/** What the offline core needs from a device. Tests supply their own. */

export type Unsubscribe = () => void;

/** The part of AsyncStorage that the core uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(
    keys: readonly string[],
  ): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface Credentials {
  token: string;
  userId: string;
}

export interface Keychain {
  read(): Promise<Credentials | null>;
  write(credentials: Credentials): Promise<void>;
  clear(): Promise<void>;
}

/** Calls back on every change, until unsubscribed. */
export type Watch<Value> = (onChange: (value: Value) => void) => Unsubscribe;
