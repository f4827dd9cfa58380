import {
  findSimilarTask,
  listTitleStems,
} from "../../domain/planner/titleSimilarity";

const MAX_STEM_COUNT = 4;
const MAX_MATCH_COUNT = 50;
// The longest prefix that `itemSearch` indexes.
const MAX_PREFIX_LENGTH = 6;

/** The FTS5 expression that matches any two of `stems`, or the only one. */
function createPairExpression(stems) {
  const phrases = stems
    .slice(0, MAX_STEM_COUNT)
    .map((stem) => `"${[...stem].slice(0, MAX_PREFIX_LENGTH).join("")}"*`);
  if (phrases.length === 1) return phrases[0];
  return phrases
    .flatMap((phrase, index) =>
      phrases.slice(index + 1).map((other) => `(${phrase} AND ${other})`),
    )
    .join(" OR ");
}

async function findLearnedCost(transaction, title) {
  const stems = listTitleStems(title);
  if (stems.length === 0) return null;
  // "low" is the default cost, so it counts as the user's choice only if `energyCost`
  // has a version, which means that it was edited.
  const matchingTasks = await transaction.getAll(
    `SELECT title, energyCost FROM items
     WHERE sortKey IN (
       SELECT rowid FROM itemSearch WHERE itemSearch MATCH ? ORDER BY rowid DESC LIMIT ?
     )
       AND kind = 'task'
       AND (energyCost != 'low' OR fieldVersions -> 'energyCost' IS NOT NULL)
     ORDER BY sortKey DESC`,
    [createPairExpression(stems), MAX_MATCH_COUNT],
  );
  return findSimilarTask(title, matchingTasks)?.energyCost ?? null;
}

/** Returns `items`, with each task at the `energyCost` that the user gave a similar task, if any. */
export async function applyLearnedCosts(transaction, items) {
  const results = [];
  for (const item of items) {
    const energyCost =
      item.kind === "task" && (await findLearnedCost(transaction, item.title));
    results.push(energyCost ? { ...item, energyCost } : item);
  }
  return results;
}
