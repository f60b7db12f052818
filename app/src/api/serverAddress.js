import { NativeModules } from 'react-native';

const SERVER_PORT = 3000;

/**
 * A development build finds the server beside the bundler that it was loaded from. A release build
 * always has a setting: config/server-address.config.js sees to that.
 */
export function defaultServerAddress() {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  return `http://${scriptURL ? new URL(scriptURL).hostname : 'localhost'}:${SERVER_PORT}`;
}
