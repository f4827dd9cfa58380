import { createFakeSyncStore } from "../../dev/fakeSyncStore";
import { advanceTime, renderApp, setAppState } from "../renderApp";
import { captureNote, openTab, pressButton } from "../userActions";

// Every Jest test also fails on `fetch`, `XMLHttpRequest` or `WebSocket`: see setupReactNative.js.
test("with sync off, nothing calls the store or watches the network", async () => {
  const syncStore = createFakeSyncStore();
  const networkMonitor = { subscribe: jest.fn() };
  const methods = Object.keys(syncStore).filter(
    (key) => typeof syncStore[key] === "function",
  );
  const spies = [
    networkMonitor.subscribe,
    ...methods.map((method) => jest.spyOn(syncStore, method)),
  ];
  await renderApp({ services: { syncStore, networkMonitor } });

  await captureNote("see https://example.com");
  for (const tabName of ["Planner", "Library", "Canvas"])
    await openTab(tabName);
  await pressButton("Settings");
  await setAppState("background");
  await setAppState("active");
  await advanceTime(60000);

  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});
