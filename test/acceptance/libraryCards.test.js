import { act, fireEvent, screen } from "@testing-library/react-native";
import { completeTask } from "../../src/database/item/itemRepository";
import { createNote } from "../../src/database/notes/noteRepository";
import { createTask } from "../fixtures";
import { renderApp } from "../renderApp";
import { renderNotes } from "../renderNotes";
import {
  openTab,
  pressButton,
  pressByRole,
  pressOption,
  runAccessibilityAction,
  searchLibrary,
  sortByPosition,
  submitSheet,
} from "../userActions";

const getCard = (text) =>
  screen.getByRole("button", { name: new RegExp(text) });

async function openLibrary(entries) {
  await renderNotes(entries);
  await openTab("Library");
}

async function openCardMenu(text) {
  await act(async () => fireEvent(getCard(text), "longPress"));
}

test("Pin moves a note above newer ones", async () => {
  await openLibrary([
    { body: "note one", createdAt: 1000 },
    { body: "note two", createdAt: 2000 },
  ]);

  await openCardMenu("note one");
  await submitSheet("Pin");

  expect(
    sortByPosition(screen.getAllByText(/^note /)).map(
      (text) => text.children[0],
    ),
  ).toEqual(["note one", "note two"]);
});

test("Undo restores a note that was deleted from its card", async () => {
  await openLibrary(["wifi code"]);
  await openCardMenu("wifi code");
  await submitSheet("Delete");
  expect(screen.getByText("No notes yet.")).toBeOnTheScreen();

  await pressButton("Undo");

  expect(getCard("wifi code")).toBeOnTheScreen();
});

test("the accessibility action of a card leads to Make task", async () => {
  await openLibrary(["Ring the vet"]);

  await runAccessibilityAction(getCard("Ring the vet"), "longpress");
  await pressButton("Make task");

  expect(screen.getByDisplayValue("Ring the vet")).toBeOnTheScreen();
});

test("a matching checklist line can be checked in the search results", async () => {
  await renderNotes(["Shopping\n- [ ] milk\n- [ ] eggs"]);
  await searchLibrary("eggs");

  await pressByRole("checkbox", "eggs");

  expect(screen.getByText("1 of 2")).toBeOnTheScreen();
});

test("a card shows the host of its link", async () => {
  await openLibrary(["2 bed flat\nhttps://www.example.com/flats/12"]);

  expect(screen.getByText("example.com")).toBeOnTheScreen();
});

test.each([
  [2, 1],
  [1, 0],
])(
  "a note with %i of 2 tasks done has %i Done badges",
  async (doneCount, expected) => {
    await renderApp({
      async seed(transaction) {
        const { id: noteId } = await createNote(transaction, {
          body: "errands",
        });
        const tasks = [
          await createTask(transaction, "Post", { noteId }),
          await createTask(transaction, "Bank", { noteId }),
        ];
        for (const task of tasks.slice(-doneCount))
          await completeTask(transaction, task.id);
      },
    });

    await openTab("Library");

    expect(screen.queryAllByText("Done")).toHaveLength(expected);
  },
);

test("a tag filter stays off when its tag returns", async () => {
  await openLibrary([{ body: "beans", tags: ["garden"] }, "wifi code"]);
  await pressOption("#garden");
  await openCardMenu("beans");
  await submitSheet("Delete");

  await pressButton("Undo");

  expect(screen.getByRole("radio", { name: "All" })).toBeChecked();
});

test("the chip of the selected tag directly follows All", async () => {
  await openLibrary([{ body: "beans", tags: ["a", "b", "c"] }]);

  await pressOption("#c");

  expect(screen.getAllByRole("radio")[1]).toHaveAccessibleName("#c");
});
