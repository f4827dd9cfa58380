import { screen } from "@testing-library/react-native";
import { createItem } from "../../src/database/item/itemRepository";
import { countHiddenTasks } from "../../src/database/planner/plannerRepository";
import { updateSettings } from "../../src/database/settingsRepository";
import { addDaysToKey, MINUTE_MS } from "../../src/domain/dates";
import { createTask } from "../fixtures";
import { advanceTime, TODAY } from "../renderApp";
import { renderItems, renderPlanner } from "../renderItems";
import { START_TIME } from "../startTime";
import {
  getCheckboxLabels,
  pressButton,
  pressByRole,
  setEnergyLevel,
  typeText,
} from "../userActions";

const createTimedTask = (transaction, dueTime, fields) =>
  createTask(transaction, `pills ${dueTime}`, {
    dueDate: TODAY,
    dueTime,
    ...fields,
  });

async function seedLowEnergyDay(transaction) {
  await updateSettings(transaction, { energyLevel: 1 });
  await createTask(transaction, "stamps", { dueDate: TODAY });
  await createTask(transaction, "bins");
  await createTask(transaction, "parcel", { dueDate: addDaysToKey(TODAY, 1) });
  return createTimedTask(transaction, "20:00", { energyCost: "high" });
}

describe("Planner", () => {
  test("a timed task shows above Today at level 1 and takes no slot", async () => {
    await renderPlanner(seedLowEnergyDay);

    expect(getCheckboxLabels()).toEqual(["pills 20:00", "stamps"]);
  });

  test("a timed task is not counted as hidden", async () => {
    const { database, seeded: task } = await renderItems(seedLowEnergyDay);

    expect(
      await database.read((transaction) =>
        countHiddenTasks(transaction, [task]),
      ),
    ).toBe(0);
  });

  test("timed items beyond the next three are revealed on request", async () => {
    await renderPlanner(async (transaction) => {
      for (const dueTime of ["07:00", "14:00", "16:00", "18:00", "20:00"])
        await createTimedTask(transaction, dueTime);
    });
    expect(screen.getByText("1 task is from earlier today.")).toBeOnTheScreen();

    await pressButton("Show 2 more");

    expect(getCheckboxLabels()).toHaveLength(5);
  });

  test("one finished task is enough at level 1, and the list stays", async () => {
    await renderPlanner(seedLowEnergyDay);

    await pressByRole("checkbox", "stamps");

    expect(screen.getByText("You did one thing.")).toBeOnTheScreen();
    expect(getCheckboxLabels()).toContain("bins");
  });

  test("Upcoming opens on request at level 1", async () => {
    await renderPlanner(seedLowEnergyDay);

    await pressButton("Upcoming");

    expect(getCheckboxLabels()).toContain("parcel");
  });

  test("rows omit Low and the day of their heading", async () => {
    await renderPlanner(seedLowEnergyDay);

    await pressButton("Upcoming");

    expect(screen.queryByText(/Low|^Tomorrow$/)).toBeNull();
    expect(screen.getAllByText("Today")).toHaveLength(1);
  });

  test("the energy card says Set yesterday until a level is chosen", async () => {
    const hiddenOptions = { includeHiddenElements: true };
    await renderPlanner((transaction) =>
      updateSettings(transaction, { energySetDate: addDaysToKey(TODAY, -1) }),
    );
    expect(screen.getByText("Set yesterday", hiddenOptions)).toBeOnTheScreen();

    await setEnergyLevel(2);

    expect(screen.queryByText("Set yesterday", hiddenOptions)).toBeNull();
  });
});

describe("Capture", () => {
  function renderEventIn(minuteCount) {
    const start = START_TIME.getTime() + minuteCount * MINUTE_MS;
    return renderItems((transaction) =>
      createItem(transaction, {
        kind: "event",
        title: "Dentist",
        start,
        end: start + 60 * MINUTE_MS,
      }),
    );
  }
  const queryLine = () => screen.queryByLabelText(/^Next: /);

  async function advanceMinutes(minuteCount) {
    for (let index = 0; index < minuteCount; index += 1)
      await advanceTime(MINUTE_MS);
  }

  test("the line opens the event that starts soon", async () => {
    await renderEventIn(25);

    await pressButton("Next: Dentist, in 25 min");

    expect(screen.getByDisplayValue("Dentist")).toBeOnTheScreen();
  });

  test("the line names a timed task", async () => {
    await renderItems((transaction) => createTimedTask(transaction, "10:00"));

    expect(
      screen.getByLabelText("Next: pills 10:00, in 19 min"),
    ).toBeOnTheScreen();
  });

  test("the line waits for Save before it appears", async () => {
    await renderEventIn(181);
    await typeText("New note", "a thought");
    await advanceMinutes(2);
    expect(queryLine()).toBeNull();

    await pressButton("Save");

    expect(queryLine()).toBeOnTheScreen();
  });

  test("an expired line keeps its height while the user types", async () => {
    await renderEventIn(-4);
    await typeText("New note", "a thought");

    await advanceMinutes(2);

    expect(screen.getByTestId("next-item-spacer")).toBeOnTheScreen();
  });
});
