import { useFakeStates } from "./fakeStates";

/** Reports a reconnection whenever the `sync` fake state changes. */
export function createFakeNetworkMonitor() {
  return {
    subscribe: (onReconnect) =>
      useFakeStates.subscribe((states, previousStates) => {
        if (states.sync !== previousStates.sync) onReconnect();
      }),
  };
}
