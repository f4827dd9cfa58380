import { isBlank } from "../domain/text";

// The icons are iOS system icons. Android's launcher shows its default.
const QUICK_ACTIONS = [
  { id: "newNote", title: "New note", icon: "compose" },
  { id: "dictate", title: "Dictate", icon: "symbol:mic" },
];
const TEXT_SHARE_TYPES = ["text", "url"];

/**
 * Unifies expo-sharing, expo-quick-actions and expo-linking. The subscriber
 * receives each request once, including the one that launched the app:
 * `{ type: "share", text, acknowledge }`, `{ type: "unreadableShare" }`,
 * `{ type: "quickAction", actionId }` or `{ type: "link", url }`. The system
 * keeps a share until `acknowledge` is called.
 */
export function createIncomingShares({
  sharing,
  quickActions,
  linking,
  appState,
}) {
  let unacknowledgedText = null;

  // The library's "resolved" payloads are not used, because it fetches their URLs.
  function readSharedText() {
    const values = sharing
      .getSharedPayloads()
      .filter(({ shareType }) => TEXT_SHARE_TYPES.includes(shareType))
      .map(({ value }) => value)
      .filter((value) => !isBlank(value));
    return [...new Set(values)].join("\n");
  }

  function acknowledgeShare(text) {
    // If a later share has replaced the payloads, they stay until that one is
    // acknowledged.
    if (readSharedText() === text) sharing.clearSharedPayloads();
    if (unacknowledgedText === text) unacknowledgedText = null;
  }

  function subscribeToRequests(listener) {
    function deliverShare() {
      if (sharing.getSharedPayloads().length === 0) return;
      const text = readSharedText();
      if (text === "") {
        // This also deletes the copy that iOS makes of a shared file.
        sharing.clearSharedPayloads();
        listener({ type: "unreadableShare" });
        return;
      }
      if (text === unacknowledgedText) return;
      unacknowledgedText = text;
      listener({
        type: "share",
        text,
        acknowledge: () => acknowledgeShare(text),
      });
    }

    function deliverLink(url) {
      // `getLinkingURL` returns the latest link until it is cleared.
      linking.clearInitialURL();
      listener({ type: "link", url });
    }

    function deliverQuickAction() {
      // patches/expo-quick-actions stores each action, also before JavaScript runs.
      const actionId = quickActions.takePendingActionId();
      if (actionId) listener({ type: "quickAction", actionId });
    }

    const subscriptions = [
      quickActions.addListener(deliverQuickAction),
      linking.addEventListener("url", ({ url }) => {
        deliverShare();
        deliverLink(url);
      }),
      appState.addEventListener("change", (state) => {
        if (state === "active") deliverShare();
      }),
    ];

    deliverShare();
    const launchUrl = linking.getLinkingURL();
    if (launchUrl) deliverLink(launchUrl);
    deliverQuickAction();
    // Android needs a current activity for this call, so it follows the first render.
    quickActions.setItems(QUICK_ACTIONS);

    return () => subscriptions.forEach((subscription) => subscription.remove());
  }

  return { subscribeToRequests };
}
