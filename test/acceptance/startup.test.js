import { screen } from "@testing-library/react-native";
import { openNodeDatabase } from "../../dev/sqlite/openNodeDatabase";
import { createNote } from "../../src/database/notes/noteRepository";
import { renderApp } from "../renderApp";
import { openNote, pressButton } from "../userActions";

test("a database that fails to open can be retried", async () => {
  const openDatabase = jest
    .fn(() => openNodeDatabase())
    .mockRejectedValueOnce(new Error("unable to open database file"));
  await renderApp({ services: { openDatabase } });
  expect(screen.getByText("Your notes didn’t open")).toBeOnTheScreen();

  await pressButton("Try again");

  expect(screen.getByLabelText("New note")).toBeOnTheScreen();
});

test("a database from a later release asks for an update", async () => {
  const connection = await openNodeDatabase();
  await connection.execAsync("PRAGMA user_version = 99");

  await renderApp({ services: { openDatabase: async () => connection } });

  expect(screen.getByText("Lowtide needs an update")).toBeOnTheScreen();
});

test("the app recovers from a rendering error", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  function BrokenPicker() {
    throw new Error("render failed");
  }
  await renderApp({
    seed: (transaction) => createNote(transaction, { body: "buy stamps" }),
    services: { DateTimePicker: BrokenPicker },
  });
  await openNote("buy stamps");
  await pressButton("Make event");
  await pressButton(/^Starts date/);
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();

  await pressButton("Try again");

  expect(screen.getByText("buy stamps")).toBeOnTheScreen();
});
