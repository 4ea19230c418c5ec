// Whether the device has a network connection.
import { getNetworkStateAsync } from 'expo-network';

export const network = {
  // Not isInternetReachable, which on Android is false on a LAN that can still reach a local site.
  async isConnected() {
    const { isConnected } = await getNetworkStateAsync();
    return isConnected;
  },
};
