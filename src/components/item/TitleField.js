import { getTitleError } from "../../domain/item/itemRules";
import { toSingleLine } from "../../domain/text";
import TextField from "../common/TextField";

/** An item's title: one paragraph that wraps. */
export default function TitleField({ title, onChange, ...props }) {
  return (
    <TextField
      label="Title"
      placeholder="Title"
      multiline
      scrollEnabled={false}
      value={title}
      error={getTitleError(title)}
      onChangeText={(text) => onChange(toSingleLine(text))}
      {...props}
    />
  );
}
