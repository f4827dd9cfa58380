/** Reports the system's connectivity events. `expoNetwork` is expo-network. */
export function createNetworkMonitor(expoNetwork) {
  return {
    subscribe(onReconnect) {
      // Android sends no initial event while offline, so the first online
      // event counts as a reconnection.
      let wasOnline = false;
      const subscription = expoNetwork.addNetworkStateListener((state) => {
        const isOnline =
          Boolean(state.isConnected) && state.isInternetReachable !== false;
        const hasReconnected = isOnline && !wasOnline;
        wasOnline = isOnline;
        if (hasReconnected) onReconnect();
      });
      return () => subscription.remove();
    },
  };
}
