import { createTestDatabase } from "../../../../test/createTestDatabase";
import { createItem, updateItem } from "../itemRepository";
import { applyLearnedCosts } from "../learnedCost";

let database;

const createTask = (title, energyCost) =>
  database.write((transaction) =>
    createItem(transaction, { kind: "task", title, energyCost }),
  );

async function getCost(title, energyCost = "low") {
  const [task] = await database.read((transaction) =>
    applyLearnedCosts(transaction, [{ kind: "task", title, energyCost }]),
  );
  return task.energyCost;
}

beforeEach(async () => {
  database = await createTestDatabase();
});

test("a task takes the cost of a similar task", async () => {
  await createTask("Calling the dentist about my bill", "high");

  expect(await getCost("Call the dentist")).toBe("high");
});

test("a shared verb alone is not similar", async () => {
  await createTask("Call the dentist", "high");

  expect(await getCost("Call Mum")).toBe("low");
});

test("the latest of equally similar tasks decides", async () => {
  await createTask("Do laundry", "high");
  await createTask("Do the laundry", "medium");

  expect(await getCost("Laundry")).toBe("medium");
});

test("a cost that the user lowered replaces the guess", async () => {
  const { id } = await createTask("Call Mum", "medium");
  await database.write((transaction) =>
    updateItem(transaction, id, { energyCost: "low" }),
  );

  expect(await getCost("Call Mum", "medium")).toBe("low");
});

test("the default cost does not replace the guess", async () => {
  await createTask("Call Mum", "low");

  expect(await getCost("Call Mum", "medium")).toBe("medium");
});

test.each(['"* OR (', "do it", "给妈妈打电话", "🦷"])(
  "the title %s keeps its guess",
  async (title) => {
    expect(await getCost(title, "medium")).toBe("medium");
  },
);
