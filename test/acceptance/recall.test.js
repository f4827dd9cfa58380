import { screen } from "@testing-library/react-native";
import { renderNotes } from "../renderNotes";
import { START_TIME } from "../startTime";
import { openNote, pressButton, searchLibrary } from "../userActions";

test("a question typed into search finds its note", async () => {
  await renderNotes(["spare key under the pot"]);

  await searchLibrary("where is the spare key?");

  expect(
    screen.getByText("No exact match. Showing “spare key”."),
  ).toBeOnTheScreen();
});

test("Note detail lists a related note", async () => {
  await renderNotes([
    "tomatoes need bigger pots",
    "pots for the tomato seedlings",
  ]);

  await openNote("bigger pots");

  expect(screen.getByText("pots for the tomato seedlings")).toBeOnTheScreen();
});

test("a misspelled query shows the closest spelling, labelled as such", async () => {
  await renderNotes(["call the dentist"]);

  await searchLibrary("dentsit");

  expect(
    screen.getByText("No exact match. Showing “dentist”."),
  ).toBeOnTheScreen();
  expect(screen.getByTestId("search-match")).toHaveTextContent("dentist");
});

test("a query with one wrong word shows notes with the others, labelled as such", async () => {
  await renderNotes(["passport is in the blue folder"]);

  await searchLibrary("passport drawer");

  expect(screen.getByText(/have some of your words/)).toBeOnTheScreen();
  expect(screen.getByTestId("search-match")).toHaveTextContent("passport");
});

test("a synonym match says which word matched", async () => {
  await renderNotes(["Dr Anand was kind", "paint the door"]);

  await searchLibrary("doctor");

  expect(screen.getByText("Including matches for “Dr”.")).toBeOnTheScreen();
});

test("a search without results leads to Recently deleted", async () => {
  await renderNotes([
    { body: "parcel code 4471", deletedAt: START_TIME.getTime() },
  ]);
  await searchLibrary("parcel");

  await pressButton("Look in Recently deleted");

  expect(screen.getByText("parcel code 4471")).toBeOnTheScreen();
});
