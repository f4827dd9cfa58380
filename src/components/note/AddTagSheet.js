import { useState } from "react";
import { addNoteTag } from "../../database/noteRepository";
import { getTagError, normalizeTag } from "../../domain/tags";
import { useTags } from "../../hooks/useTags";
import { useWrite } from "../../hooks/useWrite";
import { closeSheet } from "../../stores/sheetStore";
import Button from "../common/Button";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import SheetContent from "../common/SheetContent";
import TextField from "../common/TextField";

const MAX_SUGGESTION_COUNT = 8;

export default function AddTagSheet({ note }) {
  const runWrite = useWrite();
  const [input, setInput] = useState("");
  const typedTag = normalizeTag(input);
  const error = getTagError(typedTag);
  const suggestedTags = useTags()
    .filter((tag) => tag.includes(typedTag) && !note.tags.includes(tag))
    .slice(0, MAX_SUGGESTION_COUNT);

  async function addTag(tag) {
    const { isSaved } = await runWrite((transaction) =>
      addNoteTag(transaction, note.id, tag),
    );
    if (isSaved) closeSheet();
  }

  return (
    <SheetContent title="Add a tag">
      {suggestedTags.length > 0 && (
        <ChipRow>
          {suggestedTags.map((tag) => (
            <Chip
              key={tag}
              label={`#${tag}`}
              tone="accent"
              onPress={() => addTag(tag)}
            />
          ))}
        </ChipRow>
      )}
      <TextField
        label="Tag name"
        placeholder="Tag name"
        autoCapitalize="none"
        autoFocus
        value={input}
        error={typedTag === "" ? null : error}
        onChangeText={setInput}
        onSubmitEditing={() => !error && addTag(typedTag)}
      />
      <Button
        label="Add tag"
        isDisabled={Boolean(error)}
        onPress={() => addTag(typedTag)}
      />
    </SheetContent>
  );
}
