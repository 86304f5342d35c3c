import NetInfo from '@react-native-community/netinfo';
import type { Watch } from './ports';

// Left on, NetInfo polls a Google address. Our own requests tell whether the server is in reach.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchConnectivity: Watch<boolean> = (onChange) =>
  NetInfo.addEventListener(({ isConnected }) =>
    onChange(isConnected !== false),
  );
