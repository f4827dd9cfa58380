import { createNetworkMonitor } from "../createNetworkMonitor";

const ONLINE = { isConnected: true, isInternetReachable: true };
const OFFLINE = { isConnected: false, isInternetReachable: false };
const NO_INTERNET = { isConnected: true, isInternetReachable: false };

function subscribeToMonitor() {
  const listeners = new Set();
  const onReconnect = jest.fn();
  const unsubscribe = createNetworkMonitor({
    addNetworkStateListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  }).subscribe(onReconnect);
  const emitState = (state) => listeners.forEach((listener) => listener(state));
  return { onReconnect, unsubscribe, emitState };
}

test("reports each transition to online once", () => {
  const { onReconnect, emitState } = subscribeToMonitor();

  [ONLINE, ONLINE, OFFLINE, ONLINE].forEach(emitState);

  expect(onReconnect).toHaveBeenCalledTimes(2);
});

test("ignores a network without internet access", () => {
  const { onReconnect, emitState } = subscribeToMonitor();

  emitState(NO_INTERNET);

  expect(onReconnect).not.toHaveBeenCalled();
});

test("reports nothing after unsubscribe", () => {
  const { onReconnect, unsubscribe, emitState } = subscribeToMonitor();

  unsubscribe();
  emitState(ONLINE);

  expect(onReconnect).not.toHaveBeenCalled();
});
