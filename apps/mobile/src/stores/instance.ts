import { newId } from '@/device/ids';
import { storage } from '@/device/storage';
import { createStores } from './core/createStores';

/** This device's stores. Screens use the hooks beside this file. */
export const stores = createStores({
  storage,
  deviceTime: () => Date.now(),
  newId,
});
