import { createEventEmitter } from "./createEventEmitter";

/** expo-quick-actions. */
export function createQuickActionsStub() {
  const actionEvents = createEventEmitter();
  return {
    initial: undefined,
    setItems: jest.fn(async () => {}),
    addListener: actionEvents.addListener,
    endProcess: actionEvents.removeAllListeners,
  };
}
