import { NativeModules } from 'react-native';
import { defaultServerAddress } from './serverAddress';

test('a development build looks for the server on the computer that serves its bundle', () => {
  const scriptURL = 'http://192.168.1.20:8081/index.bundle?platform=ios&dev=true';
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({ scriptURL });
  expect(defaultServerAddress()).toBe('http://192.168.1.20:3000');
});
