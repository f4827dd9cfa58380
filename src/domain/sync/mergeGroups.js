import { DEFINITIONS } from "../entities";

// A merge group is the unit that has a version and merges as a whole. It is one of:
// - A field.
// - The fields that share a `group`.
// - One entry of a `collection`, or one of a text's `marks`, named "<field>/<key>".

const listFields = (type) => Object.entries(DEFINITIONS[type].fields);

const nameEntries = (name, entries) =>
  entries.map(([key, value]) => [`${name}/${key}`, value]);

/**
 * `value` without its marks, if `field` has any, because each mark is a group of its
 * own.
 */
export const getGroupValue = (field, value) =>
  field?.marks ? field.marks.clear(value) : value;

/** A Map from each merge group of `data` to its value. */
export function splitIntoGroups(type, data) {
  const values = new Map();
  for (const [name, field] of listFields(type)) {
    const { group = name, collection, marks } = field;
    if (!collection)
      values.set(group, {
        ...values.get(group),
        [name]: getGroupValue(field, data[name]),
      });
    const entries =
      collection?.split(data[name]) ?? marks?.list(data[name]) ?? [];
    for (const [key, value] of nameEntries(name, entries))
      values.set(key, value);
  }
  return values;
}

/** Reverses `splitIntoGroups`. A collection keeps the order of `values`. */
export function joinGroups(type, values) {
  const listEntries = (name) =>
    [...values]
      .filter(([group]) => group.startsWith(`${name}/`))
      .map(([group, value]) => [group.slice(name.length + 1), value]);

  function joinField(name, { group = name, collection, marks }) {
    if (collection) return collection.join(listEntries(name));
    const value = values.get(group)[name];
    return marks ? marks.apply(value, listEntries(name)) : value;
  }

  return Object.fromEntries(
    listFields(type).map(([name, field]) => [name, joinField(name, field)]),
  );
}

/** A Map from each group of `data` that holds a user's words to its text, without marks. `data` can be null. */
export function getTexts(type, data) {
  const { textField, fields } = DEFINITIONS[type];
  if (data === null || textField === null) return new Map();
  const collectionTexts = listFields(type).flatMap(([name, { collection }]) =>
    nameEntries(name, collection?.listTexts?.(data[name]) ?? []),
  );
  const text = getGroupValue(fields[textField], data[textField]);
  return new Map([[textField, text], ...collectionTexts]);
}
