import { addEventListener } from '@react-native-community/netinfo';
import type { Connectivity } from './Connectivity';

export function createNetInfoConnectivity(): Connectivity {
  return {
    subscribe: (listener) =>
      addEventListener((state) =>
        listener({
          // Null means undetermined, in which case a request is worth attempting.
          isOnline: state.isConnected !== false,
          isMetered: state.details?.isConnectionExpensive ?? false,
        }),
      ),
  };
}
