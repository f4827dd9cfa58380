import { screen } from "@testing-library/react-native";
import { openNodeDatabase } from "../../dev/sqlite/openNodeDatabase";
import { DAY_MS } from "../fixtures";
import { copyReleasedDatabase } from "../releasedFixtures";
import { renderApp } from "../renderApp";
import {
  getCheckboxLabels,
  openTab,
  pressByRole,
  setEnergyLevel,
} from "../userActions";

test("a schema 1 database opens in the app, and its repeats do not pile up in a month", async () => {
  const { filePath, removeCopy } = copyReleasedDatabase();
  const connection = await openNodeDatabase(filePath);
  const { restartApp } = await renderApp({
    services: { openDatabase: async () => connection },
  });
  expect(screen.getByLabelText("New note")).toHaveDisplayValue(
    "Half a thought about the garden",
  );
  await openTab("Planner");
  await pressByRole("checkbox", "Water the plants");

  jest.setSystemTime(Date.now() + 31 * DAY_MS);
  await restartApp();
  await openTab("Planner");
  await setEnergyLevel(5);

  expect(getCheckboxLabels().sort()).toEqual([
    "Book the boiler service",
    "Renew the permit",
    "Sort the post",
    "Take out the bins",
    "Water the plants",
  ]);
  await connection.closeAsync();
  removeCopy();
});
