import Constants from 'expo-constants';
import { API_PREFIX } from '@yvo/contract';

const DEMO_PORT = 3000;

const configured: unknown = Constants.expoConfig?.extra?.apiUrl;
const bundlerHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');

/** A release build is given its server. In development it is the demo on the computer that serves the bundle. */
export const serverOrigin =
  typeof configured === 'string' && configured !== ''
    ? configured.replace(new RegExp(`(${API_PREFIX})?/*$`), '')
    : `http://${bundlerHost ?? 'localhost'}:${DEMO_PORT}`;
