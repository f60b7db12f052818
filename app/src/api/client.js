import { create, isCancel } from 'axios';
import { defaultServerAddress } from './serverAddress';

const baseURL = (process.env.EXPO_PUBLIC_SERVER_URL || defaultServerAddress()).replace(/\/+$/, '');

export const serverUrl = (path) => `${baseURL}${path}`;

export const client = create({ baseURL, timeout: 15_000 });

function explain({ response, code }) {
  if (response) {
    const { status, data, headers } = response;
    return {
      status,
      offline: false,
      code: data?.error?.code ?? 'server_error',
      message: data?.error?.message ?? `The server could not answer (error ${status}).`,
      retryAfterSeconds: Number(headers?.['retry-after']) || undefined,
    };
  }
  const timedOut = code === 'ECONNABORTED' || code === 'ETIMEDOUT';
  return {
    status: undefined,
    offline: true,
    code: timedOut ? 'timeout' : 'offline',
    message: timedOut
      ? 'The server took too long to answer.'
      : 'The server cannot be reached. Check your connection.',
  };
}

/** A Wi-Fi sign-in page or a proxy may answer any address with a page of its own. */
function isFromElsewhere({ status, data, headers, config }) {
  if (status >= 300 || status === 204) return false;
  return config?.responseType ? /html/.test(headers['content-type']) : typeof data === 'string';
}

client.interceptors.response.use(
  (response) => {
    if (isFromElsewhere(response)) throw Object.assign(new Error(), explain({}));
    return response;
  },
  (error) => {
    throw isCancel(error) ? error : Object.assign(error, explain(error));
  },
);
