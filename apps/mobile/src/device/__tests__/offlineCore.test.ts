import { expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { validate } from 'uuid';
import { watchConnectivity } from '../connectivity';
import { newId } from '../ids';
import { keychain } from '../keychain';

it('makes ids that differ with no global crypto, as on Hermes', () => {
  const original = Object.getOwnPropertyDescriptor(globalThis, 'crypto');
  Object.defineProperty(globalThis, 'crypto', {
    value: undefined,
    configurable: true,
  });
  const ids = Array.from({ length: 100 }, newId);
  if (original) Object.defineProperty(globalThis, 'crypto', original);

  expect(new Set(ids).size).toBe(100);
  expect(ids.every(validate)).toBe(true);
});

it('keeps the token out of ordinary storage, and forgets it after a reinstall', async () => {
  const credentials = { token: 'secret-token', userId: 'someone' };
  await keychain.write(credentials);
  expect(await keychain.read()).toEqual(credentials);
  expect(
    String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
  ).not.toContain('secret-token');

  await AsyncStorage.clear();
  expect(await keychain.read()).toBeNull();
});

it("switches NetInfo's own reachability requests off before it listens", () => {
  watchConnectivity(() => undefined);
  const [settings] = jest.mocked(NetInfo.configure).mock.calls[0] ?? [];
  expect(settings?.reachabilityShouldRun?.()).toBe(false);
});
