import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from './Connectivity';

export function createNetInfoConnectivity(): Connectivity {
  // The reachability probe would contact Google every minute.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    isConnected: async () => (await NetInfo.fetch()).isConnected !== false,
  };
}
