import { createEventEmitter } from "./createEventEmitter";

/** expo-network. */
export function createNetworkStub() {
  const stateEvents = createEventEmitter();
  return {
    addNetworkStateListener: stateEvents.addListener,
    emitState: stateEvents.emitEvent,
    endProcess: stateEvents.removeAllListeners,
  };
}
