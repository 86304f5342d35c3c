import { API_PREFIX } from '@yvo/contract';
import Constants from 'expo-constants';
import { build } from '@/constants/build';

const DEMO_PORT = 3000;

const bundlerHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');

/** A release build is given its server. In development it is the demo on the computer that serves the bundle. */
export const serverOrigin =
  build.apiUrl?.replace(new RegExp(`(${API_PREFIX})?/*$`), '') ??
  `http://${bundlerHost ?? 'localhost'}:${DEMO_PORT}`;
