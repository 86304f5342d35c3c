import { API_PREFIX } from '@yvo/contract';
import { serverOrigin } from '@/device/serverOrigin';
import { createClient } from './createClient';

export { ApiFailure } from './failure';

export const client = createClient(serverOrigin + API_PREFIX);

export const { api } = client;

/** The full address of a path on our server, such as a logo's. */
export const assetUrl = (path: string) => serverOrigin + path;
