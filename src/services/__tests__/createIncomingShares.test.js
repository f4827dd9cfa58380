import { createIncomingShares } from "../createIncomingShares";

const createPayload = (value, shareType = "text") => ({ value, shareType });

// The stub has no `getResolvedSharedPayloadsAsync`, so a fetch would throw.
function subscribeWithStubs({
  payloads = [],
  url = null,
  actionId = null,
} = {}) {
  const system = { payloads, url, actionId };
  const listeners = {};
  const requests = [];
  function addEventListener(eventName, listener) {
    listeners[eventName] = listener;
    return { remove: () => delete listeners[eventName] };
  }
  const incomingShares = createIncomingShares({
    sharing: {
      getSharedPayloads: () => system.payloads,
      clearSharedPayloads: () => (system.payloads = []),
    },
    quickActions: {
      takePendingActionId() {
        const pendingActionId = system.actionId;
        system.actionId = null;
        return pendingActionId;
      },
      setItems: async (items) => (system.actions = items),
      addListener: (listener) => addEventListener("quickAction", listener),
    },
    linking: {
      addEventListener,
      getLinkingURL: () => system.url,
      clearInitialURL: () => (system.url = null),
    },
    appState: { addEventListener },
  });
  const startSubscription = () =>
    incomingShares.subscribeToRequests((request) => requests.push(request));
  const unsubscribe = startSubscription();

  function renewSubscription() {
    unsubscribe();
    startSubscription();
  }
  return { system, listeners, requests, renewSubscription };
}

test.each([
  ["link", { url: "lowtide://capture?text=a" }],
  ["quickAction", { actionId: "dictate" }],
  ["share", { payloads: [createPayload("a")] }],
])("a launch %s is delivered once", (type, launchState) => {
  const { requests, renewSubscription } = subscribeWithStubs(launchState);
  renewSubscription();
  expect(requests).toMatchObject([{ type }]);
});

test("text and URL payloads are joined, and files are ignored", () => {
  const { requests } = subscribeWithStubs({
    payloads: [
      createPayload("Tides"),
      createPayload("https://example.com", "url"),
      createPayload("file:///a.png", "image"),
    ],
  });
  expect(requests[0].text).toBe("Tides\nhttps://example.com");
});

test("a share announced by both a link and the foreground is delivered once", () => {
  const { system, listeners, requests } = subscribeWithStubs();
  system.payloads = [createPayload("a")];

  listeners.url({ url: "lowtide://expo-sharing" });
  listeners.change("active");

  expect(requests.filter(({ type }) => type === "share")).toHaveLength(1);
});

test("a payload is cleared only by its acknowledgement", () => {
  const { system, requests } = subscribeWithStubs({
    payloads: [createPayload("a")],
  });
  expect(system.payloads).toHaveLength(1);
  requests[0].acknowledge();
  expect(system.payloads).toEqual([]);
});

test("an acknowledgement keeps a later payload", () => {
  const { system, requests } = subscribeWithStubs({
    payloads: [createPayload("a")],
  });
  system.payloads = [createPayload("b")];
  requests[0].acknowledge();
  expect(system.payloads).toEqual([createPayload("b")]);
});

test("the same text can be shared again after its acknowledgement", () => {
  const { system, listeners, requests } = subscribeWithStubs({
    payloads: [createPayload("a")],
  });
  requests[0].acknowledge();

  system.payloads = [createPayload("a")];
  listeners.change("active");

  expect(requests).toHaveLength(2);
});

test("each registered quick action is delivered while running", () => {
  const { system, listeners, requests } = subscribeWithStubs();
  for (const action of system.actions) {
    system.actionId = action.id;
    listeners.quickAction(action);
  }
  expect(requests.map(({ actionId }) => actionId)).toEqual([
    "newNote",
    "dictate",
  ]);
});
