// These functions run in each document before the app and the fake clock do, so
// each one is self-contained.

/** Defines `window.nativeTimers`, which the fake clock does not replace. */
export function saveNativeTimers() {
  window.nativeTimers = {
    requestAnimationFrame: requestAnimationFrame.bind(window),
    setTimeout: setTimeout.bind(window),
  };
}

/** Defines `window.activity`. The SQLite worker answers each request with one message. */
export function trackActivity() {
  const activity = { eventCount: 0, pendingRequestCount: 0 };
  const countEvent = () => (activity.eventCount += 1);
  window.activity = activity;

  new MutationObserver(countEvent).observe(document, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  addEventListener("scroll", countEvent, { capture: true });

  window.Worker = class extends Worker {
    constructor(...parameters) {
      super(...parameters);
      this.addEventListener("message", () => {
        activity.pendingRequestCount -= 1;
        countEvent();
      });
    }

    postMessage(message) {
      activity.pendingRequestCount += 1;
      super.postMessage(message);
    }
  };
}

/** Makes ids, which break ties in sort orders, equal in every run. The sequence survives a reload. */
export function replaceRandomIds() {
  crypto.randomUUID = () => {
    const idCount = Number(sessionStorage.getItem("idCount")) + 1;
    sessionStorage.setItem("idCount", idCount);
    return `00000000-0000-4000-8000-${String(idCount).padStart(12, "0")}`;
  };
}
