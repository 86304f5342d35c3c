import type { ErrorBody } from '@yvo/contract';
import axios, { type AxiosInstance, type AxiosResponse } from 'axios';
import { ApiFailure } from './failure';

const TIMEOUT_MS = 15_000;

const isErrorBody = (body: unknown): body is ErrorBody =>
  typeof body === 'object' &&
  body !== null &&
  'code' in body &&
  'message' in body &&
  'requestId' in body;

/** A Wi-Fi sign-in page answers every address with 200 and a page of its own. */
const isForeignPage = ({ headers, config, data }: AxiosResponse<unknown>) =>
  String(headers['content-type']).includes('text/html') ||
  (!config.responseType && typeof data === 'string' && data !== '');

function toFailure(error: unknown): ApiFailure {
  const response = axios.isAxiosError<unknown>(error) && error.response;
  return response && isErrorBody(response.data)
    ? new ApiFailure({ status: response.status, body: response.data })
    : new ApiFailure();
}

export interface ClientWatcher {
  token(): string | undefined;
  /** Whether our own server answered the latest request. */
  onContact(reached: boolean): void;
  onUnauthorized(token: string): void;
}

export interface Client {
  /** Rejects only with `ApiFailure`. */
  api: AxiosInstance;
  watch(watcher: ClientWatcher): void;
}

const BEARER = 'Bearer ';

export function createClient(baseUrl: string): Client {
  const api = axios.create({ baseURL: baseUrl, timeout: TIMEOUT_MS });
  let watcher: ClientWatcher | undefined;

  // Synchronous, so that a request carries the token of the account that made it.
  api.interceptors.request.use(
    (config) => {
      const token = watcher?.token();
      if (token) config.headers.setAuthorization(BEARER + token);
      return config;
    },
    null,
    { synchronous: true },
  );

  api.interceptors.response.use(
    (response) => {
      const reached = !isForeignPage(response);
      watcher?.onContact(reached);
      if (!reached) throw new ApiFailure();
      return response;
    },
    (error: unknown) => {
      const failure = toFailure(error);
      if (!axios.isCancel(error)) watcher?.onContact(failure.status !== null);
      const sent =
        axios.isAxiosError(error) && error.config?.headers.Authorization;
      if (failure.status === 401 && typeof sent === 'string') {
        watcher?.onUnauthorized(sent.slice(BEARER.length));
      }
      throw failure;
    },
  );

  return {
    api,
    watch(next) {
      watcher = next;
    },
  };
}
