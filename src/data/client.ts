import axios, {
  CanceledError,
  isAxiosError,
  type AxiosAdapter,
  type AxiosInstance,
} from 'axios';

import { ignoreError } from '@/utils/async';

import type { Credentials, CredentialStore } from './credentials';
import { toRequestError } from './errors';
import type { Schemas } from './types';

declare module 'axios' {
  interface AxiosRequestConfig {
    isRetry?: boolean;
    /** The account that the request belongs to. Defaults to the signed-in one. */
    userId?: string;
  }
}

export interface ApiClient {
  /** Adds no token: for sign-in, and for requests that carry the alert token. */
  anonymous: AxiosInstance;
  /** Adds the access token, and answers a 401 with one refresh and one retry. */
  authorized: AxiosInstance;
  /** Concurrent callers share one refresh request. */
  refreshTokens(): Promise<void>;
}

interface ApiClientOptions {
  adapter?: AxiosAdapter;
  baseUrl: string;
  credentials: CredentialStore;
  onRefreshRefused: () => void;
}

const REQUEST_TIMEOUT_MS = 15_000;

export function formatBearer(token: string): string {
  return `Bearer ${token}`;
}

export function createApiClient({
  adapter,
  baseUrl,
  credentials,
  onRefreshRefused,
}: ApiClientOptions): ApiClient {
  const defaults = {
    adapter,
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // The API uses no cookies, and looking one up delays every request.
    withXSRFToken: false,
  };
  const anonymous = axios.create(defaults);
  const authorized = axios.create(defaults);
  let pendingRefresh: Promise<void> | null = null;

  /** Cancels a request or response that has outlived its account's sign-in. */
  function requireCredentials(userId: string | undefined): Credentials {
    const { current } = credentials;
    if (!current || current.user.id !== userId) {
      throw new CanceledError(`userId ${userId} is not signed in`);
    }
    return current;
  }

  async function requestTokens(): Promise<void> {
    const { refreshToken } = requireCredentials(credentials.current?.user.id);
    const isSameSession = (): boolean =>
      credentials.current?.refreshToken === refreshToken;
    try {
      const { data } = await anonymous.post<Schemas['TokenPair']>(
        '/auth/refresh',
        { refreshToken },
      );
      if (isSameSession()) {
        // After a failed write, the tokens in memory still serve this process.
        await credentials.update(data).catch(ignoreError);
      }
    } catch (error) {
      if (toRequestError(error).status === 401 && isSameSession()) {
        onRefreshRefused();
      }
      throw error;
    }
  }

  function refreshTokens(): Promise<void> {
    pendingRefresh ??= requestTokens().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  authorized.interceptors.request.use((config) => {
    config.userId ??= credentials.current?.user.id;
    const { accessToken } = requireCredentials(config.userId);
    config.headers.Authorization = formatBearer(accessToken);
    return config;
  });

  authorized.interceptors.response.use(
    (response) => {
      requireCredentials(response.config.userId);
      return response;
    },
    async (error: unknown) => {
      const response = isAxiosError(error) ? error.response : undefined;
      if (response?.status !== 401 || response.config.isRetry) {
        throw error;
      }
      const { config } = response;
      const { accessToken } = requireCredentials(config.userId);
      // Another request may have refreshed the token while this one was in flight.
      if (config.headers.Authorization === formatBearer(accessToken)) {
        await refreshTokens();
      }
      return authorized.request({ ...config, isRetry: true });
    },
  );

  return { anonymous, authorized, refreshTokens };
}
