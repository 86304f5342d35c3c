import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { Credentials, Keychain } from './ports';

const KEY = 'yvo.session';
// The iOS keychain outlives an uninstall and this mark does not, so a new install starts signed out.
const INSTALL_MARK = 'yvo.installed';

const options = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const keychain: Keychain = {
  async read() {
    const [text, installed] = await Promise.all([
      SecureStore.getItemAsync(KEY, options),
      AsyncStorage.getItem(INSTALL_MARK),
    ]);
    return text && installed ? (JSON.parse(text) as Credentials) : null;
  },
  async write(credentials) {
    await SecureStore.setItemAsync(KEY, JSON.stringify(credentials), options);
    await AsyncStorage.setItem(INSTALL_MARK, 'yes');
  },
  clear: () => SecureStore.deleteItemAsync(KEY, options),
};
