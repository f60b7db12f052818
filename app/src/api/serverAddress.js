import Constants from 'expo-constants';

const SERVER_PORT = 3000;

/** Without a setting, the server is taken to run beside the development bundler. */
export function defaultServerAddress() {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${host}:${SERVER_PORT}`;
}
