import { useTagReplacement } from "../../hooks/library/useTagReplacement";
import { withSheetClosed } from "../../stores/sheetStore";
import Button from "../common/Button";
import TagNameSheet from "../note/TagNameSheet";

/** Renames `tag`, merges it into another, or deletes it. Its notes are kept. */
export default function EditTagSheet({ tag, onReplaced }) {
  const startReplacement = useTagReplacement();

  async function applyReplacement(replacement) {
    if (replacement === tag) return true;
    const isSaved = await startReplacement({
      tag,
      replacement,
      message:
        replacement === null
          ? `Deleted #${tag}. Its notes are kept.`
          : `#${tag} is now #${replacement}`,
    });
    if (isSaved) onReplaced(replacement);
    return isSaved;
  }

  return (
    <TagNameSheet
      title="Rename or merge"
      formKey={`renameTag-${tag}`}
      initialName={tag}
      excludedTags={[tag]}
      getSubmitLabel={(name, isExisting) =>
        isExisting ? `Merge into #${name}` : "Rename"
      }
      onSubmit={applyReplacement}
    >
      <Button
        label="Delete tag"
        icon="trash-2"
        variant="dangerLink"
        onPress={withSheetClosed(() => applyReplacement(null))}
      />
    </TagNameSheet>
  );
}
