import { groupByKey } from "../../utils/groupByKey";

/** The fewest notes that form a group, and that justify inferring a new tag. */
export const MIN_GROUP_SIZE = 3;

/** Sets the `kind` of each of `suggestions`: "group" if enough share its tag, else "tag". */
export function assignKinds(suggestions) {
  const suggestionsByTag = groupByKey(suggestions, ({ proposed }) => proposed);
  return suggestions.map((suggestion) => {
    const groupSize = suggestionsByTag.get(suggestion.proposed).length;
    return {
      ...suggestion,
      kind: groupSize >= MIN_GROUP_SIZE ? "group" : "tag",
    };
  });
}
