import { instantSchema } from "./fieldSchemas";

/**
 * Defines a synced entity. `fields` maps each field's name to:
 *
 * - `schema`: its zod schema.
 * - `defaultValue`: its value when a new or incoming record omits it. Without one
 *   the field is required.
 * - `isJson`: whether its column holds JSON text.
 * - `group`: the merge group that it shares with the fields that change with it.
 *   By default a field is a group of its own.
 * - `collection`: for a list whose elements merge one by one. `split(list)` returns
 *   `[key, value]` entries, `join(entries)` reverses it, and the optional
 *   `listTexts(list)` returns the entries that hold a user's words.
 * - `marks`: for a text with parts that merge one by one. `clear(text)` returns it
 *   without them, `list(text)` returns their entries, and `apply(text, entries)` joins the two.
 *
 * `textField` holds the user's words, and `isValid(data)` checks across fields.
 */
export function defineEntity({
  type,
  textField = null,
  fields: ownFields,
  isValid = () => true,
}) {
  const fields = { createdAt: { schema: instantSchema }, ...ownFields };
  const defaults = Object.fromEntries(
    Object.entries(fields)
      .filter(([, field]) => "defaultValue" in field)
      .map(([name, field]) => [name, field.defaultValue]),
  );
  const names = Object.keys(fields);
  return {
    type,
    textField,
    fields,
    isValid,
    defaults,
    dataFields: [...names, "fieldVersions"],
    jsonFields: [
      ...names.filter((name) => fields[name].isJson),
      "fieldVersions",
    ],
  };
}
