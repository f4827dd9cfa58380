import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { createCanvas } from "../../src/database/canvas/canvasRepository";
import { createNote } from "../../src/database/notes/noteRepository";
import { measureBoard } from "../boardActions";
import { renderApp } from "../renderApp";
import { openNote, openTab, pressButton } from "../userActions";

describe("with the system font scale at 2", () => {
  beforeEach(async () => {
    Dimensions.set({
      window: { width: 390, height: 844, scale: 3, fontScale: 2 },
    });
    await renderApp({
      async seed(transaction) {
        await createNote(transaction, { body: "stamps" });
        await createCanvas(transaction, "compare");
      },
    });
  });

  test("a card's text doubles", () => {
    expect(screen.getByText("stamps")).toHaveStyle({ fontSize: 34 });
  });

  test("a note's body doubles", async () => {
    await openNote("stamps");

    expect(screen.getByLabelText("Note text")).toHaveStyle({ fontSize: 40 });
  });

  test("a node's text doubles", async () => {
    await openTab("Canvas");
    await pressButton(/, 4 ideas/);
    await measureBoard();

    expect(screen.getAllByText("Tap to write")[0]).toHaveStyle({
      fontSize: 30,
    });
  });
});
