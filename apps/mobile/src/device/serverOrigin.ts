import { build } from '@/constants/build';

const demoPort = process.env.EXPO_PUBLIC_DEMO_PORT ?? '3000';

/**
 * A release build is given its server. In development it is the demo on the computer that serves the bundle,
 * which Expo puts in `location`. The manifest's `hostUri` would not do: a plain debug build loads no manifest.
 */
export const serverOrigin = build.apiUrl
  ? new URL(build.apiUrl).origin
  : `http://${globalThis.location.hostname}:${demoPort}`;
