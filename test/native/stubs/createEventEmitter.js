/** The listeners of one native event. They end with the process. */
export function createEventEmitter() {
  const listeners = new Set();
  return {
    addListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitEvent(payload) {
      for (const listener of [...listeners]) listener(payload);
    },
    removeAllListeners: () => listeners.clear(),
  };
}
