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

client.interceptors.response.use(undefined, (error) => {
  throw isCancel(error) ? error : Object.assign(error, explain(error));
});
