import { screen } from "@testing-library/react-native";
import { createTask } from "../fixtures";
import { TODAY } from "../renderApp";
import { renderPlanner } from "../renderItems";
import { pressButton } from "../userActions";

const OVERDUE_DATE = "2027-01-02";

async function openStartFresh() {
  const app = await renderPlanner(async (transaction) => {
    for (const title of ["bins", "bank", "post"])
      await createTask(transaction, title, { dueDate: OVERDUE_DATE });
  });
  await pressButton("Start fresh");
  return app;
}

test.each([
  ["Today", { title: "bins", dueDate: TODAY }],
  ["No date", { title: "bins", dueDate: null }],
  ["Done", { title: "bins", status: "done" }],
  ["Let go", { title: "bank" }],
])(
  "%s applies to the first task and shows the second",
  async (buttonName, expectedFirstItem) => {
    const { listItems } = await openStartFresh();

    await pressButton(buttonName);

    expect((await listItems())[0]).toMatchObject(expectedFirstItem);
    expect(screen.getByText(/^2 of 3/)).toBeOnTheScreen();
  },
);

test("Undo reverses each decision in turn", async () => {
  const { listItems } = await openStartFresh();
  for (const name of ["Let go", "Done", "No date"]) await pressButton(name);

  for (let count = 0; count < 3; count += 1) await pressButton("Undo");

  expect(await listItems()).toMatchObject(
    Array(3).fill({ status: "open", dueDate: OVERDUE_DATE }),
  );
});

test("All to today leaves an earlier decision unchanged", async () => {
  const { listItems } = await openStartFresh();
  await pressButton("No date");

  await pressButton("All to today");

  expect((await listItems()).map((item) => item.dueDate)).toEqual([
    null,
    TODAY,
    TODAY,
  ]);
});
