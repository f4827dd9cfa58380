import { screen } from "@testing-library/react-native";
import { createFakeFileTransfer } from "../../dev/fakeFileTransfer";
import { createKeepNote, createZip } from "../importFiles";
import { renderApp } from "../renderApp";
import { pressButton, searchLibrary } from "../userActions";

async function previewKeepArchive() {
  const bytes = createZip({
    "Keep/a.json": createKeepNote({ title: "wifi password" }),
    "Keep/b.json": createKeepNote({ title: "old", isTrashed: true }),
  });
  const fileTransfer = createFakeFileTransfer([{ name: "takeout.zip", bytes }]);
  await renderApp({ services: { fileTransfer } });
  await pressButton("Settings");
  await pressButton(/^Export and import/);
  await pressButton(/^Import notes or a backup/);
  await pressButton("Choose a file");
}

test("the preview says what will and will not be imported", async () => {
  await previewKeepArchive();

  expect(screen.getByText("1 note from Google Keep")).toBeVisible();
  expect(screen.getByLabelText(/^1 deleted note/)).toBeVisible();
});

test("a note from Google Keep is found by search", async () => {
  await previewKeepArchive();

  await pressButton("Import 1 note");
  await pressButton("Done");
  await pressButton("Back");
  await pressButton("Back");
  await searchLibrary("wifi");

  expect(
    await screen.findByRole("button", { name: /wifi password/ }),
  ).toBeTruthy();
});
