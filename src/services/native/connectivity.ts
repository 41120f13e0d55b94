import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../DeviceServices';

export function createConnectivity(serverUrl: string): Connectivity {
  // NetInfo probes a Google host unless it is configured before its first listener.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: 'GET',
    useNativeReachability: false,
  });

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      // NetInfo also reports changes of signal strength, and `null` for a flag that it has not determined yet.
      return NetInfo.addEventListener(
        ({ isConnected, isInternetReachable }) => {
          const isOnline =
            isConnected !== false && isInternetReachable !== false;
          if (isOnline !== wasOnline) {
            wasOnline = isOnline;
            listener(isOnline);
          }
        },
      );
    },
  };
}
