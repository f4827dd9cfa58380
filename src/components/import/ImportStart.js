import Button from "../common/Button";
import ImportStep from "./ImportStep";
import InfoSection from "./InfoSection";

const SOURCE_ROWS = [
  {
    icon: "check-square",
    title: "Google Keep",
    detail: "Export Keep at takeout.google.com, then choose the zip.",
  },
  {
    icon: "edit-3",
    title: "Simplenote",
    detail: "Export your notes in its settings, then choose the zip.",
  },
  {
    icon: "file-text",
    title: "Text and Markdown",
    detail: "One or more .txt or .md files, or a zip of them.",
  },
  {
    icon: "share-2",
    title: "JSON Canvas",
    detail: "A .canvas file, from Obsidian or Lowtide.",
  },
  {
    icon: "archive",
    title: "A Lowtide backup",
    detail: "From this phone or another one.",
  },
];

export default function ImportStart({ notice, onPick }) {
  return (
    <ImportStep
      notice={notice}
      title="Bring your notes with you"
      message="You’ll see what will come in before anything changes."
      actions={<Button label="Choose a file" onPress={onPick} />}
    >
      <InfoSection rows={SOURCE_ROWS} />
    </ImportStep>
  );
}
