import { screen } from "@testing-library/react-native";
import { createFakeFileTransfer } from "../../dev/fakeFileTransfer";
import { createCanvas } from "../../src/database/canvas/canvasRepository";
import { renderApp } from "../renderApp";
import { openTab, pressButton } from "../userActions";

async function shareCanvasFile(fileTransfer) {
  await renderApp({
    seed: (transaction) => createCanvas(transaction, "compare"),
    services: { fileTransfer },
  });
  await openTab("Canvas");
  await pressButton(/^Compare two ideas, 4/);
  await pressButton(/, options$/);
  await pressButton("Share as a JSON Canvas file");
}

test("a canvas is shared as a .canvas file", async () => {
  const fileTransfer = createFakeFileTransfer();

  await shareCanvasFile(fileTransfer);

  expect(fileTransfer.files).toMatchObject([
    { name: "Compare two ideas.canvas" },
  ]);
});

test("a failed export shows an error", async () => {
  const fileTransfer = createFakeFileTransfer();
  jest.spyOn(fileTransfer, "createExportFile").mockImplementation(() => {
    throw new Error("ENOSPC");
  });

  await shareCanvasFile(fileTransfer);

  expect(await screen.findByText(/^Couldn’t share the file/)).toBeOnTheScreen();
});

test("an imported canvas is listed in the Canvas tab", async () => {
  const text = JSON.stringify({ nodes: [{ type: "text", text: "Pack" }] });
  const fileTransfer = createFakeFileTransfer([{ name: "Trip.canvas", text }]);
  await renderApp({ services: { fileTransfer } });
  await pressButton("Settings");
  await pressButton(/^Export and import/);
  await pressButton(/^Import notes or a backup/);
  await pressButton("Choose a file");

  await pressButton("Import 1 canvas");
  await pressButton("Done");
  await pressButton("Back");
  await pressButton("Back");
  await openTab("Canvas");

  expect(await screen.findByRole("button", { name: /^Trip, 1/ })).toBeVisible();
});
