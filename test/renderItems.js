import { listRows } from "./fixtures";
import { renderApp } from "./renderApp";
import { openTab } from "./userActions";

export async function renderItems(seed) {
  const { database, seeded } = await renderApp({ seed });
  return { database, seeded, listItems: () => listRows(database, "items") };
}

export async function renderPlanner(seed) {
  const app = await renderItems(seed);
  await openTab("Planner");
  return app;
}
