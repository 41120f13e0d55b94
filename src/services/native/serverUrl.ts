import { SERVER_URL } from '@env';
import { NativeModules } from 'react-native';

const DEVELOPMENT_SERVER_PORT = 3000;

/** Returns the server's URL without a trailing slash. */
export function getServerUrl(): string {
  if (SERVER_URL) {
    return SERVER_URL.replace(/\/+$/, '');
  }
  // Only a debug build gets here. `npm run dev` runs the server on the host that served this bundle.
  const bundleUrl = new URL(NativeModules.SourceCode.getConstants().scriptURL);
  return `http://${bundleUrl.hostname}:${DEVELOPMENT_SERVER_PORT}`;
}
