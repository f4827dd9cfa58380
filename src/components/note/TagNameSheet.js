import { getTagError, normalizeTag } from "../../domain/note/tags";
import { useTags } from "../../hooks/library/useTags";
import { useRetainedForm } from "../../hooks/useRetainedForm";
import { useSingleFlight } from "../../hooks/useSingleFlight";
import { closeSheet } from "../../stores/sheetStore";
import Button from "../common/Button";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import TextField from "../common/TextField";
import SheetContent from "../sheet/SheetContent";

const MAX_SUGGESTION_COUNT = 8;

/**
 * Asks for a tag's name, and suggests the existing tags other than
 * `excludedTags`. `getSubmitLabel(name, isExisting)` labels the button, and the
 * sheet closes when `onSubmit(name)` resolves to true. Until then, the typed
 * name is retained under `formKey`.
 */
export default function TagNameSheet({
  title,
  formKey,
  initialName = "",
  excludedTags = [],
  getSubmitLabel,
  onSubmit,
  children,
}) {
  const { values, updateValues, clearEdits } = useRetainedForm(formKey, () => ({
    tagName: initialName,
  }));
  const input = values.tagName;
  const setInput = (tagName) => updateValues({ tagName });
  const tags = useTags().filter((tag) => !excludedTags.includes(tag));
  const name = normalizeTag(input);
  const error = getTagError(name);
  const filterText = name === initialName ? "" : name;
  const suggestedTags = tags
    .filter((tag) => tag !== initialName && tag.includes(filterText))
    .slice(0, MAX_SUGGESTION_COUNT);
  const submitTag = useSingleFlight(async (tag) => {
    if (!(await onSubmit(tag))) return;
    clearEdits();
    closeSheet();
  });
  const submitName = () => submitTag(name);
  // Replacing a name can merge two tags, so that needs a second, labelled tap.
  const selectTag = initialName === "" ? submitTag : setInput;

  return (
    <SheetContent title={title}>
      {suggestedTags.length > 0 && (
        <ChipRow>
          {suggestedTags.map((tag) => (
            <Chip
              key={tag}
              label={`#${tag}`}
              tone="accent"
              onPress={() => selectTag(tag)}
            />
          ))}
        </ChipRow>
      )}
      <TextField
        label="Tag name"
        placeholder="Tag name"
        autoCapitalize="none"
        autoFocus={initialName === ""}
        value={input}
        error={name === "" ? null : error}
        onChangeText={setInput}
        onSubmitEditing={error ? undefined : submitName}
      />
      <Button
        label={getSubmitLabel(name, tags.includes(name))}
        isDisabled={Boolean(error)}
        onPress={submitName}
      />
      {children}
    </SheetContent>
  );
}
