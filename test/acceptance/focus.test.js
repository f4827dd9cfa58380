import { screen } from "@testing-library/react-native";
import { createTask } from "../fixtures";
import { renderPlanner } from "../renderItems";
import { pressButton } from "../userActions";

async function openFocus() {
  const app = await renderPlanner(async (transaction) => {
    await createTask(transaction, "tax", { energyCost: "high" });
    for (const title of ["bins", "post"]) await createTask(transaction, title);
  });
  await pressButton("Just one thing");
  return app;
}

test("shows only the first task that the energy rule allows", async () => {
  await openFocus();

  expect(screen.getAllByText(/^(tax|bins|post)$/)).toEqual([
    screen.getByRole("heading", { name: "bins" }),
  ]);
});

test.each([
  ["Done", "done"],
  ["Not this one", "open"],
  ["Tomorrow", "snoozed"],
])(
  "%s leaves the task %s and shows the next",
  async (buttonName, expectedStatus) => {
    const { listItems } = await openFocus();

    await pressButton(buttonName);

    expect((await listItems())[1].status).toBe(expectedStatus);
    expect(screen.getByRole("heading", { name: "post" })).toBeOnTheScreen();
  },
);
