import { client } from '@/api/client';
import { watchConnectivity } from '@/device/connectivity';
import { watchForeground } from '@/device/foreground';
import { watchOtherTabs } from '@/device/otherTabs';
import { serverOrigin } from '@/device/serverOrigin';
import { keychain } from '@/device/keychain';
import { stores } from '@/stores/instance';
import { createDevice } from './core/createDevice';
import { TIMING } from './core/timing';
import { SOURCES } from './sources';

/** The offline core on this phone. Screens use the modules beside this file. */
export const device = createDevice({
  stores,
  client,
  origin: serverOrigin,
  transports: ['websocket'],
  keychain,
  watchConnectivity,
  watchForeground,
  watchOtherTabs,
  sources: SOURCES,
  timing: TIMING,
});
