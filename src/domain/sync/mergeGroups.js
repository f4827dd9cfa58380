import { DEFINITIONS } from "../entities";

// A merge group is the unit that has a version: a field, the fields that share a
// `group`, or one entry of a collection, which is named "<field>/<key>".

const listFields = (type) => Object.entries(DEFINITIONS[type].fields);

const nameEntries = (name, entries) =>
  entries.map(([key, value]) => [`${name}/${key}`, value]);

/** A Map from each merge group of `data` to its value. */
export function splitIntoGroups(type, data) {
  const values = new Map();
  for (const [name, { group = name, collection }] of listFields(type)) {
    const entries = collection
      ? nameEntries(name, collection.split(data[name]))
      : [[group, { ...values.get(group), [name]: data[name] }]];
    for (const [key, value] of entries) values.set(key, value);
  }
  return values;
}

/** Reverses `splitIntoGroups`. A collection keeps the order of `values`. */
export function joinGroups(type, values) {
  const listEntries = (prefix) =>
    [...values]
      .filter(([group]) => group.startsWith(prefix))
      .map(([group, value]) => [group.slice(prefix.length), value]);
  return Object.fromEntries(
    listFields(type).map(([name, { group = name, collection }]) => [
      name,
      collection
        ? collection.join(listEntries(`${name}/`))
        : values.get(group)[name],
    ]),
  );
}

/** A Map from each group of `data` that holds a user's words to its text. `data` can be null. */
export function getTexts(type, data) {
  const { textField } = DEFINITIONS[type];
  if (data === null || textField === null) return new Map();
  const collectionTexts = listFields(type).flatMap(([name, { collection }]) =>
    nameEntries(name, collection?.listTexts?.(data[name]) ?? []),
  );
  return new Map([[textField, data[textField]], ...collectionTexts]);
}
