/**
 * Requests that a test or the dev menu emits. One emitted without a subscriber
 * is the launch request. Tests read `unacknowledgedShares`.
 */
export function createFakeIncomingShares() {
  const queuedRequests = [];
  const unacknowledgedShares = new Set();
  let requestListener = null;

  function emitRequest(request) {
    if (requestListener) requestListener(request);
    else queuedRequests.push(request);
  }

  return {
    unacknowledgedShares,
    subscribeToRequests(listener) {
      requestListener = listener;
      for (const request of queuedRequests.splice(0)) listener(request);
      return () => {
        requestListener = null;
      };
    },
    emitShare(text) {
      unacknowledgedShares.add(text);
      emitRequest({
        type: "share",
        text,
        acknowledge: () => unacknowledgedShares.delete(text),
      });
    },
    emitQuickAction: (actionId) =>
      emitRequest({ type: "quickAction", actionId }),
    emitLink: (url) => emitRequest({ type: "link", url }),
  };
}
