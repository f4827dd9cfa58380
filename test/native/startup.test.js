import { screen } from "@testing-library/react-native";
import { captureNote } from "../userActions";
import { launchApp, restartApp } from "./appProcess";

test("a saved note survives a restart", async () => {
  await launchApp();
  await captureNote("buy stamps");

  await restartApp();

  expect(screen.getByText("buy stamps")).toBeOnTheScreen();
});
